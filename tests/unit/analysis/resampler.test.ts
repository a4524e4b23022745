import * as fc from 'fast-check';

import { createResampler, resampledCount } from '@/analysis/resampler';

import { join, noise, rmsOf, toInt16, voice } from '../../support/signals';

function resample(chunks, fromHz, toHz, purpose) {
  const resampler = createResampler(fromHz, toHz, purpose);
  return join(...chunks.map((chunk) => resampler.push(chunk).slice()), resampler.flush());
}

const sine = (hz, rateHz) => voice({ hz, rateHz, seconds: 0.1, harmonics: [1], dbfs: 0 });
const middleDb = (samples) => 20 * Math.log10(rmsOf(samples.subarray(200, -200)));

test.each([
  [8_000, 32_000],
  [11_025, 32_000],
  [16_000, 32_000],
  [32_000, 32_000],
  [44_100, 32_000],
  [44_101, 32_000],
  [48_000, 32_000],
  [192_000, 8_000],
])('from %d to %d Hz, a tone keeps its level and timing, with errors 60 dB down', (fromHz, toHz) => {
  for (const hz of [400, 0.375 * Math.min(fromHz, toHz)]) {
    const { PI, sin } = Math;
    const wave = (rateHz) => (_, i) => sin((2 * PI * hz * i) / rateHz);
    const output = resample(
      [new Float32Array(4800 * Math.ceil(fromHz / toHz)).map(wave(fromHz))],
      fromHz,
      toHz,
    );
    expect(middleDb(output.map((sample, i) => sample - wave(toHz)(0, i)))).toBeLessThan(-63);
  }
});

test.each([
  ['listening', 48_000, 32_000, 16_500],
  ['listening', 44_100, 32_000, 20_000],
  ['analysis', 32_000, 16_000, 15_500],
  ['analysis', 44_100, 16_000, 12_500],
  ['analysis', 48_000, 16_000, 16_440],
])('for %s from %d to %d Hz, %d Hz does not fold down', (purpose, fromHz, toHz, hz) => {
  expect(middleDb(resample([sine(hz, fromHz)], fromHz, toHz, purpose))).toBeLessThan(-70);
});

test('any rates and chunks give the same samples, and the promised number', () => {
  const rate = fc.oneof(
    fc.constantFrom(8_000, 16_000, 32_000, 44_100, 48_000),
    fc.integer({ min: 8_000, max: 192_000 }),
  );
  const source = toInt16(noise({ seconds: 0.05, dbfs: -15 }));
  const cuts = fc.array(fc.nat(source.length), { minLength: 1 });
  const sameSamples = fc.property(rate, rate, cuts, (fromHz, toHz, points) => {
    const edges = [0, ...points.sort((a, b) => a - b)];
    const samples = source.subarray(0, edges.at(-1));
    const chunks = edges.slice(1).map((end, i) => samples.subarray(edges[i], end));
    const whole = resample([samples], fromHz, toHz, 'analysis');
    expect(whole).toHaveLength(resampledCount(samples.length, fromHz, toHz));
    expect(resample(chunks, fromHz, toHz, 'analysis')).toEqual(whole);
  });
  fc.assert(sameSamples, { seed: 1, numRuns: 40 });
});
