import { Settings } from 'luxon';

import { formatDay, formatTime, formatWeekday, formatWhenSung } from '@/utils/format';

afterEach(() => {
  Settings.defaultZone = 'system';
  jest.restoreAllMocks();
});

test('weekdays are named from Monday, in the user’s language', () => {
  Settings.defaultLocale = 'pt-BR';
  // On an iPhone, Hermes names the parts of a date wrongly.
  jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockReturnValue([]);
  expect([formatWeekday(1, 'long'), formatWeekday(7, 'long'), formatWeekday(7, 'narrow')]).toEqual([
    'segunda-feira',
    'domingo',
    'D',
  ]);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a take reads as its own clock did, from %s',
  (zone) => {
    Settings.defaultLocale = 'en-GB';
    Settings.defaultZone = zone;
    const take = { localDay: '2027-03-10', recordedAt: '2027-03-10T23:45:00+05:30' };
    expect(formatWhenSung(take)).toBe('10 Mar 2027, 23:45');
    expect(formatDay(take.localDay, '2027-04-01')).toMatch(/^Wed,? 10 Mar 2027$/);
    expect(formatTime('18:05')).toBe('18:05');
  },
);
