import { useEffect } from 'react';
import { otherSide, type Pair, type Side, timeInOther } from '@/analysis';
import type { Timeline } from '@/components/timeline/timeline';
import { useTimeline } from '@/components/timeline/useTimeline';
import { openingView, placed, shareOf, timeAt, type Viewport } from '@/components/timeline/viewport';
import type { Take } from '@/db/takes';
import type { Comparison } from '@/services/compare/comparison';
import type { LinedUp } from '@/services/compare/lineUp';
import { clamp } from '@/utils/numbers';

const LEAD_IN_SHARE = 0.05;

/** Leaves the lead-in out, since it differs between the takes and its stray sounds would squeeze the singing. */
const openingOn = ({ durationMs }: Take, firstSharedMs: number): Viewport =>
  placed(openingView(durationMs, 0), firstSharedMs, LEAD_IN_SHARE);

const sungMs = ({ phrases }: LinedUp, side: Side): number =>
  phrases.reduce((sum, pair) => sum + pair[side].endMs - pair[side].startMs, 0);

/** The view of the other take that shows the same notes, with the playhead in the same place. */
function sameNotes(linedUp: LinedUp, from: Side, timeline: Timeline, otherView: Viewport): Viewport {
  const view = timeline.view.getState();
  const share = clamp(shareOf(view, timeline.playhead.getState()), 0, 1);
  const stretch = sungMs(linedUp, otherSide(from)) / sungMs(linedUp, from);
  const spanMs = Math.min(otherView.takeMs, view.spanMs * stretch);
  return placed({ ...otherView, spanMs }, timeInOther(linedUp.path, from, timeAt(view, share)), share);
}

/** A timeline for each take. The chart runs on the one in front, and holds still when they change places. */
export function useTimelines([a, b]: Pair<Take>, comparison: Comparison, linedUp: LinedUp): Pair<Timeline> {
  const [firstOfA, firstOfB] = linedUp.path[0];
  const ofA = useTimeline(comparison.sides[0], openingOn(a, firstOfA));
  const ofB = useTimeline(comparison.sides[1], openingOn(b, firstOfB));
  useEffect(
    () =>
      comparison.state.subscribe(({ side }, before) => {
        const [from, to] = side === 1 ? [ofA, ofB] : [ofB, ofA];
        if (side !== before.side) to.view.setState((view) => sameNotes(linedUp, before.side, from, view));
      }),
    [comparison, linedUp, ofA, ofB],
  );
  return [ofA, ofB];
}
