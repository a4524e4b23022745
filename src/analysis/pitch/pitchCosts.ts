import { MAX_CANDIDATES } from './candidates';
import type { Evidence } from './evidence';
import type { TakeProfile } from './profile';

const { abs, log, min } = Math;

/** A voice also repeats at every multiple of its period, so a lower octave has to be clearly better. */
const OCTAVE_COST = 0.82;
/** Echo and vibrato blur the multiples most, so that cost shrinks by this much for each unit of aperiodicity. */
const OCTAVE_FADE = 1.4;
/** Less aperiodicity (1 − clarity) than this is measurement error. */
const APERIODICITY_FLOOR = 0.014;

/**
 * A voice and a tone beside it repeat together at a period longer than either's. So a candidate is excused that
 * tone's share of the frame's power, up to a limit, where the floor is not the voice itself. The tone lies at most
 * this far over the floor, and over the noise.
 */
const OVER_FLOOR_DB = 15;
const OVER_NOISE_DB = 8.5;
const MAX_INTERFERENCE = 0.26;
const MIN_FLOOR_DEPTH_DB = 11;

/** From this many semitones above the singer's usual pitch, a less clear candidate is ever likelier a formant. */
const FORMANT_INTERVAL = 3.6;
const FORMANT_GAIN = 2.9;
const FORMANT_COST = 0.17;
/** Such a candidate is excused at most this many times the frame's aperiodicity, divided by its height. */
const FORMANT_EXCUSE = 30;

/**
 * A rough voice doubles its period while its note goes on. That is assumed of a clear pitch far under the singer's
 * usual one, if the octave above is nearly as clear though too low for any formant to have made it so.
 */
const DOUBLING_MAX_MIDI = 50;
const DOUBLING_INTERVAL = 6.7;
const DOUBLING_APERIODICITY = 0.15;
const DOUBLING_CLARITY_GAP = 0.49;
const DOUBLING_COST = 0.95;
const OCTAVE_TOLERANCE = 0.7;

/**
 * After a leap up, the old note still fits as a multiple of the period, so a candidate under the frame's best pays
 * its whole cost. One above must outlast a moment of roughness, and pays only this share.
 */
const ABOVE_WEIGHT = 0.27;
const MAX_ABOVE_COST = 0.28;
/** Fast movement blurs long periods most, so at this aperiodicity a lower candidate's cost is halved. */
const BLURRED_APERIODICITY = 0.2;

function hasClearOctaveAbove(evidence: Evidence, frame: number, midi: number, clarity: number): boolean {
  const first = frame * MAX_CANDIDATES;
  for (let at = first; at < first + evidence.candidateCount[frame]; at++) {
    const isOctave = abs(evidence.candidateMidi[at] - midi - 12) < OCTAVE_TOLERANCE;
    if (isOctave) return evidence.candidateClarity[at] > clarity - DOUBLING_CLARITY_GAP;
  }
  return false;
}

function interferenceAt(
  { bandDbfs }: Evidence,
  { floorDbfs, noiseDbfs, sungBandDbfs }: TakeProfile,
  frame: number,
): number {
  const floor = floorDbfs[frame];
  if (floor > sungBandDbfs - MIN_FLOOR_DEPTH_DB) return 0;
  const toneDbfs = min(floor + OVER_FLOOR_DB, noiseDbfs[frame] + OVER_NOISE_DB);
  return min(MAX_INTERFERENCE, 10 ** ((toneDbfs - bandDbfs[frame]) / 10));
}

/** Fills `costs` with how much less likely each of a frame's candidates is than the likeliest. */
export function weighCandidates(
  evidence: Evidence,
  profile: TakeProfile,
  frame: number,
  costs: Float64Array,
): void {
  const { candidateMidi, candidateClarity } = evidence;
  const count = evidence.candidateCount[frame];
  costs[0] = 0;
  if (count < 2) return;

  const first = frame * MAX_CANDIDATES;
  const clearest = evidence.clarity[frame];
  const interference = interferenceAt(evidence, profile, frame);
  const octaveCost = OCTAVE_COST / (1 + OCTAVE_FADE * (1 - clearest));
  const formantExcuse = FORMANT_EXCUSE * (1 - clearest);
  const formantMidi = profile.sungMidi + FORMANT_INTERVAL;
  const doublingMidi = min(DOUBLING_MAX_MIDI, profile.sungMidi - DOUBLING_INTERVAL);
  let bestCost = Infinity;
  let bestMidi = 0;
  for (let state = 0, at = first; state < count; state++, at++) {
    const midi = candidateMidi[at];
    const clarity = candidateClarity[at];
    const height = midi > formantMidi ? midi - formantMidi : 0;
    const shared = 1 - (clarity > clearest ? clarity : clearest);
    const excused = clearest - (height > 0 ? min(interference, formantExcuse / height) : interference);
    const own = clarity < excused ? (excused - clarity) * (1 + FORMANT_GAIN * height) : 0;
    let cost = log(APERIODICITY_FLOOR + shared + own) - (octaveCost * midi) / 12;
    cost += FORMANT_COST * height * (1 - clarity);
    const mayBeDoubled = midi < doublingMidi && 1 - clarity < DOUBLING_APERIODICITY;
    if (mayBeDoubled && hasClearOctaveAbove(evidence, frame, midi, clarity)) cost += DOUBLING_COST;
    costs[state] = cost;
    if (cost >= bestCost) continue;
    bestCost = cost;
    bestMidi = midi;
  }
  const belowWeight = 1 / (1 + (1 - clearest) / BLURRED_APERIODICITY);
  for (let state = 0; state < count; state++) {
    const extra = costs[state] - bestCost;
    costs[state] =
      candidateMidi[first + state] > bestMidi
        ? min(MAX_ABOVE_COST, ABOVE_WEIGHT * extra)
        : belowWeight * extra;
  }
}
