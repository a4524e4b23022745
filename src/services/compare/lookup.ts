import { noteAt, otherSide, type Pair, type Side, type Span, type SungNote, timeInOther } from '@/analysis';
import { isWithin } from '@/rules/listening';
import { firstWhere } from '@/utils/numbers';
import type { LinedUp } from './lineUp';

/** The last of the pairs to have started by a moment of one take, or else the first. */
export const latestPairIndex = (pairs: Pair<Span>[], side: Side, tMs: number): number =>
  Math.max(0, firstWhere(pairs.length, (at) => pairs[at][side].startMs > tMs) - 1);

/** The pair that is being sung at a moment of one take. */
export function pairAt<Sung extends Span>(
  pairs: Pair<Sung>[],
  side: Side,
  tMs: number,
): Pair<Sung> | undefined {
  const pair: Pair<Sung> | undefined = pairs[latestPairIndex(pairs, side, tMs)];
  return pair && isWithin(pair[side], tMs) ? pair : undefined;
}

/** The notes of A and B at a moment of one of them. Both hold still for as long as that take's note lasts. */
export function notesAt(
  { analyses, notes, path }: LinedUp,
  side: Side,
  tMs: number,
): Pair<SungNote | undefined> {
  // At rest at the start, it shows the first note that both takes sing.
  const own = noteAt(analyses[side].notes, tMs > 0 ? tMs : path[0][side]);
  if (!own) return [undefined, undefined];
  const matched = pairAt(notes, side, own.startMs);
  if (matched) return matched;

  // Where the other take leaves a stretch out, the whole note falls on a sliver of it.
  const [fromMs, toMs] = [own.startMs, own.endMs].map((edgeMs) => timeInOther(path, side, edgeMs));
  const leftOut = toMs - fromMs < (own.endMs - own.startMs) / 4;
  const other = leftOut ? undefined : noteAt(analyses[otherSide(side)].notes, (fromMs + toMs) / 2);
  return side === 0 ? [own, other] : [other, own];
}
