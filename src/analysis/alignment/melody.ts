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
/** Added to every length, since a few frames are a large share of a quick note. */
const SLACK_MS = 80;
const PAUSE_MS = 300;

/** What the matching needs of a note. Lengths are logarithms, so a change of tempo adds the same to all. */
export interface MelodyNote {
  index: number;
  midi: number;
  /** Of its pitch, from 0 to 1. */
  sureness: number;
  logMs: number;
  /** To its start from that of the note before, of the one before that, and so on. */
  logMsSince: number[];
  skipCost: number;
  /** Totals of all that comes before it, so that a difference gives what lies between two notes. */
  skipCostBefore: number;
  pausesBefore: number;
}

export const skipCostBetween = (from: MelodyNote, to: MelodyNote): number =>
  to.skipCostBefore - from.skipCostBefore - from.skipCost;

function describe(notes: HeldNote[], index: number, previous: MelodyNote | undefined): MelodyNote {
  const { startMs, endMs, midi } = notes[index];
  const lengthMs = endMs - startMs;
  const earlier = notes.slice(Math.max(0, index - 1 - MAX_SKIPPED), index).reverse();
  return {
    index,
    midi,
    sureness: Math.min(1, lengthMs / SURE_PITCH_MS),
    logMs: Math.log(lengthMs + SLACK_MS),
    logMsSince: earlier.map((note) => Math.log(startMs - note.startMs + SLACK_MS)),
    skipCost: MIN_SKIP_COST + (MAX_SKIP_COST - MIN_SKIP_COST) * Math.min(1, lengthMs / LONG_NOTE_MS),
    skipCostBefore: previous ? previous.skipCostBefore + previous.skipCost : 0,
    pausesBefore: previous ? previous.pausesBefore + Number(startMs - earlier[0].endMs > PAUSE_MS) : 0,
  };
}

export function* melodyOf(notes: HeldNote[]): Steps<MelodyNote[]> {
  const melody: MelodyNote[] = [];
  yield* inSlices(notes.length, (from, to) => {
    for (let index = from; index < to; index++) melody.push(describe(notes, index, melody[index - 1]));
  });
  return melody;
}
