import type { MilestoneCode } from '@/rules/milestones';
import type { Sql } from './database';
import { milestones } from './schema';

/** The time that each was earned. */
export type EarnedMilestones = Partial<Record<MilestoneCode, string>>;

export async function earnedMilestones(db: Sql): Promise<EarnedMilestones> {
  const rows = await db.select().from(milestones);
  return Object.fromEntries(rows.map(({ code, earnedAt }) => [code, earnedAt]));
}

/** Returns the codes that were new. */
export async function insertMilestones(db: Sql, codes: MilestoneCode[]): Promise<MilestoneCode[]> {
  const earnedAt = new Date().toISOString();
  const rows = await db
    .insert(milestones)
    .values(codes.map((code) => ({ code, earnedAt })))
    .onConflictDoNothing()
    .returning();
  return rows.map(({ code }) => code);
}
