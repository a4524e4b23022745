import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Pair, Span } from '@/analysis';
import { IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/choices';
import { choosable } from '@/components/ui/choosable';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { Chevron, ChevronLeft, type Glyph } from '@/lib/icons';
import type { Comparison } from '@/services/compare/comparison';
import { latestPairIndex } from '@/services/compare/lookup';

interface Props {
  comparison: Comparison;
  phrases: Pair<Span>[];
  onPlay(pair: Pair<Span>): unknown;
}

/** Plays the phrase at the playhead or one beside it, as a tap on the chart does, and loops the pair. */
export function PhraseControls({ comparison, phrases, onPlay }: Props): ReactNode {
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
          <Text kind="label" className="text-sm">{`Phrase ${index + 1} of ${phrases.length}`}</Text>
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
