import { ENGINE_VERSION, findHighlights, type Highlights, spellingOf, type VoiceAnalysis } from '@/analysis';
import type { Spelling } from '@/audio/noteNames';
import { findAnalysis, findTraceBlocks, type StoredAnalysis } from '@/db/analyses';
import type { Database } from '@/db/database';
import { greatest } from '@/utils/numbers';
import { runPaced } from '@/utils/pacer';
import { unpackTraces } from './traceCodec';

export interface SavedAnalysis extends VoiceAnalysis {
  highlights: Highlights;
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
  const analysis = { traces: await unpackTraces(blocks), summary, phrases, notes };
  const highlights = await runPaced(findHighlights(analysis));
  return { ...analysis, highlights, spelling, outdated: engineVersion !== ENGINE_VERSION };
}
