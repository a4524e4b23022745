/** What the second format's migration can't do in generated SQL. It names only tables and columns of that format. */
import { UNLABELED } from '@/constants/vocabulary';
import type { SqlConnection } from '@/device/sqlite/types';
import { isBlank, sameTextKey, searchKey } from '@/utils/text';

type Row = string[];

/** Each row of `rows` is `value` in the statement. One statement for all is far quicker than one for each. */
const forEach = (connection: SqlConnection, rows: unknown[], statement: string): Promise<unknown> =>
  connection.query(statement, [JSON.stringify(rows)]);

/** Songs whose titles now count as the same become the oldest of them. A title with nothing to see is no song. */
async function rekeySongs(connection: SqlConnection): Promise<void> {
  const kept = new Map<string, Row>();
  const merged: [string, string | null][] = [];
  for (const [id, old] of (await connection.query(
    'SELECT id, title FROM songs WHERE id IN (SELECT songId FROM takes) ORDER BY createdAt',
    [],
  )) as Row[]) {
    const title = sameTextKey(old) === sameTextKey(UNLABELED) ? `${old} (song)` : old;
    const key = sameTextKey(title);
    if (isBlank(title) || kept.has(key)) merged.push([id, kept.get(key)?.[0] ?? null]);
    else kept.set(key, [id, title, key, searchKey(title)]);
  }
  await forEach(
    connection,
    merged,
    'UPDATE takes SET songId = value ->> 1 FROM json_each(?) WHERE songId = value ->> 0',
  );
  // A new key may be another song's old one, so the old ones go first.
  await connection.script(`
    DELETE FROM songs WHERE NOT EXISTS (SELECT 1 FROM takes WHERE songId = songs.id);
    UPDATE songs SET titleKey = ' ' || id`);
  await forEach(
    connection,
    [...kept.values()],
    `UPDATE songs SET title = value ->> 1, titleKey = value ->> 2, titleSearch = value ->> 3
     FROM json_each(?) WHERE songs.id = value ->> 0`,
  );
}

async function rekeyNotes(connection: SqlConnection): Promise<void> {
  const notes = (await connection.query(
    "SELECT id, note, noteSearch FROM takes WHERE note != ''",
    [],
  )) as Row[];
  await forEach(
    connection,
    notes.map(([id, note, old]) => [id, searchKey(note), old]).filter(([, key, old]) => key !== old),
    'UPDATE takes SET noteSearch = value ->> 1 FROM json_each(?) WHERE takes.id = value ->> 0',
  );
}

const NUMBER_TAKES = `
  UPDATE takes SET number = place FROM (
    SELECT id, row_number() OVER (PARTITION BY songId, localDay ORDER BY recordedAtMs, id) AS place FROM takes
  ) AS counted WHERE takes.id = counted.id AND place > 1`;

/** The first format left deleted text in the file. */
const ASK_FOR_VACUUM = "INSERT INTO tallies VALUES ('vacuumsDue', 1)";

export async function fillSecondFormat(connection: SqlConnection): Promise<void> {
  await rekeySongs(connection);
  await rekeyNotes(connection);
  await connection.script(`${NUMBER_TAKES}; ${ASK_FOR_VACUUM}`);
}
