import { EXERCISES } from '@/constants/exercises';
import { planWarmUp } from '@/rules/warmUp';
import { createWarmUpPlayback } from '@/services/playback/warmUpPlayback';

import { phone } from '../../doubles/phone';
import { finishTake, hzBySecond, launch, relaunch } from '../../support/journal';

/** One round, since it starts an octave under the top note. */
const plan = planWarmUp({ exercise: EXERCISES[0], startMidi: 72, topMidi: 84, bpm: 120 });

test('tones play to their end, say so once, and leave no file', async () => {
  const onEnded = jest.fn();
  const tones = createWarmUpPlayback(await launch(), plan, onEnded);
  const close = tones.open();
  tones.play();
  await phone.wait(plan.durationMs - 100);
  expect([phone.sounding().length, onEnded.mock.calls.length]).toEqual([1, 0]);
  await phone.wait(1_000);
  expect([phone.sounding().length, onEnded.mock.calls.length]).toEqual([0, 1]);
  close();
  await phone.flush();
  expect([phone.players(), phone.scratch.names()]).toEqual([[], []]);
});

test.each(['before', 'after'])('tones loaded %s Record sound while the take is recorded', async (order) => {
  const journal = await launch();
  const tones = createWarmUpPlayback(journal, plan);
  if (order === 'before') tones.open();
  await phone.until(journal.recorder.record({ withTones: true }));
  if (order === 'after') tones.open();
  tones.play();
  await phone.sing(2_000);
  expect([phone.sounding(), phone.isCapturing()]).toMatchObject([[{ positionMs: 2_000 }], true]);
  expect(hzBySecond(await finishTake(journal, { kind: 'warmup' }))).toEqual([220, 220]);
});

test('tones that a kill left behind are removed at launch', async () => {
  createWarmUpPlayback(await launch(), plan).open();
  await phone.flush();
  expect(phone.scratch.names()).toHaveLength(1);
  await relaunch();
  expect(phone.scratch.names()).toEqual([]);
});

test('auto-lock doesn’t cut the tones off', async () => {
  phone.setAutoLock(2_000);
  const tones = createWarmUpPlayback(await launch(), plan);
  tones.open();
  tones.play();
  await phone.wait(plan.durationMs - 100);
  expect([phone.isLocked(), phone.sounding().length]).toEqual([false, 1]);
  await phone.wait(3_000);
  expect(phone.isLocked()).toBe(true);
});

test('tones that are no longer wanted are never written', async () => {
  const tones = createWarmUpPlayback(await launch(), plan);
  const before = phone.storageSteps();
  tones.open()();
  await phone.wait(500);
  expect([phone.storageSteps(), tones.state.getState().error]).toEqual([before, null]);
});

test('each exercise remembers its own notes and tempo, until Delete all', async () => {
  const [arpeggio, scale] = EXERCISES;
  const chosen = { exercise: arpeggio, startMidi: 60, topMidi: 79, bpm: 90 };
  await (await launch()).warmUps.remember(chosen);
  const { warmUps, wipe } = await relaunch();
  expect(warmUps.recall(arpeggio.id)).toEqual(chosen);
  expect(warmUps.recall(scale.id)).toEqual({ exercise: scale });
  await phone.until(wipe.deleteAll());
  expect(warmUps.recall(arpeggio.id)).toEqual({ exercise: arpeggio });
});
