import { eq, sql } from 'drizzle-orm';
import type { Sql } from './database';
import { tallies } from './schema';

export type Tally = (typeof tallies.$inferSelect)['name'];

export async function readTally(db: Sql, name: Tally): Promise<number> {
  const row = await db.select().from(tallies).where(eq(tallies.name, name)).get();
  return row?.count ?? 0;
}

export async function raiseTally(db: Sql, name: Tally): Promise<void> {
  await db
    .insert(tallies)
    .values({ name, count: 1 })
    .onConflictDoUpdate({ target: tallies.name, set: { count: sql`${tallies.count} + 1` } });
}

export async function clearTally(db: Sql, name: Tally): Promise<void> {
  await db.delete(tallies).where(eq(tallies.name, name));
}
