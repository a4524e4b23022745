import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { VoiceAnalysis } from '@/analysis';
import type { StoredAnalysis } from '@/db/analyses';
import type { Studio } from '@/services/studio/studio';
import { useJournal } from './journal';
import { useLive } from './liveQuery';

export const useStudio = (): Studio => useJournal().studio;

/** The saved analysis without its traces. */
export const useAnalysisSummary = (takeId: string): UseQueryResult<StoredAnalysis | null> =>
  useLive(['summary', takeId], ({ studio }) => studio.summary(takeId));

/** From 0 to 1 while the take is being analyzed or waits its turn. */
export const useAnalysisProgress = (takeId: string): number | undefined =>
  useStore(useStudio().progress, (progress) => progress[takeId]);

/** Read once, not after each write: a saved analysis never changes, and its traces are large. */
export function useSavedAnalysis(takeId: string): UseQueryResult<VoiceAnalysis> {
  const studio = useStudio();
  return useQuery({
    queryKey: ['analysis', takeId],
    async queryFn() {
      const analysis = await studio.load(takeId);
      if (!analysis) throw new Error('The saved analysis is missing.');
      return analysis;
    },
  });
}
