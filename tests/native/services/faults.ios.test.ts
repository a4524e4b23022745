/** Each job is struck at every one of its storage steps, by a kill and by a failed write, and then relaunched. */
import * as fc from 'fast-check';

import { device } from '@/device';
import { openJournal } from '@/services/journal';
import { NO_LABEL } from '@/services/takes/label';

import { phone, tone } from '../../doubles/phone';
import {
  allTakes,
  countRows,
  hzBySecond,
  launch,
  relaunch,
  saveTake,
  seconds,
  startTake,
} from '../../support/journal';

type Fault = 'kill' | 'failure';

const SEED = 20_270_310;
const RATE_HZ = 8_000;

/** Every take has its own pitches, so its audio says which one it is. */
const LONG = seconds(11, 200).join();
const [SHORT, OTHER] = ['300', '400'];
const [FIRST_PART, ALL_PARTS] = ['500', '500,600,700'];

const snapshot = () => ({
  database: phone.database.dump(),
  keyValue: phone.keyValue.dump(),
  audio: phone.audio.names().map((name) => [name, phone.audio.read(name).slice()] as const),
});

async function restore({ database, keyValue, audio }: ReturnType<typeof snapshot>) {
  await phone.kill();
  phone.database.load(database);
  phone.keyValue.load(keyValue);
  phone.audio.names().forEach(phone.audio.remove);
  for (const [name, bytes] of audio) phone.audio.write(name, bytes);
}

/** A launch that a fault may cut short. Undefined if it did. */
const tryLaunch = () =>
  phone.until(openJournal(device).then((opened) => opened.settled.then(() => opened))).catch(() => undefined);

let journal;
let long;
const reopen = async () => void (journal = await launch());

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  phone.setSampleRate(RATE_HZ);
  await reopen();
  long = await saveTake(journal, 11_000, { title: 'Song' }, tone(200));
  await saveTake(journal, 1_000, { title: 'Song' }, tone(300));
  await saveTake(journal, 1_000, { title: 'Other' }, tone(400));
});

/** Checks what must hold after any launch, and returns the takes by their pitches. */
async function checkedTakes() {
  const takes = await allTakes(journal);
  expect(phone.audio.names()).toEqual(takes.map(({ filePath }) => filePath).sort());
  expect([countRows('drafts'), countRows('deletions')]).toEqual([0, 0]);
  expect(phone.database.rows('PRAGMA foreign_key_check')).toEqual([]);
  for (const take of takes) {
    expect(take.durationMs).toBe(1_000 * hzBySecond(take).length);
    expect(take.analysisStatus).toBe((await journal.studio.load(take.id)) ? 'done' : 'none');
    expect(journal.habit.state.getState().practiceDays).toContain(take.localDay);
  }
  return takes.map((take) => hzBySecond(take).join()).sort();
}

interface Job {
  prepare?(): Promise<unknown>;
  /** Resolves to true if it reported success. */
  run(): Promise<boolean | undefined>;
  check(takes: string[], succeeded: boolean): unknown;
}

async function strikeEveryStep(fault: Fault, { prepare = reopen, run, check }: Job) {
  const start = snapshot();
  for (let step = 1, struck = true; struck; step++) {
    await restore(start);
    await prepare();
    phone.faultAtStep(step, fault);
    const succeeded = await run().catch(() => false);
    await phone.flush();
    struck = !phone.cancelFault();
    expect(struck ? step : succeeded && step > 3).toBeTruthy();

    const struckAt = phone.storageSteps().at(-1);
    journal = await relaunch();
    try {
      await check(await checkedTakes(), succeeded === true);
    } catch (error) {
      throw new Error(`After a ${fault} at step ${step}, near "${struckAt}"`, { cause: error });
    }
  }
}

const succeeds = (work: Promise<unknown>) => phone.until(work.then(() => true));

/** Sings three parts with pauses between, one of them at another rate. False if Record was struck. */
async function singInParts() {
  const { recorder } = journal;
  if (!(await succeeds(recorder.record({ withTones: false })))) return false;
  await phone.sing(1_000, tone(500));
  for (const [hz, rateHz] of [
    [600, 2 * RATE_HZ],
    [700, RATE_HZ],
  ]) {
    await recorder.pause();
    phone.setSampleRate(rateHz);
    await recorder.resume();
    await phone.sing(1_000, tone(hz));
  }
  return true;
}

const BEFORE = [LONG, SHORT, OTHER];
const takesSaved = async () => (await journal.habit.progress()).takesSaved;

async function expectOneMoreTake(takes: string[]) {
  expect(takes).toEqual([...BEFORE, ALL_PARTS]);
  expect(await takesSaved()).toBe(4);
}

/** All of the change or none of it, and all of it if it was reported as done. */
const expectEither = (actual, before, after, succeeded: boolean) =>
  expect(succeeded ? [after] : [before, after]).toContainEqual(actual);

describe.each<Fault>(['kill', 'failure'])('a %s at any step of', (fault) => {
  test('recording with pauses and saving', async () => {
    let sang;
    await strikeEveryStep(fault, {
      async run() {
        sang = false;
        await phone.jumpTo(Date.now() + 86_400_000);
        sang = await singInParts();
        if (!sang || !(await succeeds(journal.recorder.stop()))) return false;
        return succeeds(journal.recorder.save({ ...NO_LABEL, title: 'New' }));
      },
      async check(takes, succeeded) {
        if (!sang) return expect(takes).toEqual(BEFORE);
        await expectOneMoreTake(takes);
        expectEither(
          [(await allTakes(journal))[0].title, countRows('songs')],
          [null, 2],
          ['New', 3],
          succeeded,
        );
      },
    });
  });

  test('recovering', () =>
    strikeEveryStep(fault, {
      async prepare() {
        await reopen();
        await singInParts();
        await phone.kill();
      },
      run: async () => Boolean(await tryLaunch()),
      check: expectOneMoreTake,
    }));

  test('discarding', () =>
    strikeEveryStep(fault, {
      async prepare() {
        await reopen();
        await startTake(journal, 1_000, tone(500));
        await journal.recorder.stop();
      },
      run: () => succeeds(journal.recorder.discard()),
      check: (takes, succeeded) => expectEither(takes, [...BEFORE, FIRST_PART], BEFORE, succeeded),
    }));

  test('analyzing', () =>
    strikeEveryStep(fault, {
      run: () => succeeds(journal.studio.analyze(long.id)),
      async check(takes, succeeded) {
        expect(takes).toEqual(BEFORE);
        const frames = (await journal.studio.load(long.id))?.traces.midi.length ?? 0;
        expectEither(
          [await journal.studio.isFreeAnalysisUsed(), frames > 1_000],
          [false, false],
          [true, true],
          succeeded,
        );
      },
    }));

  test('deleting an analyzed take', async () => {
    await phone.until(journal.studio.analyze(long.id));
    await strikeEveryStep(fault, {
      run: () => succeeds(journal.archive.deleteTake(long.id)),
      async check(takes, succeeded) {
        expectEither([takes, countRows('traceBlocks')], [BEFORE, 1], [[SHORT, OTHER], 0], succeeded);
        expect(await journal.studio.isFreeAnalysisUsed()).toBe(true);
      },
    });
  });

  test('deleting a song with its takes', () =>
    strikeEveryStep(fault, {
      run: () => succeeds(journal.archive.deleteSong(long.songId, 'delete')),
      check: (takes, succeeded) =>
        expectEither([takes, countRows('songs')], [BEFORE, 2], [[OTHER], 1], succeeded),
    }));

  test('Delete all', async () => {
    await phone.until(journal.studio.analyze(long.id));
    await journal.subscription.subscribe('annual');
    await journal.reminders.change(() => ({ enabled: true }));
    await strikeEveryStep(fault, {
      run: () => succeeds(journal.wipe.deleteAll()),
      async check(takes, succeeded) {
        const { habit, onboarded, studio, subscription } = journal;
        const rest = [
          await studio.isFreeAnalysisUsed(),
          onboarded.state.getState(),
          habit.state.getState().practiceDays.length > 0,
          countRows('milestones') !== 0,
          phone.notifications.scheduled().length > 0,
        ];
        expectEither([takes, [...new Set(rest)]], [BEFORE, [true]], [[], [false]], succeeded);
        expect(subscription.isActive()).toBe(true);
      },
    });
  });
});

test('a take survives fault upon fault, in saving it and in each launch that recovers it', async () => {
  const start = snapshot();
  const fault = fc.tuple(fc.integer({ min: 1, max: 18 }), fc.constantFrom<Fault>('kill', 'failure'));
  await fc.assert(
    fc.asyncProperty(fault, fc.array(fault, { minLength: 1, maxLength: 4 }), async (first, later) => {
      await restore(start);
      await reopen();
      await singInParts();
      phone.faultAtStep(...first);
      await phone.until(journal.recorder.leave(NO_LABEL));
      for (const next of later) {
        await phone.kill();
        phone.faultAtStep(...next);
        await tryLaunch();
      }
      journal = await relaunch();
      await expectOneMoreTake(await checkedTakes());
    }),
    { seed: SEED, numRuns: 25 },
  );
});

test('a take recorded after a Delete all that was cut short is not deleted when that is finished', async () => {
  const before = phone.storageSteps().length;
  const start = snapshot();
  await journal.wipe.deleteAll();
  const step = phone.storageSteps().slice(before).indexOf('remove habit') + 1;
  await restore(start);
  await reopen();
  phone.faultAtStep(step, 'failure');
  await expect(journal.wipe.deleteAll()).rejects.toThrow('remove habit');

  await saveTake(journal, 1_000, {}, tone(500));
  journal = await relaunch();
  expect(await checkedTakes()).toEqual([FIRST_PART]);
});
