import type { ReactNode } from 'react';
import { useAction } from '@/context/action';
import { useMarking } from '@/context/marks';
import { useNotices } from '@/context/notices';
import { Flag } from '@/lib/icons';
import { formatClock } from '@/utils/format';
import { Tool, type ToolProps } from './Tool';

/** Marks the moment under the playhead, and lets the take play on. */
export function MarkButton({ playback, takeId, size }: ToolProps & { takeId: string }): ReactNode {
  const marks = useMarking();
  const notices = useNotices();
  const mark = useAction(async () => {
    const atMs = playback.exactPositionMs();
    const added = await marks.add(takeId, atMs);
    notices.say(`${added ? 'Marked' : 'Already marked'} at ${formatClock(atMs)}`);
  });
  return <Tool label="Mark" text="Mark" icon={Flag} size={size} onPress={mark.run} />;
}
