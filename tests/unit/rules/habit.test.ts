import * as fc from 'fast-check';

import { MILESTONES, milestonesReached } from '@/rules/milestones';
import { currentStreak, longestStreak } from '@/rules/streak';

const dayAt = (offset: number) => new Date(Date.UTC(2027, 11, 20 + offset)).toISOString().slice(0, 10);

test('streaks agree with counting day by day, in whatever order the days were stored', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { maxLength: 90, size: 'max' }), (sang) => {
      let [run, runYesterday, longest] = [0, 0, 0];
      for (const didSing of sang) {
        [runYesterday, run] = [run, didSing ? run + 1 : 0];
        longest = Math.max(longest, run);
      }
      const days = sang.flatMap((didSing, offset) => (didSing ? [dayAt(offset)] : [])).reverse();
      expect([currentStreak(days, dayAt(sang.length - 1)), longestStreak(days)]).toEqual([
        run || runYesterday,
        longest,
      ]);
    }),
    { seed: 1 },
  );
});

test('a day far in the future, from a wrong clock, is no current streak', () => {
  expect(currentStreak(['2027-05-01', '2031-01-01'], '2027-05-09')).toBe(0);
});

test('days to come count only as far as a flight west explains them', () => {
  const streakOf = (...offsets: number[]) => currentStreak(offsets.map(dayAt), dayAt(0));
  expect([streakOf(0, 1), streakOf(-1, 0, 1, 2, 3), streakOf(1, 2, 3)]).toEqual([2, 2, 0]);
});

test.each(MILESTONES)('$title is reached at its target and no sooner', ({ code, counts, target }) => {
  expect(milestonesReached({ [counts]: target })).toContain(code);
  expect(milestonesReached({ [counts]: target - 1 })).not.toContain(code);
});
