import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { Playhead } from '@/components/timeline/Playhead';
import type { Timeline } from '@/components/timeline/timeline';
import { useSteering } from '@/components/timeline/useSteering';
import { useWheel } from '@/components/timeline/useWheel';
import type { Canvas } from '@/components/timeline/viewport';
import { LETS_PAGE_SCROLL } from '@/components/ui/touch';
import { useWidth } from '@/components/ui/useWidth';
import { TIME_AXIS_HEIGHT, TimeAxis } from './TimeAxis';
import { GUTTER } from './ValueLabels';

type Drawing = (canvas: Canvas) => ReactNode;

export interface PlotProps {
  timeline: Timeline;
  /** What the chart shows, for screen readers. */
  summary: string;
  height: number;
  /** A tap seeks, unless this is given. */
  onTap?(tMs: number): void;
  /** Lies over the chart, where its controls can be touched and reached by a screen reader. */
  overlay?: Drawing;
  children: Drawing;
}

/** Only what is inside this is drawn again when the view moves. */
function InView(props: { timeline: Timeline; width: number; children: Drawing }): ReactNode {
  const { timeline, width, children } = props;
  const view = useStore(timeline.view);
  return width > 0 && children({ view, width });
}

/** A chart of something over time, on the shared view and with the shared playhead. */
export function Plot({ timeline, summary, height, onTap, overlay, children }: PlotProps): ReactNode {
  const [width, onLayout] = useWidth();
  const wheel = useWheel(timeline);
  return (
    <View>
      <View accessible role="img" aria-label={summary} style={{ paddingLeft: GUTTER }}>
        <GestureDetector gesture={useSteering(timeline, width, onTap)}>
          <View
            ref={wheel}
            collapsable={false}
            className={LETS_PAGE_SCROLL}
            onLayout={onLayout}
            style={{ height: height + TIME_AXIS_HEIGHT }}
          >
            <InView timeline={timeline} width={width}>
              {(canvas) => (
                <View style={{ pointerEvents: 'none' }}>
                  {children(canvas)}
                  <TimeAxis {...canvas} />
                  <View className="absolute overflow-hidden" style={{ width, height }}>
                    <Playhead timeline={timeline} {...canvas} />
                  </View>
                </View>
              )}
            </InView>
          </View>
        </GestureDetector>
      </View>
      {overlay && (
        <View pointerEvents="box-none" className="absolute" style={{ left: GUTTER, width, height }}>
          <InView timeline={timeline} width={width}>
            {overlay}
          </InView>
        </View>
      )}
    </View>
  );
}
