import { ENGINE_VERSION } from '@/analysis';

import { phone } from '../../doubles/phone';
import { countRows, launch, saveTake } from '../../support/journal';
import { silence, wavOf } from '../../support/signals';
import { strikeEveryStep, succeeds } from './sweep';

let journal;
let studio;
let takes;
let songId;

const ARIA = { title: 'Aria' };
const statuses = () =>
  Promise.all(takes.map(async ({ id }) => (await journal.archive.take(id)).analysisStatus));
const analyzeRemaining = () => phone.until(studio.songs.analyzeRemaining(songId));

/** Acts once, when the song's run comes to its second take. */
function atSecondTake(act: () => unknown) {
  const stop = studio.progress.subscribe((progress) => {
    if (!progress[takes[1].id]) return;
    stop();
    act();
  });
}

beforeEach(async () => {
  phone.setSampleRate(16_000);
  journal = await launch();
  studio = journal.studio;
  await journal.subscription.subscribe('weekly');
  takes = [];
  while (takes.length < 3) takes.push(await saveTake(journal, 3_000, ARIA));
  [{ songId }] = takes;
});

describe('a song’s remaining takes', () => {
  test('are analyzed newest first, leaving out short ones and other songs', async () => {
    takes.push(await saveTake(journal, 2_000, ARIA), await saveTake(journal, 3_000, { title: 'Hymn' }));
    const runs = [];
    studio.songs.runs.subscribe((all) => runs.push(all[songId]));
    await Promise.all([analyzeRemaining(), studio.songs.analyzeRemaining(songId)]);
    expect(runs).toEqual([
      ...[2, 1, 0].map((at, index) => ({ takeId: takes[at].id, index, count: 3 })),
      undefined,
    ]);
    expect(await statuses()).toEqual(['done', 'done', 'done', 'none', 'none']);
    expect(await studio.songs.analyses(songId)).toMatchObject({
      measured: takes
        .slice(0, 3)
        .map(({ id }) => ({ id, longestPhrase: { endMs: expect.closeTo(3_000, -2) } })),
      unanalyzedIds: [],
    });
  });

  test('stop at Cancel, and keep what is finished', async () => {
    atSecondTake(() => studio.songs.cancel(songId));
    await analyzeRemaining();
    expect([await statuses(), phone.isAwake()]).toEqual([['none', 'none', 'done'], false]);
  });

  test('stop when the song is deleted', async () => {
    atSecondTake(() => journal.archive.deleteSong(songId, 'delete'));
    await analyzeRemaining();
    expect(['takes', 'analyses'].map(countRows)).toEqual([0, 0]);
  });

  test('carry on past a damaged one, and then name the cause', async () => {
    phone.audio.remove(takes[1].filePath);
    await expect(analyzeRemaining()).rejects.toThrow(
      '1 take could not be analyzed. The audio file is missing.',
    );
    expect(await statuses()).toEqual(['done', 'none', 'done']);
  });

  test('never spend the free analysis', async () => {
    await saveTake(journal, 11_000, ARIA);
    await journal.subscription.clearSample();
    await expect(analyzeRemaining()).rejects.toThrow('needs a subscription');
    expect(await studio.isFreeAnalysisUsed()).toBe(false);
  });
});

describe('an older engine’s analysis', () => {
  const update = ({ id }) => phone.until(studio.update(id));
  const versions = () => phone.database.rows('select engineVersion from analyses order by 1').flat();

  beforeEach(async () => {
    await analyzeRemaining();
    await journal.subscription.clearSample();
    phone.database.rows(`update analyses set engineVersion = 1, notes = '[]', longestPhrase = null`);
  });

  test('gains its notes with no subscription, once, and spends nothing', async () => {
    expect(await studio.load(takes[0].id)).toMatchObject({ outdated: true, notes: [] });
    await update(takes[0]);
    expect(await studio.load(takes[0].id)).toMatchObject({
      outdated: false,
      notes: [{ midi: expect.closeTo(57, 1) }],
    });
    expect([versions(), countRows('traceBlocks')]).toEqual([[1, 1, ENGINE_VERSION], 3]);
    expect(await studio.isFreeAnalysisUsed()).toBe(false);

    const steps = phone.storageSteps();
    await update(takes[0]);
    expect(phone.storageSteps()).toEqual(steps);
  });

  test.each([
    ['is missing', (name) => phone.audio.remove(name)],
    ['is cut short', (name) => phone.audio.write(name, phone.audio.read(name).slice(0, 60_000))],
    ['turns out to hold no singing', (name) => phone.audio.write(name, wavOf(silence(3)))],
  ])('stays as it is when the audio %s', async (_, damage) => {
    const stored = await studio.load(takes[0].id);
    damage(takes[0].filePath);
    await update(takes[0]);
    expect([await studio.load(takes[0].id), (await statuses())[0]]).toEqual([stored, 'done']);
  });

  test.each(['kill', 'failure'])('is replaced whole or not at all, with a %s at any step', (fault) =>
    strikeEveryStep(fault, {
      run: async (doomed) =>
        (await succeeds(doomed.studio.update(takes[0].id))) && versions().includes(ENGINE_VERSION),
      async check({ journal: next, expectEither }) {
        const { outdated, notes, traces } = await next.studio.load(takes[0].id);
        expect(traces.midi.length).toBeGreaterThan(290);
        expectEither([outdated, notes.length], [true, 0], [false, 1]);
      },
    }),
  );

  test('is not charted beside newer ones until the song is brought up to date', async () => {
    await update(takes[0]);
    expect(await studio.songs.analyses(songId)).toMatchObject({
      measured: [{ id: takes[0].id }],
      outdatedIds: [takes[2].id, takes[1].id],
    });
    await phone.until(studio.songs.update(songId, new AbortController().signal));
    expect(await studio.songs.analyses(songId)).toMatchObject({ measured: { length: 3 }, outdatedIds: [] });
  });
});
