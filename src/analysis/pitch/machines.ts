/**
 * A fan, a piano or a warm-up tone holds its pitch as no voice can. Beside a voice such tones are left out. In a
 * take of nothing else, only those that behave like a motor or a struck string are, so a test tone still counts.
 */
import { HOP_MS } from '@/analysis/framing';
import { lengthMsOf, type Run, sampledMean, totalMsOf } from '@/analysis/runs';
import type { Steps } from '@/analysis/steps';
import type { Evidence } from './evidence';
import type { TakeProfile } from './profile';
import { splitBySteadiness } from './steadyTones';

/** A motor is no louder than this, and lies this close to the take's floor. */
const MAX_MOTOR_DBFS = -36;
const AT_FLOOR_DB = 4;
/** Or it lies this far under the singing: between a soft phrase, at 25 dB, and a hum at 30. */
const FAR_UNDER_DB = 27.5;
/** It runs for this long in all if it spans the take, if it runs into one end of it, or else. */
const SPANNING_MOTOR_MS = 1500;
const OPEN_ENDED_MOTOR_MS = 5000;
const LONGEST_BREATH_MS = 15_000;
const END_OF_TAKE_MS = 300;
/** With less than this over its own noise, a tone is too unclear to be found steady. */
const HUM_SNR_DB = 18;

/** Less wavering pitch than this is only the tones' transitions. */
const MIN_VOICE_MS = 500;
const SAME_LEVEL_DB = 5;
const SAME_BRIGHTNESS_DB = 3;
/** From one third of a struck note to the next. */
const STRUCK_DECAY_DB = 1.2;

interface Timbre {
  dbfs: number;
  /** The treble against the whole. */
  brightnessDb: number;
  midi: number;
}

function* timbreOf(runs: Run[], midi: Float32Array, { dbfs, trebleDbfs }: Evidence): Steps<Timbre> {
  const timbre = { dbfs: 0, brightnessDb: 0, midi: 0 };
  const totalMs = totalMsOf(runs);
  for (const run of runs) {
    const share = lengthMsOf(run) / totalMs;
    const level = sampledMean(dbfs, run);
    timbre.dbfs += share * level;
    timbre.brightnessDb += share * (sampledMean(trebleDbfs, run) - level);
    timbre.midi += share * sampledMean(midi, run);
    yield;
  }
  return timbre;
}

/** Brightness may follow the pitch by up to a decibel a semitone, the slope of the treble's filter. */
function soundsLike(tone: Timbre, voice: Timbre): boolean {
  const halfInterval = (tone.midi - voice.midi) / 2;
  const mismatchDb = Math.abs(tone.brightnessDb - voice.brightnessDb - halfInterval) - Math.abs(halfInterval);
  return Math.abs(tone.dbfs - voice.dbfs) < SAME_LEVEL_DB && mismatchDb < SAME_BRIGHTNESS_DB;
}

function isStruck({ from, to }: Run, dbfs: Float32Array): boolean {
  const third = Math.floor((to - from) / 3);
  const [start, middle, end] = [from, from + third, to - third].map((at) =>
    sampledMean(dbfs, { from: at, to: at + third }),
  );
  return start - middle > STRUCK_DECAY_DB && middle - end > STRUCK_DECAY_DB;
}

/** A quiet, noisy tone that is itself the floor, whether or not it seems to waver. */
function isHum(contour: Run, { bandDbfs }: Evidence, { floorDbfs, noiseDbfs }: TakeProfile): boolean {
  const level = sampledMean(bandDbfs, contour);
  return (
    level < MAX_MOTOR_DBFS &&
    level < sampledMean(floorDbfs, contour) + AT_FLOOR_DB &&
    level < sampledMean(noiseDbfs, contour) + HUM_SNR_DB
  );
}

/** The quiet tones that never stop, or that last too long to be sung. */
function* motorsAmong(tones: Run[], { frameCount, bandDbfs }: Evidence, profile: TakeProfile): Steps<Run[]> {
  const quietDbfs = Math.max(MAX_MOTOR_DBFS, profile.sungBandDbfs - FAR_UNDER_DB);
  const opensTake = ({ from }: Run): boolean => from * HOP_MS < END_OF_TAKE_MS;
  const closesTake = ({ to }: Run): boolean => (frameCount - to) * HOP_MS < END_OF_TAKE_MS;
  const atFloor: Run[] = [];
  const tooLong: Run[] = [];
  for (const tone of tones) {
    yield;
    const level = sampledMean(bandDbfs, tone);
    if (level > quietDbfs) continue;
    if (level < sampledMean(profile.floorDbfs, tone) + AT_FLOOR_DB) atFloor.push(tone);
    const longestMs = opensTake(tone) || closesTake(tone) ? OPEN_ENDED_MOTOR_MS : LONGEST_BREATH_MS;
    if (lengthMsOf(tone) > longestMs) tooLong.push(tone);
  }
  const spansTake =
    atFloor.some(opensTake) && atFloor.some(closesTake) && totalMsOf(atFloor) > SPANNING_MOTOR_MS;
  return spansTake ? [...atFloor, ...tooLong] : tooLong;
}

/** Unvoices the parts of the contours that a machine or an instrument made. */
export function* dropMachines(
  midi: Float32Array,
  contours: Run[],
  evidence: Evidence,
  profile: TakeProfile,
): Steps<void> {
  const others: Run[] = [];
  for (const contour of contours) {
    if (isHum(contour, evidence, profile)) midi.fill(NaN, contour.from, contour.to);
    else others.push(contour);
    yield;
  }

  const { steady, wavering } = yield* splitBySteadiness(others, midi, evidence.clarity);
  const hasVoice = totalMsOf(wavering) >= MIN_VOICE_MS;
  const voice = yield* timbreOf(wavering, midi, evidence);
  const motors = new Set(yield* motorsAmong(steady, evidence, profile));
  for (const tone of steady) {
    const timbre = yield* timbreOf([tone], midi, evidence);
    const isForeign = hasVoice && !soundsLike(timbre, voice);
    const isString = (hasVoice || steady.length > 1) && isStruck(tone, evidence.dbfs);
    if (isForeign || isString || motors.has(tone)) midi.fill(NaN, tone.from, tone.to);
  }
}
