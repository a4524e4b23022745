import { createStore, type StoreApi } from 'zustand/vanilla';
import { ENGINE_VERSION } from '@/analysis';
import { MIN_ANALYSIS_MS } from '@/constants/limits';
import { takesWithMeasures, type TakeWithMeasures } from '@/db/analyses';
import type { Database } from '@/db/database';
import { findTake } from '@/db/takes';
import type { Subscription } from '@/services/billing/subscription';
import { messageOf } from '@/utils/errors';
import { countOf } from '@/utils/format';
import { NEEDS_SUBSCRIPTION } from './firstAnalysis';
import type { Studio } from './studio';

export type MeasuredTake = TakeWithMeasures['take'] & NonNullable<TakeWithMeasures['measures']>;

export interface SongAnalyses {
  /** Oldest first, and all by this engine: another's results aren't comparable. */
  measured: MeasuredTake[];
  /** Newest first. */
  outdatedIds: string[];
  /** Newest first, without takes that are too short or already found to hold no singing. */
  unanalyzedIds: string[];
}

function sortOut(rows: TakeWithMeasures[]): SongAnalyses {
  const song: SongAnalyses = { measured: [], outdatedIds: [], unanalyzedIds: [] };
  for (const { take, measures } of rows) {
    if (measures?.engineVersion === ENGINE_VERSION) song.measured.push({ ...take, ...measures });
    else if (measures) song.outdatedIds.unshift(take.id);
    else if (take.analysisStatus !== 'failed' && take.durationMs >= MIN_ANALYSIS_MS)
      song.unanalyzedIds.unshift(take.id);
  }
  return song;
}

/** How far the analysis of a song's remaining takes has come. */
export interface SongRun {
  takeId: string;
  /** Of that take, from 0. */
  index: number;
  count: number;
}

/** The studio's work on all of a song's takes. */
export interface SongStudio {
  runs: StoreApi<Record<string, SongRun | undefined>>;
  analyses(songId: string): Promise<SongAnalyses>;
  /** For subscribers, newest first. It carries on past a take that fails, and rejects at the end. */
  analyzeRemaining(songId: string): Promise<void>;
  /** The takes that are finished stay analyzed. */
  cancel(songId: string): void;
  /** Updates an older engine's results, newest first. Once `signal` is aborted, it starts no more. */
  update(songId: string, signal: AbortSignal): Promise<void>;
}

export function createSongStudio(
  db: Database,
  subscription: Subscription,
  studio: Pick<Studio, 'analyze' | 'cancel' | 'update'>,
): SongStudio {
  const runs: SongStudio['runs'] = createStore(() => ({}));
  const controllers = new Map<string, AbortController>();
  const analyses: SongStudio['analyses'] = async (songId) =>
    sortOut(await db.read((sql) => takesWithMeasures(sql, songId)));

  async function analyzeEach(songId: string, signal: AbortSignal): Promise<void> {
    const takeIds = (await analyses(songId)).unanalyzedIds;
    const errors: unknown[] = [];
    for (const [index, takeId] of takeIds.entries()) {
      runs.setState({ [songId]: { takeId, index, count: takeIds.length } });
      const take = await db.read((sql) => findTake(sql, takeId));
      if (signal.aborted) return;
      // Checked for each take, or a lapse on the way would spend the free analysis.
      if (!subscription.isActive()) throw new Error(NEEDS_SUBSCRIPTION);
      if (take?.songId === songId) await studio.analyze(takeId).catch((error) => errors.push(error));
    }
    if (errors.length === 0) return;
    const [cause] = errors;
    throw new Error(`${countOf(errors.length, 'take')} could not be analyzed. ${messageOf(cause)}`, {
      cause,
    });
  }

  return {
    runs,
    analyses,
    async analyzeRemaining(songId) {
      if (controllers.has(songId)) return;
      const controller = new AbortController();
      controllers.set(songId, controller);
      try {
        await analyzeEach(songId, controller.signal);
      } finally {
        controllers.delete(songId);
        runs.setState({ [songId]: undefined });
      }
    },
    cancel(songId) {
      controllers.get(songId)?.abort();
      const run = runs.getState()[songId];
      if (run) studio.cancel(run.takeId);
    },
    async update(songId, signal) {
      for (const takeId of (await analyses(songId)).outdatedIds) {
        if (signal.aborted) return;
        await studio.update(takeId);
      }
    },
  };
}
