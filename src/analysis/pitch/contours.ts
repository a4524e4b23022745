/**
 * Frame by frame, a backing track or a breath can look like soft singing. A whole contour, a stretch of unbroken
 * pitch, says more: a sung one is long, stands out of the background somewhere, lies in the singer's register and
 * never holds quite still.
 */
import { LEVEL_BINS, percentilesOf } from '@/analysis/percentiles';
import { type Run, voicedRuns } from '@/analysis/runs';
import type { Steps } from '@/analysis/steps';
import { clamp } from '@/utils/numbers';
import type { Evidence } from './evidence';
import type { TakeProfile } from './profile';

const { abs, ceil, log, max, min } = Math;

/** A larger step between two frames, in semitones, starts a new contour. */
const MAX_STEP = 0.7;
/** Every other frame is measured, and no more than this many, so that any length takes the same time. */
const STRIDE = 2;
const MAX_MEASURED = 100;

const SUNG_THRESHOLD = 3.2;
/** For each decibel of its peak over the noise, and over the louder pauses. */
const SNR_WEIGHT = 0.21;
const OVER_PAUSES_WEIGHT = 0.49;
const OVER_PAUSES_LIMIT_DB = 33;
const LOUDER_PAUSES_SHARE = 0.26;
/** In a take without pauses, the unvoiced frames are as loud as the voice. */
const MIN_PAUSE_DEPTH_DB = 6.3;
const LOG_LENGTH_WEIGHT = 0.087;
/** For each semitone by which it lies further than this from the singer's usual pitch. */
const REGISTER_WEIGHT = 0.2;
const REGISTER_INTERVAL = 10;
/** Movement is the change of pitch over 50 ms, in semitones. A voice's is usually over this. */
const MOVEMENT_SPAN = 5;
const VOICE_MOVEMENT = 0.15;
const MOVEMENT_FLOOR = 0.0052;
const LOG_STILLNESS_WEIGHT = 4.5;
/** Between these signal-to-noise ratios, register and stillness stop counting against a contour. */
const POOR_SNR_DB = 8.6;
const GOOD_SNR_DB = 26;
/** Nor do they count against one as loud as the singing. They count in full from this far under it. */
const SOFT_DB = 2.7;

interface Features {
  peakDbfs: number;
  snrDb: number;
  meanMidi: number;
  logMovement: number;
}

function featuresOf(
  { from, to }: Run,
  midi: Float32Array,
  bandDbfs: Float32Array,
  noiseDbfs: Float32Array,
): Features {
  const span = min(MOVEMENT_SPAN, (to - from) >> 1);
  let peakDbfs = -Infinity;
  let snrDb = -Infinity;
  let midiSum = 0;
  let movementSum = 0;
  let count = 0;
  for (
    let frame = from, stride = max(STRIDE, ceil((to - from) / MAX_MEASURED));
    frame < to;
    frame += stride, count++
  ) {
    const level = bandDbfs[frame];
    const pitch = midi[frame];
    if (level > peakDbfs) peakDbfs = level;
    snrDb = max(snrDb, level - noiseDbfs[frame]);
    midiSum += pitch;
    movementSum += log(MOVEMENT_FLOOR + abs(midi[frame + span < to ? frame + span : frame - span] - pitch));
  }
  return { peakDbfs, snrDb, meanMidi: midiSum / count, logMovement: span > 1 ? movementSum / count : 0 };
}

function scoreOf(features: Features, pausesDbfs: number, { sungMidi, sungBandDbfs }: TakeProfile): number {
  const { peakDbfs, snrDb, meanMidi, logMovement } = features;
  const salience =
    SNR_WEIGHT * snrDb + OVER_PAUSES_WEIGHT * clamp(peakDbfs - pausesDbfs, 0, OVER_PAUSES_LIMIT_DB);
  const penalty =
    REGISTER_WEIGHT * max(0, abs(meanMidi - sungMidi) - REGISTER_INTERVAL) +
    LOG_STILLNESS_WEIGHT * max(0, log(VOICE_MOVEMENT) - logMovement);
  const noisiness = clamp((GOOD_SNR_DB - snrDb) / (GOOD_SNR_DB - POOR_SNR_DB), 0, 1);
  const softness = clamp((sungBandDbfs - peakDbfs) / SOFT_DB, 0, 1);
  return salience - noisiness * softness * penalty;
}

/** Unvoices the contours that are likelier the background than the singer, and returns the rest. */
export function* keepSungContours(
  midi: Float32Array,
  { bandDbfs }: Evidence,
  profile: TakeProfile,
): Steps<Run[]> {
  const unvoiced = yield* percentilesOf(bandDbfs, LEVEL_BINS, (frame) => (midi[frame] > 0 ? 0 : 1), STRIDE);
  const pausesDbfs = min(profile.sungBandDbfs - MIN_PAUSE_DEPTH_DB, unvoiced(1 - LOUDER_PAUSES_SHARE));
  const sung: Run[] = [];
  for (const contour of yield* voicedRuns(midi, MAX_STEP)) {
    const score = scoreOf(featuresOf(contour, midi, bandDbfs, profile.noiseDbfs), pausesDbfs, profile);
    if (score + LOG_LENGTH_WEIGHT * log(contour.to - contour.from) > SUNG_THRESHOLD) sung.push(contour);
    else midi.fill(NaN, contour.from, contour.to);
    yield;
  }
  return sung;
}
