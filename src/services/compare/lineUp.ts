import { align, type Alignment, type Pair, type VoiceAnalysis, warpPitch } from '@/analysis';
import type { SavedAnalysis } from '@/services/studio/savedAnalysis';
import { runPaced } from '@/utils/pacer';

/** Two analyzed takes of one melody. */
export interface LinedUp<Analysis = SavedAnalysis> extends Alignment {
  analyses: Pair<Analysis>;
  /** For each take, the other's pitch at its frames and in its key. */
  otherPitches: Pair<Float32Array>;
}

/** Null when the takes aren't the same melody. It doesn't block the JS thread, and rejects once `signal` is aborted. */
export async function lineUp<Analysis extends Omit<VoiceAnalysis, 'summary'>>(
  analyses: Pair<Analysis>,
  signal?: AbortSignal,
): Promise<LinedUp<Analysis> | null> {
  const [a, b] = analyses;
  const alignment = await runPaced(align(a, b), signal);
  if (!alignment) return null;
  const ontoA = await runPaced(warpPitch(alignment, [a.traces, b.traces], 0), signal);
  const ontoB = await runPaced(warpPitch(alignment, [a.traces, b.traces], 1), signal);
  return { ...alignment, analyses, otherPitches: [ontoA, ontoB] };
}
