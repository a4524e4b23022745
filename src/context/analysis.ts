import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { AnalysisSummary } from '@/db/analyses';
import type { Take } from '@/db/takes';
import type { SavedAnalysis } from '@/services/studio/savedAnalysis';
import type { Studio } from '@/services/studio/studio';
import { useJournal } from './journal';
import { useLive } from './liveQuery';

export const useStudio = (): Studio => useJournal().studio;

/** The saved analysis without its traces and notes. */
export const useAnalysisSummary = (takeId: string): UseQueryResult<AnalysisSummary | null> =>
  useLive(['summary', takeId], ({ studio }) => studio.summary(takeId));

/** From 0 to 1 while the take is being analyzed or waits its turn. */
export function useAnalysisProgress({ id, analysisStatus }: Take): number | undefined {
  const share = useStore(useStudio().progress, (progress) => progress[id]);
  // The stored status lags a moment behind the end of a run.
  return share ?? (analysisStatus === 'running' ? 1 : undefined);
}

export interface OpenedAnalysis {
  /** Undefined while it is being read, and for a take that has none. */
  analysis: SavedAnalysis | undefined;
  /** An older engine's result is standing in while it is worked out again. */
  updating: boolean;
  query: UseQueryResult<SavedAnalysis>;
}

/** Not read again after each write, because the traces are large: only after an update. */
export function useSavedAnalysis({ id, analysisStatus }: Take): OpenedAnalysis {
  const studio = useStudio();

  async function load(): Promise<SavedAnalysis> {
    const analysis = await studio.load(id);
    if (!analysis) throw new Error('The saved analysis is missing.');
    return analysis;
  }

  const stored = useQuery({ queryKey: ['analysis', id], queryFn: load, enabled: analysisStatus === 'done' });
  const updated = useQuery({
    queryKey: ['updatedAnalysis', id],
    queryFn: () => studio.update(id).then(load),
    enabled: stored.data?.outdated === true,
  });
  return { analysis: updated.data ?? stored.data, updating: updated.isFetching, query: stored };
}
