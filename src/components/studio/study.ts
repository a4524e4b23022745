import { useMemo, useState } from 'react';
import type { Span } from '@/analysis';
import { sungPitches } from '@/components/charts/geometry/axes';
import { buildPyramid, type Extremes, extremesOf, type Pyramid } from '@/components/charts/geometry/pyramid';
import type { Timeline } from '@/components/timeline/timeline';
import { useTimeline } from '@/components/timeline/useTimeline';
import { openingView, placed } from '@/components/timeline/viewport';
import type { Take } from '@/db/takes';
import type { Playback } from '@/services/playback/playback';
import type { SavedAnalysis } from '@/services/studio/savedAnalysis';
import { firstSungMs } from './reading';

/** An analysis as it is open on the screen: what all of the sections share. */
export interface Study extends SavedAnalysis {
  take: Pick<Take, 'id' | 'durationMs'>;
  timeline: Timeline;
  pitches: Pyramid;
  /** The pitches to make room for. */
  sung: Extremes;
}

export function useStudy({ id, durationMs }: Take, analysis: SavedAnalysis, playback: Playback): Study {
  // Kept from the first render, so that an update of the analysis leaves the view where it is.
  const [opening] = useState(() => openingView(durationMs, firstSungMs(analysis)));
  const timeline = useTimeline(playback, opening);
  return useMemo(() => {
    const pitches = buildPyramid(analysis.traces.midi);
    const sung = sungPitches(extremesOf(pitches), analysis);
    return { ...analysis, take: { id, durationMs }, timeline, pitches, sung };
  }, [analysis, id, durationMs, timeline]);
}

/** A short note is still seen with its neighbours. */
const MIN_FRAMED_MS = 1_500;
const FRAMED_SHARE = 0.8;

/** Zooms the charts until a span nearly fills them. */
export function zoomTo(timeline: Timeline, { startMs, endMs }: Span): void {
  timeline.steer((view) => {
    const spanMs = Math.min(view.takeMs, Math.max(MIN_FRAMED_MS, (endMs - startMs) / FRAMED_SHARE));
    return placed({ ...view, spanMs }, (startMs + endMs) / 2, 0.5);
  });
}

export function zoomAndHear(timeline: Timeline, span: Span): void {
  zoomTo(timeline, span);
  timeline.hear(span);
}
