import { useFocusEffect } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import type { Pair, Path } from '@/analysis';
import type { Take } from '@/db/takes';
import { type Comparison, createComparison } from '@/services/compare/comparison';
import { countWhenHeard } from '@/services/compare/firstCompare';
import { type LinedUp, lineUp } from '@/services/compare/lineUp';
import { runPaced } from '@/utils/pacer';
import { useSavedAnalysis } from './analysis';
import { useJournal } from './journal';
import { useTakePlayback } from './playback';

export function useComparison([a, b]: Pair<Take>, path: Path | null): Comparison {
  const { habit } = useJournal();
  const first = useTakePlayback(a);
  const second = useTakePlayback(b);
  const comparison = useMemo(
    () => createComparison([first, second], [a.durationMs, b.durationMs]),
    [first, second, a.durationMs, b.durationMs],
  );
  useEffect(() => comparison.set({ path }), [comparison, path]);
  useEffect(() => countWhenHeard(comparison.sides, habit), [comparison, habit]);
  // Pausing only the players would let a sync start that is still seeking sound from behind another screen.
  useFocusEffect(useCallback(() => comparison.pause, [comparison]));
  return comparison;
}

export interface LiningUp {
  /** Null when the takes aren't the same melody, and undefined until that is known. */
  linedUp: LinedUp | null | undefined;
  /** What it waits for, or what failed. */
  query: UseQueryResult<unknown>;
}

/** Lines two takes up once both are analyzed, and an older engine's results are brought up to date. */
export function useLineUp([a, b]: Pair<Take>): LiningUp {
  const first = useSavedAnalysis(a);
  const second = useSavedAnalysis(b);
  const [ofA, ofB] = [first, second].map(({ analysis, updating }) => (updating ? undefined : analysis));
  const query = useQuery({
    queryKey: ['lineUp', a.id, b.id],
    queryFn: ofA && ofB ? ({ signal }) => runPaced(lineUp(ofA, ofB), signal) : skipToken,
  });
  return { linedUp: query.data, query: [first.query, second.query].find(({ error }) => error) ?? query };
}
