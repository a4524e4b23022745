import type { Span } from '@/analysis/types';
import { firstWhere } from '@/utils/numbers';
import type { Pair, Side } from './timeMap';

/** Unmatched singing this brief, at the edge of a phrase, is a pickup or a fall that belongs to it. */
const MAX_EDGE_MS = 800;

/** The same stretch of the melody in both takes, cut wherever the take that breathes more often does. */
export function pairPhrases(notes: Pair<Span>[], phrases: Pair<Span[]>): Pair<Span>[] {
  const phraseOf = (side: Side, note: Span): Span | undefined =>
    phrases[side][firstWhere(phrases[side].length, (at) => phrases[side][at].endMs > note.startMs)];

  function groupedByPhrase(side: Side): Pair<Span>[][] {
    const groups: Pair<Span>[][] = [];
    let endMs = -Infinity;
    for (const pair of notes) {
      if (pair[side].startMs >= endMs) {
        groups.push([]);
        endMs = phraseOf(side, pair[side])?.endMs ?? Infinity;
      }
      groups[groups.length - 1].push(pair);
    }
    return groups;
  }

  function spanOf(group: Pair<Span>[], side: Side): Span {
    const [first, last] = [group[0][side], group[group.length - 1][side]];
    const widened = (tMs: number, edgeMs = tMs): number =>
      Math.abs(edgeMs - tMs) <= MAX_EDGE_MS ? edgeMs : tMs;
    return {
      startMs: Math.min(first.startMs, widened(first.startMs, phraseOf(side, first)?.startMs)),
      endMs: widened(last.endMs, phraseOf(side, last)?.endMs),
    };
  }

  const [byA, byB] = [groupedByPhrase(0), groupedByPhrase(1)];
  return (byB.length > byA.length ? byB : byA).map((group) => [spanOf(group, 0), spanOf(group, 1)]);
}
