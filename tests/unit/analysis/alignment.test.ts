import { align, analyze, frameAt, startTogether, timeInOther, warpPitch } from '@/analysis';
import { findCorridor } from '@/analysis/alignment/corridor';
import { runToEnd } from '@/analysis/steps';

import { compose, perform, soundOf } from '../../support/songs';

const lineUp = (a, b) => runToEnd(align(a, b));
const SONG = compose(48, 1);
const OTHER_DAY = { seed: 2, beatMs: 520, leadInMs: 5_000, breathMs: 900, semitones: 2 };

/** The share of the notes `ofA` that start within `toleranceMs` of their own in `ofB`, by the path. */
function shareLanding({ path }, ofA, ofB, toleranceMs = 20) {
  const lands = (note, index) =>
    Math.abs(timeInOther(path, 0, note.startMs) - ofB[index].startMs) <= toleranceMs;
  return ofA.filter(lands).length / ofA.length;
}

/** In either order, the given notes land on each other and the path rises. */
function expectNoteForNote(a, b, { ofA = a.notes, ofB = b.notes, share = 1 } = {}) {
  const [forward, backward] = [lineUp(a, b), lineUp(b, a)];
  expect(shareLanding(forward, ofA, ofB)).toBeGreaterThanOrEqual(share);
  expect(shareLanding(backward, ofB, ofA)).toBeGreaterThanOrEqual(share);
  const { path } = forward;
  expect(path.slice(1).every(([aMs, bMs], at) => aMs > path[at][0] && bMs > path[at][1])).toBe(true);
  return forward;
}

describe('two takes of one melody', () => {
  test.each([
    ['a longer lead-in', { leadInMs: 9_000 }, 0],
    ['half the tempo', { beatMs: 800 }, 0],
    ['long pauses', { breathMs: 4_000 }, 0],
    ['no pauses', { breathMs: 0 }, 0],
    ['another key', { semitones: 2 }, 2],
    ['a key between two others', { semitones: -3.3 }, -3],
    ['another octave', { semitones: -12 }, -12],
    ['a key that sinks', { drift: -2 }, -1],
  ])('line up with %s', (_, manner, semitones) => {
    const alignment = expectNoteForNote(perform(SONG), perform(SONG, { seed: 2, ...manner }));
    expect(alignment.semitones).toBe(semitones);
  });

  test('a long pause stretches neither the note before it nor the attack after it', () => {
    const [a, b] = [perform(SONG), perform(SONG, { breathMs: 6_000 })];
    const { path } = lineUp(a, b);
    expect(timeInOther(path, 0, a.notes[7].endMs)).toBe(b.notes[7].endMs);
    expect(timeInOther(path, 0, a.notes[8].startMs - 50)).toBe(b.notes[8].startMs - 50);
  });

  test('wrong notes keep their places', () => {
    const slips = { 5: 3, 17: -2, 18: -2, 30: 12, 41: 1 };
    const missung = SONG.map((note, index) => ({ ...note, midi: note.midi + (slips[index] ?? 0) }));
    expectNoteForNote(perform(SONG), perform(missung, OTHER_DAY));
  });

  test('a missung ending still meets its own notes', () => {
    const slips = { 45: 4, 46: -3, 47: 3 };
    const missung = SONG.map((note, index) => ({ ...note, midi: note.midi + (slips[index] ?? 0) }));
    expectNoteForNote(perform(SONG), perform(missung, OTHER_DAY));
  });

  test.each([0, 13, 32])('a passage is found from note %i on', (first) => {
    const whole = perform(SONG);
    const passage = perform(SONG.slice(first, first + 16), OTHER_DAY);
    expectNoteForNote(whole, passage, { ofA: whole.notes.slice(first, first + 16) });
  });

  test('an arpeggio of seven notes is enough', () => {
    const arpeggio = [60, 64, 67, 72, 67, 64, 60].map((midi) => ({ midi, beats: 1, endsPhrase: false }));
    expectNoteForNote(perform(arpeggio), perform(arpeggio, OTHER_DAY));
  });

  test('legato singing with vibrato lines up from its sound', () => {
    const takes = [perform(SONG.slice(0, 24)), perform(SONG.slice(0, 24), OTHER_DAY)];
    const alignment = lineUp(...takes.map((take) => analyze(soundOf(take))));
    expect(shareLanding(alignment, takes[0].notes, takes[1].notes, 100)).toBe(1);
    expect(alignment.semitones).toBe(2);
  });

  test('each phrase of A is paired with the same notes of B, wherever B breathes', () => {
    const [breathing, unbroken] = [perform(SONG, OTHER_DAY), perform(SONG.slice(8, 32), { breathMs: 0 })];
    const onePhrase = [{ startMs: 500, endMs: unbroken.notes.at(-1).endMs }];
    const { phrases } = lineUp(breathing, { ...unbroken, phrases: onePhrase });
    expect(phrases).toEqual(unbroken.phrases.map((phrase, index) => [breathing.phrases[1 + index], phrase]));
  });
});

describe('long takes', () => {
  const [verse, chorus, bridge] = [compose(96, 2), compose(64, 3), compose(48, 4)];
  const ballad = [verse, chorus, verse, chorus, bridge, verse, chorus, chorus].flat();
  /** About 20 minutes. */
  const recital = compose(2_400, 5);

  test('each repeat of a verse meets its own', () => {
    expectNoteForNote(perform(ballad), perform(ballad, OTHER_DAY));
  });

  test('the rest lines up when one take leaves out the bridge', () => {
    const whole = perform(ballad);
    const kept = (_, index) => !bridge.includes(ballad[index]);
    expectNoteForNote(whole, perform(ballad.filter(kept), OTHER_DAY), {
      ofA: whole.notes.filter(kept),
      share: 0.99,
    });
  });

  test.each([0, 1])('an exercise that climbs by %i a round lines up round for round', (step) => {
    const rounds = Array.from({ length: 30 }, (_, round) =>
      compose(8, 6).map((note) => ({ ...note, midi: note.midi + step * Math.min(round, 30 - round) })),
    ).flat();
    expectNoteForNote(perform(rounds), perform(rounds, OTHER_DAY));
  });

  test('notes that only one analysis found do not lose the way', () => {
    const [a, b] = [perform(ballad), perform(ballad, OTHER_DAY)];
    const without = (notes, ...gaps) => notes.filter((_, index) => gaps.every((gap) => index % gap !== 3));
    expectNoteForNote(
      { ...a, notes: without(a.notes, 11) },
      { ...b, notes: without(b.notes, 5) },
      { ofA: without(a.notes, 5, 11), ofB: without(b.notes, 5, 11), share: 0.97 },
    );
  });

  test.each([16, 150])('a passage of %i notes is found in 20 minutes', (count) => {
    const whole = perform(recital);
    const passage = perform(recital.slice(1_700, 1_700 + count), OTHER_DAY);
    expectNoteForNote(whole, passage, { ofA: whole.notes.slice(1_700, 1_700 + count) });
  });

  test('twice the length means twice the pairs of notes to try, not four times', () => {
    const pairsTried = (count) => {
      const [a, b] = [{}, OTHER_DAY].map((manner) => perform(recital.slice(0, count), manner).notes);
      const corridor = runToEnd(findCorridor(a, b));
      return a.reduce((sum, _, index) => sum + corridor(index).length, 0);
    };
    expect(pairsTried(2_400) / pairsTried(1_200)).toBeCloseTo(2, 1);
  });
});

test.each([
  [0, 0],
  [0, 48],
  [2, 2],
  [16, 48],
  [48, 48],
  [16, 1_200],
  [600, 600],
])('other melodies of %i and %i notes do not match', (first, second) => {
  for (const seed of [11, 12, 13])
    expect(lineUp(perform(compose(first, seed)), perform(compose(second, seed + 10), OTHER_DAY))).toBeNull();
});

describe('along a path', () => {
  /** B holds a note twice as long, and then sings ten seconds that A leaves out. */
  const path = [
    [1_000, 5_000],
    [2_000, 7_000],
    [2_500, 17_000],
    [3_500, 18_000],
  ];

  test('time stretches between its points, and runs on unstretched beyond them', () => {
    expect([0, 1_500, 4_000].map((tMs) => timeInOther(path, 0, tMs))).toEqual([4_000, 6_000, 18_500]);
    expect(timeInOther(path, 1, 6_000)).toBe(1_500);
  });

  test('a start together shortens the longer wait', () => {
    expect(startTogether(path, 1, 0)).toEqual([0, 4_000]);
    expect(startTogether(path, 0, 2_250)).toEqual([2_250, 16_750]);
    expect(startTogether(path, 0, 4_000)).toEqual([4_000, 18_500]);
  });

  test('a trace stretches over a held note, but not over what its take leaves out', () => {
    const pitches = [
      new Float32Array(400).fill(60),
      new Float32Array(2_000).fill(62).fill(64, frameAt(6_000)),
    ];
    const warpedAt = (onto, times, onsets = [path[0], path[2]]) => {
      const notes = onsets.map((onset) => onset.map((startMs) => ({ startMs })));
      const warped = runToEnd(warpPitch({ path, notes }, pitches, onto));
      return times.map((tMs) => warped[frameAt(tMs)]);
    };
    expect(warpedAt(0, [1_480, 1_520])).toEqual([62, 64]);
    expect(warpedAt(1, [2_000, 6_000, 12_000, 17_500])).toEqual([NaN, 60, NaN, 60]);
    expect(warpedAt(1, [12_000], path)).toEqual([60]);
  });
});
