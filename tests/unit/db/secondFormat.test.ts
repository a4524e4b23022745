import bundle from '~drizzle/migrations';
import { openDatabase } from '@/db/database';
import { migrate } from '@/db/migrate';
import { countTakesBySong, findSongByTitle } from '@/db/songs';
import { pageOfTakes } from '@/db/takes';
import { NO_LABEL, relabel } from '@/services/takes/label';

import { memorySql } from '../../support/memorySql';

/** Each song's title with its key in the first format, then the notes of its takes. */
const SONGS = [
  ['İstanbul', 'i\u0307stanbul', '', ''],
  ['istanbul', 'istanbul', 'The F♯4 was flat'],
  ['Kır', 'kir', ''],
  ['Don’t Stop', "don't stop", 'サクラ'],
  ['Unlabeled', 'unlabeled', ''],
  ['\u200d', '\u200d', ''],
  ['Relabelled away', 'relabelled away'],
];

async function firstFormat() {
  const connection = await memorySql();
  await migrate(connection, [bundle.migrations.m0000]);
  let order = 0;
  for (const [id, [title, key, ...notes]] of SONGS.entries()) {
    await connection.query('INSERT INTO songs VALUES (?1, ?2, ?3, ?3, ?1)', [`${id}`, title, key]);
    for (const note of notes) {
      await connection.query(
        `INSERT INTO takes (id, filePath, recordedAtMs, songId, note, noteSearch, kind, durationMs, recordedAt, localDay)
         VALUES (?1, ?1, ?1, ?2, ?3, lower(?3), 'cover', 1000, '2027-03-09T12:00Z', '2027-03-09')`,
        [order++, `${id}`, note],
      );
    }
  }
  return openDatabase(connection);
}

test('every song and take stays, also those whose titles now count as one or as none', async () => {
  const db = await firstFormat();
  const takes = await db.read((sql) => pageOfTakes(sql, {}, 99));
  expect(takes.reverse().map(({ title, number }) => [title, number])).toEqual([
    ['İstanbul', 1],
    ['İstanbul', 2],
    ['istanbul', 1],
    ['Kır', 1],
    ['Don’t Stop', 1],
    ['Unlabeled (song)', 1],
    ['Untitled', 1],
  ]);
  expect(await db.read((sql) => countTakesBySong(sql, {}))).toHaveLength(SONGS.length);
});

test('an edit leaves a take in its own song, and a move drops only the song that it empties', async () => {
  const db = await firstFormat();
  const titlesAfterTyping = (title: string) =>
    db.write(async (sql) => {
      await relabel(sql, '2', { ...NO_LABEL, title }, () => 'new');
      return (await countTakesBySong(sql, {})).map((song) => song.title);
    });
  const all = await titlesAfterTyping('istanbul');
  expect(all).toHaveLength(SONGS.length);
  expect(await titlesAfterTyping('İstanbul')).toEqual(all.filter((title) => title !== 'istanbul'));
});

test('old titles and notes are found by today’s rules', async () => {
  const db = await firstFormat();
  const titled = async (typed) => (await db.read((sql) => findSongByTitle(sql, typed)))?.title;
  expect([await titled('ISTANBUL'), await titled('kır'), await titled('Kir')]).toEqual([
    'İstanbul',
    'Kır',
    undefined,
  ]);
  for (const query of ['dont', 'F#4', 'さくら'])
    expect(await db.read((sql) => pageOfTakes(sql, { query }, 9))).toHaveLength(1);
});
