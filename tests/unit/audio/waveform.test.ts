import { openAudio } from '@/audio/reader';
import { barHeights, measurePeaks } from '@/audio/waveform';

import { join, silence, sourceOf, voice, wavOf } from '../../support/signals';

const barsOf = async (samples: Float32Array, count: number) =>
  barHeights(await measurePeaks(await openAudio(sourceOf(wavOf(samples)))), count);

test('the bars follow the take, relative to its loudest moment', async () => {
  const note = (dbfs: number) => voice({ hz: 440, seconds: 4, dbfs });
  const bars = await barsOf(join(note(-12), silence(4), note(-18)), 3);
  expect(bars).toEqual([expect.closeTo(1, 1), 0, expect.closeTo(0.5, 1)]);
});

test('near silence is not stretched to full height, and no waveform is flat', async () => {
  expect(Math.max(...(await barsOf(voice({ hz: 440, seconds: 1, dbfs: -70 }), 300)))).toBeLessThan(0.1);
  expect(barHeights(null, 2)).toEqual([0, 0]);
});

test('a knock on the phone does not flatten the singing', async () => {
  const knock = voice({ hz: 100, seconds: 0.1, dbfs: -6 });
  const bars = await barsOf(join(voice({ hz: 440, seconds: 12, dbfs: -30 }), knock), 60);
  expect(Math.min(...bars)).toBeGreaterThan(0.6);
  expect(Math.max(...bars)).toBe(1);
});
