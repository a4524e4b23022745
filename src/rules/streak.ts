import { dayNumber } from '@/utils/days';

interface Run {
  first: number;
  last: number;
}

const lengthOf = ({ first, last }: Run): number => last - first + 1;

function runsOf(practiceDays: string[]): Run[] {
  const runs: Run[] = [];
  for (const day of practiceDays.map(dayNumber).sort((a, b) => a - b)) {
    const run = runs.at(-1);
    if (run && day <= run.last + 1) run.last = day;
    else runs.push({ first: day, last: day });
  }
  return runs;
}

export const longestStreak = (practiceDays: string[]): number =>
  Math.max(0, ...runsOf(practiceDays).map(lengthOf));

/**
 * A streak is alive if it reaches yesterday. After a flight west it may end tomorrow; one that goes further came
 * from a wrong clock, and counts only as far as today.
 */
export function currentStreak(practiceDays: string[], today: string): number {
  const now = dayNumber(today);
  const alive = runsOf(practiceDays).filter(({ last }) => last >= now - 1);
  return Math.max(
    0,
    ...alive.map(({ first, last }) => lengthOf({ first, last: last > now + 1 ? now : last })),
  );
}
