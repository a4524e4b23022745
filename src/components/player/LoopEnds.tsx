import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { FIXED_BOX_FONT_SCALE, Text } from '@/components/ui/text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { ToEnd, ToStart } from '@/lib/icons';
import { type Loop, type LoopEnd, withEndAt } from '@/rules/listening';
import type { Playback } from '@/services/playback/playback';
import { formatFineClock } from '@/utils/format';

const ENDS = {
  startMs: { label: 'Start here', hint: 'Starts the loop at the playhead', icon: ToStart },
  endMs: { label: 'End here', hint: 'Ends the loop at the playhead', icon: ToEnd },
};

function EndButton({ playback, loop, end }: { playback: Playback; loop: Loop; end: LoopEnd }): ReactNode {
  const { label, hint, icon } = ENDS[end];
  const moveToPlayhead = (): void =>
    playback.setLoop(withEndAt(loop, end, playback.exactPositionMs(), playback.state.getState().durationMs));
  return (
    <Touchable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      className="min-h-11 flex-1 flex-row items-center justify-center gap-2 rounded-md border border-border px-1 active:opacity-70"
      onPress={moveToPlayhead}
    >
      <Icon of={icon} size={16} />
      <View className="shrink">
        <Text kind="label" maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE} className="text-sm">
          {label}
        </Text>
        <Text kind="digits" maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE} className="text-xs">
          {formatFineClock(loop[end])}
        </Text>
      </View>
    </Touchable>
  );
}

/** While a loop is on: where its ends are, each on a button that moves it to the playhead. */
export function LoopEnds({ playback }: { playback: Playback }): ReactNode {
  const loop = useStore(playback.state, (state) => state.loop);
  if (!loop) return null;
  return (
    <View className="flex-row gap-2">
      <EndButton playback={playback} loop={loop} end="startMs" />
      <EndButton playback={playback} loop={loop} end="endMs" />
    </View>
  );
}
