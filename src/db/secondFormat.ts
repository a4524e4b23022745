/** What the second format's migration can't do in generated SQL. It names only tables and columns of that format. */
import { UNLABELED } from '@/constants/vocabulary';
import type { SqlConnection } from '@/device/sqlite/types';
import { isBlank, sameTextKey, searchKey } from '@/utils/text';

type Row = string[];

/** Each row of `rows` is `value` in the statement. One statement for all is far quicker than one for each. */
const forEach = (connection: SqlConnection, rows: unknown[], statement: string): Promise<unknown> =>
  connection.query(statement, [JSON.stringify(rows)]);

/** The first format took titles that now mean "no song". */
function usableTitle(title: string): string {
  if (isBlank(title)) return 'Untitled';
  return sameTextKey(title) === sameTextKey(UNLABELED) ? `${title} (song)` : title;
}

/** Songs whose titles now count as the same all stay. The oldest gets the key, and the others one that no title has. */
async function rekeySongs(connection: SqlConnection): Promise<void> {
  const songs = (await connection.query('SELECT id, title FROM songs ORDER BY createdAt', [])) as Row[];
  const byKey = new Map<string, Row>();
  for (const [id, old] of songs) {
    const title = usableTitle(old);
    const key = byKey.has(sameTextKey(title)) ? ` ${id}` : sameTextKey(title);
    byKey.set(key, [id, title, key, searchKey(title)]);
  }
  // A new key may be another song's old one, so the old ones go first.
  await connection.script("UPDATE songs SET titleKey = ' ' || id");
  await forEach(
    connection,
    [...byKey.values()],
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
