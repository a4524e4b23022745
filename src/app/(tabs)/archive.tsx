import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { NoMatches } from '@/components/lists/NoMatches';
import { SongList } from '@/components/lists/SongList';
import { StarFilter } from '@/components/lists/StarFilter';
import { TakeRow } from '@/components/lists/TakeRow';
import { TakesByDay } from '@/components/lists/TakesByDay';
import { Button } from '@/components/ui/button';
import { Segments } from '@/components/ui/choices';
import { Input } from '@/components/ui/field';
import { COLUMN, Screen } from '@/components/ui/screen';
import { Panel } from '@/components/ui/states';
import { MAX_SEARCH_LENGTH } from '@/constants/limits';
import { useStack } from '@/context/routes';
import { useTakePages } from '@/context/takes';
import type { TakeSearch } from '@/db/search';
import type { Take } from '@/db/takes';
import { Library, Mic } from '@/lib/icons';
import { formatTime } from '@/utils/format';

const VIEWS = { date: 'By date', song: 'By song' };

const takeRow = (take: Take): ReactNode => <TakeRow take={take} when={formatTime(take.recordedAt)} />;

function TakeList({ search, empty }: { search: TakeSearch; empty: ReactNode }): ReactNode {
  return <TakesByDay pages={useTakePages(search)} search={search} empty={empty} row={takeRow} />;
}

export function ArchiveScreen(): ReactNode {
  const stack = useStack();
  const [view, setView] = useState<keyof typeof VIEWS>('date');
  const [typed, setTyped] = useState('');
  const [starredOnly, setStarredOnly] = useState(false);
  const search = { query: typed.trim(), starredOnly };

  function showEverything(): void {
    setTyped('');
    setStarredOnly(false);
  }

  const empty =
    search.query || starredOnly ? (
      <NoMatches search={search} onClear={showEverything} />
    ) : (
      <Panel icon={Library} text="Your archive is empty.">
        <Button label="Record" icon={Mic} onPress={() => stack.navigate('Recorder')} />
      </Panel>
    );
  return (
    <Screen tab list title="Archive">
      <View className={`${COLUMN} gap-3 px-4 py-2`}>
        <Segments label="View" options={VIEWS} value={view} onChange={setView} />
        <View className="flex-row items-center gap-2">
          <Input
            aria-label="Search"
            placeholder="Search titles, notes, marks"
            value={typed}
            onChangeText={setTyped}
            maxLength={MAX_SEARCH_LENGTH}
            autoCorrect={false}
            returnKeyType="search"
            clearButtonMode="always"
            className="min-w-0 flex-1"
          />
          <StarFilter on={starredOnly} onChange={setStarredOnly} />
        </View>
      </View>
      {view === 'date' ? (
        <TakeList search={search} empty={empty} />
      ) : (
        <SongList search={search} empty={empty} />
      )}
    </Screen>
  );
}
