import { noteName } from '@/audio/noteNames';

import { phone } from '../../doubles/phone';
import { countRows, launch, relaunch, saveTake } from '../../support/journal';

let journal;
let studio;

beforeEach(async () => {
  phone.setSampleRate(16_000);
  journal = await launch();
  studio = journal.studio;
});

const statusOf = async ({ id }) => (await journal.archive.take(id)).analysisStatus;
const analyze = ({ id }) => phone.until(studio.analyze(id));

/** Acts once, when the analysis of a take has read some of its audio. */
function midRun({ id }, act: () => unknown) {
  const stop = studio.progress.subscribe((progress) => {
    if (!progress[id]) return;
    stop();
    act();
  });
}

test('the free analysis is spent once by a double tap, and its result lasts', async () => {
  const [take, second] = [await saveTake(journal, 11_000), await saveTake(journal, 11_000)];
  const fractions: number[] = [];
  studio.progress.subscribe((progress) => fractions.push(progress[take.id]));
  await Promise.all([analyze(take), studio.analyze(take.id)]);
  expect(fractions).toEqual([0, expect.any(Number), 0.9, 1, undefined]);
  await analyze(take);
  await expect(analyze(second)).rejects.toThrow('needs a subscription');

  journal = await relaunch();
  const { summary, phrases } = await journal.studio.load(take.id);
  expect([noteName(summary.lowMidi), noteName(summary.highMidi), phrases.length]).toEqual(['A3', 'A3', 1]);
  expect([await statusOf(take), await statusOf(second), countRows('analyses')]).toEqual(['done', 'none', 1]);
  expect(await journal.studio.isFreeAnalysisUsed()).toBe(true);
});

test('two takes asked for at once can’t both be free', async () => {
  const takes = [await saveTake(journal, 11_000), await saveTake(journal, 11_000)];
  const outcomes = await phone.until(Promise.allSettled(takes.map(({ id }) => studio.analyze(id))));
  expect(outcomes).toMatchObject([{ status: 'fulfilled' }, { status: 'rejected' }]);
  expect(countRows('analyses')).toBe(1);
});

test('a short, a silent and a missing take all keep the free analysis', async () => {
  await expect(analyze(await saveTake(journal, 10_000))).rejects.toThrow('Needs over 10 s');
  const silent = await saveTake(journal, 12_000, {}, () => 0);
  await analyze(silent);
  const missing = await saveTake(journal, 11_000);
  phone.audio.remove(missing.filePath);
  await expect(analyze(missing)).rejects.toThrow('The audio file is missing.');
  expect([await statusOf(silent), await statusOf(missing)]).toEqual(['failed', 'none']);
  expect(await studio.isFreeAnalysisUsed()).toBe(false);
});

test.each([
  [160_044, 'The audio file is damaged. It holds only 0:05.0 of 0:11.0.'],
  [20, 'The audio file is damaged. The WAV header is cut short.'],
])('a file cut to %d bytes is named as damaged, and keeps the free analysis', async (bytes, message) => {
  const take = await saveTake(journal, 11_000);
  phone.audio.write(take.filePath, phone.audio.read(take.filePath).slice(0, bytes));
  await expect(analyze(take)).rejects.toThrow(message);
  expect([await statusOf(take), await studio.isFreeAnalysisUsed()]).toEqual(['none', false]);
});

test('the phone stays awake for as long as an analysis runs', async () => {
  const take = await saveTake(journal, 11_000);
  let awakeMidRun;
  midRun(take, () => (awakeMidRun = phone.isAwake()));
  await analyze(take);
  expect([awakeMidRun, phone.isAwake()]).toEqual([true, false]);
});

test('Cancel keeps the free analysis, and the take can be analyzed again', async () => {
  const take = await saveTake(journal, 11_000);
  midRun(take, () => studio.cancel(take.id));
  await analyze(take);
  expect([await statusOf(take), await studio.isFreeAnalysisUsed(), phone.openHandles()]).toEqual([
    'none',
    false,
    0,
  ]);
  await analyze(take);
  expect(await statusOf(take)).toBe('done');
});

test('Cancel on a take that is waiting its turn does not wait for the one ahead', async () => {
  await journal.subscription.subscribe('weekly');
  const [ahead, waiting] = [await saveTake(journal, 11_000), await saveTake(journal, 3_000)];
  const running = studio.analyze(ahead.id);
  const cancelled = studio.analyze(waiting.id);
  studio.cancel(waiting.id);
  await cancelled;
  expect(studio.progress.getState()).toEqual({ [ahead.id]: 0 });
  await phone.until(running);
  expect([await statusOf(ahead), await statusOf(waiting)]).toEqual(['done', 'none']);
});

test.each([
  ['its take', (take) => journal.archive.deleteTake(take.id)],
  ['its song', (take) => journal.archive.deleteSong(take.songId, 'delete')],
  ['everything', () => journal.wipe.deleteAll()],
])('deleting %s mid-run stops it, leaves nothing behind and spends nothing', async (_, remove) => {
  const take = await saveTake(journal, 30_000, { title: 'Aria' });
  let furthest = 0;
  studio.progress.subscribe((progress) => {
    furthest = progress[take.id] ?? furthest;
    // Each read takes time, so the run gives way to other work as it does on a phone.
    jest.setSystemTime(Date.now() + 20);
  });
  midRun(take, () => remove(take));
  await analyze(take);
  expect(furthest).toBeLessThan(0.9);
  expect(['takes', 'analyses', 'traceBlocks'].map(countRows)).toEqual([0, 0, 0]);
  expect([phone.audio.names(), await studio.isFreeAnalysisUsed()]).toEqual([[], false]);
});

test('a subscriber analyzes from 3 s without spending the free one, and keeps results after a lapse', async () => {
  await journal.subscription.subscribe('weekly');
  await expect(analyze(await saveTake(journal, 2_900))).rejects.toThrow('Needs at least 3 s');
  const take = await saveTake(journal, 3_000);
  await analyze(take);
  await journal.subscription.clearSample();
  expect(await studio.summary(take.id)).toMatchObject({ freeGrant: false });
  expect([journal.subscription.isActive(), await studio.isFreeAnalysisUsed()]).toEqual([false, false]);
});
