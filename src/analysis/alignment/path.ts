import type { Span } from '@/analysis/types';
import { MAX_SKIPPED } from './melody';
import type { Pair, Path } from './timeMap';

/** A smaller difference between two rests says little, since a note's end is far less sure than its start. */
const MIN_REST_DIFFERENCE_MS = 300;

/** Where a take waits between two matched notes: in its longest silence, or through all that is jumped over. */
function restBetween(notes: Span[], first: number, next: number): Span {
  if (next - first > MAX_SKIPPED + 1) return { startMs: notes[first].endMs, endMs: notes[next].startMs };
  const silenceAfter = (index: number): number => notes[index + 1].startMs - notes[index].endMs;
  let longest = first;
  for (let index = first + 1; index < next; index++)
    if (silenceAfter(index) >= silenceAfter(longest)) longest = index;
  return { startMs: notes[longest].endMs, endMs: notes[longest + 1].startMs };
}

/** Joins the starts of the matched notes, given by index. Where one take waits longer, no note is stretched for it. */
export function pathThrough(matches: Pair<number>[], [ofA, ofB]: Pair<Span[]>): Path {
  const path: Path = [];
  matches.forEach(([a, b], index) => {
    path.push([ofA[a].startMs, ofB[b].startMs]);
    const next: Pair<number> | undefined = matches[index + 1];
    if (!next) return void path.push([ofA[a].endMs, ofB[b].endMs]);

    const restA = restBetween(ofA, a, next[0]);
    const restB = restBetween(ofB, b, next[1]);
    const differenceMs = restA.endMs - restA.startMs - (restB.endMs - restB.startMs);
    // A millisecond early, so that the path still rises in a take that doesn't rest at all.
    if (Math.abs(differenceMs) >= MIN_REST_DIFFERENCE_MS) path.push([restA.startMs - 1, restB.startMs - 1]);
  });
  return path;
}
