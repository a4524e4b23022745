import type { Sql } from '@/db/database';
import type { TakeLabel } from '@/db/schema';
import { dropIfEmpty, findSongByTitle, insertSong, retitleSong } from '@/db/songs';
import { findTake, relabelTake, type StoredLabel } from '@/db/takes';
import { namesNoSong, noteProblem, optionalTitleProblem, refuse } from '@/rules/validation';

export type { TakeLabel };

export const NO_LABEL: TakeLabel = { title: '', kind: 'freeform', note: '' };

/** Checks a label and finds its song, which is created if it is new. */
export async function storedLabel(sql: Sql, label: TakeLabel, newId: () => string): Promise<StoredLabel> {
  const { title, kind, note, starred } = label;
  refuse(optionalTitleProblem(title) ?? noteProblem(note));
  if (namesNoSong(title)) return { songId: null, kind, note, starred };

  const known = await findSongByTitle(sql, title);
  const songId = known?.id ?? newId();
  if (!known) await insertSong(sql, { id: songId, title });
  return { songId, kind, note, starred };
}

/** Writing the take's own song another way, as with other capitals, retitles that song. */
export async function relabel(
  sql: Sql,
  takeId: string,
  label: TakeLabel,
  newId: () => string,
): Promise<void> {
  const take = await findTake(sql, takeId);
  if (!take) return;
  const stored = await storedLabel(sql, label, newId);
  await relabelTake(sql, take, stored);
  if (stored.songId !== take.songId) await dropIfEmpty(sql, [take.songId]);
  else if (take.songId) await retitleSong(sql, { id: take.songId, title: label.title });
}
