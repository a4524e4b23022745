import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import type { Summary } from '@/analysis';
import { formatLevel, formatWhole } from '@/components/studio/wording';
import type { Timeline } from '@/components/timeline/timeline';
import { usePalette } from '@/lib/theme';
import { levelAxis, multiplesOf } from './geometry/axes';
import { hillPath, rulesPath } from './geometry/paths';
import { extremesOf, type Pyramid } from './geometry/pyramid';
import { Plot } from './Plot';
import { TracePath } from './TracePath';

const HEIGHT = 96;

interface Props {
  timeline: Timeline;
  summary: Summary;
  levels: Pyramid;
}

export function DynamicsChart({ timeline, summary: { softestDbfs, loudestDbfs }, levels }: Props): ReactNode {
  const { foreground, muted } = usePalette();
  const axis = levelAxis(softestDbfs, extremesOf(levels).high, HEIGHT);
  const marked = multiplesOf(axis.high - axis.low > 60 ? 20 : 10, axis.low, axis.high);
  return (
    <Plot
      timeline={timeline}
      summary={`Dynamics: the singing runs from ${formatLevel(softestDbfs)} to ${formatLevel(loudestDbfs)}.`}
      axis={axis}
      marks={marked.map((dbfs) => ({ value: dbfs, name: formatWhole(dbfs) }))}
      grid={(width) => (
        <>
          <Path d={rulesPath(marked, axis, width)} stroke={foreground} strokeOpacity={0.08} />
          <Path d={rulesPath([softestDbfs, loudestDbfs], axis, width)} stroke={muted} strokeDasharray="2 4" />
        </>
      )}
    >
      {(canvas) => (
        <TracePath path={hillPath(levels, canvas, axis)} ink={foreground} weight={1.25} fillOpacity={0.1} />
      )}
    </Plot>
  );
}
