import { LEVEL_BINS, percentilesOf } from '@/analysis/percentiles';
import type { Steps } from '@/analysis/steps';
import type { Evidence } from './evidence';

/** The take's own reference levels, so that nothing depends on the microphone's gain or distance. */
export interface TakeLevels {
  /** Half of the energy of the clearly pitched frames lies above it, so long pauses don't move it. */
  sungDbfs: number;
  /** The background, in the band of `Evidence.bandDbfs`. */
  floorDbfs: number;
}

const CLEARLY_PITCHED = 0.7;
const FLOOR_SHARE = 0.03;

export function* measureLevels({ dbfs, bandDbfs, clarity }: Evidence): Steps<TakeLevels> {
  const pitchedPower = (frame: number): number =>
    clarity[frame] > CLEARLY_PITCHED ? 10 ** (dbfs[frame] / 10) : 0;
  const sung = yield* percentilesOf(dbfs, LEVEL_BINS, pitchedPower);
  const band = yield* percentilesOf(bandDbfs, LEVEL_BINS, () => 1);
  return { sungDbfs: sung(0.5), floorDbfs: band(FLOOR_SHARE) };
}
