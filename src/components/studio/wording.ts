import type { Drift, HeldNote, Span, SungNote } from '@/analysis';
import { type Spelling, spellNote } from '@/audio/noteNames';
import { countOf, formatFineClock, formatSeconds } from '@/utils/format';

/** Rounded, with a true minus sign. */
export const formatWhole = (value: number): string => String(Math.round(value)).replace('-', '−');

export const formatLevel = (dbfs: number): string => `${formatWhole(dbfs)} dBFS`;

export const formatTimes = ({ startMs, endMs }: Span): string =>
  `${formatFineClock(startMs)}–${formatFineClock(endMs)}`;

export const formatLength = ({ startMs, endMs }: Span): string => formatSeconds(endMs - startMs);

export const formatHeld = (note: HeldNote, spelling: Spelling): string =>
  `${formatLength(note)} on ${spellNote(note.midi, spelling)}`;

/** The distance from the nearest note, such as "20 cents above". */
export function formatTuning(midi: number): string {
  const cents = Math.round(100 * (midi - Math.round(midi)));
  const distance = countOf(Math.abs(cents), 'cent');
  return cents === 0 ? distance : `${distance} ${cents > 0 ? 'above' : 'below'}`;
}

/** A note's name; its tuning and length; and its vibrato, if it has one. */
export function noteWords(note: SungNote, spelling: Spelling): string[] {
  const { midi, vibrato } = note;
  const words = [spellNote(midi, spelling), `${formatTuning(midi)} · ${formatLength(note)}`];
  if (!vibrato) return words;
  return [
    ...words,
    `vibrato ${vibrato.rateHz.toFixed(1)} a second, ±${Math.round(vibrato.extentCents)} cents`,
  ];
}

/** "C5 · 20 cents above · 1.2 s · vibrato 5.8 a second, ±95 cents" */
export const describeNote = (note: SungNote, spelling: Spelling): string =>
  noteWords(note, spelling).join(' · ');

/** A drift is measured no finer than this. */
const DRIFT_STEP_CENTS = 5;

/** "ends 25 cents lower, 6 dB softer" */
export function formatDrift(drift: Drift): string {
  const cents = DRIFT_STEP_CENTS * Math.round(drift.cents / DRIFT_STEP_CENTS);
  const decibels = Math.round(drift.decibels);
  if (cents === 0 && decibels === 0) return 'ends at the same pitch and level';
  const pitch = cents ? `${Math.abs(cents)} cents ${cents > 0 ? 'higher' : 'lower'}` : 'at the same pitch';
  const level = decibels ? `${Math.abs(decibels)} dB ${decibels > 0 ? 'louder' : 'softer'}` : 'just as loud';
  return `ends ${pitch}, ${level}`;
}
