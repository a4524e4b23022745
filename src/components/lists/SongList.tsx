import type { ReactNode } from 'react';
import { RowCard } from '@/components/ui/card';
import { Tile } from '@/components/ui/icon';
import { UNLABELED } from '@/constants/vocabulary';
import { UNLABELED_ID, useStack } from '@/context/routes';
import { useSongs } from '@/context/songs';
import type { TakeSearch } from '@/db/search';
import type { SongCount } from '@/db/songs';
import { Music, Waves } from '@/lib/icons';
import { countOf } from '@/utils/format';
import { JournalList } from './JournalList';

/** A search that finds only some of the song's takes goes with the singer into the song. */
function SongRow({ song, search }: { song: SongCount; search: TakeSearch }): ReactNode {
  const stack = useStack();
  const { id, title, takeCount, totalCount } = song;
  const narrowed = takeCount < totalCount;
  const all = countOf(totalCount, 'take');
  const params = {
    query: search.query || undefined,
    only: search.starredOnly ? ('starred' as const) : undefined,
  };
  return (
    <RowCard
      title={title ?? UNLABELED}
      detail={narrowed ? `${takeCount} of ${all}` : all}
      leading={<Tile of={id ? Music : Waves} />}
      onPress={() => stack.navigate('Song', { songId: id ?? UNLABELED_ID, ...(narrowed && params) })}
    />
  );
}

export function SongList({ search, empty }: { search: TakeSearch; empty: ReactNode }): ReactNode {
  return (
    <JournalList
      query={useSongs(search)}
      search={search}
      empty={empty}
      keyExtractor={({ id }) => id ?? UNLABELED_ID}
      renderItem={({ item }) => <SongRow song={item} search={search} />}
    />
  );
}
