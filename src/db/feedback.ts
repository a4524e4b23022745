import { desc, eq } from 'drizzle-orm';
import type { Sql } from './database';
import { feedback } from './schema';

export type FeedbackItem = typeof feedback.$inferSelect;

export const allFeedback = (db: Sql): Promise<FeedbackItem[]> =>
  db.select().from(feedback).orderBy(desc(feedback.createdAt));

export const nextQueuedFeedback = (db: Sql): Promise<FeedbackItem | undefined> =>
  db
    .select()
    .from(feedback)
    .where(eq(feedback.status, 'queued'))
    .orderBy(feedback.dueAtMs, feedback.createdAt)
    .limit(1)
    .get();

export async function insertFeedback(db: Sql, item: typeof feedback.$inferInsert): Promise<void> {
  await db.insert(feedback).values(item);
}

export async function updateFeedback(db: Sql, id: string, change: Partial<FeedbackItem>): Promise<void> {
  await db.update(feedback).set(change).where(eq(feedback.id, id));
}

export async function makeQueuedFeedbackDue(db: Sql): Promise<void> {
  await db.update(feedback).set({ dueAtMs: 0 }).where(eq(feedback.status, 'queued'));
}
