import { useEffect, useMemo } from 'react';
import type { Playback } from '@/services/playback/playback';
import { createTimeline, type Timeline } from './timeline';
import type { Viewport } from './viewport';

/** A timeline that opens on the given view, and follows playback while the component exists. */
export function useTimeline(playback: Playback, { startMs, spanMs, takeMs }: Viewport): Timeline {
  const timeline = useMemo(
    () => createTimeline(playback, { startMs, spanMs, takeMs }),
    [playback, startMs, spanMs, takeMs],
  );
  useEffect(() => timeline.open(), [timeline]);
  return timeline;
}
