import { spellingOf } from '@/analysis';
import { noteName, spellNote, spellSpan } from '@/audio/noteNames';

const sung = (tonic, intervals) =>
  intervals.map((interval, i) => ({ startMs: 500 * i, endMs: 500 * i + 450, midi: tonic + interval }));

const MAJOR_TUNES = [
  [0, 2, 4, 5, 7, 9, 11, 12],
  [0, 2, 4, 5, 7, 5, 4, 2, 0],
  [0, 4, 7, 12, 7, 4, 0],
  [0, 0, 7, 7, 9, 9, 7, 5, 5, 4, 4, 2, 2, 0],
  [-5, -5, -3, -5, 0, -1, -5, -5, -3, -5, 2, 0, -5, -5, 7, 4, 0, -1, -3, 5, 5, 4, 0, 2, 0],
];
const MINOR_TUNES = [
  [0, 2, 3, 5, 7, 8, 10, 12],
  [0, 2, 3, 5, 7, 8, 11, 12],
  [0, 3, 7, 12, 7, 3, 0],
];

describe.each([0, -40, 40])('sung %d cents out', (cents) => {
  test.each([
    ['F major', 'flats', 65, MAJOR_TUNES],
    ['B♭ major', 'flats', 58, MAJOR_TUNES],
    ['E♭ major', 'flats', 51, MAJOR_TUNES],
    ['A♭ major', 'flats', 56, MAJOR_TUNES],
    ['D♭ major', 'flats', 61, MAJOR_TUNES],
    ['G major', 'sharps', 55, MAJOR_TUNES],
    ['D major', 'sharps', 62, MAJOR_TUNES],
    ['A major', 'sharps', 57, MAJOR_TUNES],
    ['E major', 'sharps', 64, MAJOR_TUNES],
    ['B major', 'sharps', 59, MAJOR_TUNES],
    ['D minor', 'flats', 62, MINOR_TUNES],
    ['G minor', 'flats', 55, MINOR_TUNES],
    ['C minor', 'flats', 60, MINOR_TUNES],
    ['E minor', 'sharps', 64, MINOR_TUNES],
    ['B minor', 'sharps', 59, MINOR_TUNES],
    ['C♯ minor', 'sharps', 61, MINOR_TUNES],
  ])('%s has %s', (_, spelling, tonic, tunes) => {
    // Each note is also 20 cents off by itself, which takes some nearer to the wrong semitone.
    const unsteady = tunes.map((tune) => tune.map((interval, i) => interval + (i % 2 ? 0.2 : -0.2)));
    expect(unsteady.map((tune) => spellingOf(sung(tonic + cents / 100, tune)))).toEqual(
      tunes.map(() => spelling),
    );
  });
});

test('a take with no notes has sharps', () => {
  expect(spellingOf([])).toBe('sharps');
});

test('a note is spelled for the screen, and in ASCII for the command', () => {
  expect([spellNote(58.3, 'flats'), spellNote(57.7, 'sharps'), noteName(58)]).toEqual(['B♭3', 'A♯3', 'A#3']);
  expect([59.4, 59.6].map((midi) => spellNote(midi, 'flats'))).toEqual(['B3', 'C4']);
});

test('a span has one name when both ends are the same note', () => {
  expect(spellSpan({ lowMidi: 46, highMidi: 63 }, 'flats')).toBe('B♭2–E♭4');
  expect(spellSpan({ lowMidi: 65.6, highMidi: 66.4 }, 'sharps')).toBe('F♯4');
});
