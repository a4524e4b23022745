import { Settings } from 'luxon';

import { currentStreak, longestStreak } from '@/rules/streak';
import { DAY_MS, localDayOf } from '@/utils/days';

import { phone } from '../../doubles/phone';
import { allTakes, countRows, launch, noticesOf, relaunch, saveTake, startTake } from '../../support/journal';

let journal;

beforeEach(async () => {
  Settings.defaultZone = 'America/New_York';
  phone.setSampleRate(8_000);
  journal = await launch();
});

afterAll(() => void (Settings.defaultZone = 'system'));

function streaks() {
  const { practiceDays } = journal.habit.state.getState();
  return {
    current: currentStreak(practiceDays, localDayOf(new Date())),
    longest: longestStreak(practiceDays),
  };
}

async function singAt(...times: (string | number)[]) {
  for (const time of times) {
    await phone.jumpTo(time);
    await saveTake(journal);
  }
}

const earned = async () => Object.keys((await journal.habit.progress()).earned).sort();

test('a streak grows day by day, shows 0 once a day is missed, and starts again', async () => {
  await singAt('2027-05-01T09:00-04:00', '2027-05-01T20:00-04:00', '2027-05-02T09:00-04:00');
  await phone.jumpTo('2027-05-03T23:59-04:00');
  expect(streaks()).toEqual({ current: 2, longest: 2 });
  await phone.jumpTo('2027-05-04T00:00-04:00');
  expect(streaks()).toEqual({ current: 0, longest: 2 });
  await saveTake(journal);
  expect(streaks()).toEqual({ current: 1, longest: 2 });
});

test.each([
  ['23-hour', ['2027-03-13T23:50-05:00', '2027-03-14T23:30-04:00', '2027-03-15T00:10-04:00'], 3],
  ['missed 23-hour', ['2027-03-13T23:50-05:00', '2027-03-15T00:10-04:00'], 1],
  ['25-hour', ['2027-11-06T00:10-04:00', '2027-11-07T00:10-04:00', '2027-11-07T23:50-05:00'], 2],
])('a %s day is one day', async (_, times, days) => {
  await singAt(...times);
  expect(streaks()).toEqual({ current: days, longest: days });
});

test('a take saved after midnight belongs to the day it began, and counts for both', async () => {
  await phone.jumpTo('2027-05-01T23:59:59-04:00');
  expect((await saveTake(journal, 3_000)).localDay).toBe('2027-05-01');
  expect(streaks().current).toBe(2);
  phone.keyValue.load({});
  expect((await relaunch()).habit.state.getState().practiceDays).toEqual(['2027-05-01', '2027-05-02']);
});

test('flying west into yesterday breaks nothing', async () => {
  Settings.defaultZone = 'Pacific/Auckland';
  await singAt('2027-05-01T09:00+12:00', '2027-05-02T09:00+12:00');
  Settings.defaultZone = 'Pacific/Honolulu';
  await phone.jumpTo('2027-05-01T21:00-10:00');
  expect(streaks()).toEqual({ current: 2, longest: 2 });
  await singAt('2027-05-01T21:00-10:00', '2027-05-03T09:00-10:00');
  expect(streaks()).toEqual({ current: 3, longest: 3 });
});

test('a take recovered days later counts for the day it was sung', async () => {
  await singAt('2027-05-01T09:00-04:00', '2027-05-02T09:00-04:00');
  await phone.jumpTo('2027-05-03T09:00-04:00');
  await startTake(journal, 2_000);
  await phone.kill();
  await phone.jumpTo('2027-05-09T09:00-04:00');
  journal = await launch();
  expect(streaks()).toEqual({ current: 0, longest: 3 });
  expect(await earned()).toEqual(['first_take', 'streak_3']);
});

test('each milestone is earned and announced once, with its date, and deleting takes undoes nothing', async () => {
  const start = Date.parse('2027-05-01T09:00-04:00');
  await singAt(...Array.from({ length: 50 }, (_, day) => start + day * DAY_MS));
  for (let visit = 0; visit < 2; visit++) {
    await journal.archive.countListen((await allTakes(journal))[0].id);
    await journal.habit.awardMilestones({ compares: 1 });
  }
  expect(noticesOf(journal).map((text) => text.replace('Milestone: ', ''))).toEqual([
    'First take',
    '3-day streak',
    '7-day streak',
    '10 takes',
    '30-day streak',
    '50 takes',
    'First listen back',
    'First compare',
  ]);
  const progress = await journal.habit.progress();
  expect(progress.earned).toMatchObject({
    streak_7: expect.stringMatching(/^2027-05-07/),
    takes_10: expect.stringMatching(/^2027-05-10/),
  });

  for (const { id } of await allTakes(journal)) await journal.archive.deleteTake(id);
  journal = await relaunch();
  expect([await journal.habit.progress(), streaks().current, noticesOf(journal)]).toEqual([progress, 50, []]);
});

test('Delete all leaves a fresh install, but for the entitlement', async () => {
  const take = await saveTake(journal, 11_000, { title: 'Gone' });
  await phone.until(journal.studio.analyze(take.id));
  await journal.subscription.subscribe('annual');
  await journal.reminders.change(() => ({ enabled: true, time: '07:30' }));
  await journal.outbox.submit({ message: 'A message that waits.', category: null });

  await Promise.all([journal.wipe.deleteAll(), journal.wipe.deleteAll()]);
  const tables = phone.database.rows("select name from sqlite_master where type = 'table'").flat();
  expect(tables.filter((table) => countRows(String(table)))).toEqual([]);
  expect(Object.keys(phone.keyValue.dump()).sort()).toEqual(['entitlement', 'localPurchase']);
  expect([phone.audio.names(), phone.notifications.scheduled()]).toEqual([[], []]);
  expect([journal.onboarded.state.getState(), journal.subscription.isActive()]).toEqual([false, true]);

  await saveTake(journal);
  expect([streaks().longest, await earned()]).toEqual([1, ['first_take']]);
});
