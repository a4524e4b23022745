import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { panned, timeAt, zoomed } from '@/utils/chartViewport';
import type { Timeline } from './timeline';

type Gesture = ReturnType<typeof useCompetingGestures>;

/** A finger that moves less is tapping. Only sideways movement drags, which leaves the page its scrolling. */
const SLOP = 8;

/** For the touched view. A detector forgets its own `touchAction` when it renders again. */
export const LETS_PAGE_SCROLL = 'web:!touch-pan-y';

interface Touches {
  /** Both are shares of the width. */
  onDrag(by: number, at: number): void;
  onTap(at: number): void;
}

export function useDragOrTap(timeline: Timeline, width: number, { onDrag, onTap }: Touches): Gesture {
  const drag = usePanGesture({
    disableReanimated: true,
    onActivate: timeline.grab,
    onDeactivate: timeline.letGo,
    activeOffsetX: [-SLOP, SLOP],
    averageTouches: true,
    onUpdate: ({ changeX, x }) => onDrag(changeX / width, x / width),
  });
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: SLOP,
    onActivate: ({ x }) => onTap(x / width),
  });
  return useCompetingGestures(drag, tap);
}

/** Pinch zooms, drag pans and a tap seeks. */
export function useSteering(timeline: Timeline, width: number): Gesture {
  const pinch = usePinchGesture({
    disableReanimated: true,
    onActivate: timeline.grab,
    onDeactivate: timeline.letGo,
    onUpdate: ({ scaleChange, focalX }) =>
      timeline.steer((view) => zoomed(view, scaleChange, focalX / width)),
  });
  const dragOrTap = useDragOrTap(timeline, width, {
    onDrag: (by) => timeline.steer((view) => panned(view, -by)),
    onTap: (at) => timeline.seek(timeAt(timeline.view.getState(), at)),
  });
  return useSimultaneousGestures(pinch, dragOrTap);
}
