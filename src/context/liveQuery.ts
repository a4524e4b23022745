import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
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
