import { insertAnalysis } from '@/db/analyses';
import type { Database } from '@/db/database';
import { findTake, type Take, updateTake } from '@/db/takes';
import { raiseTally, readTally } from '@/db/tallies';
import { analyzeAccess } from '@/rules/analyzeButton';
import type { ServiceDeps } from '@/services/deps';
import { warnAndCarryOn } from '@/utils/errors';
import type { AnalyzeOptions } from './analyzeAudio';
import { analyzeTake } from './analyzeTake';

export const NEEDS_SUBSCRIPTION = 'Another analysis needs a subscription.';

export const isFreeAnalysisUsed = async (db: Database): Promise<boolean> =>
  (await db.read((sql) => readTally(sql, 'freeAnalyses'))) > 0;

/** Analyzes a take that has no analysis, if the subscription or the free analysis allows it. */
export async function runFirstAnalysis(
  { db, device }: ServiceDeps,
  takeId: string,
  proActive: boolean,
  options: Required<AnalyzeOptions>,
): Promise<void> {
  const find = (): Promise<Take | undefined> => db.read((sql) => findTake(sql, takeId));
  const setStatus = (analysisStatus: Take['analysisStatus']): Promise<void> =>
    db.write((sql) => updateTake(sql, takeId, { analysisStatus }));

  const take = await find();
  if (!take || take.analysisStatus === 'done') return;
  const access = analyzeAccess({ ...take, proActive, freeAnalysisUsed: await isFreeAnalysisUsed(db) });
  if (access.kind === 'disabled') throw new Error(access.hint);
  if (access.kind === 'paywall') throw new Error(NEEDS_SUBSCRIPTION);
  const freeGrant = access.kind === 'free';

  const letSleep = device.system.stayAwake();
  try {
    await setStatus('running');
    const result = await analyzeTake(device.files.audio, take, options);
    if (!result) return await setStatus('failed');
    const row = { id: device.system.newId(), takeId, createdAt: new Date().toISOString(), freeGrant };
    // The result, the status and the spending of the free analysis are one transaction.
    await db.write(async (sql) => {
      await insertAnalysis(sql, { ...row, ...result.columns }, result.blocks);
      await updateTake(sql, takeId, { analysisStatus: 'done' });
      if (freeGrant) await raiseTally(sql, 'freeAnalyses');
      if (options.signal.aborted) throw new Error('Cancelled.');
    });
  } catch (error) {
    await setStatus('none').catch(warnAndCarryOn('resetting an analysis'));
    // Whatever fails because the take was deleted is no news to the singer.
    if (await find()) throw error;
  } finally {
    letSleep();
  }
}
