import { hzOfMidi } from '@/audio/noteNames';

import { join, mix, noise, silence, voice } from '../../support/signals';
import { expectWithin } from './helpers';
import { expectNotes, hear, line, pulses, START_MS, steps, swing } from './sungLine';

const VOICES = [
  [45, 'oh'],
  [50.3, 'eh'],
  [57, 'ee'],
  [62, 'ah'],
  [68.8, 'oo'],
];

describe.each(VOICES)('from %d on "%s"', (root, on) => {
  test.each([
    ['a scale', [0, 2, 4, 5, 7, 5, 4, 2, 0]],
    ['a chromatic scale', [0, 1, 2, 3, 4, 5, 6, 7]],
    ['a slow trill', [0, 1, 0, 1, 0, 1]],
    ['an arpeggio', [0, 4, 7, 12, 7, 4, 0]],
  ])('%s at five notes a second has every note, and holds none', (_, intervals) => {
    const tune = intervals.map((interval) => root + interval);
    const { notes, longestSustainMs } = hear(line(tune.length / 5, [steps(tune, 0.2), swing(4)], { on }));
    expectNotes(notes, tune, 0.2);
    expect([longestSustainMs, notes.some(({ vibrato }) => vibrato)]).toEqual([0, false]);
  });

  test.each([
    ['a dip of 15 dB', 0.82, 0.09, 8],
    ['a dip of 15 dB under vibrato', 0.82, 0.09, 50],
    ['the briefest break', 1, 0.05, 8],
  ])('%s parts notes on one pitch', (_, depth, seconds, cents) => {
    const gain = (t) => 1 - depth * pulses(0.6, seconds)(t);
    const { notes, longestSustainMs } = hear(line(1.8, [root, swing(cents)], { on, gain }));
    expectNotes(notes, [root, root, root], 0.6);
    expectWithin(longestSustainMs, 570, 40);
  });

  test('five syllables a second on one pitch are five notes', () => {
    const gain = (t) => 1 - 0.85 * pulses(0.2, 0.08)(t);
    expectNotes(hear(line(1, [root, swing(4)], { on, gain })).notes, Array(5).fill(root), 0.2);
  });

  test.each([
    ['a scoop', (t) => 20 * Math.min(0, t - 0.15)],
    ['a small, slow scoop', (t) => 5 * Math.min(0, t - 0.2)],
    ['a start from above', (t) => -15 * Math.min(0, t - 0.1)],
    ['a fall', (t) => 20 * Math.min(0, 0.68 - t)],
  ])('%s belongs to its note, and leaves the centre alone', (_, bend) => {
    expectNotes(hear(line(0.8, [root, bend, swing(4)], { on })).notes, [root], 0.8);
  });

  test('a swell of 20 dB is one note', () => {
    const gain = (t) => 10 ** -Math.abs(t - 1);
    expectNotes(hear(line(2, [root, swing(40)], { on, gain })).notes, [root], 2);
  });
});

test('a hummed consonant, as loud as the vowels, parts notes on one pitch', () => {
  const closed = pulses(0.5, 0.08);
  const vowels = line(1.5, [57], { gain: (t) => 1 - closed(t) });
  const hum = voice({ hz: hzOfMidi(57), seconds: 1.5, harmonics: [1, 0.1], dbfs: -22 });
  const { notes } = hear(
    mix(
      vowels,
      hum.map((sample, i) => sample * closed(i / 16_000)),
    ),
  );
  expectNotes(notes, [57, 57, 57], 0.5);
});

test('a click during a note does not part it', () => {
  const click = join(silence(0.7), noise({ seconds: 0.004, dbfs: -32 }));
  expectNotes(hear(mix(line(1.5, [62, swing(8)], { on: 'oo' }), click)).notes, [62], 1.5);
});

test('a semitone that is sung 30 cents narrow is still a step', () => {
  const tune = [64, 64.7, 64];
  expectNotes(hear(line(1.8, [steps(tune, 0.6), swing(8)])).notes, tune, 0.6);
});

test('a brief lift of 80 cents is a waver and no step', () => {
  const lift = steps([0, 0, 0.8, 0, 0], 0.12);
  expectNotes(hear(line(0.6, [64, lift, swing(4)])).notes, [64], 0.6);
});

test('a softer note between two louder ones is no consonant', () => {
  const tune = [60, 64, 67];
  const gain = (t) => 10 ** (steps([0, -10, 0], 0.2)(t) / 20);
  expectNotes(hear(line(0.6, [steps(tune, 0.2), swing(4)], { on: 'oo', gain })).notes, tune, 0.2);
});

describe.each([0, 8, 15])('with a waver of ±%d cents', (cents) => {
  test.each([
    ['an even', 12, 1, (share) => 1 - Math.abs(share - 1)],
    ['an even', 7, 3, (share) => 1 - Math.abs(share - 1)],
    ['a rounded', 19, 1.5, (share) => (1 - Math.cos(Math.PI * share)) / 2],
    ['a rounded', 12, 3, (share) => (1 - Math.cos(Math.PI * share)) / 2],
  ])('%s siren of %d semitones, %d s each way, has a range but no notes', (_, semitones, seconds, height) => {
    const { notes, summary, phrases } = hear(
      line(2 * seconds, [57, (t) => semitones * height(t / seconds), swing(cents)]),
    );
    expect([notes, summary.longestSustain]).toEqual([[], null]);
    for (const { lowMidi, highMidi } of [summary, phrases[0]]) {
      expectWithin(lowMidi, 57, 0.8);
      expectWithin(highMidi, 57 + semitones, 0.8);
    }
  });

  test('a hold at the top of a siren is its one note', () => {
    const { notes } = hear(line(4, [69, (t) => 8 * Math.min(0, t - 1.5, 2.5 - t), swing(cents)]));
    expect(notes).toHaveLength(1);
    expectWithin(notes[0].midi, 69, 0.05);
    expectWithin(notes[0].startMs, START_MS + 1500, 100);
    expectWithin(notes[0].endMs, START_MS + 2500, 100);
  });
});

test('the range of an arpeggio under a wide vibrato is that of its notes', () => {
  const { lowNote, highNote } = hear(line(4, [steps([59.7, 64, 67, 72.3], 1), swing(130, 5.8)]));
  expect([lowNote, highNote]).toEqual(['C4', 'C5']);
});

test("a phrase spans its notes: a brief top note counts, and a scoop doesn't", () => {
  const scooped = line(0.6, [60, (t) => 25 * Math.min(0, t - 0.15), swing(8)]);
  const briefTop = line(7, [(t) => (t > 3 && t < 3.18 ? 69 : 64), swing(8)]);
  const { phrases } = hear(join(scooped, silence(0.5), briefTop));
  expect(phrases.map(({ lowMidi, highMidi }) => [lowMidi, highMidi].map(Math.round))).toEqual([
    [60, 60],
    [64, 69],
  ]);
});
