import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { adjustable } from '@/components/ui/adjustable';
import { Text } from '@/components/ui/text';
import { LETS_PAGE_SCROLL, useDragOrTap } from '@/components/ui/touch';
import { isWithin, type Loop, type LoopEnd, loopStepMs, withEndAt } from '@/rules/listening';
import type { Playback } from '@/services/playback/playback';
import { formatFineClock } from '@/utils/format';
import { clamp } from '@/utils/numbers';
import { type Canvas, endOf, shareOf, shows, timeAt } from './viewport';

const TARGET_PX = 44;
/** Most of a handle's target lies outside the loop, so the two stay apart however short it is. */
const HANDLES = {
  startMs: { label: 'Loop start', leftPx: 32 },
  endMs: { label: 'Loop end', leftPx: 12 },
};

type Props = Canvas & { playback: Playback };

interface HandleProps extends Props {
  loop: Loop;
  end: LoopEnd;
  /** Told of the loop under the finger, and of null when it lifts. */
  onDrag(loop: Loop | null): void;
}

const xOf = ({ view, width }: Canvas, tMs: number): number => width * clamp(shareOf(view, tMs), 0, 1);

function Handle({ playback, loop, end, onDrag, ...canvas }: HandleProps): ReactNode {
  const { view, width } = canvas;
  const x = xOf(canvas, loop[end]);
  const left = clamp(x - HANDLES[end].leftPx, 0, width - TARGET_PX);
  const movedTo = (tMs: number): Loop => withEndAt(loop, end, tMs, view.takeMs);

  const fingerMs = useRef(0);
  const underFinger = (): Loop => movedTo(clamp(fingerMs.current, view.startMs, endOf(view)));
  const gesture = useDragOrTap(width, {
    onGrab: () => (fingerMs.current = loop[end]),
    onDrag(_at, by) {
      fingerMs.current += by * view.spanMs;
      onDrag(underFinger());
    },
    onLetGo(_at, canceled) {
      if (!canceled) playback.setLoop(underFinger());
      onDrag(null);
    },
    onTap(at) {
      const tMs = timeAt(view, left / width + at);
      if (isWithin(loop, tMs)) void playback.seek(tMs);
    },
  });

  const slider = adjustable({
    label: HANDLES[end].label,
    now: loop[end] / 1000,
    max: view.takeMs / 1000,
    text: formatFineClock(loop[end]),
    onStep: (direction) => playback.setLoop(movedTo(loop[end] + direction * loopStepMs(loop))),
  });
  // Out of view, a handle remains for screen readers and keys.
  const inView = shows(view, loop[end]);
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...slider}
        className={`absolute bottom-0 top-0 web:cursor-ew-resize ${LETS_PAGE_SCROLL}`}
        style={{ left, width: TARGET_PX, pointerEvents: inView ? 'auto' : 'none' }}
      >
        {inView && (
          <View
            className="absolute bottom-0 top-0 w-0.5 items-center justify-center bg-foreground"
            style={{ left: x - left - 1 }}
          >
            <View className="h-9 w-3.5 rounded-full border-2 border-foreground bg-background" />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

function Region({ playedLoop, ...props }: Props & { playedLoop: Loop }): ReactNode {
  const [dragged, setDragged] = useState<Loop | null>(null);
  const loop = dragged ?? playedLoop;
  const left = xOf(props, loop.startMs);
  return (
    <>
      <View
        className="absolute bottom-0 top-0 bg-faint opacity-20"
        style={{ left, width: xOf(props, loop.endMs) - left, pointerEvents: 'none' }}
      />
      <Handle {...props} loop={loop} end="startMs" onDrag={setDragged} />
      <Handle {...props} loop={loop} end="endMs" onDrag={setDragged} />
      {dragged && (
        <View className="absolute top-0 self-center rounded-md bg-primary px-2 py-0.5">
          <Text kind="digits" className="text-on-primary">
            {`${formatFineClock(dragged.startMs)} – ${formatFineClock(dragged.endMs)}`}
          </Text>
        </View>
      )}
    </>
  );
}

/** The loop and its two handles, laid over a waveform or a chart. The audio follows when the finger lifts. */
export function LoopRegion(props: Props): ReactNode {
  const loop = useStore(props.playback.state, (state) => state.loop);
  return loop && <Region {...props} playedLoop={loop} />;
}
