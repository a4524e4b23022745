import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Waveform } from '@/components/player/Waveform';
import { RowCard, type RowCardProps } from '@/components/ui/card';
import { TAKE_KINDS, UNLABELED } from '@/constants/vocabulary';
import { useStack } from '@/context/routes';
import type { Take } from '@/db/takes';
import { formatClock } from '@/utils/format';

interface Props extends Partial<RowCardProps> {
  take: Take;
  /** The part of its date that the list doesn't already show. */
  when?: string;
}

export function TakeRow({ take, when, ...row }: Props): ReactNode {
  const stack = useStack();
  return (
    <RowCard
      title={take.title ?? UNLABELED}
      detail={[when, formatClock(take.durationMs), TAKE_KINDS[take.kind]].filter(Boolean).join(' · ')}
      extra={take.note}
      leading={
        <View className="h-14 w-14 items-center justify-center rounded-md bg-secondary">
          <Waveform peaks={take.peaks} width={41} height={30} />
        </View>
      }
      onPress={() => stack.navigate('Take', { takeId: take.id })}
      {...row}
    />
  );
}
