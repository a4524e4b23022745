import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { type ValueAxis, yOf } from './geometry/axes';
import { Label } from './Label';

/** The room for the names of values, left of every plot. */
export const GUTTER = 30;
/** Lets the top and bottom names stand out past the plot. */
const OVERHANG = 6;

export interface Tick {
  value: number;
  name: string;
  strong?: boolean;
}

/** The names along a vertical axis, in the gutter to the left of the parent. */
export function ValueLabels({ axis, ticks }: { axis: ValueAxis; ticks: Tick[] }): ReactNode {
  return (
    <View className="absolute" style={{ left: -GUTTER, top: -OVERHANG }}>
      <Svg width={GUTTER} height={axis.height + 2 * OVERHANG}>
        {ticks.map(({ value, name, strong }) => (
          <Label key={value} x={GUTTER - 5} y={OVERHANG + yOf(axis, value)} textAnchor="end" strong={strong}>
            {name}
          </Label>
        ))}
      </Svg>
    </View>
  );
}
