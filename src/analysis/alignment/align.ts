import type { Steps } from '@/analysis/steps';
import type { Span, SungNote, VoiceAnalysis } from '@/analysis/types';
import { findBestChain } from './bestChain';
import { linksOf } from './chains';
import { findCorridor } from './corridor';
import { isSameMelody } from './evidence';
import { melodyOf } from './melody';
import { pathThrough } from './path';
import { pairPhrases } from './phrasePairs';
import type { Pair, Path } from './timeMap';

/** Two takes of one melody, side by side. Every pair is A's and then B's. */
export interface Alignment {
  path: Path;
  /** How much higher B is, to the nearest semitone. */
  semitones: number;
  notes: Pair<SungNote>[];
  phrases: Pair<Span>[];
}

type Sung = Pick<VoiceAnalysis, 'notes' | 'phrases'>;

/** The indexes of the notes that answer to each other. There are none unless it is the same melody. */
function* matchMelodies(shorter: SungNote[], longer: SungNote[]): Steps<Pair<number>[]> {
  if (shorter.length > longer.length) return (yield* matchMelodies(longer, shorter)).map(([b, a]) => [a, b]);
  const corridor = yield* findCorridor(shorter, longer);
  const best = yield* findBestChain(yield* melodyOf(shorter), yield* melodyOf(longer), corridor);
  if (!best || !isSameMelody(best.score, shorter.length, longer.length)) return [];
  return linksOf(best).map(({ a, b }) => [a, b]);
}

/** The median, so that wrong notes and slips of an octave don't count. */
function keyChangeOf(notes: Pair<SungNote>[]): number {
  const intervals = Int8Array.from(notes, ([a, b]) => Math.round(b.midi - a.midi)).sort();
  return intervals[intervals.length >> 1];
}

/** Lines up two takes note for note. Null means that they aren't the same melody. */
export function* align(a: Sung, b: Sung): Steps<Alignment | null> {
  const matches = yield* matchMelodies(a.notes, b.notes);
  if (matches.length === 0) return null;
  yield;
  const path = pathThrough(matches, [a.notes, b.notes]);
  yield;
  const notes = matches.map((match): Pair<SungNote> => [a.notes[match[0]], b.notes[match[1]]]);
  const semitones = keyChangeOf(notes);
  yield;
  return { path, semitones, notes, phrases: pairPhrases(notes, [a.phrases, b.phrases]) };
}
