import type { Sql } from '@/db/database';
import type { TakeLabel } from '@/db/schema';
import { findSongByTitle, insertSong } from '@/db/songs';
import type { StoredLabel } from '@/db/takes';
import { isBlank, noteProblem, optionalTitleProblem, refuse } from '@/rules/validation';

export type { TakeLabel };

export const NO_LABEL: TakeLabel = { title: '', kind: 'freeform', note: '' };

/** Checks a label and finds its song, which is created if it is new. */
export async function storedLabel(sql: Sql, label: TakeLabel, newId: () => string): Promise<StoredLabel> {
  const { title, kind, note, starred } = label;
  refuse(optionalTitleProblem(title) ?? noteProblem(note));
  if (isBlank(title)) return { songId: null, kind, note, starred };

  const known = await findSongByTitle(sql, title);
  const songId = known?.id ?? newId();
  if (!known) await insertSong(sql, { id: songId, title });
  return { songId, kind, note, starred };
}
