import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Side } from '@/analysis';
import { Scrubber } from '@/components/player/Scrubber';
import { Transport } from '@/components/player/Transport';
import { Card } from '@/components/ui/card';
import { Tag } from '@/components/ui/choices';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Take } from '@/db/takes';
import { classes } from '@/lib/classes';
import { Star } from '@/lib/icons';
import { takeName } from '@/rules/takeNumber';
import type { Comparison } from '@/services/compare/comparison';
import { formatWhenSung } from '@/utils/format';
import { SIDE_NAMES } from './wording';

interface Props {
  take: Take;
  side: Side;
  comparison: Comparison;
}

/** The take that a swap would start from has the strong border. A swap draws only this again, not its contents. */
function Frame({ side, comparison, children }: Omit<Props, 'take'> & { children: ReactNode }): ReactNode {
  const inFront = useStore(comparison.state, (state) => state.side === side);
  return <Card className={classes('gap-2 py-3', inFront && 'border-primary')}>{children}</Card>;
}

/** One take's player, under its date, number, star and note. */
export function TakeCard({ take, side, comparison }: Props): ReactNode {
  const name = SIDE_NAMES[side];
  return (
    <Frame side={side} comparison={comparison}>
      <View className="flex-row items-center gap-3">
        <Tag label={name} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text kind="label" className="shrink">
            {formatWhenSung(take)}
          </Text>
          <Text kind="caption">{takeName(take)}</Text>
        </View>
        {take.starred && (
          <View accessible role="img" aria-label="Starred">
            <Icon of={Star} size={16} filled />
          </View>
        )}
      </View>
      {take.note ? (
        <Text kind="caption" numberOfLines={3}>
          {take.note}
        </Text>
      ) : null}
      <Scrubber take={take} playback={comparison.sides[side]} label={`Position ${name}`} height={56} />
      <Transport playback={comparison.sides[side]} name={name} variant="secondary" />
    </Frame>
  );
}
