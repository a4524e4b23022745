import { analyze } from '@/analysis';

import { join, mix, noise, silence } from '../../support/signals';

/** With a quiet room before and after. */
export function recorded(samples, { seconds = 0.5, dbfs = -72 } = {}) {
  const take = join(silence(seconds), samples, silence(seconds));
  return mix(take, noise({ seconds: take.length / 16_000, dbfs }));
}

export function analyzeSinging(samples) {
  const report = analyze(samples);
  if (report.status !== 'done') throw new Error(report.message);
  return report;
}

export const centsBetween = (hz, referenceHz) => 1200 * Math.log2(hz / referenceHz);

export const between = (trace, fromMs, toMs) => trace.filter(({ tMs }) => tMs >= fromMs && tMs <= toMs);

export const sungHz = (trace) => trace.map(({ hz }) => hz).filter((hz) => hz !== null);

/** Infinity if a frame is unvoiced. */
export const worstCents = (trace, hzAt) =>
  Math.max(...trace.map(({ tMs, hz }) => Math.abs(centsBetween(hz ?? 0, hzAt(tMs / 1000)))));

/** Evenly spaced in pitch, both ends included. */
export const pitchesFrom = (lowHz, highHz, count) =>
  Array.from({ length: count }, (_, i) => lowHz * (highHz / lowHz) ** (i / (count - 1)));

export function expectWithin(value, expected, tolerance) {
  expect(value).toBeGreaterThanOrEqual(expected - tolerance);
  expect(value).toBeLessThanOrEqual(expected + tolerance);
}
