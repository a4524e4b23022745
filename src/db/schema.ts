import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Phrase, Summary, SungNote } from '@/analysis';
import type { Spelling } from '@/audio/noteNames';
import type { FeedbackCategory, FeedbackStatus, TakeKind } from '@/constants/vocabulary';
import type { MilestoneCode } from '@/rules/milestones';

export const songs = sqliteTable('songs', {
  id: text().primaryKey(),
  title: text().notNull(),
  titleKey: text().notNull().unique(),
  titleSearch: text().notNull(),
  createdAt: text().notNull(),
  lyrics: text().notNull().default(''),
});

const whenSung = {
  /** ISO time with the offset where it was sung. */
  recordedAt: text().notNull(),
  localDay: text().notNull(),
};

export const takes = sqliteTable(
  'takes',
  {
    id: text().primaryKey(),
    songId: text().references(() => songs.id, { onDelete: 'set null' }),
    kind: text().$type<TakeKind>().notNull(),
    /** Relative to the audio folder. */
    filePath: text().notNull().unique(),
    durationMs: integer().notNull(),
    ...whenSung,
    /** `recordedAt` as a number, because times with different offsets don't sort as text. */
    recordedAtMs: integer().notNull(),
    note: text().notNull(),
    noteSearch: text().notNull(),
    listenCount: integer().notNull().default(0),
    lastListenedAt: text(),
    analysisStatus: text({ enum: ['none', 'running', 'done', 'failed'] })
      .notNull()
      .default('none'),
    peaks: text(),
    starred: integer({ mode: 'boolean' }).notNull().default(false),
    /** Its place in its song's day. Stored, so that "Take 3" keeps its name when takes 1 and 2 are deleted. */
    number: integer().notNull().default(1),
    /** The day when the singer pressed Save, which is a practice day too. Null for a recovered take. */
    savedDay: text(),
    /** Of its audio file; null until that has been measured. */
    sizeBytes: integer(),
  },
  (take) => [
    index('takes_by_date').on(take.localDay, take.recordedAtMs, take.id),
    index('takes_by_song').on(take.songId, take.localDay, take.recordedAtMs, take.id),
    index('takes_by_saved_day').on(take.savedDay),
    index('takes_by_size').on(take.sizeBytes),
  ],
);

/** A moment of a take that the singer wants to find again. */
export const marks = sqliteTable(
  'marks',
  {
    id: text().primaryKey(),
    takeId: text()
      .notNull()
      .references(() => takes.id, { onDelete: 'cascade' }),
    atMs: integer().notNull(),
    text: text().notNull(),
    textSearch: text().notNull(),
  },
  (mark) => [index('marks_by_take').on(mark.takeId, mark.atMs)],
);

export type DraftMark = Pick<typeof marks.$inferSelect, 'atMs' | 'text'>;

/** What the singer says about a take. A blank title leaves it unlabeled. */
export interface TakeLabel {
  title: string;
  kind: TakeKind;
  note: string;
  /** Left out, the star stays as it is. */
  starred?: boolean;
}

/** A take from the press of Record until it is saved or discarded. */
export const drafts = sqliteTable('drafts', {
  id: text().primaryKey(),
  ...whenSung,
  /** The segment being appended, and the sample where it begins, so that a second try overwrites the first. */
  joiningName: text(),
  joiningAt: integer(),
  /** As typed so far, and so not yet checked. */
  label: text({ mode: 'json' }).$type<TakeLabel>(),
  marks: text({ mode: 'json' }).$type<DraftMark[]>().notNull().default([]),
});

/** Files that the singer has asked to delete, until they are gone. */
export const deletions = sqliteTable('deletions', { filePath: text().primaryKey() });

/** Files that recovery can't read. It leaves them as they are, and tells the singer once. */
export const unreadableFiles = sqliteTable('unreadableFiles', { filePath: text().primaryKey() });

export const analyses = sqliteTable('analyses', {
  id: text().primaryKey(),
  takeId: text()
    .notNull()
    .unique()
    .references(() => takes.id, { onDelete: 'cascade' }),
  createdAt: text().notNull(),
  freeGrant: integer({ mode: 'boolean' }).notNull(),
  summary: text({ mode: 'json' }).$type<Summary>().notNull(),
  phrases: text({ mode: 'json' }).$type<Phrase[]>().notNull(),
  engineVersion: integer().notNull().default(1),
  /** These two repeat what the notes and phrases say, for screens that read many analyses. */
  spelling: text().$type<Spelling>().notNull().default('sharps'),
  longestPhrase: text({ mode: 'json' }).$type<Phrase>(),
  /** Last, because SQLite reads through a long value to reach the columns after it. */
  notes: text({ mode: 'json' }).$type<SungNote[]>().notNull().default([]),
});

export const traceBlocks = sqliteTable(
  'traceBlocks',
  {
    analysisId: text()
      .notNull()
      .references(() => analyses.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    data: text().notNull(),
  },
  (block) => [primaryKey({ columns: [block.analysisId, block.position] })],
);

/** Facts that outlive the takes they came from, and must change in the same transaction as them. */
export const tallies = sqliteTable('tallies', {
  name: text({
    enum: ['takesSaved', 'freeAnalyses', 'unfinishedWipes', 'purgesDue', 'vacuumsDue'],
  }).primaryKey(),
  count: integer().notNull(),
});

export const milestones = sqliteTable('milestones', {
  code: text().$type<MilestoneCode>().primaryKey(),
  earnedAt: text().notNull(),
});

export const feedback = sqliteTable('feedback', {
  id: text().primaryKey(),
  category: text().$type<FeedbackCategory>(),
  message: text().notNull(),
  createdAt: text().notNull(),
  status: text().$type<FeedbackStatus>().notNull().default('queued'),
  failures: integer().notNull().default(0),
  dueAtMs: integer().notNull().default(0),
});
