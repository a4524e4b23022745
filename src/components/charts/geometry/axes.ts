import type { VoiceAnalysis } from '@/analysis';
import { endOf, type Viewport } from '@/components/timeline/viewport';
import { formatClock, formatFineClock } from '@/utils/format';
import type { Extremes } from './pyramid';

/** A chart's vertical axis: the values at its bottom and top edges, and its height in points. */
export interface ValueAxis {
  low: number;
  high: number;
  height: number;
}

export const yOf = ({ low, high, height }: ValueAxis, value: number): number =>
  (height * (high - value)) / (high - low);

/** The multiples of `step` from `from` to `to`. */
export function multiplesOf(step: number, from: number, to: number): number[] {
  const first = Math.ceil(from / step);
  return Array.from({ length: Math.floor(to / step) - first + 1 }, (_, index) => (first + index) * step);
}

/** A creak or a thump can be this brief, and lie this many semitones under the singing. */
const STRAY_MS = 300;
const STRAY_DEPTH = 5;

/** The pitches to make room for: all of them, unless a stray sound far below would squeeze the singing. */
export function sungPitches(all: Extremes, { summary, phrases }: Omit<VoiceAnalysis, 'traces'>): Extremes {
  const lowest = phrases
    .filter(({ startMs, endMs }) => endMs - startMs > STRAY_MS)
    .reduce(
      (low, { lowMidi }) => Math.min(low, lowMidi),
      Math.min(summary.lowMidi, summary.lowestHeld?.midi ?? Infinity),
    );
  return lowest - all.low > STRAY_DEPTH ? { ...all, low: lowest - 2 } : all;
}

const MIN_SEMITONES = 8;

/** Fits the pitches with a semitone to spare. The edges fall between notes, so no name is cut in half. */
export function pitchAxis(sung: Extremes, height: number): ValueAxis {
  const [low, high] = [Math.round(sung.low), Math.round(sung.high)];
  const spare = Math.max(1, Math.ceil((MIN_SEMITONES - (high - low)) / 2)) + 0.5;
  return { low: low - spare, high: high + spare, height };
}

const C_MAJOR = [0, 2, 4, 5, 7, 9, 11];
const C_PENTATONIC = [0, 2, 4, 7, 9];
const C_TRIAD = [0, 4, 7];
const NAME_HEIGHT = 10;

export const isNatural = (note: number): boolean => C_MAJOR.includes(note % 12);
export const isC = (note: number): boolean => note % 12 === 0;

/** As many notes of C major as have room for their names. */
export function namedNotes({ low, high, height }: ValueAxis): number[] {
  const semitonesPerName = (NAME_HEIGHT * (high - low)) / height;
  const degrees = [C_MAJOR, C_PENTATONIC][Math.ceil(semitonesPerName) - 1] ?? C_TRIAD;
  return multiplesOf(1, low, high).filter((note) => degrees.includes(note % 12));
}

const MIN_DECIBELS = 30;

/** From under the softest singing to just over the loudest sound. The edges fall between tens. */
export function levelAxis(softestDbfs: number, peakDbfs: number, height: number): ValueAxis {
  const high = 10 * Math.ceil((peakDbfs - 4) / 10) + 5;
  return { low: Math.min(high - MIN_DECIBELS, 10 * Math.floor(softestDbfs / 10) - 15), high, height };
}

const TICK_STEPS_MS = [0.1, 0.2, 0.5, 1, 2, 5, 10, 15, 30, 60, 120, 300].map((seconds) => seconds * 1000);
const LONGEST_TICK_STEP_MS = 600_000;
const MIN_TICK_SPACING = 60;

/** Round times across a view that is `width` points wide. */
export function timeTicks(view: Viewport, width: number): { tMs: number; label: string }[] {
  const leastMs = (view.spanMs * MIN_TICK_SPACING) / width;
  const stepMs = TICK_STEPS_MS.find((step) => step >= leastMs) ?? LONGEST_TICK_STEP_MS;
  const format = stepMs < 1000 ? formatFineClock : formatClock;
  return multiplesOf(stepMs, view.startMs, endOf(view)).map((tMs) => ({ tMs, label: format(tMs) }));
}
