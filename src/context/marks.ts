import type { Mark } from '@/db/marks';
import type { Marks } from '@/services/takes/marks';
import { useJournal } from './journal';
import { useLive } from './liveQuery';

const NONE: Mark[] = [];

export const useMarking = (): Marks => useJournal().marks;

/** In the order in which they are heard. */
export function useMarks(takeId: string): Mark[] {
  const { data, isPlaceholderData } = useLive(['marks', takeId], ({ marks }) => marks.ofTake(takeId));
  // The placeholder is the marks of the take that was open before.
  return data && !isPlaceholderData ? data : NONE;
}
