import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Meter } from '@/components/ui/meter';
import { Text } from '@/components/ui/text';

interface Props {
  /** What is being done, as in "Analyzing 2 of 9". */
  label: string;
  share: number;
  onCancel(): void;
}

/** An analysis under way, in the place of the button that started it. */
export function RunProgress({ label, share, onCancel }: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-4">
      <View className="flex-1 gap-2">
        <Text kind="label" className="text-sm">
          {label}
        </Text>
        <Meter label={label} share={share} />
      </View>
      <Button label="Cancel" variant="outline" accessibilityHint={label} onPress={onCancel} />
    </View>
  );
}
