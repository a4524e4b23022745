import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Heading } from '@/components/ui/text';
import { useTakePages } from '@/context/takes';
import { useToday } from '@/context/today';
import type { Take, TakeFilter } from '@/db/takes';
import { formatDay } from '@/utils/format';
import { JournalList } from './JournalList';

interface Props {
  filter: TakeFilter;
  header?: ReactElement;
  empty: ReactNode;
  row(take: Take): ReactNode;
}

/** Takes under a heading for each day, newest first, read a page at a time. */
export function TakesByDay({ filter, header, empty, row }: Props): ReactNode {
  const [query, readOn] = useTakePages(filter);
  const today = useToday();
  return (
    <JournalList
      query={query}
      empty={empty}
      ListHeaderComponent={header}
      keyExtractor={({ id }) => id}
      onEndReached={readOn}
      onEndReachedThreshold={2}
      renderItem={({ item, index }) => (
        <View className="gap-3">
          {item.localDay !== query.data?.[index - 1]?.localDay && (
            <Heading className="pt-2">{formatDay(item.localDay, today)}</Heading>
          )}
          {row(item)}
        </View>
      )}
    />
  );
}
