/**
 * The low band finds nearly every pitch, at a fraction of the full band's cost. The full band is searched as well
 * where the low band may be wrong: when it is weak, or when the pitch is so high that it holds only one partial.
 */
import { HOPS_PER_FRAME } from '@/analysis/framing';
import { midiOfHz } from '@/audio/noteNames';
import { type Candidate, fullBandCandidate, lowBandCandidates } from './candidates';

/** The low band is weak when it lies this far under the frame's whole level. */
const WEAK_BAND_DB = 12;
const SINGLE_PARTIAL_MIDI = midiOfHz(750);
/** Up to this far under, a clear pitch in it is precise. Beyond, it may be the alias of a partial near 2 kHz. */
const PRECISE_BAND_DB = 25;
const PRECISE_CLARITY = 0.95;
/** Further under, the low band holds only what leaked through its filter. */
const EMPTY_BAND_DB = 40;

/** A higher pitch from the full band may have this share of the low band's aperiodicity (1 − clarity). */
const HIGHER_APERIODICITY_SHARE = 0.25;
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

/** The clarity curves of the frame that ends at a sample. */
export interface Curves {
  low(end: number): Float64Array;
  full(end: number): Float64Array;
}

export interface Pitches {
  candidates: Candidate[];
  inFullBand: boolean;
}

/**
 * Finds each frame's candidates in turn, given how many decibels its low band lies under its whole level. Once
 * the full band has confirmed a note, that search is skipped while the note lasts, for up to 40 ms.
 */
export function createPitchSearch(curves: Curves): (frame: number, end: number, underDb: number) => Pitches {
  let confirmedMidi = 0;
  let confirmedUntil = 0;
  return (frame, end, underDb) => {
    const candidates = underDb < EMPTY_BAND_DB ? lowBandCandidates(curves.low(end)) : [];
    const low: Candidate | undefined = candidates[0];
    const needsFullBand = underDb > WEAK_BAND_DB || low?.midi > SINGLE_PARTIAL_MIDI;
    const precise = underDb < PRECISE_BAND_DB && low?.clarity > PRECISE_CLARITY;
    const confirmed = precise && frame < confirmedUntil && isSameNote(low.midi, confirmedMidi);
    if (needsFullBand && !confirmed) {
      const full = fullBandCandidate(curves.full(end));
      if (full && isFullBandBetter(full, low, precise)) return { candidates: [full], inFullBand: true };
      if (precise) {
        confirmedMidi = low.midi;
        confirmedUntil = frame + HOPS_PER_FRAME;
      }
    }
    return { candidates, inFullBand: false };
  };
}
