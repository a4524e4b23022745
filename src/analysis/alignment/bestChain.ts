import type { Steps } from '@/analysis/steps';
import { type Chain, createLeaders } from './chains';
import type { Corridor } from './corridor';
import { edgeEvidence, MAX_EVIDENCE } from './evidence';
import { continueIfBetter, type Match, startRun } from './match';
import { MAX_SKIPPED, type MelodyNote } from './melody';

/** The matches of one note of the shorter melody. */
interface Row {
  matches: Match[];
  /** By the note of the longer. */
  at: (Match | undefined)[];
}

const PAIRS_PER_STEP = 200;

/** The best chain that ends on a pair of notes. `rows` are those of the notes before, the latest first. */
function bestMatch(note: MelodyNote, other: MelodyNote, rows: Row[], leader: Match | undefined): Match {
  const match = startRun(note, other, leader);
  const toStarts = note.skipCostToStart + other.skipCostToStart;
  for (let skipped = 0; skipped < rows.length; skipped++) {
    const { at } = rows[skipped];
    for (let b = other.index - 1, last = b - MAX_SKIPPED + skipped; b >= last && b >= 0; b--) {
      const before = at[b];
      if (!before) continue;
      const skipCost = toStarts - before.note.skipCostToEnd - before.other.skipCostToEnd;
      if (before.score - skipCost + MAX_EVIDENCE > match.score) continueIfBetter(before, match, skipCost);
    }
  }
  return match;
}

/** A new row for each note would make the time quadratic. */
function reused({ matches: stale, at }: Row, matches: Match[]): Row {
  for (let i = 0; i < stale.length; i++) at[stale[i].b] = undefined;
  for (let i = 0; i < matches.length; i++) at[matches[i].b] = matches[i];
  return { matches, at };
}

const skipCostAfter = (note: MelodyNote, melody: MelodyNote[]): number =>
  melody[melody.length - 1].skipCostToEnd - note.skipCostToEnd;

/** Local alignment, as in Smith–Waterman, over the pairs of notes in the corridor. */
export function* findBestChain(
  shorter: MelodyNote[],
  longer: MelodyNote[],
  corridor: Corridor,
): Steps<Chain | undefined> {
  const leaders = createLeaders<Match>(longer.length);
  const rows = Array.from({ length: MAX_SKIPPED + 1 }, (): Row => ({
    matches: [],
    at: longer.map(() => undefined),
  }));

  let best: Chain | undefined;
  const tryAsEnd = ({ a, b, score, before, note, other }: Match): void => {
    const total = score + edgeEvidence(skipCostAfter(note, shorter), skipCostAfter(other, longer));
    if (!best || total > best.score) best = { a, b, score: total, before };
  };

  for (const note of shorter) {
    const tried = corridor(note.index);
    const matches: Match[] = [];
    while (matches.length < tried.length) {
      const slice = tried.slice(matches.length, matches.length + PAIRS_PER_STEP);
      slice.forEach((b) => matches.push(bestMatch(note, longer[b], rows, leaders.bestBefore(b))));
      yield;
    }
    matches.forEach(leaders.add);
    matches.forEach(tryAsEnd);
    rows.unshift(reused(rows.pop()!, matches));
  }
  return best;
}
