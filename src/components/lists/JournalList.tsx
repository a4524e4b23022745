import type { ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { LIST_CONTENT } from '@/components/ui/screen';
import { Pending, type Reading } from '@/components/ui/states';

interface Props<Item> extends Omit<FlatListProps<Item>, 'data'> {
  query: Reading & { data?: Item[] };
  empty: ReactNode;
}

/** A virtualised list of a query's rows, with its loading, error and empty states. */
export function JournalList<Item>({ query, empty, ...list }: Props<Item>): ReactNode {
  return (
    <FlatList
      data={query.data ?? []}
      contentContainerClassName={LIST_CONTENT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={5}
      ListEmptyComponent={<>{query.data ? empty : <Pending query={query} />}</>}
      {...list}
    />
  );
}
