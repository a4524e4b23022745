import { HOPS_PER_FRAME } from '@/analysis/framing';
import { midiOfHz } from '@/audio/noteNames';
import { type Candidate, fullBandCandidate, lowBandCandidates } from './candidates';

/** The low band alone can't be trusted when it is this far under the whole, or holds one high partial. */
const WEAK_BAND_DB = 12;
const LONE_PARTIAL_MIDI = midiOfHz(750);
/** Up to this far under, a clear pitch in it is at least exact. Beyond, it may come from a partial near 2 kHz. */
const EXACT_BAND_DB = 25;
const EXACT_CLARITY = 0.95;
/** Further under the whole, the low band holds only what leaked through its filter. */
const EMPTY_BAND_DB = 40;

const HIGHER_APERIODICITY_SHARE = 0.25;
/** Lets a pure whistle win against its own, equally pure, subharmonics. */
const CLARITY_MARGIN = 0.01;

const isSameNote = (midi: number, other: number): boolean => Math.abs(midi - other) < 1;

/** True for a whistle above the range, or a high note whose telling harmonics lie above the low band. */
function overrules(full: Candidate, low: Candidate | undefined, lowIsExact: boolean): boolean {
  if (!low) return true;
  if (isSameNote(full.midi, low.midi)) return !lowIsExact && full.clarity > low.clarity;
  if (full.midi < low.midi) return true;
  // A soprano's second harmonic or a formant can drown the rest, so a higher pitch has to be far clearer.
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
 * Finds each frame's candidates in turn, given how many decibels its low band lies under the whole. The full
 * band costs more than all the rest, so a note that it has let stand is not put to it again until a frame that
 * shares no audio with that one.
 */
export function createPitchSearch(curves: Curves): (frame: number, end: number, underDb: number) => Pitches {
  let upheldMidi = 0;
  let upheldUntil = 0;
  return (frame, end, underDb) => {
    const candidates = underDb < EMPTY_BAND_DB ? lowBandCandidates(curves.low(end)) : [];
    const low: Candidate | undefined = candidates[0];
    const doubtful = underDb > WEAK_BAND_DB || low?.midi > LONE_PARTIAL_MIDI;
    const exact = underDb < EXACT_BAND_DB && low?.clarity > EXACT_CLARITY;
    const upheld = exact && frame < upheldUntil && isSameNote(low.midi, upheldMidi);
    if (doubtful && !upheld) {
      const full = fullBandCandidate(curves.full(end));
      if (full && overrules(full, low, exact)) return { candidates: [full], inFullBand: true };
      if (exact) {
        upheldMidi = low.midi;
        upheldUntil = frame + HOPS_PER_FRAME;
      }
    }
    return { candidates, inFullBand: false };
  };
}
