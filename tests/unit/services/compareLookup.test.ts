import { frameAt } from '@/analysis';
import { runToEnd } from '@/analysis/steps';
import { lineUp } from '@/services/compare/lineUp';
import { notesAt } from '@/services/compare/lookup';
import { loopAcross, swapTarget } from '@/services/compare/places';

import { compose, perform, withTraces } from '../../support/songs';

/** B is the middle third of A, a tone higher. */
const SONG = compose(48, 1);
const a = withTraces(perform(SONG));
const b = withTraces(perform(SONG.slice(16, 32), { seed: 2, beatMs: 520, semitones: 2 }));
const linedUp = runToEnd(lineUp(a, b));
const middleOf = ({ startMs, endMs }) => (startMs + endMs) / 2;

test('the key is taken out in whole semitones, so that flat and sharp stay', () => {
  const drawn = linedUp.otherPitches[0][frameAt(middleOf(a.notes[20]))];
  expect(drawn).toBeCloseTo(b.notes[4].midi - 2, 4);
});

test('the readout has both takes’ note from either side, and opens on the first that they share', () => {
  expect(notesAt(linedUp, 0, middleOf(a.notes[20]))).toEqual([a.notes[20], b.notes[4]]);
  expect(notesAt(linedUp, 1, middleOf(b.notes[4]))).toEqual([a.notes[20], b.notes[4]]);
  expect(notesAt(linedUp, 0, 0)).toEqual([a.notes[16], b.notes[0]]);
});

test.each([3, 44])(
  'at note %i, which B leaves out, B has no note or loop, and a swap starts it over',
  (index) => {
    const note = a.notes[index];
    const correspondence = { path: linedUp.path, durationsMs: [a, b].map(({ notes }) => notes.at(-1).endMs) };
    expect(notesAt(linedUp, 0, middleOf(note))).toEqual([note, undefined]);
    expect(loopAcross(correspondence, 0, note)).toBeNull();
    expect(swapTarget(correspondence, 0, middleOf(note))).toBe(0);
  },
);
