import { MAX_HZ, MIN_HZ } from '@/analysis/framing';
import { inSlices, type Steps } from '@/analysis/steps';
import { midiOfHz } from '@/audio/noteNames';
import { MAX_CANDIDATES } from './candidates';
import type { Evidence } from './evidence';

/** A frame's states are its candidates, then this one. */
const UNVOICED = MAX_CANDIDATES;
const STATES = MAX_CANDIDATES + 1;

/** For starting or stopping the voice. */
const SWITCH_COST = 3;
/** Semitones a frame that cost nothing, enough for the widest vibrato. */
const FREE_GLIDE = 0.6;
const COST_PER_SEMITONE = 0.7;
const MAX_JUMP_COST = 8;
/**
 * The weights of a candidate's own cost, when it lies below and above the frame's best. After a leap up, the
 * old note still fits as a multiple of the period, so staying under must be costly. A rough voice doubles its
 * period while the note goes on, so staying above must be cheap.
 */
const BELOW_WEIGHT = 2;
const ABOVE_WEIGHT = 0.18;
/** A frame's clarity is compared with the best within this many frames. Less aperiodicity than the floor is error. */
const NEARBY_FRAMES = 6;
const APERIODICITY_FLOOR = 0.03;
/** With no frame this clear nearby, a dip is as likely to be noise as movement. */
const CLEAN_CLARITY = 0.98;

const LOWEST_MIDI = midiOfHz(MIN_HZ);
const HIGHEST_MIDI = midiOfHz(MAX_HZ);
/** A note right on the range's edge is measured on both sides of it. */
const EDGE_TOLERANCE = 0.15;

/** Pitches outside the range compete like any other, so that they end as gaps and not as other octaves. */
function withinRange(midi: number): number {
  if (midi < LOWEST_MIDI) return midi > LOWEST_MIDI - EDGE_TOLERANCE ? LOWEST_MIDI : NaN;
  if (midi > HIGHEST_MIDI) return midi < HIGHEST_MIDI + EDGE_TOLERANCE ? HIGHEST_MIDI : NaN;
  return midi;
}

/**
 * 1 in a steady note, however noisy, and less where clarity dips because the pitch moves fast. Movement blurs
 * long periods most, so there a strong harmonic may rank over the note itself, and that means little.
 */
function steadinessAt(clarity: Float32Array, frame: number): number {
  let clearest = 0;
  for (let near = frame - NEARBY_FRAMES, last = frame + NEARBY_FRAMES; near <= last; near++) {
    if (clarity[near] > clearest) clearest = clarity[near];
  }
  if (clearest < CLEAN_CLARITY) return 1;
  return (1 - clearest + APERIODICITY_FLOOR) / (1 - clarity[frame] + APERIODICITY_FLOOR);
}

/**
 * One step of Viterbi's search. From the cheapest `totals` for the states of the frame before, it works out
 * the `next` ones, and notes in `origins` which state each came from.
 */
function advance(
  { clarity, candidateCount, candidateMidi, candidateCost }: Evidence,
  frame: number,
  voicingCost: number,
  totals: Float64Array,
  next: Float64Array,
  origins: Uint8Array,
): void {
  const first = frame * MAX_CANDIDATES;
  const earlierFirst = first - MAX_CANDIDATES;
  const earlierCount = frame > 0 ? candidateCount[frame - 1] : 0;
  const belowWeight = BELOW_WEIGHT * steadinessAt(clarity, frame);

  for (let state = 0, count = candidateCount[frame]; state < count; state++) {
    const midi = candidateMidi[first + state];
    let origin = UNVOICED;
    let least = totals[UNVOICED] + SWITCH_COST;
    for (let earlier = 0; earlier < earlierCount; earlier++) {
      let total = totals[earlier];
      if (total >= least) continue;
      const move = midi - candidateMidi[earlierFirst + earlier];
      const jumpCost = COST_PER_SEMITONE * ((move < 0 ? -move : move) - FREE_GLIDE);
      if (jumpCost > 0) total += jumpCost < MAX_JUMP_COST ? jumpCost : MAX_JUMP_COST;
      if (total >= least) continue;
      least = total;
      origin = earlier;
    }
    const weight = midi < candidateMidi[first] ? belowWeight : ABOVE_WEIGHT;
    next[state] = least + voicingCost + weight * candidateCost[first + state];
    origins[frame * STATES + state] = origin;
  }

  const origin = cheapestState(totals, earlierCount, SWITCH_COST);
  next[UNVOICED] = totals[origin] + (origin === UNVOICED ? 0 : SWITCH_COST);
  origins[frame * STATES + UNVOICED] = origin;
}

function cheapestState(totals: Float64Array, candidateCount: number, voicedExtra: number): number {
  let cheapest = UNVOICED;
  let least = totals[UNVOICED] - voicedExtra;
  for (let state = 0; state < candidateCount; state++) {
    if (totals[state] >= least) continue;
    least = totals[state];
    cheapest = state;
  }
  return cheapest;
}

function copyToEdge(midi: Float32Array, outer: number, inner: number): void {
  if (midi[outer] > 0 && midi[inner] > 0) midi[outer] = midi[inner];
}

/** The pitch of each frame, NaN where unvoiced: the cheapest way through the whole take's candidates. */
export function* choosePath(evidence: Evidence, voicingCosts: Float32Array): Steps<Float32Array> {
  const { frameCount, candidateCount, candidateMidi } = evidence;
  const origins = new Uint8Array(frameCount * STATES);
  const totals = [new Float64Array(STATES), new Float64Array(STATES)];
  yield* inSlices(frameCount, (from, to) => {
    for (let frame = from; frame < to; frame++) {
      advance(evidence, frame, voicingCosts[frame], totals[frame & 1], totals[~frame & 1], origins);
    }
  });

  const midi = new Float32Array(frameCount);
  let state = cheapestState(totals[frameCount & 1], candidateCount[frameCount - 1], 0);
  yield* inSlices(frameCount, (from, to) => {
    for (let frame = frameCount - 1 - from; frame >= frameCount - to; frame--) {
      midi[frame] = state === UNVOICED ? NaN : withinRange(candidateMidi[frame * MAX_CANDIDATES + state]);
      state = origins[frame * STATES + state];
    }
  });
  // The outermost frames' lags reach past the take, which bends a note that the take cuts into.
  copyToEdge(midi, 1, 2);
  copyToEdge(midi, 0, 1);
  copyToEdge(midi, frameCount - 1, frameCount - 2);
  return midi;
}
