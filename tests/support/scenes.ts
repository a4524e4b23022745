/** What a microphone hears where people practise: sung vowels, machines, instruments and the room itself. */
import { hzOfMidi } from '@/audio/noteNames';

import { atLevel, DEFAULT_RATE_HZ, join, mix, noise, type Sound, type Voice, voice } from './signals';

// Globals are slow to look up under jest.
const { PI, cos, exp, floor, min, round, sin } = Math;

/** The first three formants, in Hz. */
export const VOWELS = {
  ah: [700, 1150, 2600],
  eh: [530, 1850, 2500],
  ee: [290, 2250, 2900],
  oh: [470, 820, 2700],
  oo: [320, 760, 2450],
};
const BANDWIDTHS_HZ = [80, 90, 120];
const GLOTTAL_HARMONICS = Array.from({ length: 60 }, (_, i) => 1 / (i + 1));

function resonate(samples: Float32Array, hz: number, bandwidthHz: number, rateHz: number): Float32Array {
  const radius = exp((-PI * bandwidthHz) / rateHz);
  const feedback = 2 * radius * cos((2 * PI * hz) / rateHz);
  let last = 0;
  let beforeLast = 0;
  return samples.map((sample) => {
    const output = sample + feedback * last - radius * radius * beforeLast;
    beforeLast = last;
    return (last = output);
  });
}

/** A sawtooth through a vowel's formants. */
export function vowel({
  formants = VOWELS.ah,
  dbfs = -22,
  ...source
}: Voice & { formants?: number[] }): Float32Array {
  const shaped = formants.reduce(
    (samples, hz, i) => resonate(samples, hz, BANDWIDTHS_HZ[i], source.rateHz ?? DEFAULT_RATE_HZ),
    voice({ harmonics: GLOTTAL_HARMONICS, ...source }),
  );
  return atLevel(shaped, dbfs);
}

/** A pitch that slides from each MIDI note to the next, and wavers by ±`cents` as a voice does. */
export const legato =
  (notes: number[], secondsEach: number, { slideSeconds = 0.05, cents = 15 } = {}) =>
  (seconds: number): number => {
    const index = min(notes.length - 1, floor(seconds / secondsEach));
    const since = seconds - index * secondsEach;
    const behind =
      index > 0 && since < slideSeconds ? (notes[index - 1] - notes[index]) * (1 - since / slideSeconds) : 0;
    return hzOfMidi(notes[index] + behind + (cents / 100) * sin(2 * PI * 5.5 * seconds));
  };

/** A fan or a fridge: a tone that never changes, over a little rushing air. */
export function motor({ dbfs = -45, harmonics = [1, 0.4], ...tone }: Voice): Float32Array {
  return mix(
    voice({ ...tone, dbfs, harmonics }),
    noise({ ...tone, dbfs: dbfs - 15, darkness: 0.3, seed: 7 }),
  );
}

/** A struck note or chord of MIDI notes, which dies away by 10 dB a second. */
export function piano(
  notes: number[],
  { dbfs = -35, seconds, rateHz = DEFAULT_RATE_HZ }: Sound,
): Float32Array {
  const harmonics = [1, 0.6, 0.25, 0.2, 0.1];
  const chord = notes.map((note) => voice({ hz: hzOfMidi(note), seconds, harmonics, rateHz })).reduce(mix);
  return atLevel(
    chord.map((sample, i) => sample * exp((-1.15 * i) / rateHz)),
    dbfs,
  );
}

const CHORDS = [
  [36, 55, 60, 64],
  [43, 55, 59, 62],
  [45, 57, 60, 64],
  [41, 57, 60, 65],
];

/** Chords over a bass line in C major, two a second, each with a drum stroke. */
export function backingTrack({ seconds, dbfs = -35, rateHz }: Sound): Float32Array {
  const drum = noise({ seconds: 0.06, dbfs: -34, darkness: 0.8, rateHz });
  const beats = CHORDS.map((notes) => mix(piano(notes, { seconds: 0.5, rateHz }), drum));
  return atLevel(join(...Array.from({ length: 2 * seconds }, (_, beat) => beats[beat % beats.length])), dbfs);
}

interface Room {
  /** For the echo to fall by 60 dB. */
  decaySeconds: number;
  /** How far the direct sound lies above the echo. */
  directDb: number;
  seed?: number;
}

const REFLECTION_COUNT = 300;

/** 16 kHz samples with a room's echo, as reflections at random times and strengths. The length stays. */
export function inRoom(samples: Float32Array, { decaySeconds, directDb, seed = 3 }: Room): Float32Array {
  const random = noise({ seconds: 0.1, dbfs: 0, seed }).subarray(100);
  const spacing = (0.7 * decaySeconds * DEFAULT_RATE_HZ) / REFLECTION_COUNT;
  const decaying = random
    .subarray(0, REFLECTION_COUNT)
    .map((gain, i) => gain * 10 ** ((-2.1 * i) / REFLECTION_COUNT));
  const heard = samples.slice();
  atLevel(decaying, -directDb - 10 * Math.log10(REFLECTION_COUNT)).forEach((gain, i) => {
    const delay = round(spacing * (i + 3 + random[REFLECTION_COUNT + i]));
    for (let at = delay; at < heard.length; at++) heard[at] += gain * samples[at - delay];
  });
  return heard;
}
