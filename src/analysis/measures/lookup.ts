import type { Span, SungNote } from '@/analysis/types';
import { firstWhere } from '@/utils/numbers';

/** About as long as a consonant or a quick breath. */
const BETWEEN_NOTES_MS = 250;

/** Of spans in order, the index of the last one that has started by `tMs`, or −1. */
export const lastStarted = (spans: Span[], tMs: number): number =>
  firstWhere(spans.length, (index) => spans[index].startMs > tMs) - 1;

/** The note being sung. It lasts through a short gap after it, so that a readout doesn't flicker. */
export function noteAt(notes: SungNote[], tMs: number): SungNote | undefined {
  const note: SungNote | undefined = notes[lastStarted(notes, tMs)];
  return note && tMs <= note.endMs + BETWEEN_NOTES_MS ? note : undefined;
}
