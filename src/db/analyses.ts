import { and, desc, eq, getTableColumns, gte, inArray, ne, type SQL } from 'drizzle-orm';
import { ENGINE_VERSION } from '@/analysis';
import { MIN_ANALYSIS_MS } from '@/constants/limits';
import type { Sql } from './database';
import { analyses, takes, traceBlocks } from './schema';
import { ofSong, type Take } from './takes';

export type StoredAnalysis = typeof analyses.$inferSelect;
export type AnalysisSummary = Omit<StoredAnalysis, 'notes'>;
/** What a song's chart needs of one take. */
export type MeasuredTake = Pick<Take, 'id' | 'filePath' | 'localDay' | 'recordedAtMs' | 'number'> &
  Pick<StoredAnalysis, 'summary' | 'spelling' | 'longestPhrase'>;

const ofTake = (takeId: string): SQL => eq(analyses.takeId, takeId);

export const findAnalysis = (db: Sql, takeId: string): Promise<StoredAnalysis | undefined> =>
  db.select().from(analyses).where(ofTake(takeId)).get();

export function findAnalysisSummary(db: Sql, takeId: string): Promise<AnalysisSummary | undefined> {
  const { notes, ...columns } = getTableColumns(analyses);
  return db.select(columns).from(analyses).where(ofTake(takeId)).get();
}

export async function findTraceBlocks(db: Sql, analysisId: string): Promise<string[]> {
  const rows = await db
    .select({ data: traceBlocks.data })
    .from(traceBlocks)
    .where(eq(traceBlocks.analysisId, analysisId))
    .orderBy(traceBlocks.position);
  return rows.map(({ data }) => data);
}

export async function insertAnalysis(db: Sql, analysis: StoredAnalysis, blocks: string[]): Promise<void> {
  await db.insert(analyses).values(analysis);
  for (const [position, data] of blocks.entries()) {
    await db.insert(traceBlocks).values({ analysisId: analysis.id, position, data });
  }
}

/** Its trace blocks go with it. */
export async function deleteAnalysis(db: Sql, takeId: string): Promise<void> {
  await db.delete(analyses).where(ofTake(takeId));
}

export async function resetRunningAnalyses(db: Sql): Promise<void> {
  await db.update(takes).set({ analysisStatus: 'none' }).where(eq(takes.analysisStatus, 'running'));
}

/** The song's takes that this engine has analyzed, oldest first. Another engine's results aren't comparable. */
export const measuredTakes = (db: Sql, songId: string): Promise<MeasuredTake[]> =>
  db
    .select({
      id: takes.id,
      filePath: takes.filePath,
      localDay: takes.localDay,
      recordedAtMs: takes.recordedAtMs,
      number: takes.number,
      summary: analyses.summary,
      spelling: analyses.spelling,
      longestPhrase: analyses.longestPhrase,
    })
    .from(takes)
    .innerJoin(analyses, eq(analyses.takeId, takes.id))
    .where(and(ofSong(songId), eq(analyses.engineVersion, ENGINE_VERSION)))
    .orderBy(takes.localDay, takes.recordedAtMs);

async function newestTakeIds(db: Sql, ...conditions: SQL[]): Promise<string[]> {
  const rows = await db
    .select({ id: takes.id })
    .from(takes)
    .leftJoin(analyses, eq(analyses.takeId, takes.id))
    .where(and(...conditions))
    .orderBy(desc(takes.localDay), desc(takes.recordedAtMs));
  return rows.map(({ id }) => id);
}

export const outdatedTakeIds = (db: Sql, songId: string): Promise<string[]> =>
  newestTakeIds(db, ofSong(songId), ne(analyses.engineVersion, ENGINE_VERSION));

/** Leaves out takes that are too short, and those already found to hold no singing. */
export const unanalyzedTakeIds = (db: Sql, songId: string): Promise<string[]> =>
  newestTakeIds(
    db,
    ofSong(songId),
    inArray(takes.analysisStatus, ['none', 'running']),
    gte(takes.durationMs, MIN_ANALYSIS_MS),
  );
