import type { Steps } from '@/analysis/steps';
import type { HeldNote } from '@/analysis/types';
import { firstWhere } from '@/utils/numbers';
import { type Chain, createLeaders, linksOf } from './chains';
import { findLandmarks, type Landmark } from './landmarks';

/** The notes of the longer melody that are worth trying against a note of the shorter, in order. */
export type Corridor = (a: number) => number[];

/** From one landmark to the next, one take may gain this many notes on the other. More is a jump. */
const MAX_DRIFT = 5;
const DRIFT_COST = 0.05;
const JUMP_COST = 1.5;
/** The notes tried to either side of the route, for melodies of one length. */
const REACH = 12;
/** Up to this many pairs of notes are always tried, which for short takes is all of them. */
const MIN_PAIRS = 10_000;

/** The chain of landmarks, in order in both melodies, with the most likeness in all. */
function* findRoute(shorter: HeldNote[], longer: HeldNote[]): Steps<Chain[]> {
  const leaders = createLeaders<Chain>(longer.length);
  /** Landmarks lie on one diagonal while neither take gains a note on the other. */
  const diagonalOf = ({ a, b }: Landmark | Chain): number => b - a + shorter.length;
  const latestOnDiagonal = new Array<Chain | undefined>(shorter.length + longer.length).fill(undefined);

  function chainTo(landmark: Landmark): Chain {
    const { a, b, likeness } = landmark;
    const leader = leaders.bestBefore(b);
    let before = leader && leader.score > JUMP_COST ? leader : undefined;
    let score = before ? before.score - JUMP_COST : 0;
    for (let drift = -MAX_DRIFT, diagonal = diagonalOf(landmark); drift <= MAX_DRIFT; drift++) {
      const near = latestOnDiagonal[diagonal + drift];
      const reached = near && near.b < b ? near.score - DRIFT_COST * Math.abs(drift) : 0;
      if (reached <= score) continue;
      before = near;
      score = reached;
    }
    return { a, b, score: score + likeness, before };
  }

  yield* findLandmarks(shorter, longer, (landmarks) =>
    landmarks.map(chainTo).forEach((chain) => {
      leaders.add(chain);
      latestOnDiagonal[diagonalOf(chain)] = chain;
    }),
  );
  return linksOf(leaders.bestBefore(longer.length));
}

/** Those of `count` indexes that are within `reach` of a centre, in order and each once. */
function indexesAround(centres: number[], reach: number, count: number): number[] {
  const indexes: number[] = [];
  let index = 0;
  for (const centre of centres.sort((x, y) => x - y)) {
    const end = Math.min(count, centre + reach + 1);
    for (index = Math.max(index, centre - reach); index < end; index++) indexes.push(index);
  }
  return indexes;
}

/** Narrows the search to a number of pairs that grows with the melodies' length, not with its square. */
export function* findCorridor(shorter: HeldNote[], longer: HeldNote[]): Steps<Corridor> {
  const route = yield* findRoute(shorter, longer);
  const reach = Math.ceil(Math.max(REACH * longer.length, MIN_PAIRS) / shorter.length);
  return (a) => {
    // A jump may lie anywhere between two landmarks, so the lines of both are followed.
    const next = firstWhere(route.length, (at) => route[at].a >= a);
    const onRoute = route
      .slice(Math.max(0, next - 1), next + 1)
      .map((landmark) => a + landmark.b - landmark.a);
    // Landmarks can lead to the wrong repeat of a verse, so the straight way is tried as well.
    const straightOn = Math.round((a * longer.length) / shorter.length);
    return indexesAround([...onRoute, straightOn], reach, longer.length);
  };
}
