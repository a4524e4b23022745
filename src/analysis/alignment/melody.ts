import { inSlices, type Steps } from '@/analysis/steps';
import type { HeldNote } from '@/analysis/types';

/** From one pair of matched notes to the next, this many may be passed over in the two takes together. */
export const MAX_SKIPPED = 3;
/** The evidence against passing a note over: the least for a brief one, and the most from `LONG_NOTE_MS` on. */
const MIN_SKIP_COST = 0.5;
const MAX_SKIP_COST = 2;
const LONG_NOTE_MS = 600;
/** The pitch of a briefer note counts for less. */
const SURE_PITCH_MS = 160;
const PAUSE_MS = 300;

/** What the matching needs of a note, worked out once. */
export interface MelodyNote {
  index: number;
  midi: number;
  startMs: number;
  lengthMs: number;
  /** Of its pitch, from 0 to 1. */
  sureness: number;
  /** Running totals, so that a difference gives what lies between two notes. */
  skipCostToStart: number;
  skipCostToEnd: number;
  pausesBefore: number;
}

function describe(
  { startMs, endMs, midi }: HeldNote,
  index: number,
  previous: MelodyNote | undefined,
): MelodyNote {
  const lengthMs = endMs - startMs;
  const skipCost = MIN_SKIP_COST + (MAX_SKIP_COST - MIN_SKIP_COST) * Math.min(1, lengthMs / LONG_NOTE_MS);
  const skipCostToStart = previous?.skipCostToEnd ?? 0;
  const silenceMs = previous ? startMs - previous.startMs - previous.lengthMs : 0;
  return {
    index,
    midi,
    startMs,
    lengthMs,
    sureness: Math.min(1, lengthMs / SURE_PITCH_MS),
    skipCostToStart,
    skipCostToEnd: skipCostToStart + skipCost,
    pausesBefore: (previous?.pausesBefore ?? 0) + (silenceMs > PAUSE_MS ? 1 : 0),
  };
}

export function* melodyOf(notes: HeldNote[]): Steps<MelodyNote[]> {
  const melody: MelodyNote[] = [];
  yield* inSlices(notes.length, (from, to) => {
    for (let index = from; index < to; index++) melody.push(describe(notes[index], index, melody[index - 1]));
  });
  return melody;
}
