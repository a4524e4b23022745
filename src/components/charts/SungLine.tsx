import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import type { HeldNote } from '@/analysis';
import type { Canvas } from '@/components/timeline/viewport';
import { usePalette } from '@/lib/theme';
import type { ValueAxis } from './geometry/axes';
import { BAR_RADIUS, barsPath, ribbonPath, rulesPath } from './geometry/paths';
import type { Pyramid } from './geometry/pyramid';
import { TracePath } from './TracePath';

/** The wash around the current note's bar, in points. */
const HALO_WEIGHT = 16;
/** With more than this in view, a heavier trace would run together. */
const CROWDED_MS = 5_000;

interface Props {
  canvas: Canvas;
  axis: ValueAxis;
  pitches: Pyramid;
  notes: HeldNote[];
  /** The note in the readout. It stands out, beside a dashed line at the pitch that its cents are counted from. */
  current?: HeldNote;
}

/** The pitch trace, with a bar through the centre of each note. */
export function SungLine({ canvas, axis, pitches, notes, current }: Props): ReactNode {
  const { foreground, muted } = usePalette();
  return (
    <>
      {current && (
        <>
          <G opacity={0.16}>
            <TracePath path={barsPath([current], canvas, axis)} ink={foreground} weight={HALO_WEIGHT} />
          </G>
          <Path
            d={rulesPath([Math.round(current.midi)], axis, canvas.width)}
            stroke={muted}
            strokeDasharray="3 3"
          />
        </>
      )}
      <TracePath
        path={ribbonPath(pitches, canvas, axis)}
        ink={muted}
        weight={canvas.view.spanMs > CROWDED_MS ? 1 : 1.5}
      />
      <TracePath path={barsPath(notes, canvas, axis)} ink={foreground} weight={2 * BAR_RADIUS} />
    </>
  );
}
