import { MIN_FREE_BYTES } from '@/constants/limits';

/** Left for the database and the system when a take is stopped for space. */
const RESERVE_BYTES = 15_000_000;
/** At 48 kHz, the highest rate that a device gives. */
const BYTES_PER_MS = 96;

export const canStartTake = (freeBytes: number): boolean => freeBytes >= MIN_FREE_BYTES;

/** Joining copies each segment after the first and then deletes it, so the longest must fit once more. */
export const canContinueTake = (freeBytes: number, segmentsMs: number[]): boolean =>
  freeBytes >= RESERVE_BYTES + BYTES_PER_MS * Math.max(0, ...segmentsMs.slice(1));
