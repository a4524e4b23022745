import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { lastStarted, type Pair, type Span } from '@/analysis';
import { IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/choices';
import { choosable } from '@/components/ui/choosable';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { Chevron, ChevronLeft, type Glyph } from '@/lib/icons';
import type { Comparison } from '@/services/compare/comparison';
import type { LinedUp } from '@/services/compare/lineUp';
import { latestPairIndex } from '@/services/compare/lookup';

/** A pair has the number that its phrase has in A's analysis. */
const nameOf = ([inA]: Pair<Span>, ofA: Span[]): string =>
  `Phrase ${lastStarted(ofA, inA.startMs) + 1} of ${ofA.length}`;

interface Props {
  comparison: Comparison;
  linedUp: LinedUp;
  onPlay(pair: Pair<Span>): unknown;
}

/** Plays the phrase at the playhead or one beside it, as a tap on the chart does, and loops the pair. */
export function PhraseControls({ comparison, linedUp, onPlay }: Props): ReactNode {
  const { phrases } = linedUp;
  const { side, loopsPair } = useStore(comparison.state);
  const index = useStore(comparison.sides[side].state, ({ positionMs }) =>
    latestPairIndex(phrases, side, positionMs),
  );
  const arrow = (label: string, icon: Glyph, to: number): ReactNode => (
    <IconButton
      repeats
      label={label}
      icon={icon}
      className="w-11"
      disabled={!phrases[to]}
      onPress={() => void onPlay(phrases[to])}
    />
  );
  return (
    <View className="flex-row flex-wrap items-center justify-between">
      <View className="-ml-3 shrink flex-row items-center">
        {arrow('Previous phrase', ChevronLeft, index - 1)}
        <Touchable
          role="button"
          className="min-h-12 shrink items-center justify-center active:opacity-70"
          onPress={() => void onPlay(phrases[index])}
        >
          <Text kind="label" className="text-sm">
            {nameOf(phrases[index], linedUp.analyses[0].phrases)}
          </Text>
          <Text kind="caption">Hear A, then B</Text>
        </Touchable>
        {arrow('Next phrase', Chevron, index + 1)}
      </View>
      <Chip
        {...choosable('checkbox', loopsPair, () => comparison.set({ loopsPair: !loopsPair }))}
        label="Loop pair"
        chosen={loopsPair}
        className="px-3"
      />
    </View>
  );
}
