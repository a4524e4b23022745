/** On iOS a take records on behind another app. */
import { EXERCISES } from '@/constants/exercises';
import { planWarmUp } from '@/rules/warmUp';
import { createWarmUpPlayback } from '@/services/playback/warmUpPlayback';

import { hardware } from '../../doubles/audio/hardware';
import { phone, tone } from '../../doubles/phone';
import { finishTake, hzBySecond, launch, seconds, startTake } from '../../support/journal';

let journal;
const state = () => journal.recorder.state.getState();
const alerts = () => [phone.vibrations(), phone.notifications.shown().map(({ title }) => title)];

beforeEach(async () => {
  phone.setPermission('notifications', 'granted');
  phone.setSampleRate(8_000);
  journal = await launch();
  hardware.backingTrack = true;
  await startTake(journal, 2_000);
  await phone.background();
});

test('nothing is missing, and the other app’s backing track plays on', async () => {
  await phone.sing(5_000, tone(330));
  await phone.foreground();
  await phone.sing(1_000, tone(440));
  expect(state()).toMatchObject({ phase: 'recording', elapsedMs: 8_000 });
  expect([hardware.backingTrack, alerts()]).toEqual([true, [0, []]]);
  expect(hzBySecond(await finishTake(journal))).toEqual([220, 220, ...seconds(5, 330), 440]);
});

test('a warm-up’s tones sound on too', async () => {
  await phone.foreground();
  const plan = planWarmUp({ exercise: EXERCISES[0], startMidi: 72, topMidi: 84, bpm: 100 });
  const tones = createWarmUpPlayback(journal, plan);
  tones.open();
  tones.play();
  await phone.sing(1_000);
  await phone.background();
  await phone.sing(2_000);
  expect(phone.sounding()).toHaveLength(1);
});

test.each([
  ['interrupted', () => phone.startCall()],
  ['route', () => phone.setRoute('wired')],
])('%s still pauses it, and the singer is told there and then', async (cause, interrupt) => {
  await phone.sing(1_000, tone(330));
  await interrupt();
  await phone.wait(200);
  expect(state()).toMatchObject({ phase: 'paused', cause });
  expect(alerts()).toEqual([1, ['Recording paused']]);

  await phone.endCall();
  await phone.wait(3_000);
  await phone.foreground();
  expect(hzBySecond(await finishTake(journal))).toEqual([220, 220, 330]);
});

test('a call that suspends the app before it notices pauses the take when the app wakes', async () => {
  hardware.suspendsAfterMs = 0;
  await phone.sing(2_000, tone(330));
  await phone.startCall();
  await phone.wait(10_000);
  expect(state().phase).toBe('recording');

  await phone.endCall();
  await phone.wait(3_000);
  expect(state()).toMatchObject({ phase: 'paused', cause: 'interrupted', elapsedMs: 4_000 });
  await phone.foreground();
  expect(hzBySecond(await finishTake(journal))).toEqual([220, 220, 330, 330]);
});

test('it stops at 20:00', async () => {
  await phone.sing(1_201_000, () => 0.1);
  expect(state()).toMatchObject({ phase: 'review', cause: 'limit' });
  expect([phone.isCapturing(), alerts()]).toEqual([false, [1, ['Recording stopped']]]);
  await phone.foreground();
  expect((await finishTake(journal)).durationMs).toBe(1_200_000);
});

test('it stops before the disk is full', async () => {
  phone.setFreeBytes(15_000_000);
  await phone.sing(5_000, tone(330));
  expect(state()).toMatchObject({ phase: 'review', cause: 'low-space' });
  expect([phone.isCapturing(), alerts()]).toEqual([false, [1, ['Recording stopped']]]);
  await phone.foreground();
  expect(hzBySecond(await finishTake(journal))).toEqual([220, 220, 330, 330]);
});
