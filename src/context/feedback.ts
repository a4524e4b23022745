import type { UseQueryResult } from '@tanstack/react-query';
import type { FeedbackItem } from '@/db/feedback';
import type { Outbox } from '@/services/feedback/outbox';
import { useJournal } from './journal';
import { useLive } from './liveQuery';

export const useOutbox = (): Outbox => useJournal().outbox;

export const useFeedbackItems = (): UseQueryResult<FeedbackItem[]> =>
  useLive(['feedback'], ({ outbox }) => outbox.list());
