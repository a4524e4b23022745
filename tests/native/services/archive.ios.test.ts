import { NO_LABEL } from '@/services/takes/label';

import { phone } from '../../doubles/phone';
import { allTakes, countRows, launch, relaunch, saveTake } from '../../support/journal';

let journal;
let archive;

beforeEach(async () => {
  phone.setSampleRate(8_000);
  journal = await launch();
  archive = journal.archive;
});

const save = (title: string, note = '') => saveTake(journal, 1_000, { title, note });
const songs = async (query = '') =>
  (await archive.songs(query)).map(({ title, takeCount }) => [title, takeCount]);

test('songs run from A to Z with their counts, and the unlabeled takes come last', async () => {
  for (const title of ['Zebra', '', 'été', 'Song 10', 'apple', 'Song 2', 'Zebra', ' \u200b '])
    await save(title);
  expect(await songs()).toEqual([
    ['apple', 1],
    ['été', 1],
    ['Song 2', 1],
    ['Song 10', 1],
    ['Zebra', 2],
    [null, 2],
  ]);
});

test('titles that differ in case, spacing or Unicode form are one song, but not in accents', async () => {
  for (const title of ['Été', ' été ', 'e\u0301te\u0301', 'ÉTÉ', 'Ete']) await save(title);
  expect(await songs()).toEqual([
    ['Ete', 1],
    ['Été', 4],
  ]);
});

test('takes come newest first, page by page, for the archive or one song', async () => {
  const ids: string[] = [];
  for (const title of ['A', '', 'A', 'B', 'A']) {
    ids.unshift((await save(title)).id);
    await phone.jumpTo(Date.now() + 10 * 3_600_000);
  }
  const first = await archive.takes({}, 3);
  const rest = await archive.takes({}, 3, first[2]);
  expect([...first, ...rest].map(({ id }) => id)).toEqual(ids);
  expect(await archive.takes({ songId: first[0].songId }, 9)).toHaveLength(3);
  expect(await archive.takes({ songId: null }, 9)).toMatchObject([{ id: ids[3] }]);
});

test('search covers titles and notes, ignores case and accents, and has no wildcards', async () => {
  await save('Café Song', 'High B was easy');
  await save('100% Love', 'it’s "fine"');
  await save('', 'cafe_take \\ 2');
  const found = async (query) => (await allTakes(journal, query)).map(({ title }) => title);

  expect(await found('CAFÉ')).toEqual([null, 'Café Song']);
  expect(await found(' easy  cafe ')).toEqual(['Café Song']);
  for (const query of ['%', "it's", '"']) expect(await found(query)).toEqual(['100% Love']);
  for (const query of ['_', '\\']) expect(await found(query)).toEqual([null]);
  for (const query of ['c_fe', "' or 1=1 --"]) expect(await found(query)).toEqual([]);
  expect(await found('  ')).toHaveLength(3);
  expect(await songs('cafe')).toEqual([
    ['Café Song', 1],
    [null, 1],
  ]);
});

test('suggestions put the typed title first, then the most recently sung', async () => {
  for (const title of ['Blue', 'Blue Morning', 'Red', 'Bluebird']) await save(title);
  const suggested = async (typed) => (await archive.suggestSongs(typed)).map(({ title }) => title);
  expect(await suggested('blue')).toEqual(['Blue', 'Bluebird', 'Blue Morning']);
  expect(await suggested('')).toEqual(['Bluebird', 'Red', 'Blue Morning', 'Blue']);
});

test('a rename follows into search, and a refused one changes nothing', async () => {
  await save('Été');
  const { songId: id } = await save('Winter');
  await expect(archive.renameSong({ id, title: ' ÉTÉ' })).rejects.toThrow('already have a song called “Été”');
  await expect(archive.renameSong({ id, title: ' ' })).rejects.toThrow('Enter a title.');
  expect(await archive.song(id)).toEqual({
    id,
    title: 'Winter',
    lastKind: 'freeform',
    takeCount: 1,
    lyrics: '',
  });

  await archive.renameSong({ id, title: 'WINTER' });
  await archive.renameSong({ id, title: 'Spring' });
  expect([await songs('spr'), await songs('wint')]).toEqual([[['Spring', 1]], []]);
});

test('song, kind and note can be edited within their limits', async () => {
  const { id } = await save('Old', 'first');
  await archive.relabel(id, { title: 'New', kind: 'original', note: 'second' });
  await expect(archive.relabel(id, { ...NO_LABEL, note: 'x'.repeat(501) })).rejects.toThrow('up to 500');
  expect(await allTakes(journal, 'second')).toMatchObject([{ title: 'New', kind: 'original' }]);
  expect(await allTakes(journal, 'first')).toEqual([]);
});

test('editing only the capitals of a take’s song retitles it, but joining another song does not', async () => {
  const [own, other] = [await save('blue moon'), await save('Other')];
  await archive.relabel(own.id, { ...NO_LABEL, title: 'Blue Moon' });
  await archive.relabel(other.id, { ...NO_LABEL, title: 'BLUE MOON' });
  expect(await songs()).toEqual([['Blue Moon', 2]]);
});

test('a take labeled “Unlabeled” has no song, and a search for that word finds it', async () => {
  for (const title of ['', 'unlabeled', 'Aria']) await save(title);
  expect([await songs('Unlabeled'), countRows('songs')]).toEqual([[[null, 2]], 1]);
});

test('a take keeps its number in its song’s day, and no two share one', async () => {
  const numbers = async (query) => (await allTakes(journal, query)).map(({ number }) => number).reverse();
  const [early, first, second] = [
    await save('Other'),
    await save('Aria'),
    await save('Aria'),
    await save('Aria'),
    await save(''),
  ];
  await archive.deleteTake(first.id);
  expect(await numbers('aria')).toEqual([2, 3]);

  await archive.relabel(second.id, { ...NO_LABEL, title: 'Slip' });
  await archive.relabel(early.id, { ...NO_LABEL, title: 'Aria' });
  await archive.relabel(second.id, { ...NO_LABEL, title: 'Aria' });
  await phone.jumpTo(Date.now() + 86_400_000);
  await save('Aria');
  expect(await numbers('aria')).toEqual([1, 2, 3, 1]);

  await archive.deleteSong(first.songId, 'keep');
  expect(await numbers('')).toEqual([2, 3, 4, 1, 1]);
});

test('a take steps to those before and after it in its song, whose last kind is its latest take’s', async () => {
  const [first, , second] = [await save('Aria'), await save('Other'), await save('Aria')];
  const last = await saveTake(journal, 1_000, { title: 'Aria', kind: 'cover' });
  expect(await Promise.all([first, second, last].map(archive.neighbours))).toEqual([
    { before: null, after: second.id },
    { before: first.id, after: last.id },
    { before: second.id, after: null },
  ]);
  expect(await archive.suggestSongs('ar')).toMatchObject([{ lastKind: 'cover' }]);
});

test('a star lasts through an edit, and narrows both lists', async () => {
  const starred = await saveTake(journal, 1_000, { title: 'Aria', starred: true });
  const [unstarred] = [await save('Aria'), await save('Other')];
  await archive.relabel(starred.id, { title: 'Aria', kind: 'cover', note: 'the best' });
  for (const on of [true, false]) await archive.starTake(unstarred.id, on);
  expect(await archive.takes({ starredOnly: true }, 9)).toMatchObject([{ id: starred.id }]);
  expect(await archive.songs('', true)).toMatchObject([{ title: 'Aria', takeCount: 1, totalCount: 2 }]);
});

test('lyrics keep their lines, and too many change nothing', async () => {
  const { songId } = await save('Aria');
  await archive.setLyrics(songId, ' One\n\nTwo \n');
  await expect(archive.setLyrics(songId, 'x'.repeat(10_001))).rejects.toThrow('Lyrics can have up to');
  expect(await archive.songByTitle('ARIA')).toMatchObject({ lyrics: 'One\n\nTwo' });
});

test('deleting a song keeps its takes unlabeled, or deletes them with their files', async () => {
  const [kept, gone, other] = [await save('Kept'), await save('Gone'), await save('Other')];
  await archive.deleteSong(kept.songId, 'keep');
  await archive.deleteSong(gone.songId, 'delete');
  expect(await songs()).toEqual([
    ['Other', 1],
    [null, 1],
  ]);
  expect(phone.audio.names()).toEqual([kept.filePath, other.filePath].sort());
});

test('a double tap on Delete removes one take, and storage drops', async () => {
  const [gone, kept] = [await save(''), await save('')];
  const before = await archive.usedBytes();
  await Promise.all([archive.deleteTake(gone.id), archive.deleteTake(gone.id)]);
  expect([await allTakes(journal), countRows('deletions')]).toEqual([[kept], 0]);
  expect(await archive.usedBytes()).toBe(before / 2);
});

test('a launch draws the waveform that a kill cut off', async () => {
  await save('Aria');
  await phone.flush();
  const [{ peaks }] = await allTakes(journal);
  phone.database.rows('update takes set peaks = null');
  expect([peaks?.length, (await allTakes(await relaunch()))[0].peaks]).toEqual([320, peaks]);
});
