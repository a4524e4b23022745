/** Synthetic voices and noises. Samples lie within ±1, levels are RMS dBFS, and everything is repeatable. */
import { type ByteSource, encodeWav } from '@/audio/wav';

// Globals are slow to look up under jest.
const { PI, abs, ceil, cos, floor, max, min, round, sin, sqrt } = Math;

export const DEFAULT_RATE_HZ = 16_000;

/** The amplitudes of a sound's harmonics, from the fundamental up. */
export const TIMBRES = {
  sine: [1],
  mellow: [1, 0.4, 0.2, 0.1, 0.05],
  sawtooth: Array.from({ length: 40 }, (_, i) => 1 / (i + 1)),
  hollow: [1, 0, 0.5, 0, 0.3, 0, 0.2],
  bright: [0.3, 0.5, 0.8, 1, 1, 0.8, 0.6, 0.5],
  strongSecond: [0.2, 1, 0.1, 0.05],
  missingFundamental: [0, 1, 0.8, 0.6, 0.4],
};

export interface Sound {
  seconds: number;
  dbfs?: number;
  rateHz?: number;
}

export interface Voice extends Sound {
  /** A steady pitch, or the pitch at each second. */
  hz: number | ((seconds: number) => number);
  harmonics?: number[];
}

export function rmsOf(samples: Float32Array): number {
  let sum = 0;
  for (const sample of samples) sum += sample * sample;
  return sqrt(sum / samples.length);
}

export function atLevel(samples: Float32Array, dbfs: number): Float32Array {
  const gain = 10 ** (dbfs / 20) / rmsOf(samples);
  return samples.map((sample) => sample * gain);
}

export const silence = (seconds: number, rateHz = DEFAULT_RATE_HZ): Float32Array =>
  new Float32Array(round(seconds * rateHz));

/** A sum of harmonics, without those that the sample rate can't carry. */
export function voice({
  hz,
  seconds,
  harmonics = TIMBRES.mellow,
  dbfs = -20,
  rateHz = DEFAULT_RATE_HZ,
}: Voice): Float32Array {
  const samples = silence(seconds, rateHz);
  for (let i = 0, phase = 0; i < samples.length; i++) {
    const pitch = typeof hz === 'number' ? hz : hz(i / rateHz);
    const count = min(harmonics.length, ceil(rateHz / 2 / pitch) - 1);
    // sin(kφ) by Chebyshev's recurrence.
    const twiceCos = 2 * cos(phase);
    let sum = 0;
    for (let k = 0, below = 0, partial = sin(phase); k < count; k++) {
      sum += harmonics[k] * partial;
      const above = twiceCos * partial - below;
      below = partial;
      partial = above;
    }
    samples[i] = sum;
    phase += (2 * PI * pitch) / rateHz;
  }
  return atLevel(samples, dbfs);
}

/** A pitch for `voice` that swings by ±`cents`. */
export const vibrato =
  (hz: number, cents: number, perSecond = 5.5) =>
  (seconds: number): number =>
    hz * 2 ** ((cents / 1200) * sin(2 * PI * perSecond * seconds));

/** A pitch for `voice` that slides evenly from one pitch to another and back, `secondsEachWay` at a time. */
export const siren =
  (fromHz: number, toHz: number, secondsEachWay: number) =>
  (seconds: number): number =>
    fromHz * (toHz / fromHz) ** (1 - abs(((seconds / secondsEachWay) % 2) - 1));

/** A pitch for `voice` that steps through notes without a break. */
export const melody =
  (notesHz: number[], secondsEach: number) =>
  (seconds: number): number =>
    notesHz[floor(seconds / secondsEach) % notesHz.length];

/** White hiss, or with `darkness` near 1 the rumble of a fan. */
export function noise({
  seconds,
  dbfs = -40,
  rateHz,
  darkness = 0,
  seed = 1,
}: Sound & { darkness?: number; seed?: number }): Float32Array {
  let state = seed;
  let sample = 0;
  const samples = silence(seconds, rateHz).map(() => {
    state = (state * 48_271) % 2_147_483_647;
    sample = darkness * sample + state / 2_147_483_647 - 0.5;
    return sample;
  });
  return atLevel(samples, dbfs);
}

/** One after another. */
export function join(...parts: Float32Array[]): Float32Array {
  const joined = new Float32Array(parts.reduce((length, part) => length + part.length, 0));
  let at = 0;
  for (const part of parts) {
    joined.set(part, at);
    at += part.length;
  }
  return joined;
}

/** Both at once, for as long as the first lasts. */
export const mix = (main: Float32Array, other: Float32Array): Float32Array =>
  main.map((sample, i) => sample + (other[i] ?? 0));

export const clip = (samples: Float32Array, limit = 1): Float32Array =>
  samples.map((sample) => max(-limit, min(limit, sample)));

export function toInt16(samples: Float32Array): Int16Array {
  return new Int16Array(samples.map((sample) => max(-32_768, min(32_767, round(sample * 32_768)))));
}

export const wavOf = (samples: Float32Array, rateHz = DEFAULT_RATE_HZ): Uint8Array =>
  encodeWav(toInt16(samples), rateHz);

export const sourceOf = (bytes: Uint8Array): ByteSource => ({
  size: bytes.length,
  read: async (offset, length) => bytes.slice(offset, offset + length),
});
