import { sampledPercentiles } from '@/analysis/percentiles';
import { lengthMsOf, type Run, spanOf } from '@/analysis/runs';
import { inSlices, type Steps } from '@/analysis/steps';
import type { HeldNote } from '@/analysis/types';

/** ±50 cents. */
const BAND = 0.5;
const MIN_HELD_MS = 300;
/** What averaging leaves of the shortest held note between two leaps. */
const MIN_PLATEAU_MS = 100;
/**
 * A glide also takes a while to cross the band. It is told from a note by the spread of its middle half, in
 * semitones: a short note may have the first value, and a long one may drift by the second each second.
 */
const STEADY_SPREAD = 0.2;
const DRIFT_PER_SECOND = 0.45;

/** Cuts a run wherever the centre line leaves the band around its mean since the last cut. */
function* plateausOf(centre: Float32Array, run: Run): Steps<Run[]> {
  const plateaus: Run[] = [];
  let start = run.from;
  let sum = 0;
  yield* inSlices(run.to - run.from, (from, to) => {
    for (let frame = run.from + from; frame < run.from + to; frame++) {
      const offset = centre[frame] - sum / (frame - start);
      if (offset > BAND || offset < -BAND) {
        plateaus.push({ from: start, to: frame });
        start = frame;
        sum = 0;
      }
      sum += centre[frame];
    }
  });
  plateaus.push({ from: start, to: run.to });
  return plateaus.filter((plateau) => lengthMsOf(plateau) >= MIN_PLATEAU_MS);
}

/**
 * The first frame outside the band, going from `frame` by `direction`. The pitch itself counts as well as its
 * centre line, which starts to move 100 ms before a leap does.
 */
function bandEdge(
  midi: Float32Array,
  centre: Float32Array,
  note: number,
  frame: number,
  direction: 1 | -1,
): number {
  const low = note - BAND;
  const high = note + BAND;
  while ((centre[frame] >= low && centre[frame] <= high) || (midi[frame] >= low && midi[frame] <= high)) {
    frame += direction;
  }
  return frame;
}

function heldNoteAround(midi: Float32Array, centre: Float32Array, plateau: Run): HeldNote | null {
  const percentile = sampledPercentiles(centre, plateau.from, plateau.to);
  const note = percentile(0.5);
  const middle = (plateau.from + plateau.to) >> 1;
  const held = {
    from: bandEdge(midi, centre, note, middle, -1) + 1,
    to: bandEdge(midi, centre, note, middle, 1),
  };
  const heldMs = lengthMsOf(held);
  const spread = percentile(0.75) - percentile(0.25);
  const steady = spread <= Math.max(STEADY_SPREAD, (DRIFT_PER_SECOND * heldMs) / 1000);
  return heldMs >= MIN_HELD_MS && steady ? { ...spanOf(held), midi: note } : null;
}

/** The notes whose centre line stays within ±50 cents of its median, in order. Neighbours may overlap. */
export function* findHeldNotes(midi: Float32Array, centre: Float32Array, runs: Run[]): Steps<HeldNote[]> {
  const notes: HeldNote[] = [];
  for (const run of runs) {
    for (const plateau of yield* plateausOf(centre, run)) {
      const note = heldNoteAround(midi, centre, plateau);
      if (note) notes.push(note);
      yield;
    }
  }
  return notes;
}
