import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TakeRow } from '@/components/lists/TakeRow';
import { Checkmark } from '@/components/ui/checkmark';
import { choosable } from '@/components/ui/choosable';
import { Touchable } from '@/components/ui/touchable';
import type { Take } from '@/db/takes';
import { takeName } from '@/rules/takeNumber';
import { formatTime, formatWhenSung } from '@/utils/format';

interface Props {
  take: Take;
  selected: boolean;
  onToggle(): void;
}

export function SelectableTake({ take, selected, onToggle }: Props): ReactNode {
  return (
    <View className="flex-row items-center">
      <Touchable
        {...choosable('checkbox', selected, onToggle)}
        aria-label={`Select ${formatWhenSung(take)}, ${takeName(take)}`}
        className="-ml-2 h-14 w-11 items-center justify-center active:opacity-70"
      >
        <Checkmark on={selected} />
      </Touchable>
      <TakeRow take={take} inSong when={formatTime(take.recordedAt)} className="flex-1" />
    </View>
  );
}
