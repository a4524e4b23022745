import { type ReactNode, useState } from 'react';
import { NoMatches } from '@/components/lists/NoMatches';
import { TakesByDay } from '@/components/lists/TakesByDay';
import { SelectableTake } from '@/components/songs/SelectableTake';
import { SongActions } from '@/components/songs/SongActions';
import { SongFooter } from '@/components/songs/SongFooter';
import { SongHeader } from '@/components/songs/SongHeader';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Panel, Pending } from '@/components/ui/states';
import { type ScreenProps, UNLABELED_ID } from '@/context/routes';
import { useSongAnalyses } from '@/context/songAnalyses';
import { useSong } from '@/context/songs';
import { useTakePages } from '@/context/takes';
import type { TakeSearch } from '@/db/search';
import { Music, Waves } from '@/lib/icons';

export function SongScreen({ route: { params } }: ScreenProps<'Song'>): ReactNode {
  const songId = params.songId === UNLABELED_ID ? null : params.songId;
  const [search, setSearch] = useState<TakeSearch>({
    query: params.query,
    starredOnly: Boolean(params.only),
  });
  const song = useSong(params.songId);
  // Read ahead of the takes, so that the chart doesn't arrive late and push them down.
  useSongAnalyses(params.songId);
  const pages = useTakePages({ ...search, songId });
  const [picked, setPicked] = useState<string[]>([]);
  // From the rows, so that a take which was deleted, moved or filtered out is not selected unseen.
  const selected = pages.takes.data?.filter(({ id }) => picked.includes(id)) ?? [];

  const toggle = (id: string): void =>
    setPicked(picked.includes(id) ? picked.filter((other) => other !== id) : [...picked, id]);

  if (song.data === undefined || (songId && !song.data)) {
    return (
      <Screen title="Song">
        {song.data === null ? (
          <Panel
            icon={Music}
            text="This song is no longer in your archive."
            detail="A song stays while it has takes or lyrics."
          />
        ) : (
          <Pending query={song} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      list
      title="Song"
      actions={
        selected.length > 0 ? (
          <Button variant="ghost" label="Clear selection" onPress={() => setPicked([])} />
        ) : (
          song.data && <SongActions song={song.data} />
        )
      }
      footer={<SongFooter songId={songId} selected={selected} />}
    >
      <TakesByDay
        pages={pages}
        search={search}
        header={<SongHeader song={song.data} search={search} onSearch={setSearch} />}
        row={(take) => (
          <SelectableTake take={take} selected={picked.includes(take.id)} onToggle={() => toggle(take.id)} />
        )}
        empty={
          search.query || search.starredOnly ? (
            <NoMatches search={search} onClear={() => setSearch({})} />
          ) : (
            <Panel icon={Waves} text="There are no takes here." />
          )
        }
      />
    </Screen>
  );
}
