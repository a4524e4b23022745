import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Take, TakeFilter } from '@/db/takes';
import type { Progress } from '@/services/habit';
import type { Journal } from '@/services/journal';
import { LIVE, useJournal } from './journal';

const PAGE = 40;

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

const allPages = ({ pages }: { pages: Take[][] }): Take[] => pages.flat();

export function useTakePages(filter: TakeFilter): UseInfiniteQueryResult<Take[]> {
  const { archive } = useJournal();
  return useInfiniteQuery({
    queryKey: [LIVE, 'takes', filter],
    queryFn: ({ pageParam }) => archive.takes(filter, PAGE, pageParam ?? undefined),
    initialPageParam: null as Take | null,
    getNextPageParam: (page) => page[PAGE - 1],
    select: allPages,
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}
