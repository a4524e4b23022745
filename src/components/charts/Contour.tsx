import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import type { Span } from '@/analysis';
import { classes } from '@/lib/classes';
import { usePalette } from '@/lib/theme';
import { pitchAxis } from './geometry/axes';
import { ribbonPath } from './geometry/paths';
import type { Extremes, Pyramid } from './geometry/pyramid';
import { TracePath } from './TracePath';

const WIDTH = 52;
const HEIGHT = 40;
/** Room for vibrato, in semitones. */
const SWING = 1;

interface Props extends Extremes {
  pitches: Pyramid;
  span: Span;
  lit?: boolean;
}

/** The shape of a phrase or a note, as a row's thumbnail. */
export const Contour = memo(function Contour({ pitches, span, low, high, lit }: Props): ReactNode {
  const ink = usePalette()[lit ? 'on-primary' : 'foreground'];
  const view = { startMs: span.startMs, spanMs: span.endMs - span.startMs, takeMs: span.endMs };
  const axis = pitchAxis({ low: low - SWING, high: high + SWING }, HEIGHT);
  return (
    <View aria-hidden className={classes('rounded-md p-1', lit ? 'bg-primary' : 'bg-secondary')}>
      <Svg width={WIDTH} height={HEIGHT}>
        <TracePath path={ribbonPath(pitches, { view, width: WIDTH }, axis)} ink={ink} weight={0.75} />
      </Svg>
    </View>
  );
});
