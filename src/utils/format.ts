import { DateTime } from 'luxon';
import { dayNumber } from './days';

/** 75,300 ms is "1:15". */
export function formatClock(ms: number): string {
  const seconds = Math.floor(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** 75,300 ms is "1:15.3". */
export const formatFineClock = (ms: number): string => `${formatClock(ms)}.${Math.floor(ms / 100) % 10}`;

export const formatSeconds = (ms: number): string => `${(ms / 1000).toFixed(1)} s`;

export const formatDate = (iso: string): string => DateTime.fromISO(iso).toLocaleString(DateTime.DATE_MED);

/** Takes an ISO time or HH:mm. A time keeps the offset it was written with, so it reads as the clock did. */
export const formatTime = (iso: string): string =>
  DateTime.fromISO(iso, { setZone: true }).toLocaleString(DateTime.TIME_SIMPLE);

export const formatLongDay = (day: string): string =>
  DateTime.fromISO(day).toLocaleString({ weekday: 'long', month: 'long', day: 'numeric' });

export function formatDay(day: string, today: string): string {
  const daysAgo = dayNumber(today) - dayNumber(day);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  return DateTime.fromISO(day).toLocaleString(DateTime.DATE_MED_WITH_WEEKDAY);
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
