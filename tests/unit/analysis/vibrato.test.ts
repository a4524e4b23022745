import { VOWELS } from '../../support/scenes';
import { expectWithin } from './helpers';
import { expectNotes, hear, line, steps, swing } from './sungLine';

const RATES_HZ = [4.5, 5, 5.5, 6, 6.5, 7, 7.5];
const EXTENTS = [30, 60, 100, 150];
const PITCHES = [52.2, 57, 61.7, 66.4, 72.2, 80.8];
const SECONDS = [0.6, 1, 2.2, 0.8, 1.4, 0.7, 1.1];

const inTurn = (values, i) => values[i % values.length];

/** Every rate with every extent, while the rest go round at different speeds. */
const CASES = RATES_HZ.flatMap((rateHz) => EXTENTS.map((cents) => ({ rateHz, cents }))).map((vibrato, i) => ({
  ...vibrato,
  midi: inTurn(PITCHES, i + (i >> 2)),
  on: inTurn(Object.keys(VOWELS), i),
  seconds: inTurn(SECONDS, i),
  phase: 0.382 * i,
}));

function expectVibrato({ vibrato }, rateHz, cents) {
  expectWithin(vibrato.rateHz, rateHz, 0.1);
  expectWithin(vibrato.extentCents, cents, cents / 10);
}

describe.each(CASES)(
  '±$cents cents at $rateHz Hz, on $on at $midi',
  ({ rateHz, cents, midi, on, seconds, phase }) => {
    const vibrato = swing(cents, rateHz, phase);

    test(`is one note of ${seconds} s, which is its sustain and its range`, () => {
      const { notes, summary } = hear(line(seconds, [midi, vibrato], { on }));
      expectNotes(notes, [midi], seconds);
      expectVibrato(notes[0], rateHz, cents);
      expect(notes[0]).toMatchObject(summary.longestSustain);
      expect([summary.lowMidi, summary.highMidi].map(Math.round)).toEqual([midi, midi].map(Math.round));
    });

    test('does not hide steps of a semitone', () => {
      const tune = [0, 1, 0, -1].map((step) => midi + step);
      const { notes } = hear(line(3.2, [steps(tune, 0.8), vibrato], { on }));
      expectNotes(notes, tune, 0.8);
      for (const note of notes) expectVibrato(note, rateHz, cents);
    });
  },
);

test.each([0, 0.25, 0.5, 0.75])(
  'a scoop bends neither the centre nor the vibrato, from phase %d',
  (phase) => {
    const scoop = (t) => 13 * Math.min(0, t - 0.15);
    const { notes } = hear(line(1, [64.3, scoop, swing(70, 5.8, phase)]));
    expectNotes(notes, [64.3], 1);
    expectVibrato(notes[0], 5.8, 70);
  },
);

test('a note that starts straight and then blooms is one note', () => {
  const bloom = (t) => Math.max(0, Math.min(1, 5 * (t - 0.7))) * swing(90, 6)(t);
  const { notes } = hear(line(2, [67, bloom]));
  expectNotes(notes, [67], 2);
  expectVibrato(notes[0], 6, 90);
});

test('a long vibrato that slows down is one note', () => {
  const slowing = (t) => Math.sin(2 * Math.PI * (7 - t / 12) * t);
  const { notes, summary } = hear(line(12, [69, slowing], { on: 'oo' }));
  expectNotes(notes, [69], 12);
  expectVibrato(notes[0], 6.05, 100);
  expect(notes[0]).toMatchObject(summary.longestSustain);
});

test.each([
  ['a straight tone', () => 0],
  ['a slight waver', swing(12)],
  ['a slow wander', swing(30, 1.5)],
  ['one shake', (t) => (t > 0.6 && t < 0.78 ? swing(60)(t - 0.6) : 0)],
])('%s has no vibrato', (_, movement) => {
  expect(hear(line(1.5, [62, movement])).notes).toMatchObject([{ vibrato: null }]);
});
