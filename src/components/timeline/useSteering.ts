import { usePinchGesture, useSimultaneousGestures } from 'react-native-gesture-handler';
import { type Gesture, useDragOrTap } from '@/components/ui/touch';
import type { Timeline } from './timeline';
import { panned, timeAt, zoomed } from './viewport';

/** Pinch zooms, drag pans and a tap seeks, unless `onTap` is given. */
export function useSteering(
  timeline: Timeline,
  width: number,
  onTap: (tMs: number) => void = timeline.seek,
): Gesture {
  const pinch = usePinchGesture({
    disableReanimated: true,
    onActivate: timeline.grab,
    onDeactivate: timeline.letGo,
    onUpdate: ({ scaleChange, focalX }) =>
      timeline.steer((view) => zoomed(view, scaleChange, focalX / width)),
  });
  const dragOrTap = useDragOrTap(width, {
    onGrab: timeline.grab,
    onLetGo: timeline.letGo,
    onDrag: (_at, by) => timeline.steer((view) => panned(view, -by)),
    onTap: (at) => onTap(timeAt(timeline.view.getState(), at)),
  });
  return useSimultaneousGestures(pinch, dragOrTap);
}
