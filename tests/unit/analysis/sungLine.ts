import { hzOfMidi } from '@/audio/noteNames';

import { vowel, VOWELS } from '../../support/scenes';
import { analyzeSinging, expectWithin, recorded } from './helpers';

const { PI, abs, floor, max, min, round, sin } = Math;

export const START_MS = 200;

/** A MIDI pitch at each second: one note after another, with a 40 ms move between them. */
export const steps = (notes, secondsEach) => (t) => {
  const index = min(notes.length - 1, floor((t + 0.02) / secondsEach));
  const behind = max(0, 0.5 - (t - index * secondsEach) / 0.04);
  return notes[index] + behind * ((notes[index - 1] ?? notes[index]) - notes[index]);
};

/** In semitones at each second. The phase is in cycles. */
export const swing =
  (cents, rateHz = 5.5, phase = 0) =>
  (t) =>
    (cents / 100) * sin(2 * PI * (rateHz * t + phase));

/** From 0 to 1 and back, for `seconds` around each multiple of `every`. */
export const pulses = (every, seconds) => (t) =>
  t < every / 2 ? 0 : max(0, min(1, (seconds / 2 - abs(t - every * round(t / every))) / 0.02));

/** A vowel whose MIDI pitch is the sum of some numbers and functions of time. */
export function line(seconds, parts, { on = 'ah', gain = () => 1 } = {}) {
  const hz = (t) => hzOfMidi(parts.reduce((sum, part) => sum + (part.call ? part(t) : part), 0));
  return vowel({ hz, seconds, formants: VOWELS[on] }).map((sample, i) => sample * gain(i / 16_000));
}

/** The report on samples that start at `START_MS`, in a quiet room. */
export const hear = (samples) => analyzeSinging(recorded(samples, { seconds: START_MS / 1000, dbfs: -70 }));

export function expectNotes(notes, midis, secondsEach, cents = 5) {
  expect(notes.map(({ midi }) => round(midi))).toEqual(midis.map(round));
  notes.forEach(({ startMs, endMs, midi }, i) => {
    expectWithin(midi, midis[i], cents / 100);
    expectWithin(startMs, START_MS + 1000 * secondsEach * i, 50);
    expectWithin(endMs, START_MS + 1000 * secondsEach * (i + 1), 50);
  });
}
