import { noteName } from '@/audio/noteNames';

import { join, melody, mix, noise, silence, vibrato, voice } from '../../support/signals';
import { analyzeSinging, between, expectWithin, sungHz, worstCents } from './helpers';

const note = (dbfs = -20, hz = 262) => voice({ hz, seconds: 1, dbfs });
const around = (gap, dbfs = -20) => join(note(dbfs), gap, note(dbfs));
const hum = (hz, seconds, dbfs) => voice({ hz, seconds, dbfs, harmonics: [1, 0.7, 0.5, 0.2] });

describe.each([
  ['silence', (seconds) => around(silence(seconds))],
  ['silence in a quiet take', (seconds) => around(silence(seconds), -55)],
  ['a fan', (seconds) => mix(around(silence(seconds)), noise({ seconds: 3, dbfs: -33, darkness: 0.95 }))],
  ['a breath', (seconds) => around(noise({ seconds, dbfs: -32, darkness: 0.5 }))],
  ['hum', (seconds) => mix(around(silence(seconds), -10), hum(120, 3, -40))],
])('a gap of %s', (_, takeWithGap) => {
  test.each([
    [0.25, 1],
    [0.4, 2],
  ])('lasting %d s leaves %d phrase(s)', (seconds, count) => {
    expect(analyzeSinging(takeWithGap(seconds)).phrases).toHaveLength(count);
  });
});

test('a consonant as loud as the singing is no pause', () => {
  expect(analyzeSinging(around(noise({ seconds: 0.4, dbfs: -22 }))).phrases).toHaveLength(1);
});

test('a phrase has its times and its note span', () => {
  const tune = voice({ hz: melody([196, 330, 262], 0.4), seconds: 1.2 });
  const held = voice({ hz: vibrato(440, 80), seconds: 1 });
  const { phrases } = analyzeSinging(join(silence(0.5), tune, silence(0.8), held, silence(0.5)));
  const spans = phrases.map(({ lowMidi, highMidi }) => `${noteName(lowMidi)}–${noteName(highMidi)}`);
  expect(spans).toEqual(['G3–E4', 'A4–A4']);
  const times = phrases.flatMap(({ startMs, endMs }) => [startMs, endMs]);
  [500, 1700, 2500, 3500].forEach((expected, i) => expectWithin(times[i], expected, 30));
});

test.each([
  [25, 120],
  [25, 330],
  [40, 330],
])('a phrase %d dB under a loud one is kept, at %d Hz', (under, hz) => {
  const { phrases, pitchTrace } = analyzeSinging(join(note(-10), silence(0.4), note(-10 - under, hz)));
  expect(phrases).toHaveLength(2);
  expect(worstCents(between(pitchTrace, 1460, 2360), () => hz)).toBeLessThan(3);
});

test("a swell in the room's rumble, far under the singing, is no phrase", () => {
  const swell = join(silence(0.4), voice({ hz: 85, seconds: 0.2, harmonics: [1], dbfs: -68 }));
  const room = mix(noise({ seconds: 2.5, dbfs: -72, darkness: 0.9 }), swell);
  expect(analyzeSinging(mix(room, join(silence(1.5), note()))).phrases).toHaveLength(1);
});

test('a note that suddenly falls by 25 dB goes on', () => {
  const { pitchTrace } = analyzeSinging(join(note(-10), note(-35)));
  expect(worstCents(between(pitchTrace, 1060, 1960), () => 262)).toBeLessThan(3);
});

test.each([50, 60, 100, 120])('%d Hz hum 30 dB under the singing stays out of the trace and range', (hz) => {
  const singing = join(silence(1), note(-12), silence(1), note(-12), silence(1));
  const { pitchTrace, lowNote, highNote, phrases } = analyzeSinging(mix(singing, hum(hz, 5, -42)));
  expect(Math.min(...sungHz(pitchTrace))).toBeGreaterThan(250);
  expect([lowNote, highNote, phrases.length]).toEqual(['C4', 'C4', 2]);
});
