import { correlate, normalize } from './correlation';
import { frameCountOf, HOP_SAMPLES, SILENCE_DBFS } from './framing';
import { createLowBandFilter, LOW_RATE_HZ } from './lowBand';
import { midiOfHz } from './notes';
import type { Traces } from './types';

export interface Tracker {
  push(samples: Float32Array): void;
  finish(): Traces;
}

/** Measures each frame of a take of `sampleCount` samples at 16 kHz, in which `fullScale` is 0 dBFS. */
export function createTracker(sampleCount: number, fullScale: number): Tracker {
  const count = frameCountOf(sampleCount);
  const midi = new Float32Array(count).fill(NaN);
  const dbfs = new Float32Array(count);
  const filter = createLowBandFilter();
  const full = new Float32Array(8 * HOP_SAMPLES);
  const low = new Float64Array(2 * HOP_SAMPLES);
  const curve = new Float64Array(64);
  let filled = 0;
  let frame = -3;

  function measure(): void {
    filter(full, 1120, 1280, low);
    if (frame < 0) return;
    let energy = 0;
    for (let i = 640; i < 1280; i++) energy += full[i] * full[i];
    dbfs[frame] = Math.max(SILENCE_DBFS, 10 * Math.log10(energy / 640 / fullScale ** 2));
    correlate(low, 160, 320, curve);
    normalize(low, 160, 320, curve);
    let best = 0.75;
    for (let lag = 4; lag < 59; lag++) {
      const [a, b, c] = [curve[lag - 1], curve[lag], curve[lag + 1]];
      if (!(b > a && b >= c && dbfs[frame] > -70)) continue;
      const shift = (a - c) / (2 * (a - 2 * b + c));
      const height = b - ((a - c) * shift) / 4;
      if (height < best) continue;
      best = height + 0.05;
      midi[frame] = midiOfHz(LOW_RATE_HZ / (lag + shift));
    }
  }

  return {
    push(samples) {
      for (const sample of samples) {
        full[1120 + filled++] = sample;
        if (filled < HOP_SAMPLES) continue;
        measure();
        full.copyWithin(0, 160);
        low.copyWithin(0, 40);
        filled = 0;
        frame++;
      }
    },
    finish: () => ({ midi, dbfs }),
  };
}
