import { hzOfMidi, noteName } from '@/audio/noteNames';

import { inRoom, legato, vowel, VOWELS } from '../../support/scenes';
import { join, mix, noise, silence, TIMBRES, vibrato, voice } from '../../support/signals';
import { analyzeSinging, between, recorded, sungHz, worstCents } from './helpers';

const sung = (notes, seconds, options, style) =>
  recorded(vowel({ hz: legato(notes, seconds, style), seconds: notes.length * seconds, ...options }));

describe.each(Object.entries(VOWELS))('on "%s"', (_, formants) => {
  test.each([45, 53, 59, 62, 65, 70])('octave leaps from MIDI note %d are followed', (low) => {
    const line = [low, low + 12, low, low + 12, low];
    const { pitchTrace, longestSustainMs } = analyzeSinging(sung(line, 0.4, { formants }));
    line.forEach((note, i) => {
      const held = between(pitchTrace, 590 + 400 * i, 870 + 400 * i);
      expect(worstCents(held, () => hzOfMidi(note))).toBeLessThan(25);
    });
    expect(longestSustainMs).toBeLessThan(460);
  });

  test.each([
    [36, 35],
    [33, 31],
  ])('MIDI notes %d and %d, under the range, are gaps', (...tooLow) => {
    const { lowNote, highNote, pitchTrace } = analyzeSinging(
      sung([43, 40, 38, ...tooLow], 0.5, { formants }),
    );
    expect([lowNote, highNote]).toEqual(['D2', 'G2']);
    expect(sungHz(between(pitchTrace, 2100, 3500))).toEqual([]);
  });

  test.each([
    [40, 130, 7.5],
    [44, 110, 6.5],
    [48, 150, 5.8],
  ])(
    'a bass on MIDI note %d with ±%d cents of vibrato is not read at a formant',
    (note, cents, perSecond) => {
      const hz = vibrato(hzOfMidi(note), cents, perSecond);
      const { pitchTrace } = analyzeSinging(recorded(vowel({ hz, seconds: 1, formants })));
      expect(worstCents(between(pitchTrace, 560, 1440), (t) => hz(t - 0.5))).toBeLessThan(150);
    },
  );

  test('a bass in a room has no spikes', () => {
    const dry = sung([48, 43, 41, 45], 0.5, { formants }, { cents: 60 });
    const { pitchTrace } = analyzeSinging(inRoom(dry, { decaySeconds: 0.5, directDb: 5 }));
    expect(Math.max(...sungHz(pitchTrace))).toBeLessThan(hzOfMidi(50));
  });

  test.each([3, 4])('a soft low note with a wide vibrato is not read at a formant in room %d', (seed) => {
    const swelling = sung([48, 60, 65], 1.2, { formants }, { cents: 110 }).map(
      (sample, i) => sample * 10 ** (i / 100_000),
    );
    const { pitchTrace } = analyzeSinging(inRoom(swelling, { decaySeconds: 0.5, directDb: 3, seed }));
    const low = sungHz(between(pitchTrace, 600, 1600));
    expect(low.length).toBeGreaterThan(80);
    expect(Math.max(...low)).toBeLessThan(hzOfMidi(51));
  });

  test.each([
    [50, 74],
    [69, 52],
  ])('among notes near MIDI %d, a single %d is kept', (usual, far) => {
    const line = [usual, usual + 2, usual, usual - 2, far, usual];
    const { notes } = analyzeSinging(sung(line, 0.4, { formants }));
    expect(notes.map(({ midi }) => Math.round(midi))).toEqual(line);
  });
});

test('a soprano keeps her octave when a room cancels her fundamental for a moment', () => {
  const hz = vibrato(hzOfMidi(71), 60);
  const cancelled = (sample, i) => (Math.abs(i / 16_000 - 0.15) < 0.035 ? 0 : sample);
  const { notes } = analyzeSinging(
    recorded(
      [
        voice({ hz, seconds: 1, harmonics: [1, 0, 0.2], dbfs: -28 }).map(cancelled),
        voice({ hz, seconds: 1, harmonics: [0, 1, 0, 0.2], dbfs: -22 }),
        noise({ seconds: 1, dbfs: -34, darkness: 0.95 }),
      ].reduce(mix),
    ),
  );
  expect(notes.map(({ midi }) => noteName(midi))).toEqual(['B4']);
});

test('over a rumble, a low note with a strong third harmonic is not the top note', () => {
  const line = join(
    voice({ hz: legato([69, 71, 69, 64], 0.5), seconds: 2 }),
    silence(0.2),
    voice({ hz: legato([60], 1), seconds: 0.7, harmonics: [0.35, 0.1, 1], dbfs: -25 }),
  );
  const { summary } = analyzeSinging(mix(recorded(line), noise({ seconds: 3.9, dbfs: -42, darkness: 0.95 })));
  expect([summary.lowestHeld.midi, summary.highestHeld.midi].map(noteName)).toEqual(['C4', 'B4']);
});

test('a rough voice that doubles its period for a whole note keeps its octave', () => {
  const line = voice({ hz: legato([55, 57, 59, 57], 0.6, { cents: 0 }), seconds: 2.4 });
  const subharmonic = voice({ hz: 110, seconds: 0.6, harmonics: TIMBRES.hollow, dbfs: -33 });
  const { summary } = analyzeSinging(recorded(mix(line, join(silence(1.8), subharmonic))));
  expect(noteName(summary.lowestHeld.midi)).toBe('G3');
});
