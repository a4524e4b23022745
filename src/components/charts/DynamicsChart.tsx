import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import type { Summary } from '@/analysis/types';
import { usePalette } from '@/lib/theme';
import { hillPath, rulesPath } from '@/utils/chartPaths';
import { extremesOf, type Pyramid } from '@/utils/chartPyramid';
import { levelScale, multiplesOf } from '@/utils/chartScales';
import { formatLevel, formatWhole } from '@/utils/chartWords';
import { Plot } from './Plot';
import type { Timeline } from './timeline';
import { Trace } from './Trace';

const HEIGHT = 96;

interface Props {
  timeline: Timeline;
  summary: Summary;
  levels: Pyramid;
}

export function DynamicsChart({ timeline, summary: { softestDbfs, loudestDbfs }, levels }: Props): ReactNode {
  const { foreground, muted } = usePalette();
  const scale = levelScale(softestDbfs, extremesOf(levels).high, HEIGHT);
  const marked = multiplesOf(scale.high - scale.low > 60 ? 20 : 10, scale.low, scale.high);
  return (
    <Plot
      timeline={timeline}
      summary={`Dynamics: the singing runs from ${formatLevel(softestDbfs)} to ${formatLevel(loudestDbfs)}.`}
      scale={scale}
      marks={marked.map((dbfs) => ({ value: dbfs, name: formatWhole(dbfs) }))}
      grid={(width) => (
        <>
          <Path d={rulesPath(marked, scale, width)} stroke={foreground} strokeOpacity={0.08} />
          <Path
            d={rulesPath([softestDbfs, loudestDbfs], scale, width)}
            stroke={muted}
            strokeDasharray="2 4"
          />
        </>
      )}
    >
      {(canvas) => (
        <Trace path={hillPath(levels, canvas, scale)} ink={foreground} weight={1.25} fillOpacity={0.1} />
      )}
    </Plot>
  );
}
