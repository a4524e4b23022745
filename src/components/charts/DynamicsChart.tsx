import { memo, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Dynamics } from '@/analysis';
import { formatLevel, formatWhole } from '@/components/studio/wording';
import type { Timeline } from '@/components/timeline/timeline';
import { usePalette } from '@/lib/theme';
import { levelAxis, multiplesOf, type ValueAxis } from './geometry/axes';
import { hillPath, rulesPath } from './geometry/paths';
import { buildPyramid, extremesOf } from './geometry/pyramid';
import { Plot } from './Plot';
import { TracePath } from './TracePath';
import { ValueLabels } from './ValueLabels';

const HEIGHT = 88;

type GridProps = ValueAxis & Dynamics & { width: number };

const LevelGrid = memo(function LevelGrid({ softest, loudest, width, ...axis }: GridProps): ReactNode {
  const { foreground, muted } = usePalette();
  const levels = multiplesOf(axis.high - axis.low > 60 ? 20 : 10, axis.low, axis.high);
  return (
    <View className="absolute">
      <ValueLabels axis={axis} ticks={levels.map((value) => ({ value, name: formatWhole(value) }))} />
      <Svg width={width} height={axis.height}>
        <Path d={rulesPath(levels, axis, width)} stroke={foreground} strokeOpacity={0.08} />
        <Path d={rulesPath([softest.dbfs, loudest.dbfs], axis, width)} stroke={muted} strokeDasharray="2 4" />
      </Svg>
    </View>
  );
});

interface Props extends Dynamics {
  timeline: Timeline;
  dbfs: Float32Array;
}

export function DynamicsChart({ timeline, dbfs, softest, loudest }: Props): ReactNode {
  const ink = usePalette().foreground;
  const levels = useMemo(() => buildPyramid(dbfs), [dbfs]);
  const axis = levelAxis(softest.dbfs, extremesOf(levels).high, HEIGHT);
  return (
    <Plot
      timeline={timeline}
      summary={`Dynamics: the singing runs from ${formatLevel(softest.dbfs)} to ${formatLevel(loudest.dbfs)}.`}
      height={HEIGHT}
    >
      {(canvas) => (
        <>
          <LevelGrid {...axis} softest={softest} loudest={loudest} width={canvas.width} />
          <Svg width={canvas.width} height={HEIGHT}>
            <TracePath path={hillPath(levels, canvas, axis)} ink={ink} weight={1.25} fillOpacity={0.1} />
          </Svg>
        </>
      )}
    </Plot>
  );
}
