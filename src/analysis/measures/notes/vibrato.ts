import { HOP_MS, HOPS_PER_FRAME } from '@/analysis/framing';
import type { Run } from '@/analysis/runs';
import type { Vibrato } from '@/analysis/types';
import type { Cycle } from './cycles';

/** Less than this is the waver of a straight tone. */
export const MIN_EXTENT_CENTS = 20;
/** The share of a note that has to swing. Singers often begin a note straight. */
const MIN_SHARE = 0.25;
const MOST_SHARE = 0.55;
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

interface Swing {
  vibrato: Vibrato;
  /**
   * The note's centre, if most of it swings. Frames lean towards their louder end, which tilts the slopes
   * of a vibrato, but not its crests and troughs.
   */
  midi: number | null;
}

/** From the cycles that lie within a note. Null for a straight tone. */
export function measureVibrato(note: Run, cycles: Cycle[]): Swing | null {
  if (cycles.length < 2) return null;
  const inner = cycles.filter(
    ({ from, to }) => from >= note.from + EDGE_FRAMES && to < note.to - EDGE_FRAMES,
  );
  const measured = inner.length > 0 ? inner : cycles;
  const { periodFrames, extent } = typicalCycle(measured);
  const extentCents = (100 * extent) / frameGain(periodFrames);
  const share = ((cycles.length + 1) * periodFrames) / 2 / (note.to - note.from);
  // Two cycles are only a period and a half, which a long note may show by chance.
  const minShare = cycles.length > 2 ? MIN_SHARE : MOST_SHARE;
  if (extentCents < MIN_EXTENT_CENTS || share < minShare) return null;
  return {
    midi: share < MOST_SHARE ? null : midmean(measured, ({ midi }) => midi),
    vibrato: { rateHz: 1000 / (periodFrames * HOP_MS), extentCents },
  };
}
