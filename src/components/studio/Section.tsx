import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Heading } from '@/components/ui/text';

interface Props {
  title: string;
  /** Shown at the far end of the heading's line. */
  aside?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, aside, children }: Props): ReactNode {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Heading>{title}</Heading>
        {aside}
      </View>
      {children}
    </View>
  );
}
