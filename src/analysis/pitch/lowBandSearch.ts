import { hzOfMidi } from '@/audio/noteNames';
import { LOW_RATE_HZ } from './bandSplitter';
import { type Candidate, CLEAR, lowBandCandidates, subBassCandidate } from './candidates';
import { TILE_LAGS } from './correlation';
import { createLowBandCorrelator, createSubBassCorrelator, LOW_LAGS } from './correlators';
import { MARGIN_LAGS } from './lagPeaks';

const { ceil, max, min } = Math;

/** No longer period can outrank one this clear, so the search may stop there, as YIN's does. */
const DECISIVE_CLARITY = 0.985;
/** From this pitch up the shortest search holds three periods, and no more are ranked when they are clear. */
const HIGH_MIDI = 70;
/** Enough cycles of a short period to measure it precisely. */
const MIN_LAGS = 32;
/** Leaves room for a falling pitch. */
const SPARE_LAGS = 2;

/** A frame with no clearer pitch than this may hold a note under the range, and show only its formants. */
const UNCLEAR = 0.85;
const SUB_BASS_CLARITY = 0.8;
/** Such a note has at most this share of their aperiodicity (1 − clarity). */
const SUB_BASS_APERIODICITY_SHARE = 0.3;
const SUB_BASS_INTERVAL_FRAMES = 6;

const isDecisive = (best: Candidate | undefined): best is Candidate =>
  best !== undefined && best.clarity >= (best.midi > HIGH_MIDI ? CLEAR : DECISIVE_CLARITY);

/** How many lags the next frame probably needs, after a frame with this best candidate. */
function lagCountAfter(best: Candidate | undefined): number {
  if (!isDecisive(best)) return LOW_LAGS;
  const needed = LOW_RATE_HZ / hzOfMidi(best.midi) + MARGIN_LAGS + SPARE_LAGS;
  return max(MIN_LAGS, min(LOW_LAGS, TILE_LAGS * ceil(needed / TILE_LAGS)));
}

/** Finds the candidates of each frame in turn, given the sample that it ends at. The likeliest comes first. */
export function createLowBandSearch(signal: Float64Array): (frame: number, end: number) => Candidate[] {
  const curveOf = createLowBandCorrelator(signal);
  const subBassCurveOf = createSubBassCorrelator(signal);
  let lagCount = LOW_LAGS;
  let subBass: Candidate | undefined;
  let subBassUntil = 0;

  /** Long lags are costly, and such a note only has to become a gap, so one search serves several frames. */
  function addSubBass(frame: number, end: number, candidates: Candidate[]): void {
    const { clarity } = candidates[0];
    if (frame >= subBassUntil) {
      subBass = subBassCandidate(subBassCurveOf(end));
      subBassUntil = frame + SUB_BASS_INTERVAL_FRAMES;
    }
    if (!subBass || subBass.clarity < SUB_BASS_CLARITY) return;
    if (1 - subBass.clarity < SUB_BASS_APERIODICITY_SHARE * (1 - clarity)) candidates.unshift(subBass);
  }

  return (frame, end) => {
    let candidates = lowBandCandidates(curveOf(frame, end, lagCount), lagCount);
    if (lagCount < LOW_LAGS && !isDecisive(candidates[0])) {
      candidates = lowBandCandidates(curveOf(frame, end, LOW_LAGS), LOW_LAGS);
    }
    lagCount = lagCountAfter(candidates[0]);
    if (candidates[0]?.clarity < UNCLEAR) addSubBass(frame, end, candidates);
    return candidates;
  };
}
