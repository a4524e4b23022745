import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { type AnalyzeAccess, analyzeAccess } from '@/rules/analyzeButton';
import type { Entitlement, Standing } from '@/rules/entitlement';
import type { Plan } from '@/services/billing/billing';
import type { Subscription } from '@/services/billing/subscription';
import { useJournal } from './journal';
import { useLive } from './liveQuery';
import { useToday } from './today';

export const useSubscription = (): Subscription => useJournal().subscription;

export const usePlans = (): UseQueryResult<Plan[]> =>
  useQuery({ queryKey: ['plans'], queryFn: useSubscription().plans });

export const useIsBuying = (): boolean => useStore(useSubscription().buying);

export function useStanding(): Standing {
  const subscription = useSubscription();
  useStore(subscription.state);
  // Time alone can change it, so it is judged again each day, and whenever the screen comes back.
  useToday();
  useIsFocused();
  return subscription.standing();
}

/** The entitlement while it is active, else null. */
export function useActiveEntitlement(): Entitlement | null {
  const entitlement = useStore(useSubscription().state);
  return useStanding() === 'active' ? entitlement : null;
}

export const useFreeAnalysisUsed = (): boolean | undefined =>
  useLive(['freeAnalysisUsed'], ({ studio }) => studio.isFreeAnalysisUsed()).data;

/** Undefined while it is being read. */
export function useAnalyzeAccess(durationMs: number): AnalyzeAccess | undefined {
  const proActive = useActiveEntitlement() !== null;
  const freeAnalysisUsed = useFreeAnalysisUsed();
  return freeAnalysisUsed === undefined
    ? undefined
    : analyzeAccess({ durationMs, proActive, freeAnalysisUsed });
}
