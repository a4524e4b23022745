import { ANALYSIS_RATE_HZ } from './framing';
import { LOW_RATE_HZ } from './lowBand';
import { midiOfHz } from './notes';
import { findPeaks, type Peak, preciseLag } from './peaks';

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
/** Aperiodicity (1 − clarity) that is put down to measurement. The full band holds more noise and distortion. */
const LOW_BAND_SLACK = 0.08;
const FULL_BAND_SLACK = 0.2;

const MIN_FULL_BAND_CLARITY = 0.75;
const HIGHER_APERIODICITY_SHARE = 0.25;
/** Lets a pure whistle win against its own, equally pure, subharmonics. */
const CLARITY_MARGIN = 0.01;

/** The likeliest peaks of a clarity curve, best first. */
function rank(curve: Float64Array, minLag: number, rateHz: number, slack: number): Candidate[] {
  const peaks = findPeaks(curve, minLag);
  const ranked: Candidate[] = [];
  let best: Peak | undefined;
  for (let i = 0; i < peaks.length; i++) {
    const { lag, clarity } = peaks[i];
    const midi = midiOfHz(rateHz / lag);
    const cost = Math.log(1 - clarity + slack) - (OCTAVE_COST * midi) / 12;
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
  rank(curve, 3, LOW_RATE_HZ, LOW_BAND_SLACK);

/**
 * The full band's pitch where it overrules the low band's `rival`: for a whistle above the range, or a high
 * note whose telling harmonics lie above the low band.
 */
export function fullBandCandidate(curve: Float64Array, rival: Candidate | undefined): Candidate | null {
  const [best] = rank(curve, 2, ANALYSIS_RATE_HZ, FULL_BAND_SLACK);
  if (!best || best.clarity < MIN_FULL_BAND_CLARITY) return null;
  if (!rival || best.midi < rival.midi - 1) return best;
  if (best.midi < rival.midi + 1) return best.clarity > rival.clarity ? best : null;
  // A soprano's second harmonic or a formant can drown the rest, so a higher pitch has to be far clearer.
  return 1 - best.clarity < HIGHER_APERIODICITY_SHARE * (1 - rival.clarity) + CLARITY_MARGIN ? best : null;
}
