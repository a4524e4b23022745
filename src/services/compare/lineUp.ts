import { align, type Alignment, type Pair, type VoiceAnalysis, warpPitch } from '@/analysis';
import type { SavedAnalysis } from '@/services/studio/savedAnalysis';

/** Two analyzed takes of one melody. */
export interface LinedUp<Analysis = SavedAnalysis> extends Alignment {
  analyses: Pair<Analysis>;
  /** Each take's pitch trace, in A's key. */
  pitches: Pair<Float32Array>;
  /** For each take, the other's pitch at its frames. */
  otherPitches: Pair<Float32Array>;
}

/** Steps for `runPaced`. Null means that the takes aren't the same melody. */
export function* lineUp<Analysis extends Omit<VoiceAnalysis, 'summary'>>(
  a: Analysis,
  b: Analysis,
): Generator<void, LinedUp<Analysis> | null, void> {
  const alignment = yield* align(a, b);
  if (!alignment) return null;
  yield;
  const { semitones } = alignment;
  const pitches: Pair<Float32Array> = [a.traces.midi, b.traces.midi.map((midi) => midi - semitones)];
  const ontoA = yield* warpPitch(alignment, pitches, 0);
  const ontoB = yield* warpPitch(alignment, pitches, 1);
  return { ...alignment, analyses: [a, b], pitches, otherPitches: [ontoA, ontoB] };
}
