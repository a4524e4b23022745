import { createStore, type StoreApi } from 'zustand/vanilla';
import { type AnalysisSummary, findAnalysisSummary } from '@/db/analyses';
import type { Database } from '@/db/database';
import { findTake } from '@/db/takes';
import type { Subscription } from '@/services/billing/subscription';
import type { ServiceDeps } from '@/services/deps';
import { warnAndCarryOn } from '@/utils/errors';
import { isFreeAnalysisUsed, runFirstAnalysis } from './firstAnalysis';
import { createJobQueue, type JobQueue } from './jobQueue';
import { loadAnalysis, type SavedAnalysis } from './savedAnalysis';
import { createSongStudio, type SongStudio } from './songStudio';
import { updateAnalysis } from './update';

export interface Studio {
  /** From 0 to 1, for each take that is being analyzed or waiting its turn. */
  progress: StoreApi<Record<string, number | undefined>>;
  isFreeAnalysisUsed(): Promise<boolean>;
  /** Resolves when the take's status has settled, a cancel included. Asking twice runs it once. */
  analyze(takeId: string): Promise<void>;
  cancel(takeId: string): void;
  /** Works an older engine's analysis out again. It needs no subscription, spends nothing and never rejects. */
  update(takeId: string): Promise<void>;
  summary(takeId: string): Promise<AnalysisSummary | null>;
  load(takeId: string): Promise<SavedAnalysis | null>;
  songs: SongStudio;
}

/** Looks after every write, so that no way of deleting a take can leave its job running. */
function cancelOnDelete(db: Database, queue: JobQueue): void {
  async function cancelIfGone(takeId: string): Promise<void> {
    if (!(await db.read((sql) => findTake(sql, takeId)))) queue.cancel(takeId);
  }
  db.onChange(() =>
    Promise.all(queue.takeIds().map(cancelIfGone)).catch(warnAndCarryOn('looking for deleted takes')),
  );
}

export function createStudio(deps: ServiceDeps, subscription: Subscription): Studio {
  const { db } = deps;
  const progress: Studio['progress'] = createStore(() => ({}));
  const showProgress = (takeId: string, share?: number): void => progress.setState({ [takeId]: share });

  // One at a time, so that two takes can't both claim the free analysis.
  const analyses = createJobQueue((takeId, signal) =>
    runFirstAnalysis(deps, takeId, subscription.isActive(), {
      signal,
      onProgress: (share) => showProgress(takeId, share),
    }),
  );
  // A queue of their own, so that what the singer asks for never waits behind them.
  const updates = createJobQueue((takeId, signal) => updateAnalysis(deps, takeId, signal));
  cancelOnDelete(db, analyses);
  cancelOnDelete(db, updates);

  const ofTakes: Omit<Studio, 'songs'> = {
    progress,
    isFreeAnalysisUsed: () => isFreeAnalysisUsed(db),
    analyze(takeId) {
      if (progress.getState()[takeId] !== undefined) return analyses.run(takeId);
      showProgress(takeId, 0);
      return analyses.run(takeId).finally(() => showProgress(takeId, undefined));
    },
    cancel: analyses.cancel,
    update: (takeId) => updates.run(takeId).catch(warnAndCarryOn('updating an analysis')),
    summary: async (takeId) => (await db.read((sql) => findAnalysisSummary(sql, takeId))) ?? null,
    load: (takeId) => loadAnalysis(db, takeId),
  };
  return { ...ofTakes, songs: createSongStudio(db, subscription, ofTakes) };
}
