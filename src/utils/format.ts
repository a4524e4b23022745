import { DateTime, type DateTimeFormatOptions } from 'luxon';
import { dayNumber } from './days';

/** 75,300 ms is "1:15". */
export function formatClock(ms: number): string {
  const seconds = Math.floor(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** 75,300 ms is "1:15.3". */
export const formatFineClock = (ms: number): string => `${formatClock(ms)}.${Math.floor(ms / 100) % 10}`;

export const formatSeconds = (ms: number): string => `${(ms / 1000).toFixed(1)} s`;

/**
 * Writes what the clock read, in the user's locale. It goes by way of UTC, because a cached formatter keeps
 * its time zone after the phone has left it, and Hermes knows no zones by offset.
 */
const written = (at: DateTime, style: DateTimeFormatOptions): string =>
  at.setZone('utc', { keepLocalTime: true }).toLocaleString({ ...style, timeZone: 'UTC' });

export const formatDate = (iso: string): string => written(DateTime.fromISO(iso), DateTime.DATE_MED);

/** Takes an ISO time or HH:mm. A time keeps the offset it was written with, so it reads as the clock did. */
export const formatTime = (iso: string): string =>
  written(DateTime.fromISO(iso, { setZone: true }), DateTime.TIME_SIMPLE);

export const formatLongDay = (day: string): string =>
  written(DateTime.fromISO(day), { weekday: 'long', month: 'long', day: 'numeric' });

/** 1 is Monday, as the first day of 2024 was. Luxon's own list needs `formatToParts`, which iOS gets wrong. */
export const formatWeekday = (weekday: number, length: 'long' | 'narrow'): string =>
  written(DateTime.utc(2024, 1, weekday), { weekday: length });

export function formatDay(day: string, today: string): string {
  const daysAgo = dayNumber(today) - dayNumber(day);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  return written(DateTime.fromISO(day), DateTime.DATE_MED_WITH_WEEKDAY);
}

export const formatWhenSung = (take: { localDay: string; recordedAt: string }): string =>
  `${formatDate(take.localDay)}, ${formatTime(take.recordedAt)}`;

export function formatBytes(bytes: number): string {
  if (bytes >= 1e9) return `${(bytes / 1e9).toFixed(2)} GB`;
  return bytes >= 1e6 ? `${(bytes / 1e6).toFixed(1)} MB` : `${Math.ceil(bytes / 1e3)} KB`;
}

export const countOf = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

export function formatSubscription(active: { expiresAt: string | null } | null): string {
  if (!active) return 'Not subscribed';
  return active.expiresAt ? `Active until ${formatDate(active.expiresAt)}` : 'Active';
}
