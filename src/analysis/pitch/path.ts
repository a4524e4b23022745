import { HIGHEST_MIDI, LOWEST_MIDI } from '@/analysis/framing';
import { inSlices, type Steps } from '@/analysis/steps';
import { MAX_CANDIDATES } from './candidates';
import type { Evidence } from './evidence';
import { weighCandidates } from './pitchCosts';
import type { TakeProfile } from './profile';
import { voicingCosts } from './voicing';

const { max, min } = Math;

/** A frame's states are its candidates, then this one. */
const UNVOICED = MAX_CANDIDATES;
const STATES = MAX_CANDIDATES + 1;

/** For starting or stopping the voice. */
const SWITCH_COST = 3.1;
/** Semitones a frame that cost nothing, enough for a wide vibrato. */
const FREE_GLIDE = 0.51;
const COST_PER_SEMITONE = 1.2;
const MAX_JUMP_COST = 13;

/** A leap blurs the frames around it by more than this aperiodicity (1 − clarity), and is over this soon. */
const LEAP_APERIODICITY = 0.032;
const LEAP_FRAMES = 7;
/** A dip counts once its aperiodicity is this many times that of the notes on both sides. */
const LEAP_CONTRAST = 4.9;

/** A note right on the range's edge is measured on both sides of it. */
const EDGE_TOLERANCE = 0.15;

/** Pitches outside the range compete like any other, so that they end as gaps and not as other octaves. */
function withinRange(midi: number): number {
  if (midi < LOWEST_MIDI) return midi > LOWEST_MIDI - EDGE_TOLERANCE ? LOWEST_MIDI : NaN;
  if (midi > HIGHEST_MIDI) return midi < HIGHEST_MIDI + EDGE_TOLERANCE ? HIGHEST_MIDI : NaN;
  return midi;
}

/**
 * The share of its cost that a jump has at a frame. A sung leap shows as a brief dip in clarity between two clear
 * notes, and is cheap there. A voice that only turns rough or changes its vowel leaves no such dip.
 */
function jumpWeightAt(clarity: Float32Array, frame: number): number {
  const dip = 1 - clarity[frame];
  if (dip < LEAP_APERIODICITY || frame < LEAP_FRAMES || frame + LEAP_FRAMES >= clarity.length) return 1;
  const before = max(clarity[frame - LEAP_FRAMES], clarity[frame - LEAP_FRAMES + 3]);
  const after = max(clarity[frame + LEAP_FRAMES], clarity[frame + LEAP_FRAMES - 3]);
  return min(1, (LEAP_APERIODICITY + LEAP_CONTRAST * (1 - min(before, after))) / (LEAP_APERIODICITY + dip));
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

/**
 * One step of Viterbi's search. `next` holds the costs of the frame's candidates. It adds the cheapest way to each
 * from the `totals` of the frame before, and notes in `origins` which state that came from.
 */
function advance(
  { clarity, candidateCount, candidateMidi }: Evidence,
  frame: number,
  voicingCost: number,
  totals: Float64Array,
  next: Float64Array,
  origins: Uint8Array,
): void {
  const first = frame * MAX_CANDIDATES;
  const earlierFirst = first - MAX_CANDIDATES;
  const earlierCount = frame > 0 ? candidateCount[frame - 1] : 0;
  const jumpWeight = jumpWeightAt(clarity, frame);
  const fromUnvoiced = totals[UNVOICED] + SWITCH_COST;

  for (let state = 0, count = candidateCount[frame]; state < count; state++) {
    const midi = candidateMidi[first + state];
    let origin = UNVOICED;
    let least = fromUnvoiced;
    for (let earlier = 0; earlier < earlierCount; earlier++) {
      let total = totals[earlier];
      if (total >= least) continue;
      const move = midi - candidateMidi[earlierFirst + earlier];
      const jumpCost = COST_PER_SEMITONE * ((move < 0 ? -move : move) - FREE_GLIDE);
      if (jumpCost > 0) total += jumpWeight * (jumpCost < MAX_JUMP_COST ? jumpCost : MAX_JUMP_COST);
      if (total >= least) continue;
      least = total;
      origin = earlier;
    }
    next[state] += least + voicingCost;
    origins[frame * STATES + state] = origin;
  }

  const origin = cheapestState(totals, earlierCount, SWITCH_COST);
  next[UNVOICED] = totals[origin] + (origin === UNVOICED ? 0 : SWITCH_COST);
  origins[frame * STATES + UNVOICED] = origin;
}

function copyToEdge(midi: Float32Array, outer: number, inner: number): void {
  if (midi[outer] > 0 && midi[inner] > 0) midi[outer] = midi[inner];
}

/** The pitch of each frame, NaN where unvoiced: the cheapest way through the whole take's candidates. */
export function* choosePath(evidence: Evidence, profile: TakeProfile): Steps<Float32Array> {
  const { frameCount, candidateCount, candidateMidi } = evidence;
  const voicing = yield* voicingCosts(evidence, profile);
  const origins = new Uint8Array(frameCount * STATES);
  const totals = [new Float64Array(STATES), new Float64Array(STATES)];
  yield* inSlices(frameCount, (from, to) => {
    for (let frame = from; frame < to; frame++) {
      const next = totals[~frame & 1];
      weighCandidates(evidence, profile, frame, next);
      advance(evidence, frame, voicing[frame], totals[frame & 1], next, origins);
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
