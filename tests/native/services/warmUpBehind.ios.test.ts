import { EXERCISES } from '@/constants/exercises';
import { planWarmUp } from '@/rules/warmUp';
import { createWarmUpPlayback } from '@/services/playback/warmUpPlayback';

import { phone } from '../../doubles/phone';
import { launch } from '../../support/journal';

test('behind another app, a recorded warm-up’s tones sound on to their end', async () => {
  const plan = planWarmUp({ exercise: EXERCISES[0], startMidi: 72, topMidi: 84, bpm: 120 });
  const onEnded = jest.fn();
  const journal = await launch();
  const tones = createWarmUpPlayback(journal, plan, onEnded);
  tones.open();
  await phone.until(journal.recorder.record({ withTones: true }));
  tones.play();
  await phone.sing(500);
  await phone.background();
  await phone.sing(3_500);
  expect([phone.sounding(), phone.isCapturing()]).toMatchObject([[{ positionMs: 4_000 }], true]);
  await phone.sing(1_000);
  expect(onEnded).toHaveBeenCalledTimes(1);
});
