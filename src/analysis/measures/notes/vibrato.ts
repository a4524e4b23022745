import { HOP_MS, HOPS_PER_FRAME } from '@/analysis/framing';
import type { Run } from '@/analysis/runs';
import type { Vibrato } from '@/analysis/types';
import type { Cycle } from './cycles';

/** Less than this is the waver of a straight tone. */
const MIN_EXTENT_CENTS = 20;
/** The share of a note that has to swing. Singers often begin a note straight. */
const MIN_SHARE = 0.25;
/** With only a period and a half to go by, most of the note has to. */
const MIN_SHORT_SHARE = 0.55;
/** A turn this close to a note's edge may be where the note cut a cycle short. */
const EDGE_FRAMES = 3;
const MAX_SAMPLED = 100;

/** The mean of the middle half, from an even sample, so any length takes the same time. */
function midmean(cycles: Cycle[], measure: (cycle: Cycle) => number): number {
  const stride = Math.ceil(cycles.length / MAX_SAMPLED);
  const sorted = new Float64Array(Math.ceil(cycles.length / stride))
    .map((_, i) => measure(cycles[i * stride]))
    .sort();
  const trimmed = (sorted.length + 1) >> 2;
  const middle = sorted.subarray(trimmed, sorted.length - trimmed);
  return middle.reduce((sum, value) => sum + value) / middle.length;
}

export const typicalCycle = (cycles: Cycle[]): { periodFrames: number; extent: number } => ({
  periodFrames: midmean(cycles, ({ from, to }) => to - from),
  extent: midmean(cycles, ({ extent }) => extent),
});

/** A frame gives the mean pitch of its 40 ms, which leaves this much of a swing: 86% at 7.5 Hz. */
function frameGain(periodFrames: number): number {
  const angle = (Math.PI * HOPS_PER_FRAME) / periodFrames;
  return Math.sin(angle) / angle;
}

/** A note's vibrato and the pitch that it swings around, from the cycles that lie within the note. */
export function measureVibrato(note: Run, cycles: Cycle[]): { midi: number; vibrato: Vibrato } | null {
  if (cycles.length < 2) return null;
  const inner = cycles.filter(
    ({ from, to }) => from >= note.from + EDGE_FRAMES && to < note.to - EDGE_FRAMES,
  );
  const measured = inner.length > 0 ? inner : cycles;
  const { periodFrames, extent } = typicalCycle(measured);
  const extentCents = (100 * extent) / frameGain(periodFrames);
  const share = ((cycles.length + 1) * periodFrames) / 2 / (note.to - note.from);
  if (extentCents < MIN_EXTENT_CENTS || share < (cycles.length > 2 ? MIN_SHARE : MIN_SHORT_SHARE))
    return null;
  return {
    midi: midmean(measured, ({ midi }) => midi),
    vibrato: { rateHz: 1000 / (periodFrames * HOP_MS), extentCents },
  };
}
