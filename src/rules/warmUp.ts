import { pitchAlong, type Tone } from '@/audio/tones';
import { type Exercise, EXERCISES, START_NOTES, TEMPOS } from '@/constants/exercises';
import { clamp } from '@/utils/numbers';

const MAX_RISE_SEMITONES = 12;
/** C6. */
const TOP_MIDI = 84;
const BREATH_BEATS = 2;
const MIN_BREATH_MS = 1_200;

export interface WarmUpChoice {
  exercise: Exercise;
  startMidi: number;
  bpm: number;
}

export interface WarmUpPlan {
  tones: (Tone & { round: number })[];
  rounds: number;
  durationMs: number;
}

/** Null for an unknown exercise. What is missing takes its default, and the rest is kept within limits. */
export function chooseWarmUp(asked: {
  exerciseId?: string;
  startMidi?: number;
  bpm?: number;
}): WarmUpChoice | null {
  const exercise = EXERCISES.find(({ id }) => id === asked.exerciseId);
  if (!exercise) return null;
  return {
    exercise,
    startMidi: clamp(
      Math.round(asked.startMidi || exercise.defaultStartMidi),
      START_NOTES.min,
      START_NOTES.max,
    ),
    bpm: clamp(asked.bpm || exercise.bpm, TEMPOS.min, TEMPOS.max),
  };
}

/** Each round is a semitone higher, for an octave or until a note would pass C6. */
export function planWarmUp({ exercise, startMidi, bpm }: WarmUpChoice): WarmUpPlan {
  const { intervals, glides, beatsPerStep } = exercise;
  const beatMs = 60_000 / bpm;
  const breathMs = Math.max(MIN_BREATH_MS, Math.round(BREATH_BEATS * beatMs));
  const paths = glides ? [intervals] : intervals.map((interval) => [interval]);
  const lengthMs = Math.round(beatsPerStep * beatMs * (glides ? intervals.length - 1 : 1));
  const roundMs = paths.length * lengthMs + breathMs;
  const rounds = 1 + Math.min(MAX_RISE_SEMITONES, TOP_MIDI - startMidi - Math.max(...intervals));

  const tones = Array.from({ length: rounds }, (_, round) =>
    paths.map((path, step) => ({
      round,
      startMs: round * roundMs + step * lengthMs,
      lengthMs,
      path: path.map((interval) => startMidi + round + interval),
    })),
  ).flat();
  return { tones, rounds, durationMs: rounds * roundMs };
}

/** What is sounding at a moment of the plan. `midi` is null during a breath. */
export function cueAt({ tones }: WarmUpPlan, positionMs: number): { round: number; midi: number | null } {
  const tone = tones.findLast(({ startMs }) => startMs <= positionMs) ?? tones[0];
  const share = (positionMs - tone.startMs) / tone.lengthMs;
  return { round: tone.round, midi: share < 1 ? pitchAlong(tone.path, share) : null };
}
