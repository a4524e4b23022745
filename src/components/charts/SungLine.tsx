import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import type { HeldNote } from '@/analysis';
import type { Canvas } from '@/components/timeline/viewport';
import { usePalette } from '@/lib/theme';
import type { ValueAxis } from './geometry/axes';
import { BAR_RADIUS, barsPath, ribbonPath, rulesPath } from './geometry/paths';
import type { Pyramid } from './geometry/pyramid';
import { TracePath } from './TracePath';

/** With more than this in view, a heavier line would run together. */
const CROWDED_MS = 40_000;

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
  const { foreground, muted, faint } = usePalette();
  const weight = canvas.view.spanMs > CROWDED_MS ? 1 : 1.5;
  return (
    <>
      <TracePath path={barsPath(notes, canvas, axis)} ink={faint} weight={2 * BAR_RADIUS} />
      {current && (
        <>
          <Path
            d={rulesPath([Math.round(current.midi)], axis, canvas.width)}
            stroke={muted}
            strokeDasharray="3 3"
          />
          <TracePath path={barsPath([current], canvas, axis)} ink={foreground} weight={2 * BAR_RADIUS} />
        </>
      )}
      <TracePath path={ribbonPath(pitches, canvas, axis)} ink={foreground} weight={weight} />
    </>
  );
}
