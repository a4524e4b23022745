import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { useStore } from 'zustand';
import { Playhead } from '@/components/timeline/Playhead';
import type { Timeline } from '@/components/timeline/timeline';
import { useSteering } from '@/components/timeline/useSteering';
import { useWheel } from '@/components/timeline/useWheel';
import { LETS_PAGE_SCROLL } from '@/components/ui/touch';
import { useWidth } from '@/components/ui/useWidth';
import { type ValueAxis, yOf } from './geometry/axes';
import type { Canvas } from './geometry/paths';
import { Label } from './Label';
import { TIME_AXIS_HEIGHT, TimeAxis } from './TimeAxis';

/** The room for the names of values, left of every plot. */
export const GUTTER = 28;
/** Lets the top and bottom names stand out past the plot. */
const OVERHANG = 6;

interface Props {
  timeline: Timeline;
  /** What the chart shows, for screen readers. */
  summary: string;
  axis: ValueAxis;
  marks: { value: number; name: string; strong?: boolean }[];
  /** What stays still while the view moves. */
  grid(width: number): ReactNode;
  children(canvas: Canvas): ReactNode;
}

type MovingProps = Pick<Props, 'timeline' | 'children'> & { width: number; height: number };

/** All that is drawn again when the view moves. */
function Moving({ timeline, width, height, children }: MovingProps): ReactNode {
  const canvas = { view: useStore(timeline.view), width };
  return (
    <>
      <View className="overflow-hidden">
        <Svg width={width} height={height}>
          {children(canvas)}
        </Svg>
        <Playhead timeline={timeline} {...canvas} />
      </View>
      <TimeAxis {...canvas} />
    </>
  );
}

/** A chart of something over time, on the shared view and with the shared playhead. */
export function Plot({ timeline, summary, axis, marks, grid, children }: Props): ReactNode {
  const [width, onLayout] = useWidth();
  const wheel = useWheel(timeline);
  const { height } = axis;
  return (
    <View accessible role="img" aria-label={summary} style={{ paddingLeft: GUTTER }}>
      <View className="absolute left-0" style={{ top: -OVERHANG }}>
        <Svg width={GUTTER} height={height + 2 * OVERHANG}>
          {marks.map(({ value, name, strong }) => (
            <Label
              key={value}
              x={GUTTER - 5}
              y={OVERHANG + yOf(axis, value)}
              textAnchor="end"
              strong={strong}
            >
              {name}
            </Label>
          ))}
        </Svg>
      </View>
      <GestureDetector gesture={useSteering(timeline, width)}>
        <View
          ref={wheel}
          collapsable={false}
          className={LETS_PAGE_SCROLL}
          onLayout={onLayout}
          style={{ height: height + TIME_AXIS_HEIGHT }}
        >
          {width > 0 && (
            <View style={{ pointerEvents: 'none' }}>
              <View className="absolute">
                <Svg width={width} height={height}>
                  {grid(width)}
                </Svg>
              </View>
              <Moving timeline={timeline} width={width} height={height}>
                {children}
              </Moving>
            </View>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}
