import { neighbourNotes, noteInReadout, pitchInReadout } from '@/components/studio/reading';
import { describeNote, formatDrift, formatTuning } from '@/components/studio/wording';

const note = (startMs, endMs, midi, vibrato = null) => ({ startMs, endMs, midi, vibrato });
const notes = [
  note(2_100, 3_000, 60),
  note(3_000, 4_000, 62),
  note(4_100, 5_000, 64),
  note(8_000, 9_000, 65),
];
const analysis = {
  notes,
  phrases: [{ startMs: 2_000 }, { startMs: 6_000 }, { startMs: 8_000 }],
  // A glide at 6 s, which holds no note.
  traces: { midi: new Float32Array(1_000).fill(NaN).fill(70.5, 600, 700) },
};

describe('the readout', () => {
  const notesAt = (...timesMs) => timesMs.map((tMs) => noteInReadout(analysis, tMs)?.midi);

  test('starts on the first note, and holds still through each note and the consonant after it', () => {
    expect(notesAt(0, 2_050, 2_100, 2_988)).toEqual([60, 60, 60, 60]);
    expect(notesAt(2_999.9, 3_500, 4_050, 4_100)).toEqual([62, 62, 62, 64]);
  });

  test('rests on a note that was played to its end, though the next one follows at once', () => {
    expect(notesAt(2_999)).toEqual([60]);
  });

  test('gives the passing pitch in a glide, and nothing in a pause or past the end', () => {
    expect(notesAt(5_500, 6_500)).toEqual([undefined, undefined]);
    expect([5_500, 6_500, 11_000].map((tMs) => pitchInReadout(analysis, tMs))).toEqual([
      undefined,
      70.5,
      undefined,
    ]);
  });

  test('starts on the first pitch of a take without notes', () => {
    expect(pitchInReadout({ ...analysis, notes: [], phrases: [{ startMs: 6_015 }] }, 0)).toBe(70.5);
  });

  test.each([
    [0, undefined, 62],
    [3_500, 60, 64],
    [7_000, 64, 65],
    [8_999, 64, undefined],
  ])('steps from %d ms back to %s and on to %s', (tMs, back, on) => {
    const { previous, next } = neighbourNotes(analysis, tMs);
    expect([previous?.midi, next?.midi]).toEqual([back, on]);
  });
});

describe('the wording', () => {
  test('of a note gives its name, tuning, length and any vibrato', () => {
    expect(describeNote(note(0, 1_200, 72.2, { rateHz: 5.84, extentCents: 94.6 }), 'sharps')).toBe(
      'C5 · 20 cents above · 1.2 s · vibrato 5.8 a second, ±95 cents',
    );
    expect(describeNote(note(0, 400, 57.7), 'flats')).toBe('B♭3 · 30 cents below · 0.4 s');
    expect([59.999, 60.01].map(formatTuning)).toEqual(['0 cents', '1 cent above']);
  });

  test.each([
    [-24, -6.2, 'ends 25 cents lower, 6 dB softer'],
    [11, 0.3, 'ends 10 cents higher, just as loud'],
    [-2, 3, 'ends at the same pitch, 3 dB louder'],
    [1, -0.4, 'ends at the same pitch and level'],
  ])('of a drift by %d cents and %d dB', (cents, decibels, words) => {
    expect(formatDrift({ cents, decibels })).toBe(words);
  });
});
