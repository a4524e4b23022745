import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { type AnalyzeAccess, analyzeAccess } from '@/rules/analyzeButton';
import type { Entitlement } from '@/rules/entitlement';
import type { Plan } from '@/services/billing/billing';
import type { Subscription } from '@/services/billing/subscription';
import { useJournal } from './journal';
import { useLive } from './liveQuery';

export const useSubscription = (): Subscription => useJournal().subscription;

export const usePlans = (): UseQueryResult<Plan[]> =>
  useQuery({ queryKey: ['plans'], queryFn: useSubscription().plans });

/** The entitlement while it is active, else null. */
export function useActiveEntitlement(): Entitlement | null {
  const subscription = useSubscription();
  const entitlement = useStore(subscription.state);
  // Time alone can end it, so it is judged again whenever the screen comes back.
  useIsFocused();
  return subscription.isActive() ? entitlement : null;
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
