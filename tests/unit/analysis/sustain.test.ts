import { hzOfMidi, noteName } from '@/audio/noteNames';

import { join, melody, silence, siren, vibrato, voice } from '../../support/signals';
import { analyzeSinging, expectWithin } from './helpers';

const sustainOf = (hz, seconds) => analyzeSinging(voice({ hz, seconds })).longestSustainMs;

test.each([
  [110, 0, 5],
  [196, 60, 5.5],
  [330, 150, 4],
  [440, 150, 5.5],
  [880, 150, 7],
])('a 4 s note at %d Hz with ±%d cents of vibrato at %d Hz sustains 4 s', (hz, cents, perSecond) => {
  const note = voice({ hz: vibrato(hz, cents, perSecond), seconds: 4 });
  const { longestSustainMs, summary } = analyzeSinging(join(silence(0.3), note, silence(0.3)));
  expectWithin(longestSustainMs, 4000, 60);
  expectWithin(summary.longestSustain.startMs, 300, 30);
  expectWithin(hzOfMidi(summary.longestSustain.midi), hz, hz / 200);
});

test.each([0, 60, 120])(
  'two notes a semitone apart, with ±%d cents of vibrato, are two sustains',
  (cents) => {
    const step = melody([220, 233.08], 2);
    const swing = vibrato(1, cents);
    const { longestSustainMs, summary } = analyzeSinging(
      voice({ hz: (t) => step(t) * swing(t), seconds: 4 }),
    );
    expectWithin(longestSustainMs, 2000, 150);
    expect([summary.lowestHeld, summary.highestHeld].map(({ midi }) => noteName(midi))).toEqual([
      'A3',
      'A#3',
    ]);
  },
);

test.each([
  ['quick', siren(150, 600, 1)],
  ['slow', siren(220, 440, 4)],
  ['rounded', vibrato(300, 900, 0.25)],
])('a %s siren holds no note', (_, hz) => {
  const { longestSustainMs, summary } = analyzeSinging(voice({ hz, seconds: 5 }));
  expect(longestSustainMs).toBe(0);
  expect(summary).toMatchObject({ longestSustain: null, lowestHeld: null, highestHeld: null });
});

test('a scoop into a note is left out of its sustain', () => {
  expectWithin(
    sustainOf((t) => 262 * 2 ** Math.min(0, t - 0.3), 2.3),
    2040,
    50,
  );
});

test('a note that sags by less than the band is one sustain', () => {
  expectWithin(
    sustainOf((t) => 262 * 2 ** ((-20 * t) / 1200), 4),
    4000,
    60,
  );
});

test.each([
  [0.4, -60],
  [0.6, -80],
  [0.6, 90],
  [2, -95],
])('a %d s note that drifts by %d cents is held from end to end', (seconds, cents) => {
  const hz = (t) => hzOfMidi(64 + (cents / 100) * (t / seconds - 0.5));
  const { notes, summary, longestSustainMs } = analyzeSinging(
    join(silence(0.2), voice({ hz, seconds }), silence(0.2)),
  );
  expect(notes).toMatchObject([summary.longestSustain]);
  expectWithin(notes[0].midi, 64, 0.05);
  expectWithin(longestSustainMs, 1000 * seconds, 30);
});

test('a breath ends a sustain', () => {
  const take = join(voice({ hz: 262, seconds: 1 }), silence(0.15), voice({ hz: 262, seconds: 1.5 }));
  expectWithin(analyzeSinging(take).longestSustainMs, 1500, 40);
});

test('a brief top note is outside the range but is the highest held', () => {
  const notes = [...Array(10).fill(196), 523.25, ...Array(14).fill(220)];
  const { lowNote, highNote, summary } = analyzeSinging(voice({ hz: melody(notes, 0.4), seconds: 10 }));
  expect([lowNote, highNote, noteName(summary.highestHeld.midi)]).toEqual(['G3', 'A3', 'C5']);
});
