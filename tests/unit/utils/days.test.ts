import { Settings } from 'luxon';

import { localDayOf, msUntilTomorrow, weekOf } from '@/utils/days';

afterAll(() => void (Settings.defaultZone = 'system'));

test.each([
  ['America/New_York', '2027-03-14T00:00-05:00', 23],
  ['America/New_York', '2027-11-07T00:00-04:00', 25],
  ['Asia/Kolkata', '2027-12-31T00:00+05:30', 24],
  // The next day has no midnight, and begins at 01:00.
  ['America/Havana', '2027-03-13T00:00-05:00', 24],
])('in %s the day from %s ends after %d hours', (zone, midnight, hours) => {
  Settings.defaultZone = zone;
  const [start, lengthMs] = [Date.parse(midnight), hours * 3_600_000];
  expect(msUntilTomorrow(new Date(start))).toBe(lengthMs);
  expect(localDayOf(new Date(start + lengthMs - 1))).toBe(midnight.slice(0, 10));
  expect(localDayOf(new Date(start + lengthMs))).not.toBe(midnight.slice(0, 10));
});

test('a week runs from Monday to Sunday', () => {
  expect(weekOf('2028-01-02').map((day) => day.slice(5))).toEqual([
    '12-27',
    '12-28',
    '12-29',
    '12-30',
    '12-31',
    '01-01',
    '01-02',
  ]);
});
