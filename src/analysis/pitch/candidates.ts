import { ANALYSIS_RATE_HZ, MIN_HZ } from '@/analysis/framing';
import { midiOfHz } from '@/audio/noteNames';
import { LOW_RATE_HZ } from './bandSplitter';
import { findPeaks, MARGIN_LAGS, type Peak } from './lagPeaks';

const { log } = Math;

export const MAX_CANDIDATES = 6;

/** A pitch that a frame may have. Only differences between the costs of one frame mean anything. */
export interface Candidate {
  midi: number;
  clarity: number;
  cost: number;
}

/**
 * A voice also repeats at every multiple of its period, so a lower octave has to be clearly better.
 * With these values the fundamental still wins under a second harmonic 15 dB stronger.
 */
const OCTAVE_COST = 0.3;
/** Aperiodicity (1 − clarity) under this floor is measurement error. The full band holds more noise and distortion. */
const LOW_BAND_FLOOR = 0.08;
const FULL_BAND_FLOOR = 0.2;

/** Peaks beyond this many clear ones are only further subharmonics. That is half of a soprano's. */
const ENOUGH_CLEAR = 3;
export const CLEAR = 0.95;

const MIN_FULL_BAND_CLARITY = 0.75;

/** A shorter period is measured again at its multiples, up to the first that passes this lag. */
const PRECISE_LAG = 32;
/** How far from its place a multiple may lie, as a share of the period. */
const MULTIPLE_TOLERANCE = 0.15;
/** In a period's clarity, its own peak counts as much as this many multiples. */
const OWN_WEIGHT = 5;
/** A multiple's place counts for less by the ratio of the two aperiodicities, each with this floor. */
const PRECISION_FLOOR = 0.02;

/**
 * Measures a peak again over several cycles, which divides its error by their number. Its clarity falls if
 * theirs is lower: a formant rings for a cycle or two, and only a pitch goes on repeating.
 */
function refine(peaks: Peak[], index: number, maxLag: number): void {
  const peak = peaks[index];
  const { clarity } = peak;
  let claritySum = OWN_WEIGHT * clarity;
  let weightSum = 1;
  let cycles = 1;
  for (let next = index + 1; cycles * peak.lag < PRECISE_LAG && (cycles + 1) * peak.lag < maxLag;) {
    const expected = ++cycles * peak.lag;
    const tolerance = MULTIPLE_TOLERANCE * peak.lag;
    while (next < peaks.length - 1 && peaks[next].lag < expected - tolerance) next++;
    const multiple = next < peaks.length ? peaks[next] : peak;
    const error = multiple.lag - expected;
    if (error > tolerance || error < -tolerance) continue;
    const repeated = multiple.clarity < clarity ? multiple.clarity : clarity;
    const precision = (cycles * (1 - clarity + PRECISION_FLOOR)) / (1 - repeated + PRECISION_FLOOR);
    claritySum += repeated;
    weightSum += precision * precision;
    peak.lag += ((error / cycles) * precision * precision) / weightSum;
  }
  peak.clarity = claritySum / (OWN_WEIGHT + cycles - 1);
}

/** The likeliest of a curve's peaks, best first. */
function rank(peaks: Peak[], lagCount: number, rateHz: number, floor: number): Candidate[] {
  const ranked: Candidate[] = [];
  for (let i = 0, clearCount = 0; i < peaks.length && clearCount < ENOUGH_CLEAR; i++) {
    refine(peaks, i, lagCount - MARGIN_LAGS - 1);
    const { lag, clarity } = peaks[i];
    const midi = midiOfHz(rateHz / lag);
    const cost = log(1 - clarity + floor) - (OCTAVE_COST * midi) / 12;
    let place = ranked.length;
    for (; place > 0 && ranked[place - 1].cost > cost; place--) ranked[place] = ranked[place - 1];
    ranked[place] = { midi, clarity, cost };
    if (clarity > CLEAR) clearCount++;
  }
  return ranked;
}

export const lowBandCandidates = (curve: Float64Array, lagCount: number): Candidate[] =>
  rank(findPeaks(curve, 3, lagCount), lagCount, LOW_RATE_HZ, LOW_BAND_FLOOR);

/** The best pitch under the range, if there is one. */
export function subBassCandidate(curve: Float64Array): Candidate | undefined {
  const peaks = findPeaks(curve, Math.ceil(LOW_RATE_HZ / MIN_HZ) + 1, curve.length);
  return rank(peaks, curve.length, LOW_RATE_HZ, LOW_BAND_FLOOR)[0];
}

/** The full band's best pitch, if it has a clear one. */
export function fullBandCandidate(curve: Float64Array): Candidate | undefined {
  // A sound that lies mostly above 6 kHz is no sung note, and its peaks are too narrow to place.
  if (curve[1] < -0.7) return undefined;
  const peaks = findPeaks(curve, 2, curve.length);
  const best: Candidate | undefined = rank(peaks, curve.length, ANALYSIS_RATE_HZ, FULL_BAND_FLOOR)[0];
  return best?.clarity >= MIN_FULL_BAND_CLARITY ? best : undefined;
}
