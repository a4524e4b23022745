import { eq } from 'drizzle-orm';
import type { Sql } from './database';
import { analyses, takes, traceBlocks } from './schema';

export type StoredAnalysis = typeof analyses.$inferSelect;
type NewAnalysis = typeof analyses.$inferInsert;

export const findAnalysis = (db: Sql, takeId: string): Promise<StoredAnalysis | undefined> =>
  db.select().from(analyses).where(eq(analyses.takeId, takeId)).get();

export async function findTraceBlocks(db: Sql, analysisId: string): Promise<string[]> {
  const rows = await db
    .select({ data: traceBlocks.data })
    .from(traceBlocks)
    .where(eq(traceBlocks.analysisId, analysisId))
    .orderBy(traceBlocks.position);
  return rows.map(({ data }) => data);
}

export async function insertAnalysis(db: Sql, analysis: NewAnalysis, blocks: string[]): Promise<void> {
  await db.insert(analyses).values(analysis);
  for (const [position, data] of blocks.entries()) {
    await db.insert(traceBlocks).values({ analysisId: analysis.id, position, data });
  }
}

export async function resetRunningAnalyses(db: Sql): Promise<void> {
  await db.update(takes).set({ analysisStatus: 'none' }).where(eq(takes.analysisStatus, 'running'));
}
