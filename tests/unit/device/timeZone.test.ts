import { IANAZone } from 'luxon';

import { CurrentZone } from '@/device/system/timeZone';

const { DateTimeFormat } = Intl;
const HOUR_MS = 3_600_000;

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

test.each(['America/New_York', 'America/Havana', 'America/St_Johns', 'Pacific/Chatham', 'UTC'])(
  'on arriving in %s, every hour around a change of the clocks has its offset',
  (timeZone) => {
    const hours = Array.from(
      { length: 72 },
      (_, hour) => Date.parse('2027-03-13T00:00:59.999Z') + hour * HOUR_MS,
    );
    const expected = hours.map((atMs) => IANAZone.create(timeZone).offset(atMs));
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation((locale, options) => new DateTimeFormat(locale, { timeZone, ...options }));
    jest.advanceTimersByTime(1_000);
    expect(hours.map((atMs) => new CurrentZone().offset(atMs))).toEqual(expected);
  },
);
