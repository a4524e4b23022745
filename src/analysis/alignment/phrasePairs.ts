import { lastStarted } from '@/analysis/measures/lookup';
import type { Span } from '@/analysis/types';
import { firstWhere } from '@/utils/numbers';
import type { Pair, Side } from './timeMap';

/** Unmatched singing this brief, at the edge of a phrase, is a pickup or a fall that belongs to it. */
const MAX_EDGE_MS = 800;

/** From one note to another, and out to the edges of their phrases where those are near. */
function spanOver(first: Span, last: Span, phrases: Span[]): Span {
  const [opening, closing] = [first, last].map((note) => phrases[lastStarted(phrases, note.startMs)] ?? note);
  const edge = (ms: number): number => (ms > 0 && ms <= MAX_EDGE_MS ? ms : 0);
  return {
    startMs: first.startMs - edge(first.startMs - opening.startMs),
    endMs: last.endMs + edge(closing.endMs - last.endMs),
  };
}

/** What both takes sing of each of A's phrases, given the matched notes. */
export function pairPhrases(notes: Pair<Span>[], phrases: Pair<Span[]>): Pair<Span>[] {
  const firstFrom = (tMs: number): number => firstWhere(notes.length, (at) => notes[at][0].startMs >= tMs);
  return phrases[0].flatMap(({ startMs, endMs }): Pair<Span>[] => {
    const first = firstFrom(startMs);
    const last = firstFrom(endMs) - 1;
    const spanIn = (side: Side): Span => spanOver(notes[first][side], notes[last][side], phrases[side]);
    return first <= last ? [[spanIn(0), spanIn(1)]] : [];
  });
}
