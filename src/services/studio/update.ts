import { ENGINE_VERSION } from '@/analysis';
import { deleteAnalysis, findAnalysisSummary, insertAnalysis } from '@/db/analyses';
import { findTake } from '@/db/takes';
import type { ServiceDeps } from '@/services/deps';
import { analyzeTake } from './analyzeTake';

/** Replaces an older engine's analysis in one transaction. If that fails or finds no singing, it stays. */
export async function updateAnalysis(
  { db, device }: ServiceDeps,
  takeId: string,
  signal: AbortSignal,
): Promise<void> {
  const take = await db.read((sql) => findTake(sql, takeId));
  const stored = await db.read((sql) => findAnalysisSummary(sql, takeId));
  if (!take || !stored || stored.engineVersion === ENGINE_VERSION) return;

  const result = await analyzeTake(device.files.audio, take, { signal });
  if (!result) return;
  await db.write(async (sql) => {
    if (!(await findTake(sql, takeId))) return;
    await deleteAnalysis(sql, takeId);
    await insertAnalysis(sql, { ...stored, ...result.columns }, result.blocks);
  });
}
