import type { Run } from '@/analysis/runs';
import { inSlices, type Steps } from '@/analysis/steps';
import type { CentreLine } from './centreLine';
import { type Dip, findDips, type Levels } from './dips';

/** All that is known of each frame. */
export type Cues = CentreLine & Levels;

export interface Consonant extends Run {
  /** Its dip's depth, weighed by how unusual that is here and by whether the pitch changes with it. */
  strengthDb: number;
}

const MIN_STRENGTH_DB = 8;
/** A shallower dip is not worth weighing. */
const MIN_DEPTH_DB = 4.7;
/** A dip counts this much more when the pitch moves by a semitone across it. */
const STEP_BONUS = 0.6;
/** A dip, or the edge of a run, still shows in this many frames beside it. */
const SKIRT_FRAMES = 2;

/** Roughness is how much the level changes from frame to frame, this far around a dip. */
const ROUGHNESS_FRAMES = 33;
const USUAL_ROUGHNESS_DB = 0.4;
/** So that other consonants nearby don't count as roughness. */
const MAX_CHANGE_DB = 1.5;
/** A short run shows little, so this many frames of the usual roughness are counted in. */
const ASSUMED_FRAMES = 6;
const ROUGHNESS_EXPONENT = 0.5;

/** No period of vibrato holds more dips than this. */
const DIPS_PER_PERIOD = 4;

/** 1 as usual, more in a room whose echoes make the level waver, and less in a smooth tone. */
function roughnessAround(vowelDb: Float32Array, run: Run, dip: Dip): number {
  let count = ASSUMED_FRAMES;
  let sum = count * USUAL_ROUGHNESS_DB;
  const add = (from: number, to: number): void => {
    for (let frame = from; frame < to; frame++, count++) {
      const change = vowelDb[frame + 1] - vowelDb[frame];
      const size = change < 0 ? -change : change;
      sum += size < MAX_CHANGE_DB ? size : MAX_CHANGE_DB;
    }
  };
  add(Math.max(run.from + SKIRT_FRAMES, dip.to - ROUGHNESS_FRAMES), dip.from - SKIRT_FRAMES);
  add(dip.to + SKIRT_FRAMES, Math.min(run.to - SKIRT_FRAMES, dip.to + ROUGHNESS_FRAMES));
  return (sum / count / USUAL_ROUGHNESS_DB) ** ROUGHNESS_EXPONENT;
}

/** Vibrato moves the level too. This is the depth of the dips that lie a period from `dips[index]`. */
function tremoloDb(dips: Dip[], index: number, period: number): number {
  return dips
    .slice(Math.max(0, index - DIPS_PER_PERIOD), index + DIPS_PER_PERIOD + 1)
    .filter(({ to }) => Math.abs(Math.abs(to - dips[index].to) - period) < period / 4)
    .reduce((deepest, { depthDb }) => Math.max(deepest, depthDb), 0);
}

function strengthOf({ centre, period, vowelDb }: Cues, run: Run, dips: Dip[], index: number): number {
  const dip = dips[index];
  if (dip.depthDb < MIN_DEPTH_DB) return 0;
  const depthDb = dip.depthDb - tremoloDb(dips, index, period[dip.to]);
  const step = Math.abs(centre[dip.to + SKIRT_FRAMES] - centre[Math.max(run.from, dip.from - SKIRT_FRAMES)]);
  return (depthDb * (1 + STEP_BONUS * Math.min(1, step))) / roughnessAround(vowelDb, run, dip);
}

/** The dips of a voiced run that part two syllables, in order. Neighbours may overlap. */
export function* findConsonants(cues: Cues, run: Run): Steps<Consonant[]> {
  const dips = yield* findDips(cues, run);
  const consonants: Consonant[] = [];
  yield* inSlices(dips.length, (from, to) => {
    for (let i = from; i < to; i++) {
      const strengthDb = strengthOf(cues, run, dips, i);
      if (strengthDb >= MIN_STRENGTH_DB) consonants.push({ from: dips[i].from, to: dips[i].to, strengthDb });
    }
  });
  return consonants;
}
