import type { Span } from '@/analysis/types';
import { MAX_SKIPPED } from './melody';
import type { Pair, Path } from './timeMap';

/** A smaller difference between two rests says little, since a note's end is far less sure than its start. */
const MIN_REST_DIFFERENCE_MS = 450;
/** The consonant or scoop before a note goes with that note, not with the wait. */
const ATTACK_MS = 100;

/** Where a take waits between two matched notes: in its longest silence, or through all that is jumped over. */
function restBetween(notes: Span[], first: number, next: number): Span {
  if (next - first > MAX_SKIPPED + 1) return { startMs: notes[first].endMs, endMs: notes[next].startMs };
  const silenceAfter = (index: number): number => notes[index + 1].startMs - notes[index].endMs;
  let longest = first;
  for (let index = first + 1; index < next; index++)
    if (silenceAfter(index) >= silenceAfter(longest)) longest = index;
  return { startMs: notes[longest].endMs, endMs: notes[longest + 1].startMs };
}

/** The two points between which one take waits for the other. Both come after `onset`, even with no rest at all. */
function waitAfter(onset: Pair<number>, a: Span, b: Span): Path {
  if (Math.abs(a.endMs - a.startMs - (b.endMs - b.startMs)) < MIN_REST_DIFFERENCE_MS) return [];
  const attackMs = Math.min(ATTACK_MS, (a.endMs - onset[0]) / 4, (b.endMs - onset[1]) / 4);
  const untilOf = ({ endMs }: Span): number => Math.floor(endMs - attackMs);
  const fromOf = (rest: Span): number => Math.min(rest.startMs, untilOf(rest) - 1);
  return [
    [fromOf(a), fromOf(b)],
    [untilOf(a), untilOf(b)],
  ];
}

/** Joins the starts of the matched notes, given by index. Where one take waits longer, no note is stretched for it. */
export function pathThrough(matches: Pair<number>[], [ofA, ofB]: Pair<Span[]>): Path {
  return matches.flatMap(([a, b], index): Path => {
    const onset: Pair<number> = [ofA[a].startMs, ofB[b].startMs];
    const next: Pair<number> | undefined = matches[index + 1];
    if (!next) return [onset, [ofA[a].endMs, ofB[b].endMs]];
    return [onset].concat(waitAfter(onset, restBetween(ofA, a, next[0]), restBetween(ofB, b, next[1])));
  });
}
