import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { VoiceAnalysis } from '@/analysis';
import { findAnalysis, findTraceBlocks, insertAnalysis, type StoredAnalysis } from '@/db/analyses';
import { findTake, type Take, updateTake } from '@/db/takes';
import { raiseTally, readTally } from '@/db/tallies';
import { type AnalyzeAccess, analyzeAccess } from '@/rules/analyzeButton';
import type { Subscription } from '@/services/billing/subscription';
import type { ServiceDeps } from '@/services/deps';
import { withAudioFile } from '@/services/takes/audioFile';
import { warnAndCarryOn } from '@/utils/errors';
import { analyzeAudio } from './analyzeAudio';
import { packTraces, unpackTraces } from './traceCodec';

export interface Studio {
  /** From 0 to 1, for each take that is being analyzed or waiting its turn. */
  progress: StoreApi<Record<string, number | undefined>>;
  isFreeAnalysisUsed(): Promise<boolean>;
  /** Resolves when the take's status has settled, a cancel included. Asking twice runs it once. */
  analyze(takeId: string): Promise<void>;
  cancel(takeId: string): void;
  summary(takeId: string): Promise<StoredAnalysis | null>;
  load(takeId: string): Promise<VoiceAnalysis | null>;
}

export function createStudio({ db, device }: ServiceDeps, subscription: Subscription): Studio {
  const progress: Studio['progress'] = createStore(() => ({}));
  const runs = new Map<string, { cancel: AbortController; done: Promise<void> }>();
  /** One at a time, so that two takes can't both claim the free analysis. */
  const turns = new Mutex();

  const isFreeAnalysisUsed = async (): Promise<boolean> =>
    (await db.read((sql) => readTally(sql, 'freeAnalyses'))) > 0;
  const setStatus = (takeId: string, analysisStatus: Take['analysisStatus']): Promise<void> =>
    db.write((sql) => updateTake(sql, takeId, { analysisStatus }));
  const summary: Studio['summary'] = async (takeId) =>
    (await db.read((sql) => findAnalysis(sql, takeId))) ?? null;

  async function accessTo({ durationMs }: Take): Promise<AnalyzeAccess['kind']> {
    const freeAnalysisUsed = await isFreeAnalysisUsed();
    const access = analyzeAccess({ durationMs, proActive: subscription.isActive(), freeAnalysisUsed });
    if (access.kind === 'disabled') throw new Error(access.hint);
    if (access.kind === 'paywall') throw new Error('Another analysis needs a subscription.');
    return access.kind;
  }

  /** The result, the status and the spending of the free analysis are one transaction. */
  async function keep(takeId: string, result: VoiceAnalysis, freeGrant: boolean, signal: AbortSignal) {
    const { traces, ...measures } = result;
    const blocks = await packTraces(traces);
    const analysis = { id: device.system.newId(), takeId, createdAt: new Date().toISOString(), freeGrant };
    await db.write(async (sql) => {
      if (!(await findTake(sql, takeId))) return;
      await insertAnalysis(sql, { ...analysis, ...measures }, blocks);
      await updateTake(sql, takeId, { analysisStatus: 'done' });
      if (freeGrant) await raiseTally(sql, 'freeAnalyses');
      if (signal.aborted) throw new Error('Cancelled.');
    });
  }

  async function run(takeId: string, signal: AbortSignal): Promise<void> {
    const find = (): Promise<Take | undefined> => db.read((sql) => findTake(sql, takeId));
    const take = await find();
    if (!take || take.analysisStatus === 'done' || signal.aborted) return;
    const freeGrant = (await accessTo(take)) === 'free';
    const onProgress = (fraction: number): void => progress.setState({ [takeId]: fraction });
    try {
      await setStatus(takeId, 'running');
      const result = await withAudioFile(device.files.audio, take.filePath, 'read', (file) =>
        analyzeAudio(file, { signal, onProgress }),
      );
      await (result ? keep(takeId, result, freeGrant, signal) : setStatus(takeId, 'failed'));
    } catch (error) {
      await setStatus(takeId, 'none').catch(warnAndCarryOn('resetting an analysis'));
      if (!signal.aborted && (await find())) throw error;
    }
  }

  /** A run that is cancelled while it waits ends at once, without waiting for the one ahead of it. */
  const runInTurn = (takeId: string, signal: AbortSignal): Promise<void> =>
    new Promise((resolve, reject) => {
      const leaveQueue = (): void => resolve();
      signal.addEventListener('abort', leaveQueue);
      turns
        .runExclusive(() => {
          signal.removeEventListener('abort', leaveQueue);
          return run(takeId, signal);
        })
        .then(resolve, reject);
    });

  return {
    progress,
    isFreeAnalysisUsed,
    analyze(takeId) {
      if (!runs.has(takeId)) {
        const cancel = new AbortController();
        progress.setState({ [takeId]: 0 });
        const done = runInTurn(takeId, cancel.signal).finally(() => {
          runs.delete(takeId);
          progress.setState({ [takeId]: undefined });
        });
        runs.set(takeId, { cancel, done });
      }
      return runs.get(takeId)!.done;
    },
    cancel: (takeId) => runs.get(takeId)?.cancel.abort(),
    summary,
    async load(takeId) {
      const stored = await summary(takeId);
      if (!stored) return null;
      const traces = await unpackTraces(await db.read((sql) => findTraceBlocks(sql, stored.id)));
      return { traces, summary: stored.summary, phrases: stored.phrases, notes: [] };
    },
  };
}
