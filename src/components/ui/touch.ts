import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';

export type Gesture = ReturnType<typeof useCompetingGestures>;

/** A finger that moves less is tapping. Only sideways movement drags, which leaves the page its scrolling. */
const SLOP = 8;

/** For the touched view. A detector forgets its own `touchAction` when it renders again. */
export const LETS_PAGE_SCROLL = 'web:!touch-pan-y';

/** Places and distances are shares of the width. */
interface Touches {
  onGrab?(): void;
  onDrag(at: number, by: number): void;
  onLetGo(at: number, canceled: boolean): void;
  onTap(at: number): void;
}

export function useDragOrTap(width: number, { onGrab, onDrag, onLetGo, onTap }: Touches): Gesture {
  const drag = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-SLOP, SLOP],
    averageTouches: true,
    onActivate: () => onGrab?.(),
    onUpdate: ({ x, changeX }) => onDrag(x / width, changeX / width),
    onDeactivate: ({ x, canceled }) => onLetGo(x / width, canceled),
  });
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: SLOP,
    onActivate: ({ x }) => onTap(x / width),
  });
  return useCompetingGestures(drag, tap);
}
