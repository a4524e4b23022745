import { useEffect, useMemo } from 'react';
import type { Take } from '@/db/takes';
import { type Comparison, createComparison } from '@/services/playback/comparison';
import { warnAndCarryOn } from '@/utils/errors';
import { useJournal } from './journal';
import { useTakePlayback } from './playback';

export function useComparison(a: Take, b: Take): Comparison {
  const { habit } = useJournal();
  const first = useTakePlayback(a);
  const second = useTakePlayback(b);
  useEffect(
    () => void habit.awardMilestones({ compares: 1 }).catch(warnAndCarryOn('awarding a milestone')),
    [habit],
  );
  return useMemo(() => createComparison([first, second]), [first, second]);
}
