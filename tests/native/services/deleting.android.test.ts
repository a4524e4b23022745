import { insertTake } from '@/db/takes';
import { device } from '@/device';
import { openJournal } from '@/services/journal';
import { NO_LABEL } from '@/services/takes/label';
import { messageOf } from '@/utils/errors';

import { disk } from '../../doubles/disk';
import { phone } from '../../doubles/phone';
import { allTakes, countRows, launch, noticesOf, relaunch, saveTake, startTake } from '../../support/journal';
import { checkedTakes, databaseText } from './sweep';

let journal;
let archive;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  phone.setSampleRate(8_000);
  journal = await launch();
  archive = journal.archive;
});

const save = (title = '', note = '') => saveTake(journal, 1_000, { title, note });
const bytesInFolder = () => phone.audio.names().reduce((sum, name) => sum + phone.audio.read(name).length, 0);

test('several takes go at once, and free the space that was promised', async () => {
  const [first, kept] = [await save('Aria'), await save('Aria')];
  journal = await relaunch();
  ({ archive } = journal);
  const last = await saveTake(journal, 2_000, { title: 'Aria' });
  const [before, promised] = [bytesInFolder(), await archive.bytesOf([first, last])];
  expect(await archive.usedBytes()).toBe(before);

  await archive.deleteTakes([first.id, last.id]);
  expect(phone.audio.names()).toEqual([kept.filePath]);
  expect([await archive.usedBytes(), bytesInFolder()]).toEqual([before - promised, before - promised]);
});

test('a song goes with its last take unless it has lyrics, and then with those', async () => {
  const [deleted, moved, worded] = [await save('Deleted'), await save('Moved'), await save('Worded')];
  await archive.setLyrics(worded.songId, 'La la la');
  await archive.relabel(moved.id, NO_LABEL);
  await archive.deleteTakes([deleted.id, worded.id]);
  expect(await archive.suggestSongs('')).toMatchObject([{ title: 'Worded', lastKind: null }]);
  expect(await archive.songs('word')).toMatchObject([{ title: 'Worded', takeCount: 0 }]);

  await archive.setLyrics(worded.songId, ' \u200b');
  expect(countRows('songs')).toBe(0);
});

/** Adds takes without audio. Take "0" has a secret note, and another page a stray copy of it. */
async function addTakes(count: number) {
  const take = {
    songId: null,
    kind: 'cover',
    durationMs: 1_000,
    recordedAt: '2027-03-09T18:30Z',
    localDay: '2027-03-09',
  } as const;
  await journal.db.write(async (sql) => {
    for (let i = 0; i < count; i++)
      await insertTake(sql, { ...take, id: `${i}`, filePath: `${i}.wav`, note: i ? '' : 'Secret' });
  });
  phone.database.rows('update takes set peaks = ?', ['p'.repeat(320)]);
  phone.database.rows("update takes set note = 'Secret' where id = '15'");
  phone.database.rows('PRAGMA secure_delete = OFF');
  phone.database.rows("update takes set note = '', peaks = 'p' where id = '15'");
  phone.database.rows('PRAGMA secure_delete = ON');
}

const holdsSecret = () => /secret/i.test(databaseText());

test('no copy of a deleted note stays in the database file', async () => {
  await addTakes(20);
  await archive.deleteTake('0');
  expect([holdsSecret(), countRows('takes')]).toEqual([false, 19]);
});

test('in a big journal the last copy goes when the app is left, even after a kill', async () => {
  await addTakes(210);
  await archive.deleteTake('0');
  expect(holdsSecret()).toBe(true);
  await relaunch();
  await phone.background();
  expect([holdsSecret(), countRows('takes')]).toEqual([false, 209]);
});

test('text that was replaced, or typed for a discarded take, is gone too', async () => {
  const { marks, recorder } = journal;
  const { id, songId } = await save('Aria');
  await marks.add(id, 500);
  for (const text of ['Secret words', 'La']) {
    await archive.renameSong({ id: songId, title: text });
    await archive.relabel(id, { ...NO_LABEL, title: text, note: text });
    await archive.setLyrics(songId, text.repeat(800));
    await marks.setText((await marks.ofTake(id))[0].id, text);
  }
  await startTake(journal, 1_000);
  await phone.until(recorder.stop());
  await recorder.keepLabel({ ...NO_LABEL, note: 'Secret draft' });
  expect(databaseText().includes('Secret draft')).toBe(true);
  await phone.until(recorder.discard());
  expect(holdsSecret()).toBe(false);
});

test('nothing typed stays in the database file after Delete all', async () => {
  const { songId } = await save('Secret title', 'Secret note');
  await archive.setLyrics(songId, 'Secret words. '.repeat(700));
  await journal.outbox.submit({ message: 'A secret message.', category: null });
  expect(databaseText()).toContain('A secret message.');
  await journal.wipe.deleteAll();
  expect(holdsSecret()).toBe(false);
});

describe('on a full disk', () => {
  let take;
  beforeEach(async () => {
    take = await save('Aria');
    await save('Other');
    await phone.flush();
    phone.setFreeBytes(0);
  });

  test.each([
    ['a take', () => archive.deleteTake(take.id), 1],
    ['a song', () => archive.deleteSong(take.songId, 'delete'), 1],
    ['everything', () => journal.wipe.deleteAll(), 0],
  ])('deleting %s makes room', async (_, remove, left) => {
    await remove();
    expect(await checkedTakes(journal)).toHaveLength(left);
  });

  test('another change fails in plain words', async () => {
    expect(await archive.starTake(take.id, true).catch(messageOf)).toMatch(/^Storage is full\./);
  });
});

test('a file that can’t be removed holds up no other, is no take again, and goes when it can', async () => {
  const [stuck, next] = [await save(), await save(), await save()];
  disk.locked.add(stuck.filePath);
  await archive.deleteTake(stuck.id);
  await archive.deleteTake(next.id);
  expect(phone.audio.names()).not.toContain(next.filePath);

  await expect(journal.wipe.deleteAll()).rejects.toThrow('1 audio file could not be removed');
  expect([phone.audio.names(), phone.keyValue.dump().habit]).toEqual([[stuck.filePath], undefined]);
  expect(await archive.usedBytes()).toBe(bytesInFolder());
  expect(await allTakes(await relaunch())).toEqual([]);

  disk.locked.clear();
  expect(await checkedTakes(await relaunch())).toEqual([]);
});

test('Delete all at any point of a launch’s recovery leaves nothing', async () => {
  const audio = phone.audio.read((await save()).filePath).slice();
  for (let recovered = 0; recovered < 3; recovered++) {
    await phone.reset();
    for (const name of ['a', 'b', 'c', 'd']) phone.audio.write(`${name}.wav`, audio);
    journal = await openJournal(device);
    while (countRows('takes') !== recovered) await Promise.resolve();
    await phone.until(Promise.all([journal.wipe.deleteAll(), journal.settled]));
    expect([await checkedTakes(journal), countRows('milestones'), noticesOf(journal)]).toEqual([[], 0, []]);
    expect([journal.habit.state.getState().practiceDays, journal.onboarded.state.getState()]).toEqual([
      [],
      false,
    ]);
  }
});
