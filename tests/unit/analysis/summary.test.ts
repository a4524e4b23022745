import * as fc from 'fast-check';

import { summarize } from '@/analysis/measures/summary';
import { runToEnd } from '@/analysis/steps';

const between = (min, max) => fc.integer({ min: 100 * min, max: 100 * max }).map((value) => value / 100);

const stretch = fc.record({
  frames: fc.integer({ min: 1, max: 70 }),
  midi: fc.oneof(fc.constant(NaN), fc.constant(60), between(59, 62), between(50, 75)),
  slope: fc.oneof(fc.constant(0), between(-0.1, 0.1)),
  extent: fc.oneof(fc.constant(0), between(0, 2)),
  dbfs: fc.oneof(fc.constant(-20), between(-60, -5)),
  tremolo: fc.oneof(fc.constant(0), between(0, 8)),
  tilt: between(-35, 5),
  period: between(2, 30),
});

function analysisOf(stretches) {
  const trace = (valueAt) =>
    Float32Array.from(
      stretches.flatMap((part) =>
        Array.from({ length: part.frames }, (_, i) =>
          valueAt(part, Math.sin((2 * Math.PI * i) / part.period), i),
        ),
      ),
    );
  const midi = trace((part, wave, i) => part.midi + part.slope * i + part.extent * wave);
  const dbfs = trace((part, wave) => part.dbfs + part.tremolo * wave);
  return runToEnd(
    summarize(
      { midi, dbfs },
      -20,
      trace((part) => part.dbfs + part.tilt),
    ),
  );
}

const isWithin = (inner, outer) => inner.startMs >= outer.startMs && inner.endMs <= outer.endMs;

test('whatever the traces, notes come in order without overlap, and each held note is one of them', () => {
  const holds = fc.property(fc.array(stretch, { minLength: 1, maxLength: 25, size: 'max' }), (stretches) => {
    const analysis = analysisOf(stretches);
    fc.pre(analysis !== null);
    const { notes, summary } = analysis;
    const isSound = ({ startMs, endMs, midi }, i) =>
      startMs >= (notes[i - 1]?.endMs ?? 0) && endMs > startMs && Number.isFinite(midi);
    expect(notes.filter((note, i) => !isSound(note, i))).toEqual([]);
    expect(summary.lowMidi).toBeLessThanOrEqual(summary.highMidi);
    for (const held of [summary.lowestHeld, summary.highestHeld, summary.longestSustain].filter(Boolean)) {
      expect(notes.find((note) => isWithin(held, note)).midi).toBe(held.midi);
    }
  });
  fc.assert(holds, { seed: 1, numRuns: 150 });
});
