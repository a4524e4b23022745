/** During a call, Android lets the microphone open and delivers exact zeros. */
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
