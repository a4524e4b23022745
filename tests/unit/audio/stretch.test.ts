import { openAudio } from '@/audio/reader';
import { barHeights, measureStretch } from '@/audio/waveform';

import { sourceOf, wavOf } from '../../support/signals';

const RATE_HZ = 8_000;

test('a stretch of a long take is outlined to the tenth of a second', async () => {
  const samples = new Float32Array(120 * RATE_HZ).fill(0.5, 60.5 * RATE_HZ, 60.8 * RATE_HZ);
  const audio = await openAudio(sourceOf(wavOf(samples, RATE_HZ)));
  const peaks = await measureStretch(audio, { startMs: 60_000, spanMs: 1_000 });
  expect(barHeights(peaks, 10)).toEqual([0, 0, 0, 0, 0, 1, 1, 1, 0, 0]);
});

test('a stretch past the end of a file that was cut short is flat', async () => {
  const audio = await openAudio(sourceOf(wavOf(new Float32Array(RATE_HZ).fill(0.5), RATE_HZ)));
  expect(barHeights(await measureStretch(audio, { startMs: 5_000, spanMs: 1_000 }), 3)).toEqual([0, 0, 0]);
});
