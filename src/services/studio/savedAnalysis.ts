import { ENGINE_VERSION, spellingOf, type VoiceAnalysis } from '@/analysis';
import type { Spelling } from '@/audio/noteNames';
import { findAnalysis, findTraceBlocks, type StoredAnalysis } from '@/db/analyses';
import type { Database } from '@/db/database';
import { greatest } from '@/utils/numbers';
import { unpackTraces } from './traceCodec';

export interface SavedAnalysis extends VoiceAnalysis {
  spelling: Spelling;
  /** Made by an older engine. One in the first format has no notes. */
  outdated: boolean;
}

export type AnalysisColumns = Omit<StoredAnalysis, 'id' | 'takeId' | 'createdAt' | 'freeGrant'>;

/** The part of a row that the engine decides. */
export const analysisColumns = ({ summary, phrases, notes }: VoiceAnalysis): AnalysisColumns => ({
  engineVersion: ENGINE_VERSION,
  summary,
  phrases,
  notes,
  spelling: spellingOf(notes),
  longestPhrase: greatest(phrases, ({ startMs, endMs }) => endMs - startMs),
});

export async function loadAnalysis(db: Database, takeId: string): Promise<SavedAnalysis | null> {
  // One read, so that an update can't come between a row and its traces.
  const stored = await db.read(async (sql) => {
    const row = await findAnalysis(sql, takeId);
    return row && { ...row, blocks: await findTraceBlocks(sql, row.id) };
  });
  if (!stored) return null;
  const { summary, phrases, notes, spelling, engineVersion, blocks } = stored;
  const traces = await unpackTraces(blocks);
  return { traces, summary, phrases, notes, spelling, outdated: engineVersion !== ENGINE_VERSION };
}
