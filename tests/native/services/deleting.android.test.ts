import * as fc from 'fast-check';

import { insertTake } from '@/db/takes';
import { device } from '@/device';
import { openJournal } from '@/services/journal';
import { NO_LABEL, storedLabel } from '@/services/takes/label';
import { messageOf } from '@/utils/errors';

import { disk } from '../../doubles/disk';
import { phone } from '../../doubles/phone';
import { allTakes, countRows, launch, noticesOf, relaunch, saveTake } from '../../support/journal';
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

/** Adds takes without audio, whose rows grow and move as real ones do. Returns their ids, shuffled. */
async function addTakes(count: number) {
  const lengths = fc.sample(fc.noBias(fc.nat(200)), { seed: 1, numRuns: count });
  for (const [i, length] of lengths.entries()) {
    await journal.db.write(async (sql) => {
      const label = { ...NO_LABEL, title: `<${i}> title`, note: `<${i}> `.padEnd(length, 'x') };
      const when = { recordedAt: '2027-03-09T18:30:00.000Z', localDay: '2027-03-09', durationMs: 1_000 };
      await insertTake(sql, {
        id: `${i}`,
        filePath: `${i}.wav`,
        ...when,
        ...(await storedLabel(sql, label, device.system.newId)),
      });
    });
    phone.database.rows('update takes set peaks = ? where id = ?', ['p'.repeat(320), `${i}`]);
  }
  return [...lengths.keys()].sort((a, b) => lengths[a] - lengths[b]).map(String);
}

function readable(ids: string[]) {
  const file = databaseText();
  return ids.filter((id) => file.includes(`<${id}> `));
}

test('no deleted title or note stays in the database file', async () => {
  for (const id of await addTakes(100)) {
    await archive.deleteTake(id);
    expect(readable([id])).toEqual([]);
  }
});

test('in a big journal they are gone moments later, even across a kill', async () => {
  const doomed = (await addTakes(400)).slice(0, 150);
  await archive.deleteTakes(doomed);
  expect(readable(doomed)).not.toEqual([]);
  await relaunch();
  await phone.wait(2_000);
  expect([readable(doomed), countRows('takes')]).toEqual([[], 250]);
});

test('nothing typed stays in the database file after Delete all', async () => {
  const { songId } = await save('Secret title', 'Secret note');
  await archive.setLyrics(songId, 'Secret words. '.repeat(700));
  await journal.outbox.submit({ message: 'A secret message.', category: null });
  expect(databaseText()).toContain('A secret message.');
  await journal.wipe.deleteAll();
  expect(/secret/i.test(databaseText())).toBe(false);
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
