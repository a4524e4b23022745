import { DateTime } from 'luxon';
import { MAX_MARK_LENGTH, MIN_TAKE_MS } from '@/constants/limits';
import { trashFiles } from '@/db/deletions';
import { deleteDraft, type Draft, insertDraft } from '@/db/drafts';
import { insertMarks } from '@/db/marks';
import { insertTake } from '@/db/takes';
import { raiseTally } from '@/db/tallies';
import type { ServiceDeps } from '@/services/deps';
import { NO_LABEL, storedLabel, type TakeLabel } from '@/services/takes/label';
import { emptyTrash } from '@/services/takes/trash';
import { warnAndCarryOn } from '@/utils/errors';
import { clip, tidyLine } from '@/utils/text';
import { type JoinedAudio, joinSegments } from './join';

/** A draft's row is written before its audio, and leaves in the transaction that saves or discards it. */

export async function beginDraft({ db }: ServiceDeps, id: string, label = NO_LABEL): Promise<Draft> {
  const now = DateTime.now();
  const draft = { id, recordedAt: now.toISO(), localDay: now.toISODate(), label };
  await db.write((sql) => insertDraft(sql, draft));
  return draft;
}

export async function discardDraft(deps: ServiceDeps, draft: Draft, segments: string[]): Promise<void> {
  await deps.db.write(async (sql) => {
    await trashFiles(sql, segments);
    await deleteDraft(sql, draft.id);
  });
  await emptyTrash(deps).catch(warnAndCarryOn('removing deleted files'));
}

/** Joins the audio. A draft that is too short to be a take is discarded, and gives null. */
export async function finishDraft(
  deps: ServiceDeps,
  draft: Draft,
  segments: string[],
): Promise<JoinedAudio | null> {
  const audio = await joinSegments(deps, draft.id, segments);
  if (audio && audio.durationMs >= MIN_TAKE_MS) return audio;
  await discardDraft(deps, draft, segments);
  return null;
}

export function saveDraft(
  { db, device }: ServiceDeps,
  draft: Draft,
  take: JoinedAudio & { savedDay?: string },
  label: TakeLabel,
): Promise<void> {
  const { id, recordedAt, localDay } = draft;
  const marks = (draft.marks ?? []).map(({ atMs, text }) => ({
    id: device.system.newId(),
    takeId: id,
    atMs: Math.min(atMs, take.durationMs),
    text: clip(tidyLine(text), MAX_MARK_LENGTH),
  }));
  return db.write(async (sql) => {
    const stored = await storedLabel(sql, label, device.system.newId);
    await insertTake(sql, { id, recordedAt, localDay, ...take, ...stored });
    await insertMarks(sql, marks);
    await raiseTally(sql, 'takesSaved');
    await deleteDraft(sql, id);
  });
}
