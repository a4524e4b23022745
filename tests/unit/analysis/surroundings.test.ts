import { analyze } from '@/analysis';
import { hzOfMidi } from '@/audio/noteNames';

import { backingTrack, inRoom, legato, motor, piano, vowel, VOWELS } from '../../support/scenes';
import { join, melody, mix, noise, silence, TIMBRES, vibrato, voice } from '../../support/signals';
import { analyzeSinging, between, expectWithin, recorded, sungHz } from './helpers';

/** 1.5 s from `low` up a fourth. */
const phrase = (low, options) =>
  vowel({ hz: legato([low, low + 2, low + 5], 0.5, { cents: 25 }), seconds: 1.5, ...options });

function expectSinging(samples, range, phraseTimesMs, toleranceMs = 60) {
  const { lowNote, highNote, phrases } = analyzeSinging(samples);
  expect(`${lowNote}–${highNote}`).toBe(range);
  const times = phrases.flatMap(({ startMs, endMs }) => [startMs, endMs]);
  expect(times).toHaveLength(phraseTimesMs.length);
  times.forEach((tMs, i) => expectWithin(tMs, phraseTimesMs[i], toleranceMs));
}

describe.each([
  ['a faint fan', { hz: 240, dbfs: -64 }],
  ['a fan', { hz: 173, dbfs: -45 }],
  ['a fan that drifts', { hz: vibrato(310, 6, 0.2), dbfs: -48 }],
  ['a whine', { hz: 830, dbfs: -50, harmonics: [1] }],
  ['a fridge', { hz: 100, dbfs: -42, harmonics: [1, 0.7, 0.5, 0.2] }],
  ['a compressor', { hz: 87, dbfs: -40, harmonics: [1, 0.3] }],
  ['a buzz', { hz: 60, dbfs: -42, harmonics: TIMBRES.bright }],
])('%s', (_, machine) => {
  test.each([-90, machine.dbfs - 3])('alone, with hiss at %d dBFS, is no clear singing', (dbfs) => {
    expect(analyze(mix(motor({ ...machine, seconds: 4 }), noise({ seconds: 4, dbfs }))).status).toBe(
      'failed',
    );
  });

  test('that switches on during a take is no clear singing', () => {
    expect(analyze(join(noise({ seconds: 2, dbfs: -75 }), motor({ ...machine, seconds: 7 }))).status).toBe(
      'failed',
    );
  });

  test('stays out of the singing that it runs around', () => {
    expectSinging(
      mix(motor({ ...machine, seconds: 5 }), join(silence(2), phrase(48))),
      'C3–F3',
      [2000, 3500],
    );
  });
});

const warmUp = (dbfs, secondsEach = 0.4) =>
  voice({
    hz: melody([48, 52, 55, 72].map(hzOfMidi), secondsEach),
    seconds: 1.2,
    harmonics: [1, 0.5, 0.3, 0.15, 0.08],
    dbfs,
  });

test.each([
  ['a low piano note', piano([39], { seconds: 1.2, dbfs: -42 })],
  ['a high piano note', piano([79], { seconds: 1.2, dbfs: -30 })],
  ['a piano note as loud as the voice', piano([58], { seconds: 1.2, dbfs: -22 })],
  ['a piano chord', piano([48, 52, 55], { seconds: 1.2, dbfs: -32 })],
  ['soft warm-up tones', warmUp(-38)],
  ['quick warm-up tones', warmUp(-30, 0.24)],
  ['warm-up tones louder than the voice', warmUp(-14)],
])('%s before each phrase is left out', (_, cue) => {
  const take = recorded(join(cue, silence(0.4), phrase(58), silence(0.4), cue, phrase(58)));
  expectSinging(take, 'A#3–D#4', [2100, 3600, 5200, 6700]);
});

describe.each([
  [50, 'D3–G3', 'ah'],
  [57, 'A3–D4', 'oo'],
  [67, 'G4–C5', 'eh'],
])('two phrases from MIDI note %d', (low, range, sound) => {
  const line = phrase(low, { formants: VOWELS[sound] });
  const dry = recorded(join(silence(0.5), line, silence(0.5), line, silence(1)));

  test.each([20, 10])('are all that is traced over a backing track %d dB under them', (under) => {
    expectSinging(mix(dry, backingTrack({ seconds: 6, dbfs: -22 - under })), range, [1000, 2500, 3000, 4500]);
  });

  test.each([
    [0.3, 8],
    [0.6, 0],
    [0.9, 5],
  ])('end when the voice does in a room with %d s of echo', (decaySeconds, directDb) => {
    expectSinging(inRoom(dry, { decaySeconds, directDb }), range, [1000, 2500, 3000, 4500], 200);
  });
});

describe('still singing:', () => {
  test.each([0, 4])('a straight note at −52 dBFS that wavers by ±%d cents', (cents) => {
    expectSinging(recorded(vowel({ hz: vibrato(220, cents), seconds: 6, dbfs: -52 })), 'A3–A3', [500, 6500]);
  });

  test.each([-12, -32])('a sine at %d dBFS that fills the take', (dbfs) => {
    expectSinging(voice({ hz: 440, seconds: 6, harmonics: [1], dbfs }), 'A4–A4', [0, 6000]);
  });

  test('a phrase 25 dB under a loud one, and an octave lower', () => {
    const take = join(phrase(62, { dbfs: -15 }), silence(0.5), phrase(50, { dbfs: -40 }));
    expectSinging(recorded(take), 'D3–G4', [500, 2000, 2500, 4000]);
  });

  test('a note that fades by 30 dB', () => {
    const note = vowel({ hz: vibrato(262, 30), seconds: 2 }).map((sample, i) => sample * 10 ** (-i / 21_333));
    expectSinging(recorded(note), 'C4–C4', [500, 2500]);
  });

  test('a staccato note far above the rest', () => {
    const top = vowel({ hz: vibrato(784, 20), seconds: 0.15 });
    expectSinging(recorded(join(phrase(60), silence(0.5), top)), 'C4–G5', [500, 2000, 2500, 2650]);
  });
});

test.each([
  [0.05, -22],
  [0.1, -45],
  [0.2, -38],
])('a lone squeak of %d s at %d dBFS is a gap', (seconds, dbfs) => {
  const squeak = voice({ hz: vibrato(1040, 30), seconds, harmonics: [1], dbfs });
  const { phrases, pitchTrace } = analyzeSinging(recorded(join(phrase(57), silence(0.6), squeak)));
  expect(phrases).toHaveLength(1);
  expect(sungHz(between(pitchTrace, 2100, 4000))).toEqual([]);
});
