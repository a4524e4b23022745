import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { type Canvas, shareOf } from '@/components/timeline/viewport';
import { usePalette } from '@/lib/theme';
import { timeTicks } from './geometry/axes';
import { Label } from './Label';

export const TIME_AXIS_HEIGHT = 20;
/** A time that is nearer to the right edge would be cut off. */
const CHARACTER_WIDTH = 7;

export function TimeAxis({ view, width }: Canvas): ReactNode {
  const ticks = timeTicks(view, width).map(({ tMs, label }) => ({
    label,
    x: Math.round(width * shareOf(view, tMs)) + 0.5,
  }));
  return (
    <Svg width={width} height={TIME_AXIS_HEIGHT}>
      <Path d={`M0 0.5H${width}${ticks.map(({ x }) => `M${x} 0v7`).join('')}`} stroke={usePalette().faint} />
      {ticks
        .filter(({ x, label }) => x + CHARACTER_WIDTH * label.length <= width)
        .map(({ x, label }, slot) => (
          <Label key={slot} x={x + 3} y={12}>
            {label}
          </Label>
        ))}
    </Svg>
  );
}
