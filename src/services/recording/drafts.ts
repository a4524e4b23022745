import { DateTime } from 'luxon';
import { MIN_TAKE_MS } from '@/constants/limits';
import { markFiles } from '@/db/deletions';
import { deleteDraft, type Draft, insertDraft } from '@/db/drafts';
import { insertTake } from '@/db/takes';
import { raiseTally } from '@/db/tallies';
import type { ServiceDeps } from '@/services/deps';
import { storedLabel, type TakeLabel } from '@/services/takes/label';
import { emptyTrash } from '@/services/takes/trash';
import { warnAndCarryOn } from '@/utils/errors';
import { type JoinedAudio, joinSegments } from './join';

/** A draft's row is written before its audio, and leaves in the transaction that saves or discards it. */

export async function beginDraft({ db }: ServiceDeps, id: string): Promise<Draft> {
  const now = DateTime.now();
  const draft = { id, recordedAt: now.toISO(), localDay: now.toISODate() };
  await db.write((sql) => insertDraft(sql, draft));
  return draft;
}

export async function discardDraft(deps: ServiceDeps, draft: Draft, segments: string[]): Promise<void> {
  await deps.db.write(async (sql) => {
    await markFiles(sql, segments);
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
  audio: JoinedAudio,
  label: TakeLabel,
): Promise<void> {
  const { id, recordedAt, localDay } = draft;
  return db.write(async (sql) => {
    const stored = await storedLabel(sql, label, device.system.newId);
    await insertTake(sql, { id, recordedAt, localDay, ...audio, ...stored });
    await raiseTally(sql, 'takesSaved');
    await deleteDraft(sql, id);
  });
}
