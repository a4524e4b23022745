/** During a call and in the background, Android lets the microphone open and delivers exact zeros. */
import { phone, tone } from '../../doubles/phone';
import { allTakes, finishTake, hzBySecond, launch, relaunch, startTake } from '../../support/journal';

let journal;
beforeEach(async () => void (journal = await launch()));

const state = () => journal.recorder.state.getState();

async function singAfterTheCall() {
  await phone.endCall();
  await phone.until(journal.recorder.resume());
  await phone.sing(1_000, tone(330));
}

test('Resume during the call pauses again, and adds no silence', async () => {
  await startTake(journal, 2_000);
  await phone.startCall();
  await phone.wait(3_000);
  await phone.until(journal.recorder.resume());
  await phone.wait(3_000);
  expect(state()).toMatchObject({ phase: 'paused', cause: 'interrupted', elapsedMs: 2_000 });

  await singAfterTheCall();
  expect(hzBySecond(await finishTake(journal))).toEqual([220, 220, 330]);
});

test.each(['saved', 'recovered'])('Record during a call pauses, and what follows is %s', async (ending) => {
  await phone.startCall();
  await startTake(journal, 15_000);
  expect(state()).toMatchObject({ phase: 'paused', cause: 'interrupted', elapsedMs: 0 });

  await singAfterTheCall();
  if (ending === 'saved') await finishTake(journal);
  expect((await allTakes(await relaunch())).map(hzBySecond)).toEqual([[330]]);
  expect(phone.audio.names()).toHaveLength(1);
});

describe('leaving the app', () => {
  test.each([
    ['granted', ['Recording paused']],
    ['undetermined', []],
  ] as const)('pauses the take and says so at once, with notifications %s', async (permission, titles) => {
    phone.setPermission('notifications', permission);
    await startTake(journal, 2_000);
    await phone.background();
    expect(state()).toMatchObject({ phase: 'paused', cause: 'background' });
    expect([phone.isCapturing(), phone.isAwake(), phone.vibrations()]).toEqual([false, false, 1]);
    expect(phone.notifications.shown().map(({ title }) => title)).toEqual(titles);

    await phone.wait(2_000);
    await phone.foreground();
    await phone.wait(1_000);
    expect([state().phase, phone.notifications.tray(), phone.prompts()]).toEqual([
      'paused',
      [],
      ['microphone'],
    ]);
    expect(hzBySecond(await finishTake(journal))).toEqual([220, 220]);
  });

  test('says nothing when the singer has paused already', async () => {
    await startTake(journal, 1_000);
    await phone.until(journal.recorder.pause());
    await phone.background();
    expect(phone.vibrations()).toBe(0);
  });

  test('while the microphone opens pauses the take', async () => {
    const starting = journal.recorder.record({ withTones: false });
    await phone.background();
    await phone.until(starting);
    expect(state()).toMatchObject({ phase: 'paused', cause: 'background' });
    expect(phone.isCapturing()).toBe(false);

    await phone.foreground();
    await phone.until(journal.recorder.resume());
    await phone.sing(2_000);
    expect(hzBySecond(await finishTake(journal))).toEqual([220, 220]);
  });
});

test('a disk that fills suddenly ends the take at the next buffer, before a write can crash the app', async () => {
  await startTake(journal, 2_100);
  phone.setFreeBytes(20_000);
  await phone.sing(1_500);
  expect(state()).toMatchObject({ phase: 'review', cause: 'low-space', elapsedMs: 2_200 });
});
