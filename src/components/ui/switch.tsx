import * as Primitive from '@rn-primitives/switch';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from './touchable';

export function Switch({
  label,
  on,
  onChange,
}: {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}): ReactNode {
  return (
    <Primitive.Root asChild aria-label={label} checked={on} onCheckedChange={onChange}>
      <Touchable className="h-12 justify-center active:opacity-70">
        <View
          className={`h-8 w-14 justify-center rounded-full px-1 ${on ? 'items-end bg-primary' : 'items-start bg-faint'}`}
        >
          <View className="h-6 w-6 rounded-full bg-background" />
        </View>
      </Touchable>
    </Primitive.Root>
  );
}
