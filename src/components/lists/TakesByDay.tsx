import { type ReactElement, type ReactNode, useCallback } from 'react';
import { type ListRenderItem, View } from 'react-native';
import { Heading } from '@/components/ui/text';
import type { TakePages } from '@/context/takes';
import { useToday } from '@/context/today';
import type { TakeSearch } from '@/db/search';
import type { Take } from '@/db/takes';
import { formatDay } from '@/utils/format';
import { JournalList } from './JournalList';

/** As many as fit on the first screen. */
const ROWS_UNDER_HEADER = 5;

interface Props {
  pages: TakePages;
  search: TakeSearch;
  header?: ReactElement;
  empty: ReactNode;
  row(take: Take): ReactNode;
}

/** Takes under a heading for each day, newest first, read a page at a time. */
export function TakesByDay({ pages: { takes, readOn }, search, header, empty, row }: Props): ReactNode {
  const today = useToday();
  // Stable, so that a keystroke in the search draws no row until its results arrive.
  const renderItem = useCallback<ListRenderItem<Take>>(
    ({ item, index }) => (
      <View className="gap-3">
        {item.localDay !== takes.data?.[index - 1]?.localDay && (
          <Heading className="pt-2">{formatDay(item.localDay, today)}</Heading>
        )}
        {row(item)}
      </View>
    ),
    [takes.data, today, row],
  );
  return (
    <JournalList
      query={takes}
      search={search}
      empty={empty}
      {...(header && { ListHeaderComponent: header, initialNumToRender: ROWS_UNDER_HEADER })}
      keyExtractor={({ id }) => id}
      onEndReached={readOn}
      onEndReachedThreshold={2}
      renderItem={renderItem}
    />
  );
}
