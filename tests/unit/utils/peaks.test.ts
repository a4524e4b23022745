import { barHeights, measurePeaks } from '@/utils/peaks';

import { join, silence, sourceOf, voice, wavOf } from '../../support/signals';

const barsOf = async (samples: Float32Array, count: number) =>
  barHeights(await measurePeaks(sourceOf(wavOf(samples))), count);

test('the bars follow the take, relative to its loudest moment', async () => {
  const note = (dbfs: number) => voice({ hz: 440, seconds: 4, dbfs });
  const bars = await barsOf(join(note(-12), silence(4), note(-18)), 3);
  expect(bars).toEqual([expect.closeTo(1, 1), 0, expect.closeTo(0.5, 1)]);
});

test('near silence is not stretched to full height, and no waveform is flat', async () => {
  expect(Math.max(...(await barsOf(voice({ hz: 440, seconds: 1, dbfs: -70 }), 300)))).toBeLessThan(0.1);
  expect(barHeights(null, 2)).toEqual([0, 0]);
});
