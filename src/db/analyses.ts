import { type Column, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Sql } from './database';
import { analyses, takes, traceBlocks } from './schema';
import { ofSong, type Take } from './takes';

export type StoredAnalysis = typeof analyses.$inferSelect;
export type AnalysisSummary = Omit<StoredAnalysis, 'notes'>;
export interface TakeWithMeasures {
  take: Pick<
    Take,
    'id' | 'filePath' | 'durationMs' | 'localDay' | 'recordedAtMs' | 'number' | 'analysisStatus'
  >;
  measures: Pick<StoredAnalysis, 'engineVersion' | 'summary' | 'spelling' | 'longestPhrase'> | null;
}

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

function jsonObject(columns: Record<string, Column>): SQL {
  const fields = Object.entries(columns).map(
    ([name, column]) => sql`${name}, ${column.dataType === 'json' ? sql`json(${column})` : column}`,
  );
  return sql`json_object(${sql.join(fields, sql`, `)})`;
}

/** All of a song's takes, oldest first. They come as one JSON text, which is read faster than thousands of cells. */
export async function takesWithMeasures(db: Sql, songId: string): Promise<TakeWithMeasures[]> {
  const { id, filePath, durationMs, localDay, recordedAtMs, number, analysisStatus } = takes;
  const { engineVersion, summary, spelling, longestPhrase } = analyses;
  const row = sql`json_object(
    'take', ${jsonObject({ id, filePath, durationMs, localDay, recordedAtMs, number, analysisStatus })},
    'measures', iif(${engineVersion}, ${jsonObject({ engineVersion, summary, spelling, longestPhrase })}, null))`;
  const [{ json }] = await db
    .select({ json: sql<string>`json_group_array(${row} order by ${localDay}, ${recordedAtMs})` })
    .from(takes)
    .leftJoin(analyses, eq(analyses.takeId, takes.id))
    .where(ofSong(songId));
  return JSON.parse(json);
}
