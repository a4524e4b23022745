import { openDatabase } from '@/db/database';
import { migrate } from '@/db/migrate';
import { findSong, insertSong } from '@/db/songs';

import { memorySql } from '../../support/memorySql';

const FIRST = "CREATE TABLE kept (word text); INSERT INTO kept VALUES ('la')";

test('migrations run once each, and one that fails part way changes nothing', async () => {
  const connection = await memorySql();
  const contents = () => connection.query('SELECT word, user_version FROM kept, pragma_user_version', []);
  await migrate(connection, [FIRST]);
  await expect(migrate(connection, [FIRST, 'DELETE FROM kept; DROP TABLE absent'])).rejects.toThrow('absent');
  expect(await contents()).toEqual([['la', 1]]);

  await migrate(connection, [FIRST, "UPDATE kept SET word = word || 'la'"], {});
  expect(await contents()).toEqual([['lala', 2]]);
});

test('a write is all or nothing, is never seen half done, and fails with SQLite’s own words', async () => {
  const db = await openDatabase(await memorySql());
  const onChange = jest.fn();
  db.onChange(onChange);
  const failing = db.write(async (sql) => {
    await insertSong(sql, { id: 'a', title: 'Same' });
    await insertSong(sql, { id: 'b', title: 'SAME' });
  });
  const meanwhile = db.read((sql) => findSong(sql, 'a'));
  await expect(failing).rejects.toThrow(/^UNIQUE constraint failed/);
  expect([await meanwhile, onChange.mock.calls.length]).toEqual([undefined, 0]);

  await db.write((sql) => insertSong(sql, { id: 'a', title: 'Same' }));
  expect(onChange).toHaveBeenCalledTimes(1);
});
