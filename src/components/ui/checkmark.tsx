import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Check } from '@/lib/icons';
import { Icon } from './icon';

/** The circle that shows whether a row is chosen. */
export function Checkmark({ on }: { on: boolean }): ReactNode {
  return (
    <View
      className={`h-7 w-7 items-center justify-center rounded-full border-2 ${on ? 'border-primary bg-primary' : 'border-muted bg-background'}`}
    >
      {on && <Icon of={Check} color="on-primary" size={16} />}
    </View>
  );
}
