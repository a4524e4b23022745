import * as fc from 'fast-check';

import { analyze, reportOf } from '@/analysis';
import { createEngine } from '@/analysis/engine';
import { runToEnd } from '@/analysis/steps';

import { join, mix, noise, silence, siren, TIMBRES, voice } from '../../support/signals';
import { analyzeSinging, between, expectWithin } from './helpers';

const FAILED = { status: 'failed', message: 'No clear singing found.' };
const roomWithHum = (hz) => mix(voice({ hz, seconds: 2, dbfs: -55 }), noise({ seconds: 2, dbfs: -70 }));

test.each([
  ['no samples', silence(0)],
  ['less than a frame', voice({ hz: 220, seconds: 0.039 })],
  ['silence', silence(2)],
  ['a DC offset', silence(2).fill(0.3)],
  ['hiss', noise({ seconds: 3, dbfs: -20 })],
  ['a fan', noise({ seconds: 3, dbfs: -20, darkness: 0.98 })],
  ...[50, 60, 100, 120].map((hz) => [`a quiet room with ${hz} Hz hum`, roomWithHum(hz)]),
  ['9% singing', join(voice({ hz: 220, seconds: 0.45 }), silence(4.55))],
])('%s is no clear singing', (_, samples) => {
  expect(analyze(samples)).toEqual(FAILED);
});

test('11% singing is enough', () => {
  expect(analyze(join(voice({ hz: 185, seconds: 0.55 }), silence(4.45)))).toMatchObject({ lowNote: 'F#3' });
});

test.each([1599, 1600, 4999, 5600, 5632, 5760, 16_000])(
  '%d samples give each whole frame, timed at its centre',
  (count) => {
    const { pitchTrace, dynamics } = analyzeSinging(voice({ hz: 440, seconds: count / 16_000 }));
    const centres = Array.from(
      { length: Math.floor((count - 640) / 160) + 1 },
      (_, frame) => 20 + 10 * frame,
    );
    expect(pitchTrace.map(({ tMs }) => tMs)).toEqual(centres);
    expect(dynamics.map(({ tMs }) => tMs)).toEqual(centres);
    for (const { dbfs } of dynamics) expectWithin(dbfs, -20, 0.3);
  },
);

test('levels are RMS: a full-scale sine reads −3 dBFS, and silence −100', () => {
  const sine = silence(0.5).map((_, i) => Math.sin((2 * Math.PI * i) / 40));
  const soft = voice({ hz: 400, seconds: 0.5, dbfs: -24 }).map((sample) => sample + 0.2);
  const { dynamics } = analyzeSinging(join(sine, silence(0.5), soft));
  const levels = (fromMs, toMs) => [...new Set(between(dynamics, fromMs, toMs).map(({ dbfs }) => dbfs))];
  expect([levels(20, 480), levels(520, 980), levels(1020, 1480)]).toEqual([[-3.01], [-100], [-24]]);
});

test('the softest and loudest levels are those of the singing', () => {
  const take = join(
    voice({ hz: 300, seconds: 1, dbfs: -32 }),
    noise({ seconds: 0.5, dbfs: -8 }),
    silence(0.5),
    voice({ hz: 300, seconds: 1, dbfs: -14 }),
  );
  const { summary } = analyzeSinging(take);
  expectWithin(summary.softestDbfs, -32, 0.3);
  expectWithin(summary.loudestDbfs, -14, 0.3);
});

test('samples that are not numbers spoil nothing around them', () => {
  const samples = voice({ hz: 220, seconds: 1 });
  samples.set([NaN, Infinity, -Infinity], 4000);
  const { pitchTrace, dynamics, lowNote, highNote } = analyzeSinging(samples);
  expect([lowNote, highNote]).toEqual(['A3', 'A3']);
  expect(pitchTrace.every(({ hz }) => Number.isFinite(hz))).toBe(true);
  expect(dynamics.every(({ dbfs }) => Number.isFinite(dbfs))).toBe(true);
});

test('chunk sizes do not change the result', () => {
  const glide = voice({ hz: siren(100, 1000, 0.6), seconds: 0.6, harmonics: TIMBRES.bright });
  const samples = mix(join(glide, silence(0.4), voice({ hz: 330, seconds: 0.4 })), noise({ seconds: 2 }));
  const whole = analyzeSinging(samples);
  const cuts = fc.array(fc.nat(samples.length), { maxLength: 60, size: 'max' });
  const sameResult = fc.property(cuts, (points) => {
    const engine = createEngine(samples.length);
    const edges = [0, ...points.sort((a, b) => a - b), samples.length];
    edges.slice(1).forEach((end, i) => engine.push(samples.subarray(edges[i], end)));
    expect(reportOf(runToEnd(engine.finish()))).toEqual(whole);
  });
  fc.assert(sameResult, { seed: 1, numRuns: 25 });
});
