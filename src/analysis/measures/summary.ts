import { LEVEL_BINS, percentilesOf } from '@/analysis/percentiles';
import { voicedRuns } from '@/analysis/runs';
import type { Steps } from '@/analysis/steps';
import type { Traces, VoiceAnalysis } from '@/analysis/types';
import { greatest } from '@/utils/numbers';
import { findNotes } from './notes/findNotes';
import { findPhrases } from './phrases';
import { melodyOf, rangeOf, spanningNotes } from './range';
import { findHeldNotes } from './sustain';

const MIN_VOICED_SHARE = 0.1;

/** What the traces say about the singing, or null when there is too little of it. */
export function* summarize(
  traces: Traces,
  sungDbfs: number,
  trebleDbfs?: Float32Array,
): Steps<VoiceAnalysis | null> {
  const { midi, dbfs } = traces;
  const runs = yield* voicedRuns(midi);
  const voicedCount = runs.reduce((count, { from, to }) => count + to - from, 0);
  if (voicedCount === 0 || voicedCount / midi.length < MIN_VOICED_SHARE) return null;

  const whenVoiced = (frame: number): number => (midi[frame] > 0 ? 1 : 0);
  const level = yield* percentilesOf(dbfs, LEVEL_BINS, whenVoiced);
  const { notes, centre } = yield* findNotes(traces, trebleDbfs ?? dbfs, runs);
  const held = yield* findHeldNotes(midi, notes);
  const phrases = yield* findPhrases(dbfs, melodyOf(centre, notes), runs, sungDbfs);
  const summary = {
    ...(yield* rangeOf(centre, notes)),
    lowestHeld: greatest(held, (note) => -note.midi),
    highestHeld: greatest(held, (note) => note.midi),
    longestSustain: greatest(held, (note) => note.endMs - note.startMs),
    // The very softest frames are only the edges of notes.
    softestDbfs: level(0.05),
    loudestDbfs: level(0.995),
  };
  return { traces, summary, phrases: spanningNotes(phrases, notes), notes };
}
