import * as fc from 'fast-check';

import { createResampler, resampledCount } from '@/audio/resampling/resampler';

import { join, noise, rmsOf, toInt16, voice } from '../../support/signals';
import { expectWithin } from '../analysis/helpers';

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
  [48_000, 19_300],
  [44_100, 20_000],
])('for listening from %d to 32000 Hz, %d Hz does not fold down', (fromHz, hz) => {
  expect(middleDb(resample([sine(hz, fromHz)], fromHz, 32_000))).toBeLessThan(-70);
});

describe.each([8_000, 11_025, 22_050, 32_000, 44_100, 44_101, 48_000, 192_000])(
  'for analysis from %d Hz',
  (fromHz) => {
    const analyzed = (hz) => resample([sine(hz, fromHz)], fromHz, 16_000, 'analysis');

    test('a tone keeps its level up to half of the band', () => {
      for (const share of [0.01, 0.1, 0.15, 0.2, 0.25]) {
        expectWithin(middleDb(analyzed(share * Math.min(fromHz, 16_000))), 0, 0.3);
      }
    });

    test('a tone keeps its timing', () => {
      const exact = sine(500, 16_000);
      expect(middleDb(analyzed(500).map((sample, i) => sample - exact[i]))).toBeLessThan(-40);
    });
  },
);

test.each([
  [32_000, 14_900, 1100],
  [44_100, 14_900, 1100],
  [48_000, 17_100, 1100],
  [96_000, 31_000, 1000],
])('for analysis from %d Hz, %d Hz does not fold down to a pitch of %d Hz', (fromHz, hz, foldedHz) => {
  const output = resample([sine(hz, fromHz)], fromHz, 16_000, 'analysis');
  const likeness = sine(foldedHz, 16_000).reduce((sum, sample, i) => sum + sample * output[i], 0);
  expect(20 * Math.log10(Math.abs(likeness) / output.length)).toBeLessThan(-65);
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
