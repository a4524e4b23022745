import { phone } from '../../doubles/phone';
import { allTakes, countRows, launch, relaunch, saveTake } from '../../support/journal';

let journal, take;
const listed = async () => (await journal.marks.ofTake(take.id)).map(({ atMs, text }) => [atMs, text]);

async function mark(atMs: number, text: string) {
  await journal.marks.add(take.id, atMs);
  const { id } = (await journal.marks.ofTake(take.id)).find((found) => found.atMs === Math.round(atMs));
  await journal.marks.setText(id, text);
  return id;
}

beforeEach(async () => {
  phone.setSampleRate(8_000);
  journal = await launch();
  take = await saveTake(journal, 4_000);
});

test('marks are listed in order, tidied, and survive a kill', async () => {
  await mark(3_000.4, '  flat\n on  top 🎶');
  await journal.marks.add(take.id, 1_000);
  journal = await relaunch();
  expect(await listed()).toEqual([
    [1_000, ''],
    [3_000, 'flat on top 🎶'],
  ]);
});

test('one moment is marked only once', async () => {
  const added = await Promise.all(
    [1_000, 1_000, 1_050, 1_300].map((atMs) => journal.marks.add(take.id, atMs)),
  );
  expect([added, countRows('marks')]).toEqual([[true, false, false, true], 2]);
});

test('search finds a mark’s text until it is changed or deleted', async () => {
  const found = async (query) => (await allTakes(journal, query)).length;
  const id = await mark(1_000, 'Più legato');
  expect(await found('piu LEGATO')).toBe(1);
  await journal.marks.setText(id, 'breath');
  expect([await found('legato'), await found('breath')]).toEqual([0, 1]);
  await journal.marks.remove(id);
  expect([await found('breath'), await listed()]).toEqual([0, []]);
});

test('text past the limit is refused, and the mark stays as it was', async () => {
  const id = await mark(1_000, 'breath');
  await expect(journal.marks.setText(id, 'a'.repeat(201))).rejects.toThrow('up to 200 characters');
  expect(await listed()).toEqual([[1_000, 'breath']]);
});

test('marks go with their take', async () => {
  await mark(1_000, 'breath');
  await journal.archive.deleteTake(take.id);
  expect(countRows('marks')).toBe(0);
});
