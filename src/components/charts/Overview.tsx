import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { useStore } from 'zustand';
import { Playhead } from '@/components/timeline/Playhead';
import type { Timeline } from '@/components/timeline/timeline';
import {
  endOf,
  panned,
  placed,
  shows,
  timeAt,
  type Viewport,
  wholeTake,
} from '@/components/timeline/viewport';
import { adjustable } from '@/components/ui/adjustable';
import { LETS_PAGE_SCROLL, useDragOrTap } from '@/components/ui/touch';
import { useWidth } from '@/components/ui/useWidth';
import { usePalette } from '@/lib/theme';
import { formatClock, formatFineClock } from '@/utils/format';
import { clamp } from '@/utils/numbers';
import { pitchAxis } from './geometry/axes';
import { ribbonPath } from './geometry/paths';
import type { Extremes, Pyramid } from './geometry/pyramid';
import { TracePath } from './TracePath';
import { GUTTER } from './ValueLabels';

const HEIGHT = 44;
const MIN_FRAME_WIDTH = 12;

/** Marks the part that the charts show, and moves it for keyboards and screen readers. */
function Frame({ timeline, width }: { timeline: Timeline; width: number }): ReactNode {
  const view = useStore(timeline.view);
  const { startMs, spanMs, takeMs } = view;
  const frameWidth = Math.max(MIN_FRAME_WIDTH, (width * spanMs) / takeMs);
  const x = clamp((width * timeAt(view, 0.5)) / takeMs - frameWidth / 2, 0, width - frameWidth);
  const slider = adjustable({
    label: 'Part of the take in view',
    now: startMs / 1000,
    max: takeMs / 1000,
    text: `${formatFineClock(startMs)} to ${formatFineClock(endOf(view))} of ${formatClock(takeMs)}`,
    onStep: (direction) => timeline.steer((now) => panned(now, direction / 2)),
  });
  return (
    <View {...slider} className="absolute inset-0">
      <View
        className="h-full rounded-md border-2 border-foreground"
        style={{ width: frameWidth, transform: [{ translateX: x }], pointerEvents: 'none' }}
      />
    </View>
  );
}

/** A finger on the frame carries it along; one beside it fetches it. */
function dragged(view: Viewport, by: number, at: number): Viewport {
  const { takeMs, spanMs } = view;
  return shows(view, (at - by) * takeMs)
    ? panned(view, (by * takeMs) / spanMs)
    : placed(view, at * takeMs, 0.5);
}

interface Props {
  timeline: Timeline;
  pitches: Pyramid;
  sung: Extremes;
}

/** The whole take in small. A drag moves the view, and a tap seeks. */
export function Overview({ timeline, pitches, sung }: Props): ReactNode {
  const ink = usePalette().muted;
  const [width, onLayout] = useWidth();
  const takeMs = useStore(timeline.view, (view) => view.takeMs);
  const canvas = useMemo(() => ({ view: wholeTake(takeMs), width }), [takeMs, width]);
  const gesture = useDragOrTap(width, {
    onGrab: timeline.grab,
    onLetGo: timeline.letGo,
    onDrag: (at, by) => timeline.steer((view) => dragged(view, by, at)),
    onTap: (at) => timeline.seek(at * takeMs),
  });
  return (
    <View style={{ paddingLeft: GUTTER }}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className={LETS_PAGE_SCROLL} onLayout={onLayout} style={{ height: HEIGHT }}>
          {width > 0 && (
            <>
              <View aria-hidden className="overflow-hidden rounded-md bg-secondary">
                <Svg width={width} height={HEIGHT}>
                  <TracePath
                    path={ribbonPath(
                      pitches,
                      canvas,
                      pitchAxis({ low: sung.low - 2, high: sung.high + 2 }, HEIGHT),
                    )}
                    ink={ink}
                    weight={1}
                    fillOpacity={0.5}
                  />
                </Svg>
                <Playhead timeline={timeline} {...canvas} />
              </View>
              <Frame timeline={timeline} width={width} />
            </>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}
