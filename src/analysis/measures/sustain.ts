import { frameAt, HOP_MS } from '@/analysis/framing';
import { type Run, spanOf } from '@/analysis/runs';
import type { Steps } from '@/analysis/steps';
import type { HeldNote, SungNote } from '@/analysis/types';
import { inSlicesOf } from './frames';

/** ±50 cents. */
const BAND = 0.5;
const MIN_HELD_MS = 300;
/** The pitch is averaged over a cycle of the note's vibrato, or else of a quick one. */
const QUICK_VIBRATO_HZ = 8;

/**
 * The longest stretch of a note whose averaged pitch stays within the band. Near the note's ends the window
 * stops sliding instead of shrinking, since part of a cycle would not average out.
 */
function* longestInBand(midi: Float32Array, note: SungNote): Steps<Run> {
  const run = { from: frameAt(note.startMs), to: frameAt(note.endMs) };
  const width = Math.round(1000 / HOP_MS / (note.vibrato?.rateHz ?? QUICK_VIBRATO_HZ));
  const low = (note.midi - BAND) * width;
  const high = (note.midi + BAND) * width;
  let end = run.from;
  let sum = 0;
  while (end < run.from + width) sum += midi[end++];

  let longest = { from: run.from, to: run.from };
  let start = run.from;
  const leaveAt = (frame: number): void => {
    if (frame - start > longest.to - longest.from) longest = { from: start, to: frame };
    start = frame + 1;
  };
  yield* inSlicesOf(run, (from, to) => {
    for (let frame = from; frame < to; frame++) {
      if (end < run.to && 2 * (end - frame) < width) sum += midi[end] - midi[end++ - width];
      if (sum < low || sum > high) leaveAt(frame);
    }
  });
  leaveAt(run.to);
  return longest;
}

/** The notes that are held within ±50 cents of their centre, each without a long scoop or fall. */
export function* findHeldNotes(midi: Float32Array, notes: SungNote[]): Steps<HeldNote[]> {
  const held: HeldNote[] = [];
  for (const note of notes.filter(({ startMs, endMs }) => endMs - startMs >= MIN_HELD_MS)) {
    const { startMs, endMs } = spanOf(yield* longestInBand(midi, note));
    if (endMs - startMs >= MIN_HELD_MS) held.push({ startMs, endMs, midi: note.midi });
  }
  return held;
}
