import type { Evidence } from './evidence';
import { LEVEL_SCALE, percentilesOf } from './percentiles';
import type { Steps } from './steps';

/** The take's own yardsticks, so that nothing depends on the microphone's gain or distance. */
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
  const sung = yield* percentilesOf(dbfs, LEVEL_SCALE, pitchedPower);
  const band = yield* percentilesOf(bandDbfs, LEVEL_SCALE, () => 1);
  return { sungDbfs: sung(0.5), floorDbfs: band(FLOOR_SHARE) };
}
