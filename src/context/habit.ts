import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { Progress } from '@/services/habit';
import { useJournal } from './journal';
import { useLive } from './liveQuery';

export const usePracticeDays = (): string[] => useStore(useJournal().habit.state).practiceDays;

export const useMilestones = (): UseQueryResult<Progress> =>
  useLive(['milestones'], ({ habit }) => habit.progress());
