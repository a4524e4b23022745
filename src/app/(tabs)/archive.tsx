import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { SongList } from '@/components/lists/SongList';
import { TakeRow } from '@/components/lists/TakeRow';
import { TakesByDay } from '@/components/lists/TakesByDay';
import { Button } from '@/components/ui/button';
import { Segments } from '@/components/ui/choices';
import { Input } from '@/components/ui/field';
import { COLUMN, Screen } from '@/components/ui/screen';
import { Panel } from '@/components/ui/states';
import { MAX_SEARCH_LENGTH } from '@/constants/limits';
import { useStack } from '@/context/routes';
import { Library, Mic, Search } from '@/lib/icons';
import { formatTime } from '@/utils/format';

const VIEWS = { date: 'By date', song: 'By song' };

export function ArchiveScreen(): ReactNode {
  const stack = useStack();
  const [view, setView] = useState<keyof typeof VIEWS>('date');
  const [search, setSearch] = useState('');

  const empty = search.trim() ? (
    <Panel icon={Search} text="Nothing matches your search." detail="It looks in song titles and notes.">
      <Button label="Show everything" onPress={() => setSearch('')} />
    </Panel>
  ) : (
    <Panel icon={Library} text="Your archive is empty.">
      <Button label="Record" icon={Mic} onPress={() => stack.navigate('Recorder')} />
    </Panel>
  );
  return (
    <Screen tab list title="Archive">
      <View className={`${COLUMN} gap-3 px-4 py-2`}>
        <Segments label="View" options={VIEWS} value={view} onChange={setView} />
        <Input
          aria-label="Search"
          placeholder="Search titles and notes"
          value={search}
          onChangeText={setSearch}
          maxLength={MAX_SEARCH_LENGTH}
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="always"
        />
      </View>
      {view === 'date' ? (
        <TakesByDay
          filter={{ query: search }}
          empty={empty}
          row={(take) => <TakeRow take={take} when={formatTime(take.recordedAt)} />}
        />
      ) : (
        <SongList search={search} empty={empty} />
      )}
    </Screen>
  );
}
