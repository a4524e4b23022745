import { useEffect, useMemo, useState } from 'react';
import { sungPitches } from '@/components/charts/geometry/axes';
import { buildPyramid, type Extremes, extremesOf, type Pyramid } from '@/components/charts/geometry/pyramid';
import type { Timeline } from '@/components/timeline/timeline';
import { useTimeline } from '@/components/timeline/useTimeline';
import { openingView } from '@/components/timeline/viewport';
import type { Take } from '@/db/takes';
import type { Playback } from '@/services/playback/playback';
import type { SavedAnalysis } from '@/services/studio/savedAnalysis';
import { type CloseUp, createCloseUp } from './closeUp';
import { firstSungMs } from './reading';

/** An analysis as it is open on the screen: what all of the sections share. */
export interface Study extends SavedAnalysis {
  take: Pick<Take, 'id' | 'durationMs'>;
  timeline: Timeline;
  closeUp: CloseUp;
  pitches: Pyramid;
  /** The pitches to make room for. */
  sung: Extremes;
}

export function useStudy({ id, durationMs }: Take, analysis: SavedAnalysis, playback: Playback): Study {
  // Kept from the first render, so that an update of the analysis leaves the view where it is.
  const [opening] = useState(() => openingView(durationMs, firstSungMs(analysis)));
  const timeline = useTimeline(playback, opening);
  const closeUp = useMemo(() => createCloseUp(timeline), [timeline]);
  useEffect(() => closeUp.open(), [closeUp]);
  return useMemo(() => {
    const pitches = buildPyramid(analysis.traces.midi);
    const sung = sungPitches(extremesOf(pitches), analysis);
    return { ...analysis, take: { id, durationMs }, timeline, closeUp, pitches, sung };
  }, [analysis, id, durationMs, timeline, closeUp]);
}
