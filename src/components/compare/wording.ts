import type { Pair } from '@/analysis';
import { countOf } from '@/utils/format';

export const SIDE_NAMES: Pair<string> = ['A', 'B'];

/** "B is 2 semitones higher" */
export function describeKeyChange(semitones: number): string {
  if (semitones === 0) return 'Both are in the same key';
  return `B is ${countOf(Math.abs(semitones), 'semitone')} ${semitones > 0 ? 'higher' : 'lower'}`;
}
