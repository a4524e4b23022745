/** Strikes a job at every one of its storage steps, and checks the journal that the next launch finds. */
import { device } from '@/device';
import { type Journal, openJournal } from '@/services/journal';

import { phone } from '../../doubles/phone';
import { allTakes, countRows, hzBySecond, launch, relaunch } from '../../support/journal';

export type Fault = 'kill' | 'failure';

export const snapshot = () => ({
  database: phone.database.dump(),
  keyValue: phone.keyValue.dump(),
  audio: phone.audio.names().map((name) => [name, phone.audio.read(name).slice()] as const),
});

/** The database file's bytes, a character for each. */
export const databaseText = () => Buffer.from(phone.database.dump()).toString('latin1');

/** Launches the app on what a snapshot held. */
export async function restore({ database, keyValue, audio }: ReturnType<typeof snapshot>) {
  await phone.kill();
  phone.database.load(database);
  phone.keyValue.load(keyValue);
  phone.audio.names().forEach(phone.audio.remove);
  for (const [name, bytes] of audio) phone.audio.write(name, bytes);
  return launch();
}

/** True unless a kill or a failure cut the work short. */
export const succeeds = (work: Promise<unknown>) =>
  phone.until(work.then(() => true)).then(Boolean, () => false);

export const tryLaunch = () => succeeds(openJournal(device).then(({ settled }) => settled));

/** Silence aside. Any of its duration that those seconds don't account for shows at the end. */
function pitchesOf(take) {
  const pitches = hzBySecond(take);
  const restMs = take.durationMs - 1_000 * pitches.length;
  return [...pitches, restMs && `${restMs} ms`].filter(Boolean).join();
}

/** Checks what must hold after any launch, and returns the takes by their pitches. */
export async function checkedTakes(journal: Journal) {
  const takes = await allTakes(journal);
  expect(phone.audio.names()).toEqual(takes.map(({ filePath }) => filePath).sort());
  expect([countRows('drafts'), countRows('deletions'), phone.scratch.names()]).toEqual([0, 0, []]);
  expect(phone.database.rows('PRAGMA foreign_key_check')).toEqual([]);
  for (const take of takes) {
    expect(take.analysisStatus).not.toBe('running');
    expect(take.analysisStatus === 'done').toBe(Boolean(await journal.studio.load(take.id)));
    expect(journal.habit.state.getState().practiceDays).toContain(take.localDay);
  }
  return takes.map(pitchesOf).sort();
}

export interface Outcome {
  journal: Journal;
  takes: string[];
  /** All of the change or none of it, and all of it if the job reported success. */
  expectEither(actual: unknown, before: unknown, after: unknown): void;
}

interface Job {
  prepare?(journal: Journal): Promise<unknown>;
  run(journal: Journal): Promise<boolean>;
  check(outcome: Outcome): unknown;
}

export async function strikeEveryStep(fault: Fault, { prepare, run, check }: Job) {
  const start = snapshot();
  for (let step = 1, struck = true; struck; step++) {
    const doomed = await restore(start);
    await prepare?.(doomed);
    phone.faultAtStep(step, fault);
    const succeeded = await run(doomed);
    await phone.flush();
    struck = !phone.cancelFault();
    // The last round, which nothing strikes, shows that the job works and had steps to strike.
    expect(struck || (succeeded && step > 2)).toBe(true);

    const struckAt = phone.storageSteps().at(-1);
    const journal = await relaunch();
    const expectEither = (actual, before, after) =>
      expect(succeeded ? [after] : [before, after]).toContainEqual(actual);
    try {
      await check({ journal, takes: await checkedTakes(journal), expectEither });
    } catch (error) {
      throw new Error(`After a ${fault} at step ${step}, near "${struckAt}"`, { cause: error });
    }
  }
}
