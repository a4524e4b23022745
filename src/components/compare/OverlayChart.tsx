import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';
import { otherSide, type Side } from '@/analysis';
import { sungPitches } from '@/components/charts/geometry/axes';
import { ribbonPath } from '@/components/charts/geometry/paths';
import { PitchPlot } from '@/components/charts/PitchPlot';
import { Shading } from '@/components/charts/Shading';
import { TracePath } from '@/components/charts/TracePath';
import type { Timeline } from '@/components/timeline/timeline';
import { usePalette } from '@/lib/theme';
import type { LinedUp } from '@/services/compare/lineUp';
import { countOf } from '@/utils/format';
import { STROKES } from './strokes';
import type { Layers } from './useLayers';
import { SIDE_NAMES } from './wording';

/** Under this, in A's key, either take has only stray sounds. */
function floorOf({ analyses, semitones }: LinedUp): number {
  const [ofA, ofB] = analyses.map((analysis) => sungPitches({ low: 0, high: Infinity }, analysis).low);
  return Math.min(ofA, ofB - semitones);
}

interface Props {
  linedUp: LinedUp;
  /** The take in front. The times are its own, and the note names are always A's. */
  side: Side;
  timeline: Timeline;
  layers: Layers;
  height: number;
  onTap(tMs: number): void;
}

/** Both takes' pitch traces, over the phrases that they share. */
export function OverlayChart({ linedUp, side, layers, ...plot }: Props): ReactNode {
  const palette = usePalette();
  const floorMidi = useMemo(() => floorOf(linedUp), [linedUp]);
  const phrases = useMemo(() => linedUp.phrases.map((pair) => pair[side]), [linedUp, side]);
  const stretch = useStore(plot.timeline.playback.state, ({ loop, passage }) => loop ?? passage);
  return (
    <PitchPlot
      {...plot}
      summary={`Pitch traces: ${SIDE_NAMES[side]} in front of ${SIDE_NAMES[otherSide(side)]}, lined up over ${countOf(phrases.length, 'phrase')}`}
      pitches={[layers.front, layers.behind]}
      floorMidi={floorMidi}
      spelling={linedUp.analyses[0].spelling}
    >
      {(canvas, axis) => (
        <>
          <Shading spans={phrases} height={plot.height} {...canvas} />
          {stretch && <Shading spans={[stretch]} height={plot.height} {...canvas} />}
          {(['behind', 'front'] as const).map((layer) => (
            <TracePath
              key={layer}
              path={ribbonPath(layers[layer], canvas, axis)}
              ink={palette[STROKES[layer].color]}
              weight={STROKES[layer].weight}
            />
          ))}
        </>
      )}
    </PitchPlot>
  );
}
