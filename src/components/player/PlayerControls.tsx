import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { LoopButton, type LoopButtonProps } from './LoopButton';
import { LoopEnds } from './LoopEnds';
import { MarkButton } from './MarkButton';
import { SpeedButton } from './SpeedButton';
import { Transport } from './Transport';

interface Props extends LoopButtonProps {
  takeId: string;
}

/** Play and skip, loop, speed and mark: in one row to be pinned, or large in two. */
export function PlayerControls({ takeId, loopAt, ...player }: Props): ReactNode {
  const { playback, size } = player;
  const failed = useStore(playback.state, (state) => state.status === 'failed');
  if (failed) return <Transport {...player} />;

  const tools = (
    <>
      <LoopButton {...player} loopAt={loopAt} />
      <SpeedButton {...player} />
      <MarkButton {...player} takeId={takeId} />
    </>
  );
  // The loop's ends open on the side that leaves the other buttons where they were.
  return size === 'large' ? (
    <View className="gap-3">
      <Transport {...player} />
      <View className="flex-row gap-2">{tools}</View>
      <LoopEnds playback={playback} />
    </View>
  ) : (
    <View className="gap-2">
      <LoopEnds playback={playback} />
      <View className="flex-row items-center">
        <Transport {...player} className="grow justify-around gap-0" />
        <View className="grow flex-row justify-around">{tools}</View>
      </View>
    </View>
  );
}
