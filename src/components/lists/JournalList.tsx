import type { ReactNode } from 'react';
import type { FlatListProps } from 'react-native';
import { List } from '@/components/ui/list';
import { Pending, type Reading } from '@/components/ui/states';

interface Props<Item> extends Omit<FlatListProps<Item>, 'data'> {
  query: Reading & { data?: Item[] };
  empty: ReactNode;
}

/** A list of a query's rows, with its loading, error and empty states. */
export function JournalList<Item>({ query, empty, ...list }: Props<Item>): ReactNode {
  return (
    <List
      data={query.data ?? []}
      ListEmptyComponent={<>{query.data ? empty : <Pending query={query} />}</>}
      {...list}
    />
  );
}
