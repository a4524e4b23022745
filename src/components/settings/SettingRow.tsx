import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';

/** A named setting, with its control at the end. */
export function SettingRow({
  title,
  detail,
  children,
}: {
  title: string;
  detail?: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View className="min-h-12 flex-row items-center gap-3">
      <View className="flex-1">
        <Text kind="row">{title}</Text>
        {detail ? <Text kind="caption">{detail}</Text> : null}
      </View>
      {children}
    </View>
  );
}
