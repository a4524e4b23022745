import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Neighbours, Take, TakeFilter } from '@/db/takes';
import type { Archive } from '@/services/takes/archive';
import { LIVE, useJournal } from './journal';
import { useLive } from './liveQuery';
import { useStack } from './routes';

export const useArchive = (): Archive => useJournal().archive;

const takeKey = (id: string): string[] => ['take', id];

/** Null once the take is gone. */
export const useTake = (id: string): UseQueryResult<Take | null> =>
  useLive(takeKey(id), ({ archive }) => archive.take(id));

/** Opens a take that is already known. Its screen shows at once, and then reads the take again. */
export function useOpenTake(): (take: Take) => void {
  const client = useQueryClient();
  const stack = useStack();
  return (take) => {
    const queryKey = [LIVE, ...takeKey(take.id)];
    client.setQueryData(queryKey, take);
    void client.invalidateQueries({ queryKey, refetchType: 'none' });
    stack.navigate('Take', { takeId: take.id });
  };
}

export const useNeighbours = (take: Take): UseQueryResult<Neighbours> =>
  useLive(['neighbours', take.id, take.songId], ({ archive }) => archive.neighbours(take));

export const useRecentTakes = (count: number): UseQueryResult<Take[]> =>
  useLive(['recent', count], ({ archive }) => archive.takes({}, count));

/** The first page is small, to show at once. Later ones are large, since a write reads each page again. */
const pageSize = (after: Take | null): number => (after ? 200 : 40);
const allPages = ({ pages }: { pages: Take[][] }): Take[] => pages.flat();

export interface TakePages {
  /** Those read so far. */
  takes: UseInfiniteQueryResult<Take[]>;
  readOn(): void;
}

export function useTakePages(filter: TakeFilter): TakePages {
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

  // A list reports reaching its end only once, and a database write cancels the fetch that this starts.
  // So the request is kept in state, and the fetch is repeated until the next page has arrived.
  const [wantedAfter, setWantedAfter] = useState<string>();
  const lastId = query.data?.at(-1)?.id;
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const due = lastId === wantedAfter && hasNextPage && !isFetching && !isError;
  useEffect(() => void (due && fetchNextPage()), [due, fetchNextPage]);
  return { takes: query, readOn: () => setWantedAfter(lastId) };
}
