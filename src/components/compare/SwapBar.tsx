import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Pair, Span } from '@/analysis';
import { LoopButton } from '@/components/player/LoopButton';
import { LoopEnds } from '@/components/player/LoopEnds';
import { PlayButton } from '@/components/player/PlayButton';
import { SpeedButton } from '@/components/player/SpeedButton';
import { Button } from '@/components/ui/button';
import { Swap } from '@/lib/icons';
import type { Comparison } from '@/services/compare/comparison';
import { pairAt } from '@/services/compare/lookup';

interface Props {
  comparison: Comparison;
  /** Of takes that line up. Loop then takes the one at the playhead in place of the whole take. */
  phrases?: Pair<Span>[];
}

/** Swap, with the loop and the speed that both takes share. */
export function SwapBar({ comparison, phrases }: Props): ReactNode {
  const side = useStore(comparison.state, (state) => state.side);
  const playback = comparison.sides[side];
  return (
    <>
      <LoopEnds playback={playback} />
      <View className="flex-row items-center gap-2">
        {/* The chart pushes the players' own buttons out of view. */}
        {phrases && <PlayButton playback={playback} variant="secondary" />}
        <Button
          repeats
          size="large"
          icon={Swap}
          label="Swap A/B"
          className="flex-1 px-1"
          onPress={comparison.swap}
        />
        <View className="flex-row gap-0.5">
          <LoopButton playback={playback} loopAt={(tMs) => pairAt(phrases ?? [], side, tMs)?.[side]} />
          <SpeedButton playback={playback} />
        </View>
      </View>
    </>
  );
}
