import { inSlices, type Steps } from '@/analysis/steps';
import { clamp } from '@/utils/numbers';
import { MAX_CANDIDATES } from './candidates';
import type { Evidence } from './evidence';

const { abs, exp, log, min } = Math;

export interface Reverb {
  /** From 0 for a dry take to 1 for a bare room. */
  amount: number;
  /** How fast its echo falls, in decibels a frame. */
  decayDb: number;
  /** How far the pitch that the microphone hears trails the voice. */
  delayFrames: number;
}

/** A note's decay: this far under the singing, and falling by this much in 40 ms. No room is faster than the most. */
const MIN_DECAY_DEPTH_DB = 5.5;
const MAX_DECAY_DEPTH_DB = 32;
const MIN_FALL_DB = 3.2;
const MAX_FALL_DB = 10;
/** Less movement than this, in semitones a frame, is measurement error. */
const MOVEMENT_FLOOR = 0.22;
/** A take is dry until shown otherwise: it starts with this many frames of a dry decay. */
const DRY_PRIOR = 1.6;
/** The geometric mean of the movement in a dry take's decays, and in a bare room's. */
const DRY_MOVEMENT = 0.78;
const WET_MOVEMENT = 0.14;

/** An echo's tail: this far under the singing, and falling for this long to each side, by this much a frame. */
const TAIL_DEPTH_DB = 9;
const TAIL_FRAMES = 10;
const SLOWEST_DECAY_DB = 0.65;

/** A note's body: this clear, and no further under the singing. */
const BODY_APERIODICITY = 0.1;
const BODY_DEPTH_DB = 11;
const RIPPLE_FLOOR_DB = 0.031;
const DELAY_PER_RIPPLE_DB = 3.3;
const MAX_DELAY = 2.4;

/** The geometric mean of a measure over the frames that have one, after `priorCount` values of 1. */
function* geometricMean(
  frameCount: number,
  priorCount: number,
  measure: (frame: number) => number | undefined,
): Steps<number> {
  let sum = 0;
  let count = priorCount;
  yield* inSlices(frameCount, (from, to) => {
    for (let frame = from; frame < to; frame++) {
      const value = measure(frame);
      if (!value) continue;
      sum += log(value);
      count++;
    }
  });
  return exp(sum / count);
}

/**
 * Two signs tell a room. A voice's pitch wanders as a note ends, while an echo keeps the pitch that it was given.
 * And the stronger the reflections are against the direct sound, the more they make a note's level ripple.
 */
export function* measureReverb(evidence: Evidence, sungBandDbfs: number): Steps<Reverb> {
  const { frameCount, bandDbfs, clarity, candidateMidi } = evidence;
  const movement = yield* geometricMean(frameCount, DRY_PRIOR, (frame) => {
    const depthDb = sungBandDbfs - bandDbfs[frame];
    if (depthDb < MIN_DECAY_DEPTH_DB || depthDb > MAX_DECAY_DEPTH_DB) return undefined;
    const fallDb = bandDbfs[frame - 2] - bandDbfs[frame + 2];
    if (!(fallDb > MIN_FALL_DB)) return undefined;
    const at = frame * MAX_CANDIDATES;
    const step = abs(candidateMidi[at] - candidateMidi[at - MAX_CANDIDATES]);
    return fallDb > MAX_FALL_DB || clarity[frame] === 0 ? 1 : min(1, step + MOVEMENT_FLOOR);
  });
  const amount = clamp(log(movement / DRY_MOVEMENT) / log(WET_MOVEMENT / DRY_MOVEMENT), 0, 1);
  if (amount === 0) return { amount, decayDb: MAX_FALL_DB, delayFrames: 0 };

  const decayDb = yield* geometricMean(frameCount, 1, (frame) => {
    const level = bandDbfs[frame];
    if (level > sungBandDbfs - TAIL_DEPTH_DB) return undefined;
    const fallDb =
      min(bandDbfs[frame - TAIL_FRAMES] - level, level - bandDbfs[frame + TAIL_FRAMES]) / TAIL_FRAMES;
    return fallDb > SLOWEST_DECAY_DB ? fallDb : undefined;
  });
  const rippleDb = yield* geometricMean(frameCount, 1, (frame) => {
    const level = bandDbfs[frame];
    if (level < sungBandDbfs - BODY_DEPTH_DB || 1 - clarity[frame] > BODY_APERIODICITY) return undefined;
    return abs(2 * level - bandDbfs[frame - 2] - bandDbfs[frame + 2]) + RIPPLE_FLOOR_DB;
  });
  return { amount, decayDb, delayFrames: min(MAX_DELAY, DELAY_PER_RIPPLE_DB * amount * rippleDb) };
}

/** Between frames further apart, in semitones, lies a leap and not a glide. */
const MAX_GLIDE = 2;

/** Moves the pitch earlier within each voiced run, by the time that the room delayed it. */
export function* undoDelay(midi: Float32Array, { delayFrames }: Reverb): Steps<void> {
  if (delayFrames === 0) return;
  const whole = Math.floor(delayFrames);
  const fraction = delayFrames - whole;
  yield* inSlices(midi.length, (from, to) => {
    for (let frame = from; frame < to; frame++) {
      if (!(midi[frame] > 0)) continue;
      let source = frame;
      while (source < frame + whole && midi[source + 1] > 0) source++;
      const pitch = midi[source];
      const glide = midi[source + 1] - pitch;
      midi[frame] = abs(glide) < MAX_GLIDE ? pitch + fraction * glide : pitch;
    }
  });
}
