import type { ReactNode } from 'react';
import { RowCard } from '@/components/ui/card';
import { Tile } from '@/components/ui/icon';
import { UNLABELED } from '@/constants/vocabulary';
import { UNLABELED_ID, useStack } from '@/context/routes';
import { useSongs } from '@/context/songs';
import { Music, Waves } from '@/lib/icons';
import { countOf } from '@/utils/format';
import { JournalList } from './JournalList';

export function SongList({ search, empty }: { search: string; empty: ReactNode }): ReactNode {
  const stack = useStack();
  return (
    <JournalList
      query={useSongs(search)}
      empty={empty}
      keyExtractor={({ id }) => id ?? UNLABELED_ID}
      renderItem={({ item: { id, title, takeCount } }) => (
        <RowCard
          title={title ?? UNLABELED}
          detail={countOf(takeCount, 'take')}
          leading={<Tile of={id ? Music : Waves} />}
          onPress={() => stack.navigate('Song', { songId: id ?? UNLABELED_ID })}
        />
      )}
    />
  );
}
