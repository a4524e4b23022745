/** A restart of the media services empties the file being recorded, which a spare copy then replaces. */
import { phone, tone } from '../../doubles/phone';
import {
  allTakes,
  finishTake,
  hzBySecond,
  launch,
  relaunch,
  seconds,
  startTake,
} from '../../support/journal';

let journal;
beforeEach(async () => void (journal = await launch()));

test.each(['saved', 'recovered'])('a restart costs under 2 s, and the take is %s', async (ending) => {
  await startTake(journal, 7_900);
  await phone.resetMediaServices();
  expect(journal.recorder.state.getState()).toMatchObject({ phase: 'paused', cause: 'interrupted' });

  await phone.until(journal.recorder.resume());
  await phone.sing(3_000, tone(330));
  if (ending === 'saved') await finishTake(journal);
  const takes = await allTakes(await relaunch());
  expect(takes.map(hzBySecond)).toEqual([[...seconds(6, 220), ...seconds(3, 330)]]);
  expect([phone.audio.names().length, phone.scratch.names()]).toEqual([1, []]);
});

test.each([1, 2, 3, 4])(
  'a failure at step %i of keeping spare copies costs the take nothing',
  async (step) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await startTake(journal, 0);
    phone.faultAtStep(step, 'failure');
    await phone.sing(5_000);
    await phone.until(journal.recorder.pause());
    expect(phone.cancelFault()).toBe(false);
    expect(hzBySecond(await finishTake(journal))).toEqual(seconds(5, 220));
    await relaunch();
    expect(phone.scratch.names()).toEqual([]);
  },
);
