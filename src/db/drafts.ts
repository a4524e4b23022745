import { eq, sql } from 'drizzle-orm';
import type { Sql } from './database';
import { listOf } from './list';
import { deletions, drafts, takes, unreadableFiles } from './schema';

export type Draft = typeof drafts.$inferInsert;

type Annotations = Pick<Draft, 'label' | 'marks'>;

export const allDrafts = (db: Sql): Promise<Draft[]> => db.select().from(drafts);

export const findDraft = (db: Sql, id: string): Promise<Draft | undefined> =>
  db.select().from(drafts).where(eq(drafts.id, id)).get();

export async function insertDraft(db: Sql, draft: Draft): Promise<void> {
  await db.insert(drafts).values(draft);
}

export async function annotateDraft(db: Sql, id: string, { label, marks }: Annotations): Promise<void> {
  await db.update(drafts).set({ label, marks }).where(eq(drafts.id, id));
}

export async function setJoining(db: Sql, id: string, joiningName: string, joiningAt: number): Promise<void> {
  await db.update(drafts).set({ joiningName, joiningAt }).where(eq(drafts.id, id));
}

export async function deleteDraft(db: Sql, id: string): Promise<void> {
  await db.delete(drafts).where(eq(drafts.id, id));
}

export async function insertUnreadableFile(db: Sql, filePath: string): Promise<void> {
  await db.insert(unreadableFiles).values({ filePath }).onConflictDoNothing();
}

/** Those of `names` that belong to no take, are not being deleted and are not known to be unreadable. */
export async function unclaimedFiles(db: Sql, names: string[]): Promise<string[]> {
  const rows = await db.values<[string]>(sql`
    select value from ${listOf(names)}
    except select ${takes.filePath} from ${takes}
    except select ${deletions.filePath} from ${deletions}
    except select ${unreadableFiles.filePath} from ${unreadableFiles}`);
  return rows.map(([name]) => name);
}
