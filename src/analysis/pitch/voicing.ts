/**
 * Whether a frame is sung is weighed as in a logistic model: each cue adds to the cost of calling it voiced. The
 * cues are its aperiodicity (1 − clarity) and its level against the singing, the background and the note before.
 */
import { SILENCE_DBFS } from '@/analysis/framing';
import { inSlices, type Steps } from '@/analysis/steps';
import type { Evidence } from './evidence';
import type { TakeProfile } from './profile';

const { log } = Math;

const VOICED_BIAS = 2.4;
const APERIODICITY_WEIGHT = 2.8;
const LOG_APERIODICITY_WEIGHT = 0.25;
/** Limits how much one very clear frame can outweigh its neighbours. */
const APERIODICITY_FLOOR = 0.018;

/** Each of these costs is for a decibel, up to its limit. The limits let a clear note count however soft it is. */
const UNDER_SINGING_COST = 0.071;
const UNDER_SINGING_LIMIT_DB = 21;
const NEAR_FLOOR_COST = 0.45;
const NEAR_FLOOR_LIMIT_DB = 6.4;
/** In a take without pauses the floor is the voice itself, so it counts as at least this far under the singing. */
const MIN_FLOOR_DEPTH_DB = 3.7;
/** Between these signal-to-noise ratios, softness stops counting against a frame. */
const POOR_SNR_DB = 24;
const GOOD_SNR_DB = 29;

/** An echo lies under the envelope of the earlier peaks, which falls by this many decibels a frame. */
const RELEASE_DB = 0.81;
/** In a room it falls at this share of the measured decay instead. */
const RELEASE_SHARE = 0.39;
const DRY_DECAY_COST = 0.14;
const REVERB_DECAY_COST = 0.48;
const DECAY_LIMIT_DB = 12;
/** Reverberation makes the voice itself less clear. */
const REVERB_BONUS = 0.2;
/** For each decibel that the level is about to fall: the voice has stopped before its last frame ends. */
const FALL_COST = 0.044;
const FALL_FRAMES = 2;
const FALL_LIMIT_DB = 19;

/** Within 0 and `limit`. NaN, which a read past the take gives, becomes 0. */
const limited = (value: number, limit: number): number => (value > limit ? limit : value > 0 ? value : 0);

function softnessCost(
  level: number,
  frame: number,
  { sungBandDbfs, noiseDbfs, floorDbfs }: TakeProfile,
): number {
  const noisiness = (GOOD_SNR_DB - level + noiseDbfs[frame]) / (GOOD_SNR_DB - POOR_SNR_DB);
  if (noisiness <= 0) return 0;
  const overFloorDb = level - Math.min(floorDbfs[frame], sungBandDbfs - MIN_FLOOR_DEPTH_DB);
  const underSinging = UNDER_SINGING_COST * limited(sungBandDbfs - level, UNDER_SINGING_LIMIT_DB);
  const nearFloor = NEAR_FLOOR_COST * limited(NEAR_FLOOR_LIMIT_DB - overFloorDb, NEAR_FLOOR_LIMIT_DB);
  return limited(noisiness, 1) * (underSinging + nearFloor);
}

/** The cost of calling each frame sung rather than unvoiced. It is negative where singing is likelier. */
export function* voicingCosts(evidence: Evidence, profile: TakeProfile): Steps<Float32Array> {
  const { frameCount, bandDbfs, clarity } = evidence;
  const { amount, decayDb } = profile.reverb;
  const releaseDb = (1 - amount) * RELEASE_DB + amount * RELEASE_SHARE * decayDb;
  const decayCost = DRY_DECAY_COST + amount * REVERB_DECAY_COST;
  const bias = VOICED_BIAS + amount * REVERB_BONUS;
  const costs = new Float32Array(frameCount);
  let envelope = SILENCE_DBFS;
  yield* inSlices(frameCount, (from, to) => {
    for (let frame = from; frame < to; frame++) {
      const level = bandDbfs[frame];
      const aperiodicity = 1 - clarity[frame];
      envelope = level > envelope - releaseDb ? level : envelope - releaseDb;
      costs[frame] =
        APERIODICITY_WEIGHT * aperiodicity +
        LOG_APERIODICITY_WEIGHT * log(aperiodicity + APERIODICITY_FLOOR) +
        softnessCost(level, frame, profile) +
        decayCost * limited(envelope - level, DECAY_LIMIT_DB) +
        FALL_COST * limited(level - bandDbfs[frame + FALL_FRAMES], FALL_LIMIT_DB) -
        bias;
    }
  });
  return costs;
}
