import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Heading, Text } from '@/components/ui/text';

interface Props {
  title: string;
  /** Shown at the far end of the heading's line. */
  aside?: string;
  children?: ReactNode;
}

export function Section({ title, aside, children }: Props): ReactNode {
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Heading>{title}</Heading>
        {aside && <Text kind="caption">{aside}</Text>}
      </View>
      {children}
    </View>
  );
}
