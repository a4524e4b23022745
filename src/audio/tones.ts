import { createPacer } from '@/utils/pacer';
import { hzOfMidi } from './noteNames';

export const TONE_RATE_HZ = 16_000;
const SAMPLES_PER_MS = TONE_RATE_HZ / 1000;

/** Overtones carry the low notes, whose fundamental a phone's speaker can't make. */
const HARMONICS = [1, 0.5, 0.3, 0.15, 0.08];
const AMPLITUDE = 11_000;
/** A power of two, so that a mask wraps the phase. */
const CYCLE_LENGTH = 4096;
/** Long enough that a tone starts and ends without a click. */
const FADE_SAMPLES = 25 * SAMPLES_PER_MS;
/** A glide changes pitch this often: under 3 cents a step at the fastest tempo. */
const STEP_SAMPLES = 2 * SAMPLES_PER_MS;

export interface Tone {
  startMs: number;
  lengthMs: number;
  /** MIDI pitches that the tone slides through at an even pace. One pitch is a steady note. */
  path: number[];
}

/** `share` runs from 0 at the tone's start to under 1 at its end. */
export function pitchAlong(path: number[], share: number): number {
  const position = share * (path.length - 1);
  const from = Math.floor(position);
  const to = Math.ceil(position);
  return path[from] + (path[to] - path[from]) * (position - from);
}

function oneCycle(): Int16Array {
  return new Int16Array(CYCLE_LENGTH).map((_, i) => {
    const angle = (2 * Math.PI * i) / CYCLE_LENGTH;
    return AMPLITUDE * HARMONICS.reduce((sum, weight, k) => sum + weight * Math.sin((k + 1) * angle), 0);
  });
}

function sound(out: Int16Array, path: number[], cycle: Int16Array): void {
  const length = out.length;
  const mask = CYCLE_LENGTH - 1;
  let phase = 0;
  for (let start = 0; start < length; start += STEP_SAMPLES) {
    const advance = (hzOfMidi(pitchAlong(path, start / length)) * CYCLE_LENGTH) / TONE_RATE_HZ;
    const end = Math.min(length, start + STEP_SAMPLES);
    for (let i = start; i < end; i++) {
      out[i] = cycle[phase & mask];
      phase += advance;
    }
  }
  for (let i = 0; i < FADE_SAMPLES; i++) {
    const gain = 0.5 - 0.5 * Math.cos((Math.PI * i) / FADE_SAMPLES);
    out[i] *= gain;
    out[length - 1 - i] *= gain;
  }
}

/** Renders each distinct tone once, and copies it wherever it comes again. */
export async function renderTones(
  tones: Tone[],
  durationMs: number,
  signal?: AbortSignal,
): Promise<Int16Array> {
  const samples = new Int16Array(durationMs * SAMPLES_PER_MS);
  const cycle = oneCycle();
  const rendered = new Map<string, Int16Array>();
  const pace = createPacer(signal);
  for (const { startMs, lengthMs, path } of tones) {
    const place = samples.subarray(startMs * SAMPLES_PER_MS, (startMs + lengthMs) * SAMPLES_PER_MS);
    const key = `${lengthMs} ${path}`;
    const earlier = rendered.get(key);
    if (earlier) place.set(earlier);
    else sound(place, path, cycle);
    rendered.set(key, place);
    await pace();
  }
  return samples;
}
