import type { UseQueryResult } from '@tanstack/react-query';
import { useJournal } from './journal';
import { useLive } from './liveQuery';

export const useStorageUsed = (): UseQueryResult<number> =>
  useLive(['storage'], ({ archive }) => archive.usedBytes());

export const useDeleteAll = (): (() => Promise<void>) => useJournal().wipe.deleteAll;
