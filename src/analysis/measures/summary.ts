import { LEVEL_BINS, percentilesOf, PITCH_BINS } from '@/analysis/percentiles';
import { voicedRuns } from '@/analysis/runs';
import type { Steps } from '@/analysis/steps';
import type { HeldNote, Traces, VoiceAnalysis } from '@/analysis/types';
import { greatest } from '@/utils/numbers';
import { centreLineOf } from './centreLine';
import { findPhrases } from './phrases';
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
  const pitch = yield* percentilesOf(midi, PITCH_BINS, whenVoiced);
  const level = yield* percentilesOf(dbfs, LEVEL_BINS, whenVoiced);
  const centre = yield* centreLineOf(midi, runs);
  const held = yield* findHeldNotes(midi, centre, runs);
  const phrases = yield* findPhrases(dbfs, centre, runs, sungDbfs);
  const summary = {
    lowMidi: pitch(0.05),
    highMidi: pitch(0.95),
    lowestHeld: greatest(held, (note) => -note.midi),
    highestHeld: greatest(held, (note) => note.midi),
    longestSustain: greatest(held, (note) => note.endMs - note.startMs),
    // The very softest frames are only the edges of notes.
    softestDbfs: level(0.05),
    loudestDbfs: level(0.995),
  };
  const notes = held.map((note, i) => ({
    ...note,
    endMs: Math.min(note.endMs, held[i + 1]?.startMs ?? Infinity),
    vibrato: null,
  }));
  return { traces, summary, phrases, notes };
}
