import { SILENCE_DBFS } from '@/analysis/framing';
import { inSlices, type Steps } from '@/analysis/steps';
import type { Evidence } from './evidence';
import { isHum } from './hum';
import type { TakeLevels } from './levels';

/**
 * A frame is sung when its aperiodicity (1 − clarity) is under an allowance. The allowance is generous at the
 * height of a note, and shrinks where breaths, echoes and noise are likely: in the shadow of a louder sound
 * and near the floor. It never reaches zero, so a clear note counts however soft it is.
 */
const MAX_ALLOWANCE = 0.85;
const MIN_ALLOWANCE = 0.03;
/** Limits how much one very clear frame can outweigh its neighbours. */
const SLACK = 0.1;

/** A sound's shadow fades by this many decibels a frame, in both directions. */
const SHADOW_FADE_DB = 0.35;
/** Doubt, the logarithm of the shrinking, for each decibel under an earlier and a later sound's shadow. */
const DOUBT_AFTER = 0.12;
const DOUBT_BEFORE = 0.04;
/** Doubt at the floor. It ends this many decibels above it. */
const FLOOR_DOUBT = 0.4;
const FLOOR_REACH_DB = 8;

const HUM_COST = 3;

/** How many decibels each frame lies under the fading shadows of earlier (1) or later (−1) frames. */
function* depthInShadow(levels: Float32Array, direction: 1 | -1): Steps<Float32Array> {
  const depths = new Float32Array(levels.length);
  let frame = direction > 0 ? 0 : levels.length - 1;
  let shadow = SILENCE_DBFS;
  yield* inSlices(levels.length, (from, to) => {
    for (let step = from; step < to; step++, frame += direction) {
      const level = levels[frame];
      shadow -= SHADOW_FADE_DB;
      if (level > shadow) shadow = level;
      depths[frame] = shadow - level;
    }
  });
  return depths;
}

/** The cost of calling each frame sung rather than unvoiced. It is negative where singing is likelier. */
export function* voicingCosts(evidence: Evidence, levels: TakeLevels): Steps<Float32Array> {
  const { frameCount, bandDbfs, clarity } = evidence;
  const after = yield* depthInShadow(bandDbfs, 1);
  const before = yield* depthInShadow(bandDbfs, -1);
  const costs = new Float32Array(frameCount);
  yield* inSlices(frameCount, (from, to) => {
    const { exp, log, max } = Math;
    for (let frame = from; frame < to; frame++) {
      const nearFloor = max(0, 1 - (bandDbfs[frame] - levels.floorDbfs) / FLOOR_REACH_DB);
      const doubt = DOUBT_AFTER * after[frame] + DOUBT_BEFORE * before[frame] + FLOOR_DOUBT * nearFloor;
      const allowance = max(MIN_ALLOWANCE, MAX_ALLOWANCE * exp(-doubt));
      const cost = log((1 - clarity[frame] + SLACK) / (allowance + SLACK));
      costs[frame] = isHum(evidence, levels, frame) ? HUM_COST : cost;
    }
  });
  return costs;
}
