import { ANALYSIS_RATE_HZ } from '@/analysis/framing';
import { midiOfHz } from '@/audio/noteNames';
import { findPeaks, type Peak, preciseLag } from './lagPeaks';
import { LOW_RATE_HZ } from './lowBand';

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

const MIN_FULL_BAND_CLARITY = 0.75;

/** The likeliest peaks of a clarity curve, best first. */
function rank(curve: Float64Array, minLag: number, rateHz: number, floor: number): Candidate[] {
  const peaks = findPeaks(curve, minLag);
  const ranked: Candidate[] = [];
  let best: Peak | undefined;
  for (let i = 0; i < peaks.length; i++) {
    const { lag, clarity } = peaks[i];
    const midi = midiOfHz(rateHz / lag);
    const cost = Math.log(1 - clarity + floor) - (OCTAVE_COST * midi) / 12;
    let place = ranked.length;
    for (; place > 0 && ranked[place - 1].cost > cost; place--) ranked[place] = ranked[place - 1];
    ranked[place] = { midi, clarity, cost };
    if (place === 0) best = peaks[i];
  }
  if (best) ranked[0].midi = midiOfHz(rateHz / preciseLag(best, peaks));
  if (ranked.length > MAX_CANDIDATES) ranked.length = MAX_CANDIDATES;
  return ranked;
}

export const lowBandCandidates = (curve: Float64Array): Candidate[] =>
  rank(curve, 3, LOW_RATE_HZ, LOW_BAND_FLOOR);

/** The full band's best pitch, if it has a clear one. */
export function fullBandCandidate(curve: Float64Array): Candidate | undefined {
  const best: Candidate | undefined = rank(curve, 2, ANALYSIS_RATE_HZ, FULL_BAND_FLOOR)[0];
  return best?.clarity >= MIN_FULL_BAND_CLARITY ? best : undefined;
}
