import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

/** A title and its detail, with a control or a value at the end. */
export function Row({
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
