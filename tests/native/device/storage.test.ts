import { device } from '@/device';

import { phone } from '../../doubles/phone';

const { audio, scratch } = device.files;

describe('files', () => {
  test('a new folder is empty, and a missing file is neither an error nor created', async () => {
    await audio.remove('none.wav');
    expect([await audio.open('none.wav', 'read'), await audio.open('none.wav', 'write')]).toEqual([
      null,
      null,
    ]);
    expect([await audio.names(), await audio.sizeOf('none.wav')]).toEqual([[], 0]);
  });

  test('put replaces, and each folder counts only its own', async () => {
    phone.setFreeBytes(1_000);
    await audio.put('a.wav', new Uint8Array(100));
    await audio.put('a.wav', new Uint8Array(10));
    await scratch.put('b.wav', new Uint8Array(5));
    expect([await audio.names(), await audio.sizeOf('a.wav'), await device.files.freeBytes()]).toEqual([
      ['a.wav'],
      10,
      985,
    ]);
  });

  test('overlapping reads and writes each use their own offset', async () => {
    await audio.put('a.wav', Uint8Array.of(0, 1, 2, 3));
    const file = (await audio.open('a.wav', 'write'))!;
    const [, , start, end] = await Promise.all([
      file.write(3, Uint8Array.of(8, 9)),
      file.write(0, Uint8Array.of(7)),
      file.read(0, 2),
      file.read(2, 100),
      file.close(),
    ]);
    expect([file.size, [...start], [...end], phone.openHandles()]).toEqual([4, [7, 1], [2, 8, 9], 0]);
  });
});

describe('sql', () => {
  async function openSongs() {
    const sql = await device.openSql();
    await sql.script(`
      CREATE TABLE IF NOT EXISTS song (id INTEGER PRIMARY KEY, title TEXT);
      CREATE TABLE IF NOT EXISTS take (song INTEGER REFERENCES song (id));`);
    return sql;
  }

  test('rows are values in column order', async () => {
    const sql = await device.openSql();
    expect(await sql.query('SELECT ? AS a, ? AS a, ?', ['Été', 2.5, null])).toEqual([['Été', 2.5, null]]);
  });

  test('foreign keys hold, and a failed statement rejects with its own error', async () => {
    const sql = await openSongs();
    await expect(sql.query('INSERT INTO take VALUES (?)', [1])).rejects.toThrow('FOREIGN KEY');
  });

  test('a failure to open names the cause, and a later try works', async () => {
    phone.database.failToOpen('disk is full');
    await expect(device.openSql()).rejects.toThrow('Your journal could not be opened: disk is full');
    phone.database.failToOpen(null);
    expect(await (await device.openSql()).query('SELECT 1', [])).toEqual([[1]]);
  });
});
