import { LEVEL_BINS, percentilesOf, PITCH_BINS } from '@/analysis/percentiles';
import type { Steps } from '@/analysis/steps';
import { type Background, measureBackground } from './background';
import { MAX_CANDIDATES } from './candidates';
import type { Evidence } from './evidence';
import { measureReverb, type Reverb } from './reverb';

/** What the whole take says of the singer and the room, so that nothing depends on the microphone's gain. */
export interface TakeProfile extends Background {
  /** Half of the energy of the clearly pitched frames lies above it, so long pauses don't move it. */
  sungDbfs: number;
  /** The same for `Evidence.bandDbfs`. */
  sungBandDbfs: number;
  /** The median pitch of those frames. */
  sungMidi: number;
  reverb: Reverb;
}

const MAX_PITCHED_APERIODICITY = 0.15;
/** Other frames count only in a take that has no clear ones. */
const UNCLEAR_WEIGHT = 0.01;
/** Frames overlap, so every fourth has all of the audio. */
const STRIDE = 4;

export function* profileOf(evidence: Evidence): Steps<TakeProfile> {
  const { dbfs, bandDbfs, clarity, candidateMidi } = evidence;
  const amplitude = (frame: number): number =>
    10 ** (bandDbfs[frame] / 20) *
    (1 - clarity[frame] < MAX_PITCHED_APERIODICITY ? 1 : UNCLEAR_WEIGHT * clarity[frame]);
  const power = (frame: number): number => amplitude(frame) ** 2;
  const level = yield* percentilesOf(dbfs, LEVEL_BINS, power, STRIDE);
  const bandLevel = yield* percentilesOf(bandDbfs, LEVEL_BINS, power, STRIDE);
  const ofBest = (at: number): number => amplitude(at / MAX_CANDIDATES);
  const pitch = yield* percentilesOf(candidateMidi, PITCH_BINS, ofBest, STRIDE * MAX_CANDIDATES);
  const sungBandDbfs = bandLevel(0.5);
  return {
    sungDbfs: level(0.5),
    sungBandDbfs,
    sungMidi: pitch(0.5),
    reverb: yield* measureReverb(evidence, sungBandDbfs),
    ...(yield* measureBackground(evidence)),
  };
}
