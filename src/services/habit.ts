import type { StoreApi } from 'zustand/vanilla';
import { type EarnedMilestones, earnedMilestones, insertMilestones } from '@/db/milestones';
import { daysWithTakes } from '@/db/takes';
import { readTally } from '@/db/tallies';
import { type HabitCounts, MILESTONES, milestonesReached } from '@/rules/milestones';
import { longestStreak } from '@/rules/streak';
import type { ServiceDeps } from './deps';
import type { Stored } from './storedSchema';
import { loadStored } from './storedValue';

export interface Progress {
  earned: EarnedMilestones;
  takesSaved: number;
}

export interface Habit {
  state: StoreApi<Stored<'habit'>>;
  /** Takes in the days and milestones of every saved take. Doing it twice changes nothing. */
  catchUp(): Promise<void>;
  awardMilestones(counts: Partial<HabitCounts>): Promise<void>;
  progress(): Promise<Progress>;
  reset(): Promise<void>;
}

export async function loadHabit({ db, device, notices }: ServiceDeps): Promise<Habit> {
  const { state, update, reset } = await loadStored(device.keyValue, 'habit');

  async function awardMilestones(counts: Partial<HabitCounts>): Promise<void> {
    const earned = await db.read(earnedMilestones);
    const due = milestonesReached(counts).filter((code) => !earned[code]);
    if (due.length === 0) return;
    const fresh = await db.write((sql) => insertMilestones(sql, due));
    for (const { code, title } of MILESTONES) {
      if (fresh.includes(code)) notices.say(`Milestone: ${title}`);
    }
  }

  async function catchUp(): Promise<void> {
    await update(async (habit) => {
      const days = new Set([...habit.practiceDays, ...(await db.read(daysWithTakes))]);
      return days.size === habit.practiceDays.length ? habit : { practiceDays: [...days].sort() };
    });
    const takes = await db.read((sql) => readTally(sql, 'takesSaved'));
    await awardMilestones({ takes, streak: longestStreak(state.getState().practiceDays) });
  }

  const progress: Habit['progress'] = () =>
    db.read(async (sql) => ({
      earned: await earnedMilestones(sql),
      takesSaved: await readTally(sql, 'takesSaved'),
    }));

  return { state, catchUp, awardMilestones, progress, reset };
}
