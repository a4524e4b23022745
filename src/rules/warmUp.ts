import { spellNote } from '@/audio/noteNames';
import { pitchAlong, type Tone } from '@/audio/tones';
import { type Exercise, START_NOTES, TEMPOS } from '@/constants/exercises';
import { clamp } from '@/utils/numbers';

const DEFAULT_RISE_SEMITONES = 12;
/** C6. */
const HIGHEST_MIDI = 84;
/** The major keys of D♭, E♭, F, A♭ and B♭, by their first note's place in the octave. */
const FLAT_KEYS = [1, 3, 5, 8, 10];
const BREATH_BEATS = 2;
const MIN_BREATH_MS = 1_200;

export interface WarmUpSettings {
  startMidi: number;
  /** The highest note of the last round. */
  topMidi: number;
  bpm: number;
}

export interface WarmUpChoice extends WarmUpSettings {
  exercise: Exercise;
}

/** An exercise, with only those settings that the singer has touched. */
export type WarmUpRequest = Partial<WarmUpSettings> & { exercise: Exercise };

export interface WarmUpPlan {
  tones: (Tone & { round: number })[];
  startMidi: number;
  rounds: number;
  roundMs: number;
  durationMs: number;
}

/** The top note can be as low as the first round's, which makes that the only round. */
export const topNotesFor = ({ intervals }: Exercise, startMidi: number): typeof START_NOTES => ({
  min: startMidi + Math.max(...intervals),
  max: HIGHEST_MIDI,
  step: 1,
});

/** What is missing takes its default, and the rest is kept within limits. */
export function fitWarmUp({ exercise, ...asked }: WarmUpRequest): WarmUpChoice {
  const startMidi = clamp(asked.startMidi ?? exercise.defaultStartMidi, START_NOTES.min, START_NOTES.max);
  const topNotes = topNotesFor(exercise, startMidi);
  return {
    exercise,
    startMidi,
    topMidi: clamp(asked.topMidi ?? topNotes.min + DEFAULT_RISE_SEMITONES, topNotes.min, topNotes.max),
    bpm: clamp(asked.bpm ?? exercise.bpm, TEMPOS.min, TEMPOS.max),
  };
}

/** Each round is a semitone higher, until one reaches the top note. */
export function planWarmUp({ exercise, startMidi, topMidi, bpm }: WarmUpChoice): WarmUpPlan {
  const { intervals, glides, beatsPerStep } = exercise;
  const beatMs = 60_000 / bpm;
  const breathMs = Math.max(MIN_BREATH_MS, Math.round(BREATH_BEATS * beatMs));
  const paths = glides ? [intervals] : intervals.map((interval) => [interval]);
  const lengthMs = Math.round(beatsPerStep * beatMs * (glides ? intervals.length - 1 : 1));
  const roundMs = paths.length * lengthMs + breathMs;
  const rounds = 1 + topMidi - topNotesFor(exercise, startMidi).min;

  const tones = Array.from({ length: rounds }, (_, round) =>
    paths.map((path, step) => ({
      round,
      startMs: round * roundMs + step * lengthMs,
      lengthMs,
      path: path.map((interval) => startMidi + round + interval),
    })),
  ).flat();
  return { tones, startMidi, rounds, roundMs, durationMs: rounds * roundMs };
}

/** What is sounding at a moment of the plan. `midi` is null during a breath. */
export function cueAt({ tones }: WarmUpPlan, positionMs: number): { round: number; midi: number | null } {
  const tone = tones.findLast(({ startMs }) => startMs <= positionMs) ?? tones[0];
  const share = (positionMs - tone.startMs) / tone.lengthMs;
  return { round: tone.round, midi: share < 1 ? pitchAlong(tone.path, share) : null };
}

/** A note's name in the major key of the round that starts on `keyMidi`. */
export const nameInKey = (midi: number, keyMidi: number): string =>
  spellNote(midi, FLAT_KEYS.includes(keyMidi % 12) ? 'flats' : 'sharps');
