import type { HeldNote, Span } from '@/analysis';
import { noteName } from '@/audio/noteNames';
import { formatFineClock, formatSeconds } from '@/utils/format';

/** Rounded, with a true minus sign. */
export const formatWhole = (value: number): string => String(Math.round(value)).replace('-', '−');

export const formatLevel = (dbfs: number): string => `${formatWhole(dbfs)} dBFS`;

/** The distance from the nearest note, such as "+12 cents". */
export function formatCents(midi: number): string {
  const cents = Math.round(100 * (midi - Math.round(midi)));
  return `${cents > 0 ? '+' : ''}${formatWhole(cents)} ${Math.abs(cents) === 1 ? 'cent' : 'cents'}`;
}

/** "A2–E4", or one name when both ends are the same note. */
export function formatNoteSpan({ lowMidi, highMidi }: { lowMidi: number; highMidi: number }): string {
  const [low, high] = [noteName(lowMidi), noteName(highMidi)];
  return low === high ? low : `${low}–${high}`;
}

export const formatTimes = ({ startMs, endMs }: Span): string =>
  `${formatFineClock(startMs)}–${formatFineClock(endMs)}`;

export const formatLength = ({ startMs, endMs }: Span): string => formatSeconds(endMs - startMs);

export const formatHeld = (note: HeldNote): string => `${formatLength(note)} on ${noteName(note.midi)}`;
