import { inSlicesOf } from '@/analysis/measures/frames';
import type { Run } from '@/analysis/runs';
import type { Steps } from '@/analysis/steps';

/** Frames are weighed by how still the pitch is, from 1 down to 0. These are sums of 1, pitch and its square. */
interface Moments {
  weight: number;
  sum: number;
  squares: number;
}

/** A stretch of the centre line that one pitch stands for. */
export type Plateau = Run & Moments;

/** A frame where a plateau may begin, with the moments of all that lies before it. */
interface Cut extends Moments {
  frame: number;
  /** Of the best plateaus up to here, the last of which begins at `previous`. */
  cost: number;
  previous: Cut | null;
}

/** In squared semitones, summed over frames: what a cut has to save. */
const CUT_COST = 1.6;
/** A frame has half weight when the pitch moves this many semitones in the 40 ms around it. */
const HALF_WEIGHT_MOVE = 0.35;
/** A cut is only considered once the pitch has moved this many semitones since the last one. */
const MIN_MOVE = 0.2;
/** Keeps the search linear in a long, wavering note. */
const MAX_OPEN_CUTS = 12;

/** The cost of going on from one cut to another with a single plateau. */
function costBetween(start: Cut, end: Cut): number {
  const sum = end.sum - start.sum;
  return start.cost + end.squares - start.squares - (sum * sum) / (end.weight - start.weight);
}

/** Links a cut to the best of the open ones. Returns those that can still win, as in the PELT algorithm. */
function link(open: Cut[], cut: Cut): Cut[] {
  const costs = open.map((start) => costBetween(start, cut));
  const least = Math.min.apply(null, costs);
  cut.previous = open[costs.indexOf(least)];
  cut.cost = least + CUT_COST;
  const limit = open.length < MAX_OPEN_CUTS ? cut.cost : Math.min(cut.cost, Math.max.apply(null, costs));
  return open.filter((_, i) => costs[i] < limit).concat(cut);
}

function plateausUpTo(last: Cut): Plateau[] {
  const plateaus: Plateau[] = [];
  for (let end = last; end.previous; end = end.previous) {
    const start = end.previous;
    plateaus.push({
      from: start.frame,
      to: end.frame,
      weight: end.weight - start.weight,
      sum: end.sum - start.sum,
      squares: end.squares - start.squares,
    });
  }
  return plateaus.reverse();
}

/** The staircase that fits a stretch of the centre line best, by least squares with a cost for each cut. */
export function* findPlateaus(centre: Float32Array, run: Run): Steps<Plateau[]> {
  const first = run.from;
  const last = run.to - 1;
  let weight = 0;
  let sum = 0;
  let squares = 0;
  const cutAt = (frame: number): Cut => ({ frame, weight, sum, squares, cost: 0, previous: null });
  let open = [cutAt(first)];
  let cutMidi = centre[first];
  yield* inSlicesOf(run, (from, to) => {
    for (let frame = from; frame < to; frame++) {
      const midi = centre[frame];
      if (midi - cutMidi > MIN_MOVE || cutMidi - midi > MIN_MOVE) {
        open = link(open, cutAt(frame));
        cutMidi = midi;
      }
      const move =
        centre[frame + 2 < last ? frame + 2 : last] - centre[frame - 2 > first ? frame - 2 : first];
      const stillness = 1 / (1 + (move * move) / (HALF_WEIGHT_MOVE * HALF_WEIGHT_MOVE));
      weight += stillness;
      sum += stillness * midi;
      squares += stillness * midi * midi;
    }
  });
  const end = cutAt(run.to);
  link(open, end);
  return plateausUpTo(end);
}
