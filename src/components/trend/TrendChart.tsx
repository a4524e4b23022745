import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';
import { rulesPath } from '@/components/charts/geometry/paths';
import { Label } from '@/components/charts/Label';
import { GUTTER, ValueLabels } from '@/components/charts/ValueLabels';
import { adjustable } from '@/components/ui/adjustable';
import { LETS_PAGE_SCROLL } from '@/components/ui/touch';
import { useWidth } from '@/components/ui/useWidth';
import { usePalette } from '@/lib/theme';
import { type Dot, layOut, nearestDot, type TrendLayout } from './layout';
import {
  describePoint,
  endLabelsOf,
  type Measure,
  MEASURE_TITLES,
  type TrendColumn,
  type TrendPoint,
} from './series';

const HEIGHT = 80;
const DATES_HEIGHT = 22;
/** A finger that moves further is scrolling the page. */
const TAP_SLOP = 8;

interface DrawingProps {
  layout: TrendLayout;
  width: number;
  endLabels: string[];
  chosen?: Dot;
}

function Drawing({ layout, width, endLabels, chosen }: DrawingProps): ReactNode {
  const { foreground, faint, background, red } = usePalette();
  const { axis, ticks, dotSize, crowded, paths } = layout;
  const levels = ticks.map(({ value }) => value);
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <ValueLabels axis={axis} ticks={ticks} />
      <Svg width={width} height={HEIGHT + DATES_HEIGHT} strokeLinecap="round" strokeLinejoin="round">
        <Path d={rulesPath(levels, axis, width)} stroke={foreground} strokeOpacity={0.1} />
        <Path d={paths.columns} stroke={faint} strokeOpacity={0.35} strokeWidth={dotSize} />
        <Path d={paths.dots} stroke={crowded ? faint : foreground} strokeWidth={dotSize} />
        <Path d={paths.lines} stroke={foreground} strokeWidth={crowded ? 2 : 1.25} fill="none" />
        {chosen && (
          <Circle cx={chosen.x} cy={chosen.y} r={6} fill={red} stroke={background} strokeWidth={2} />
        )}
        <Label x={0} y={HEIGHT + 12}>
          {endLabels[0]}
        </Label>
        <Label x={width} y={HEIGHT + 12} textAnchor="end">
          {endLabels[1]}
        </Label>
      </Svg>
    </View>
  );
}

interface Props {
  /** Two takes or more. */
  series: TrendColumn[];
  measure: Measure;
  chosen?: TrendPoint;
  onChoose(point: TrendPoint): void;
}

/** A tap chooses the nearest point. Keys and screen readers step from point to point. */
export function TrendChart({ series, measure, chosen, onChoose }: Props): ReactNode {
  const [width, onLayout] = useWidth();
  const layout = useMemo(() => layOut(series, measure, width, HEIGHT), [series, measure, width]);
  const { dots } = layout;
  const endLabels = endLabelsOf(series);
  const index = dots.findIndex(
    ({ point }) => point.take.id === chosen?.take.id && point.value === chosen.value,
  );
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: TAP_SLOP,
    onActivate: ({ x, y }) => onChoose(nearestDot(dots, x, y).point),
  });
  const slider = adjustable({
    label: `${MEASURE_TITLES[measure]}, from ${endLabels.join(' to ')}`,
    now: index + 1,
    max: dots.length,
    text: chosen ? describePoint(chosen, measure) : 'No take chosen',
    onStep(direction) {
      const dot = index < 0 ? dots.at(direction > 0 ? 0 : -1) : dots[index + direction];
      if (dot) onChoose(dot.point);
    },
  });
  return (
    <View {...slider} style={{ paddingLeft: GUTTER }}>
      <GestureDetector gesture={tap}>
        <View
          collapsable={false}
          className={LETS_PAGE_SCROLL}
          onLayout={onLayout}
          style={{ height: HEIGHT + DATES_HEIGHT }}
        >
          {width > 0 && <Drawing layout={layout} width={width} endLabels={endLabels} chosen={dots[index]} />}
        </View>
      </GestureDetector>
    </View>
  );
}
