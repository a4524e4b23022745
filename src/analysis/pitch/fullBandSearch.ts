/**
 * The low band finds nearly every pitch, at a fraction of the full band's cost. The full band is searched as well
 * where the low band may be wrong: when it is weak, or when the pitch is so high that it holds only one partial.
 */
import { HIGHEST_MIDI } from '@/analysis/framing';
import { midiOfHz } from '@/audio/noteNames';
import { type Candidate, fullBandCandidate } from './candidates';
import { createFullBandCorrelator } from './correlators';

/** The low band is weak when it lies this far under the frame's whole level. */
const WEAK_BAND_DB = 12;
const SINGLE_PARTIAL_MIDI = midiOfHz(750);
/** Up to this far under, a clear pitch in it is precise. Beyond, it may be the alias of a partial near 2 kHz. */
const PRECISE_BAND_DB = 25;
const PRECISE_CLARITY = 0.9;
const CONFIRMED_FRAMES = 8;

/** A higher pitch from the full band may have this share of the low band's aperiodicity (1 − clarity). */
const HIGHER_APERIODICITY_SHARE = 0.15;
/** Lets a pure whistle win against its own, equally pure, subharmonics. */
const CLARITY_MARGIN = 0.01;

const isSameNote = (midi: number, other: number): boolean => Math.abs(midi - other) < 1;

/** True for a whistle above the range, or a high note whose strong harmonics lie above the low band. */
function isFullBandBetter(full: Candidate, low: Candidate | undefined, lowIsPrecise: boolean): boolean {
  if (!low) return true;
  if (isSameNote(full.midi, low.midi)) return !lowIsPrecise && full.clarity > low.clarity;
  if (full.midi < low.midi) return true;
  // A soprano's second harmonic or a formant can mask the rest, so a higher pitch has to be far clearer.
  return 1 - full.clarity < HIGHER_APERIODICITY_SHARE * (1 - low.clarity) + CLARITY_MARGIN;
}

/** Takes the low band's candidates, and how many decibels that band lies under the frame's whole level. */
type FullBandSearch = (
  frame: number,
  centre: number,
  candidates: Candidate[],
  underDb: number,
) => Candidate[];

/**
 * Corrects each frame's candidates in turn where the full band has a better pitch. Once the full band has confirmed
 * the low band's note, it is not searched again while that note lasts, for up to 80 ms.
 */
export function createFullBandSearch(signal: Float32Array): FullBandSearch {
  const curveAround = createFullBandCorrelator(signal);
  let confirmedMidi = 0;
  let confirmedUntil = 0;
  return (frame, centre, candidates, underDb) => {
    const low: Candidate | undefined = candidates[0];
    if (underDb <= WEAK_BAND_DB && !(low && low.midi > SINGLE_PARTIAL_MIDI)) return candidates;
    const precise = low !== undefined && underDb < PRECISE_BAND_DB && low.clarity > PRECISE_CLARITY;
    if (precise && frame < confirmedUntil && isSameNote(low.midi, confirmedMidi)) return candidates;

    const full = fullBandCandidate(curveAround(centre));
    if (full && isFullBandBetter(full, low, precise)) {
      // Within the range, what both bands agree on may still be a strong second harmonic.
      const mayBeHarmonic = low && isSameNote(full.midi, low.midi) && full.midi < HIGHEST_MIDI;
      return mayBeHarmonic ? [full].concat(candidates.slice(1)) : [full];
    }
    if (precise) {
      confirmedMidi = low.midi;
      confirmedUntil = frame + CONFIRMED_FRAMES;
    }
    return candidates;
  };
}
