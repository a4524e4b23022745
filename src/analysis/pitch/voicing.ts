import { SILENCE_DBFS } from '@/analysis/framing';
import { inSlices, type Steps } from '@/analysis/steps';
import type { Evidence } from './evidence';
import { isHum } from './hum';
import type { TakeLevels } from './levels';

/**
 * A frame is voiced when its aperiodicity (1 − clarity) is under a threshold. The threshold is high at the peak
 * of a note, and falls where breaths, echoes and noise are likely: beside a louder sound and near the noise
 * floor. It never reaches zero, so a clear note counts however soft it is.
 */
const MAX_THRESHOLD = 0.85;
const MIN_THRESHOLD = 0.03;
/** Limits how much one very clear frame can outweigh its neighbours. */
const APERIODICITY_FLOOR = 0.1;

/** The peak envelope falls by this many decibels a frame, in both directions. */
const RELEASE_DB = 0.35;
/** How far the threshold's logarithm falls for each decibel under the envelope of earlier and of later frames. */
const PENALTY_AFTER_PEAK = 0.12;
const PENALTY_BEFORE_PEAK = 0.04;
/** The same at the noise floor. It ends this many decibels above it. */
const FLOOR_PENALTY = 0.4;
const FLOOR_MARGIN_DB = 8;

const HUM_COST = 3;

/** How many decibels each frame lies under the peak envelope of earlier (1) or later (−1) frames. */
function* depthUnderEnvelope(levels: Float32Array, direction: 1 | -1): Steps<Float32Array> {
  const depths = new Float32Array(levels.length);
  let frame = direction > 0 ? 0 : levels.length - 1;
  let envelope = SILENCE_DBFS;
  yield* inSlices(levels.length, (from, to) => {
    for (let step = from; step < to; step++, frame += direction) {
      const level = levels[frame];
      envelope -= RELEASE_DB;
      if (level > envelope) envelope = level;
      depths[frame] = envelope - level;
    }
  });
  return depths;
}

/** The cost of calling each frame sung rather than unvoiced. It is negative where singing is likelier. */
export function* voicingCosts(evidence: Evidence, levels: TakeLevels): Steps<Float32Array> {
  const { frameCount, bandDbfs, clarity } = evidence;
  const after = yield* depthUnderEnvelope(bandDbfs, 1);
  const before = yield* depthUnderEnvelope(bandDbfs, -1);
  const costs = new Float32Array(frameCount);
  yield* inSlices(frameCount, (from, to) => {
    const { exp, log, max } = Math;
    for (let frame = from; frame < to; frame++) {
      const nearFloor = max(0, 1 - (bandDbfs[frame] - levels.floorDbfs) / FLOOR_MARGIN_DB);
      const penalty =
        PENALTY_AFTER_PEAK * after[frame] + PENALTY_BEFORE_PEAK * before[frame] + FLOOR_PENALTY * nearFloor;
      const threshold = max(MIN_THRESHOLD, MAX_THRESHOLD * exp(-penalty));
      const cost = log((1 - clarity[frame] + APERIODICITY_FLOOR) / (threshold + APERIODICITY_FLOOR));
      costs[frame] = isHum(evidence, levels, frame) ? HUM_COST : cost;
    }
  });
  return costs;
}
