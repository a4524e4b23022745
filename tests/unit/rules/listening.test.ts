import { leadInTo, loopStepMs, nextSpeed, skipTarget, withEndAt } from '@/rules/listening';

const LOOP = { startMs: 10_000, endMs: 18_000 };

test('the speeds come round', () => {
  expect([nextSpeed(1), nextSpeed(0.75), nextSpeed(0.5)]).toEqual([0.75, 0.5, 1]);
});

test.each([
  ['startMs', 12_345.6, { startMs: 12_345, endMs: 18_000 }],
  ['startMs', -400, { startMs: 0, endMs: 18_000 }],
  ['startMs', 19_000, { startMs: 17_500, endMs: 18_000 }],
  ['endMs', 2_000, { startMs: 10_000, endMs: 10_500 }],
  ['endMs', 25_000, { startMs: 10_000, endMs: 20_000 }],
] as const)('%s moved to %d stays in the take and clear of the other end', (end, tMs, moved) => {
  expect(withEndAt(LOOP, end, tMs, 20_000)).toEqual(moved);
});

test('a screen reader’s steps get finer as the loop closes in', () => {
  const steps = [1_200_000, 60_000, 12_000, 3_000].map((endMs) => loopStepMs({ startMs: 0, endMs }));
  expect(steps).toEqual([30_000, 5_000, 1_000, 100]);
});

test('a skip past either end of a loop starts it over', () => {
  const targets = [skipTarget(11_000, 1, LOOP), skipTarget(11_000, -1, LOOP), skipTarget(14_000, 1, LOOP)];
  expect(targets).toEqual([16_000, 10_000, 10_000]);
  expect(skipTarget(14_000, 1, null)).toBe(19_000);
});

test('a mark plays from 2 s before it, within the take and the loop that holds it', () => {
  const starts = [leadInTo(11_000, null), leadInTo(500, null), leadInTo(11_000, LOOP), leadInTo(9_000, LOOP)];
  expect(starts).toEqual([9_000, 0, 10_000, 7_000]);
});
