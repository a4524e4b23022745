import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Take, TakeFilter } from '@/db/takes';
import type { Progress } from '@/services/habit';
import type { Journal } from '@/services/journal';
import { LIVE, useJournal } from './journal';

/** Reads from the journal, and again after each write. A screen that is out of sight catches up on return. */
export function useLive<T>(key: unknown[], read: (journal: Journal) => Promise<T>): UseQueryResult<T> {
  const journal = useJournal();
  return useQuery({
    queryKey: [LIVE, ...key],
    queryFn: () => read(journal),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}

/** Null once the take is gone. */
export const useTake = (id: string): UseQueryResult<Take | null> =>
  useLive(['take', id], ({ archive }) => archive.take(id));

export const useMilestones = (): UseQueryResult<Progress> =>
  useLive(['milestones'], ({ habit }) => habit.progress());

/** The first page is small, to show at once. Later ones are large, since a write reads each page again. */
const pageSize = (after: Take | null): number => (after ? 200 : 40);
const allPages = ({ pages }: { pages: Take[][] }): Take[] => pages.flat();

/** The takes read so far, and the way to ask for the next page. */
export function useTakePages(filter: TakeFilter): [UseInfiniteQueryResult<Take[]>, () => void] {
  const { archive } = useJournal();
  const query = useInfiniteQuery({
    queryKey: [LIVE, 'takes', filter],
    queryFn: ({ pageParam }) => archive.takes(filter, pageSize(pageParam), pageParam ?? undefined),
    initialPageParam: null as Take | null,
    getNextPageParam: (page, _pages, after) => page[pageSize(after) - 1],
    select: allPages,
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });

  // A list asks only once, and a write cancels the read. So the wish stands until its page has come.
  const [wantedAfter, setWantedAfter] = useState<string>();
  const lastId = query.data?.at(-1)?.id;
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const due = lastId === wantedAfter && hasNextPage && !isFetching && !isError;
  useEffect(() => void (due && fetchNextPage()), [due, fetchNextPage]);
  return [query, () => setWantedAfter(lastId)];
}
