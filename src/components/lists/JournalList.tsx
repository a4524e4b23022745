import { type ReactNode, useEffect, useRef } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { List } from '@/components/ui/list';
import { Pending, type Reading } from '@/components/ui/states';
import type { TakeSearch } from '@/db/search';

interface Props<Item> extends Omit<FlatListProps<Item>, 'data'> {
  query: Reading & { data?: Item[] };
  /** Each new search starts from the top of the list. */
  search: TakeSearch;
  empty: ReactNode;
}

/** A list of a query's rows, with its loading, error and empty states. */
export function JournalList<Item>({ query, search, empty, ...list }: Props<Item>): ReactNode {
  const scroller = useRef<FlatList<Item>>(null);
  useEffect(
    () => void scroller.current?.scrollToOffset({ offset: 0, animated: false }),
    [search.query, search.starredOnly],
  );
  return (
    <List
      ref={scroller}
      data={query.data ?? []}
      ListEmptyComponent={<>{query.data ? empty : <Pending query={query} />}</>}
      {...list}
    />
  );
}
