/** Each job is struck at every one of its storage steps, by a kill and by a failed write, and then relaunched. */
import * as fc from 'fast-check';

import type { Journal } from '@/services/journal';
import { NO_LABEL } from '@/services/takes/label';

import { phone, tone } from '../../doubles/phone';
import { allTakes, countRows, launch, relaunch, saveTake, seconds, startTake } from '../../support/journal';
import {
  checkedTakes,
  type Fault,
  type Outcome,
  restore,
  snapshot,
  strikeEveryStep,
  succeeds,
  tryLaunch,
} from './sweep';

const SEED = 20_270_310;
const RATE_HZ = 8_000;

/** Every take has its own pitches, so its audio says which one it is. */
const [LONG, SHORT, OTHER] = [seconds(11, 200).join(), '300', '400'];
const BEFORE = [LONG, SHORT, OTHER];
const PARTS = [500, 600, 700];

let first: Journal;
let long;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  phone.setSampleRate(RATE_HZ);
  first = await launch();
  long = await saveTake(first, 11_000, { title: 'Song' }, tone(200));
  await saveTake(first, 1_000, { title: 'Song' }, tone(300));
  await saveTake(first, 1_000, { title: 'Other' }, tone(400));
});

/** Sings with pauses, the second part at another rate. Returns the parts sung before a start was struck. */
async function singInParts({ recorder }: Journal) {
  const sung: number[] = [];
  for (const hz of PARTS) {
    phone.setSampleRate(sung.length === 1 ? 2 * RATE_HZ : RATE_HZ);
    const start = sung.length
      ? recorder.pause().then(recorder.resume)
      : recorder.record({ withTones: false });
    if (!(await succeeds(start))) break;
    await phone.sing(1_000, tone(hz));
    sung.push(hz);
  }
  return sung;
}

async function expectOneMoreTake({ journal, takes }: Omit<Outcome, 'expectEither'>, parts = PARTS) {
  expect(takes).toEqual([...BEFORE, parts.join()]);
  expect((await journal.habit.progress()).takesSaved).toBe(4);
}

describe.each<Fault>(['kill', 'failure'])('a %s at any step of', (fault) => {
  test('recording with pauses and saving', async () => {
    let sung: number[];
    await strikeEveryStep(fault, {
      prepare: () => phone.jumpTo(Date.now() + 86_400_000),
      async run(journal) {
        sung = await singInParts(journal);
        if (sung.length < PARTS.length || !(await succeeds(journal.recorder.stop()))) return false;
        return succeeds(journal.recorder.save({ ...NO_LABEL, title: 'New' }));
      },
      async check({ journal, takes, expectEither }) {
        if (sung.length === 0) return expect(takes).toEqual(BEFORE);
        await expectOneMoreTake({ journal, takes }, sung);
        expectEither([(await allTakes(journal))[0].title, countRows('songs')], [null, 2], ['New', 3]);
      },
    });
  });

  test('pausing for a call and leaving', () =>
    strikeEveryStep(fault, {
      async prepare(journal) {
        await startTake(journal, 1_000, tone(500));
        await phone.startCall();
        // Android notices at 3 s.
        await phone.wait(2_900);
      },
      run: ({ recorder }) =>
        succeeds(new Promise((resolve) => setTimeout(resolve, 200)).then(() => recorder.leave(NO_LABEL))),
      check: (outcome) => phone.endCall().then(() => expectOneMoreTake(outcome, [500])),
    }));

  test.each(['with', 'without'])('recovering audio %s its draft', (draft) =>
    strikeEveryStep(fault, {
      async prepare(journal) {
        await singInParts(journal);
        if (draft === 'without') phone.database.rows('delete from drafts');
        await phone.kill();
      },
      run: tryLaunch,
      check: expectOneMoreTake,
    }),
  );

  test('discarding', () =>
    strikeEveryStep(fault, {
      prepare: (journal) => startTake(journal, 1_000, tone(500)).then(journal.recorder.stop),
      run: ({ recorder }) => succeeds(recorder.discard()),
      check: ({ takes, expectEither }) => expectEither(takes, [...BEFORE, '500'], BEFORE),
    }));

  test('analyzing', () =>
    strikeEveryStep(fault, {
      run: ({ studio }) => succeeds(studio.analyze(long.id)),
      async check({ journal: { studio }, takes, expectEither }) {
        expect(takes).toEqual(BEFORE);
        const frames = (await studio.load(long.id))?.traces.midi.length ?? 0;
        expectEither([await studio.isFreeAnalysisUsed(), frames > 1_000], [false, false], [true, true]);
      },
    }));

  test('deleting an analyzed take', async () => {
    await phone.until(first.studio.analyze(long.id));
    await strikeEveryStep(fault, {
      run: ({ archive }) => succeeds(archive.deleteTake(long.id)),
      async check({ journal, takes, expectEither }) {
        expectEither([takes, countRows('traceBlocks')], [BEFORE, 1], [[SHORT, OTHER], 0]);
        expect(await journal.studio.isFreeAnalysisUsed()).toBe(true);
      },
    });
  });

  test.each([
    ['delete', [OTHER]],
    ['keep', BEFORE],
  ] as const)('deleting a song, choosing to %s its takes', (choice, left) =>
    strikeEveryStep(fault, {
      run: ({ archive }) => succeeds(archive.deleteSong(long.songId, choice)),
      check: ({ takes, expectEither }) => expectEither([takes, countRows('songs')], [BEFORE, 2], [left, 1]),
    }),
  );

  test('Delete all', async () => {
    await phone.until(first.studio.analyze(long.id));
    await first.subscription.subscribe('annual');
    await first.reminders.change(() => ({ enabled: true }));
    await strikeEveryStep(fault, {
      run: ({ wipe }) => succeeds(wipe.deleteAll()),
      async check({ journal: { habit, onboarded, studio, subscription }, takes, expectEither }) {
        const rest = [
          await studio.isFreeAnalysisUsed(),
          onboarded.state.getState(),
          habit.state.getState().practiceDays.length > 0,
          countRows('milestones') !== 0,
          phone.notifications.scheduled().length > 0,
        ];
        expectEither([takes, [...new Set(rest)]], [BEFORE, [true]], [[], [false]]);
        expect(subscription.isActive()).toBe(true);
      },
    });
  });
});

test('a take survives fault upon fault, in saving it and in each launch that recovers it', async () => {
  const start = snapshot();
  const fault = fc.tuple(fc.integer({ min: 1, max: 18 }), fc.constantFrom<Fault>('kill', 'failure'));
  await fc.assert(
    fc.asyncProperty(fault, fc.array(fault, { minLength: 1, maxLength: 4 }), async (inSaving, later) => {
      const doomed = await restore(start);
      await singInParts(doomed);
      phone.faultAtStep(...inSaving);
      await phone.until(doomed.recorder.leave(NO_LABEL));
      for (const next of later) {
        await phone.kill();
        phone.faultAtStep(...next);
        await tryLaunch();
      }
      const journal = await relaunch();
      await expectOneMoreTake({ journal, takes: await checkedTakes(journal) });
    }),
    { seed: SEED, numRuns: 25 },
  );
});

test('a take recorded after a Delete all that was cut short is not deleted when that is finished', async () => {
  const before = phone.storageSteps().length;
  const start = snapshot();
  await first.wipe.deleteAll();
  const step = phone.storageSteps().slice(before).indexOf('remove habit') + 1;
  const journal = await restore(start);
  phone.faultAtStep(step, 'failure');
  await expect(journal.wipe.deleteAll()).rejects.toThrow('remove habit');

  await saveTake(journal, 1_000, {}, tone(500));
  expect(await checkedTakes(await relaunch())).toEqual(['500']);
});
