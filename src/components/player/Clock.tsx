import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Timeline } from '@/components/timeline/timeline';
import { Text } from '@/components/ui/text';
import { formatClock, formatFineClock } from '@/utils/format';

/** The playhead's time. `fine` adds tenths of a second. */
export function Clock({ timeline, fine }: { timeline: Timeline; fine?: boolean }): ReactNode {
  return <Text kind="digits">{useStore(timeline.playhead, fine ? formatFineClock : formatClock)}</Text>;
}
