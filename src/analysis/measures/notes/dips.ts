import { inSlicesOf, peakWithin } from '@/analysis/measures/frames';
import type { Run } from '@/analysis/runs';
import { inSlices, type Steps } from '@/analysis/steps';

/** A dip in the vowel level, from halfway down to halfway back up: perhaps a consonant. */
export interface Dip extends Run {
  depthDb: number;
}

/** One entry a frame. */
export interface Levels {
  dbfs: Float32Array;
  vowelDb: Float32Array;
}

/** Treble that is less far than this under the whole is hiss: an "s" over the echo of a note. */
const HISS_DB = -7.5;
const HISS_SHARE = 0.3;

/** A rise is looked at if it gains this much between the frames this far to either side. */
const MIN_RISE_DB = 1.5;
const SLOPE_FRAMES = 2;
/** How far before its steepest frame a rise may have its foot. */
const FOOT_FRAMES = 8;

/** How many frames a fall may take down to the foot, and a rise on from its steepest frame. */
interface Reach {
  fall: number;
  rise: number;
}
const CONSONANT_REACH: Reach = { fall: 20, rise: 6 };
/** A notch is a break so brief that the frames show little of its depth, and none in the treble if it clicks. */
const NOTCH_REACH: Reach = { fall: 4, rise: 4 };
const NOTCH_WEIGHT = 1.2;
/** A rise counts for what is left of it after this long. A click leaves nothing. */
const LASTING_FRAMES = 8;
/** No syllable begins this close to the end of a run. */
const TAIL_FRAMES = 13;

/** A level that dips in consonants. It follows the treble, as an "m" or an "l" is nearly as loud as a vowel but duller. */
export function* vowelLevels(dbfs: Float32Array, trebleDbfs: Float32Array): Steps<Float32Array> {
  const vowelDb = new Float32Array(dbfs.length);
  yield* inSlices(dbfs.length, (from, to) => {
    for (let frame = from; frame < to; frame++) {
      const level = dbfs[frame];
      const overDb = trebleDbfs[frame] - level - HISS_DB;
      vowelDb[frame] = level + (overDb < 0 ? overDb : -HISS_SHARE * overDb);
    }
  });
  return vowelDb;
}

/** The lowest frame before a steep one, and the decibels down to it and up from it. */
interface Valley {
  foot: number;
  fallDb: number;
  riseDb: number;
}

function valleyAt(level: Float32Array, run: Run, steepest: number, reach: Reach): Valley {
  let foot = steepest;
  for (let frame = steepest - FOOT_FRAMES; frame < steepest; frame++) {
    if (level[frame] < level[foot]) foot = frame;
  }
  return {
    foot,
    fallDb: peakWithin(level, run, foot - reach.fall, foot + 1) - level[foot],
    riseDb: peakWithin(level, run, steepest, steepest + reach.rise) - level[foot],
  };
}

function dipBefore({ dbfs, vowelDb }: Levels, run: Run, steepest: number): Dip {
  const { foot, fallDb, riseDb } = valleyAt(vowelDb, run, steepest, CONSONANT_REACH);
  let from = foot;
  let to = foot;
  while (vowelDb[from] < vowelDb[foot] + fallDb / 2) from--;
  while (vowelDb[to] < vowelDb[foot] + riseDb / 2) to++;
  const lastingDb = Math.min(riseDb, vowelDb[to + LASTING_FRAMES] - vowelDb[foot]);
  // A deep fall with little rise after it is a note dying away.
  const vowelDepthDb = (lastingDb + Math.min(fallDb, 2 * lastingDb)) / 2;
  const notch = valleyAt(dbfs, run, steepest, NOTCH_REACH);
  const depthDb = Math.max(vowelDepthDb, NOTCH_WEIGHT * Math.min(notch.fallDb, notch.riseDb));
  return { from, to, depthDb };
}

/** A dip for each rise of the vowel level inside a run, in order. */
export function* findDips(levels: Levels, run: Run): Steps<Dip[]> {
  const { vowelDb } = levels;
  const dips: Dip[] = [];
  let before = Infinity;
  let slope = Infinity;
  yield* inSlicesOf({ from: run.from + FOOT_FRAMES - 1, to: run.to - TAIL_FRAMES }, (from, to) => {
    for (let frame = from; frame < to; frame++) {
      const after = vowelDb[frame + SLOPE_FRAMES] - vowelDb[frame - SLOPE_FRAMES];
      if (slope >= MIN_RISE_DB && slope > before && slope >= after)
        dips.push(dipBefore(levels, run, frame - 1));
      before = slope;
      slope = after;
    }
  });
  return dips;
}
