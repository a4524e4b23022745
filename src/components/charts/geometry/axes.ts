import { frameAt, type VoiceAnalysis } from '@/analysis';
import { endOf, type Viewport } from '@/components/timeline/viewport';
import { formatClock, formatFineClock } from '@/utils/format';
import { type Extremes, extremesOf, extremesWithin, type Pyramid } from './pyramid';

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

const joined = (all: Extremes[]): Extremes => ({
  low: Math.min(...all.map(({ low }) => low)),
  high: Math.max(...all.map(({ high }) => high)),
});

/** Close up, the slides to and from a note would set the scale. This much of each edge may run off the chart. */
const EDGE_MS = 180;

/**
 * The pitches in view, or those of the whole traces where the view is silent. Those under `floorMidi` count
 * only when there is nothing else.
 */
export function pitchesInView(traces: Pyramid[], view: Viewport, floorMidi = 0): Extremes {
  const [first, last] = [view.startMs + EDGE_MS, endOf(view) - EDGE_MS].map(frameAt);
  const { low, high } = joined(traces.map((trace) => extremesWithin(trace, first, last)));
  if (low > high) return joined(traces.map(extremesOf));
  return { low: high < floorMidi ? low : Math.max(low, floorMidi), high };
}

const MIN_SEMITONES = 3;
/** Kept free over and under the pitches, as a share of their span. */
const SPARE_SHARE = 0.05;

/** Fits the pitches. The edges fall between notes, so no name is cut in half and a small pan changes nothing. */
export function pitchAxis(pitches: Extremes, height: number): ValueAxis {
  const span = pitches.high - pitches.low;
  const spare = Math.max(SPARE_SHARE * span, (MIN_SEMITONES - 1 - span) / 2);
  return { low: Math.round(pitches.low - spare) - 0.5, high: Math.round(pitches.high + spare) + 0.5, height };
}

const C_MAJOR = [0, 2, 4, 5, 7, 9, 11];

export const isNatural = (note: number): boolean => C_MAJOR.includes(note % 12);
export const isC = (note: number): boolean => note % 12 === 0;

/** Which notes of each octave are named, by the points that a semitone needs for their names to have room. */
const NAMINGS = [
  { semitoneHeight: 18, degrees: multiplesOf(1, 0, 11) },
  { semitoneHeight: 10, degrees: C_MAJOR },
  { semitoneHeight: 6, degrees: [0, 2, 4, 7, 9] },
  { semitoneHeight: 4, degrees: [0, 4, 7] },
  { semitoneHeight: 2.4, degrees: [0, 7] },
  { semitoneHeight: 0, degrees: [0] },
];

export function namedNotes({ low, high, height }: ValueAxis): number[] {
  const { degrees } = NAMINGS.find(({ semitoneHeight }) => height / (high - low) >= semitoneHeight)!;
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
