/** The first format's journal has an analyzed take, and another that a kill left unsaved. */
import { noteName } from '@/audio/noteNames';
import { barHeights } from '@/audio/waveform';

import { phone } from '../../doubles/phone';
import { installJournal } from '../../fixtures';
import { allTakes, hzBySecond, launch, openPlayer, seconds } from '../../support/journal';
import { databaseText, type Fault, strikeEveryStep, tryLaunch } from './sweep';

let journal;
let take;

beforeEach(async () => {
  phone.setPermission('notifications', 'granted');
  installJournal('first-format');
  journal = await launch();
  [take] = await allTakes(journal, 'ete steadier');
});

test('its take is found with its song and waveform, and plays', async () => {
  expect(take).toMatchObject({
    title: 'Été',
    kind: 'cover',
    note: 'Second phrase is steadier',
    durationMs: 10_100,
    recordedAt: '2027-03-09T18:30:00.000+01:00',
    localDay: '2027-03-09',
    listenCount: 1,
    analysisStatus: 'done',
  });
  expect(barHeights(take.peaks, 10).map(Math.round)).toEqual([1, 1, 1, 1, 0, 1, 1, 1, 1, 1]);
  expect(hzBySecond(take)).toEqual([...seconds(4, 220), 50, ...seconds(5, 330)]);
  (await openPlayer(journal, take)).play();
  await phone.wait(500);
  expect(phone.sounding()).toMatchObject([{ name: take.filePath, positionMs: 500 }]);

  await journal.archive.relabel(take.id, { ...take, title: 'ÉTÉ' });
  expect(await journal.archive.take(take.id)).toMatchObject({ songId: take.songId });
});

test('its unsaved take is recovered', async () => {
  const [recovered, ...others] = await allTakes(journal);
  expect([recovered.localDay, hzBySecond(recovered), others.map(({ id }) => id)]).toEqual([
    '2027-03-10',
    [440],
    [take.id],
  ]);
});

test('its analysis opens', async () => {
  const { traces, summary, phrases } = await journal.studio.load(take.id);
  const near = (ms: number) => expect.closeTo(ms, -2);
  expect([traces.midi[200], traces.midi[450], traces.midi[700], traces.dbfs[200]]).toEqual([
    57,
    NaN,
    64,
    -15,
  ]);
  expect(
    [summary.lowMidi, summary.highMidi, summary.lowestHeld.midi, summary.highestHeld.midi].map(noteName),
  ).toEqual(['A3', 'E4', 'A3', 'E4']);
  expect(summary).toMatchObject({
    longestSustain: { startMs: near(5_000), endMs: near(10_100) },
    softestDbfs: expect.closeTo(-15, 0),
    loudestDbfs: expect.closeTo(-15, 0),
  });
  expect(phrases).toMatchObject([
    { endMs: near(4_000), lowMidi: expect.closeTo(57, 0) },
    { startMs: near(5_000), highMidi: expect.closeTo(64, 0) },
  ]);
  expect(await journal.studio.isFreeAnalysisUsed()).toBe(true);
});

test('its analysis gains its notes without a subscription', async () => {
  await journal.subscription.clearSample();
  expect(await journal.studio.load(take.id)).toMatchObject({ outdated: true, notes: [] });
  await phone.until(journal.studio.update(take.id));
  const { outdated, notes } = await journal.studio.load(take.id);
  expect([outdated, notes.map(({ midi }) => noteName(midi))]).toEqual([false, ['A3', 'E4']]);
});

test('its habit, subscription, reminder and feedback are there', async () => {
  const { habit, onboarded, subscription, reminders, outbox } = journal;
  expect(habit.state.getState().practiceDays).toEqual(['2027-03-09', '2027-03-10']);
  const earnedAt = expect.stringMatching(/^2027-03-09/);
  expect(await habit.progress()).toEqual({
    takesSaved: 2,
    earned: { first_take: earnedAt, first_listen_back: earnedAt },
  });
  expect(onboarded.state.getState()).toBe(true);
  expect([subscription.isActive(), subscription.state.getState().planId]).toEqual([true, 'annual']);
  expect(reminders.state.getState()).toMatchObject({ enabled: true, time: '07:30', weekdays: [1, 7] });
  expect(await outbox.list()).toMatchObject([
    { message: 'The sirens are lovely.', category: 'idea', status: 'queued' },
  ]);
});

test('its take has a number, and can be given a star, a mark and lyrics', async () => {
  const { archive, marks } = journal;
  expect([take.number, take.starred, await marks.ofTake(take.id)]).toEqual([1, false, []]);
  await archive.starTake(take.id, true);
  await marks.add(take.id, 2_000);
  await archive.setLyrics(take.songId, 'La la');
  expect([
    await archive.take(take.id),
    await marks.ofTake(take.id),
    await archive.song(take.songId),
  ]).toMatchObject([
    { starred: true, sizeBytes: phone.audio.read(take.filePath).length },
    [{ atMs: 2_000 }],
    { lyrics: 'La la' },
  ]);
});

test.each<Fault>(['kill', 'failure'])(
  'a %s at any step of its upgrade loses nothing, and keeps nothing deleted',
  (fault) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    return strikeEveryStep(fault, {
      async prepare() {
        await phone.kill();
        installJournal('first-format');
        phone.database.rows("insert into feedback (id, message, createdAt) values ('x', ?, '')", [
          'Secret. '.repeat(9_000),
        ]);
        phone.database.rows("delete from feedback where id = 'x'");
        expect(databaseText().includes('Secret')).toBe(true);
      },
      run: tryLaunch,
      async check({ journal: upgraded, takes }) {
        expect([takes.length, databaseText().includes('Secret')]).toEqual([2, false]);
        expect(await allTakes(upgraded, 'ete steadier')).toEqual([take]);
      },
    });
  },
);
