import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StarFilter } from '@/components/lists/StarFilter';
import { SongTrend } from '@/components/trend/SongTrend';
import { Button } from '@/components/ui/button';
import { Heading, Text } from '@/components/ui/text';
import { UNLABELED } from '@/constants/vocabulary';
import type { TakeSearch } from '@/db/search';
import type { Song } from '@/db/songs';
import { LyricsButton } from './LyricsButton';

interface Props {
  /** Null for the unlabeled takes. */
  song: Song | null;
  search: TakeSearch;
  onSearch(search: TakeSearch): void;
}

/** What stands above a song's takes. A search leaves out the chart, to keep its matches in sight. */
export function SongHeader({ song, search: { query, starredOnly = false }, onSearch }: Props): ReactNode {
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Heading kind="title" className="shrink">
          {song?.title ?? UNLABELED}
        </Heading>
        {song && <LyricsButton song={song} />}
      </View>
      {song && !query && <SongTrend songId={song.id} />}
      <View className="flex-row items-center gap-3">
        <Text kind="caption" className="flex-1">
          Select two takes to hear them side by side.
        </Text>
        <StarFilter on={starredOnly} onChange={(on) => onSearch({ query, starredOnly: on })} />
      </View>
      {query ? (
        <View className="flex-row items-center rounded-lg bg-secondary pl-3">
          <Text numberOfLines={2} className="flex-1 text-sm">
            Matching “{query}”
          </Text>
          <Button variant="ghost" label="Show all" onPress={() => onSearch({})} />
        </View>
      ) : null}
    </View>
  );
}
