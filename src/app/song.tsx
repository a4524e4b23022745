import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { TakeRow } from '@/components/lists/TakeRow';
import { TakesByDay } from '@/components/lists/TakesByDay';
import { SongActions } from '@/components/takes/SongActions';
import { Button } from '@/components/ui/button';
import { Checkmark } from '@/components/ui/checkmark';
import { choosable } from '@/components/ui/choosable';
import { Screen } from '@/components/ui/screen';
import { Panel } from '@/components/ui/states';
import { Heading, Text } from '@/components/ui/text';
import { UNLABELED } from '@/constants/vocabulary';
import { type ScreenProps, UNLABELED_ID } from '@/context/routes';
import { useSong } from '@/context/songs';
import { useTakesOfSong } from '@/context/takes';
import type { Take } from '@/db/takes';
import { Swap, Waves } from '@/lib/icons';
import { formatTime, formatWhenSung } from '@/utils/format';

export function SongScreen({ route, navigation }: ScreenProps<'Song'>): ReactNode {
  const songId = route.params.songId === UNLABELED_ID ? null : route.params.songId;
  const { data: song } = useSong(route.params.songId);
  const [picked, setPicked] = useState<string[]>([]);
  const pair = useTakesOfSong(picked, songId);

  const toggle = (id: string): void =>
    setPicked(picked.includes(id) ? picked.filter((other) => other !== id) : [...picked, id].slice(-2));

  function compare(): void {
    const [a, b] = [...pair].sort((one, other) => one.recordedAtMs - other.recordedAtMs);
    navigation.navigate('Compare', { a: a.id, b: b.id });
  }

  const row = (take: Take): ReactNode => (
    <View className="flex-row items-center">
      <Pressable
        {...choosable('checkbox', picked.includes(take.id), () => toggle(take.id))}
        aria-label={`Select ${formatWhenSung(take)}`}
        className="h-14 w-11 justify-center active:opacity-70"
      >
        <Checkmark on={picked.includes(take.id)} />
      </Pressable>
      <TakeRow take={take} title={formatTime(take.recordedAt)} className="flex-1" />
    </View>
  );
  return (
    <Screen
      list
      title="Song"
      actions={song && <SongActions song={song} />}
      footer={
        <Button size="large" icon={Swap} label="Compare" disabled={pair.length < 2} onPress={compare} />
      }
    >
      <TakesByDay
        filter={{ songId }}
        row={row}
        header={
          <View className="gap-1">
            <Heading kind="title">{songId ? (song?.title ?? ' ') : UNLABELED}</Heading>
            <Text kind="caption">Select two takes to hear them side by side.</Text>
          </View>
        }
        empty={
          <Panel
            icon={Waves}
            text="There are no takes here."
            detail="Pick this song when you save your next take."
          />
        }
      />
    </Screen>
  );
}
