import * as Progress from '@rn-primitives/progress';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clamp } from '@/utils/numbers';

/** A thin bar, filled to a share from 0 to 1. */
export function Meter({ label, share }: { label: string; share: number }): ReactNode {
  const percent = Math.round(100 * clamp(share, 0, 1));
  return (
    <Progress.Root
      aria-label={label}
      value={percent}
      className="h-1.5 w-full overflow-hidden rounded-full bg-border"
    >
      <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </Progress.Root>
  );
}
