import { DateTime } from 'luxon';

/** A day is a local calendar date, YYYY-MM-DD. */

export const DAY_MS = 86_400_000;

export const localDayOf = (at: Date): string => DateTime.fromJSDate(at).toISODate()!;

/** Days since 1970. Counted in UTC, where no day has 23 or 25 hours. */
export const dayNumber = (day: string): number => Date.parse(day) / DAY_MS;

/** Monday to Sunday. */
export function weekOf(day: string): string[] {
  const monday = DateTime.fromISO(day).startOf('week');
  return Array.from({ length: 7 }, (_, days) => monday.plus({ days }).toISODate()!);
}

export const msUntilTomorrow = (at: Date): number =>
  DateTime.fromJSDate(at).endOf('day').toMillis() + 1 - at.getTime();
