import { createEngine, findHighlights, frameTimeMs } from '@/analysis';
import { driftOf } from '@/analysis/measures/drift';
import { findDynamics } from '@/analysis/measures/dynamics';
import { runToEnd } from '@/analysis/steps';
import { hzOfMidi } from '@/audio/noteNames';

import { join, silence, vibrato, voice } from '../../support/signals';

const sung = (midi, seconds, dbfs) =>
  join(voice({ hz: vibrato(hzOfMidi(midi), 20), seconds, dbfs }), silence(0.5));
const near = (ms) => expect.closeTo(ms, -2.3);
const highlightsOf = (analysis) => runToEnd(findHighlights(analysis));

function analysisOf(samples) {
  const engine = createEngine(samples.length);
  engine.push(samples);
  return runToEnd(engine.finish());
}

describe('a take of four phrases', () => {
  // They start at 0, 2.5, 3.6 and 5.1 s.
  const analysis = analysisOf(
    join(sung(57, 2, -20), sung(67, 0.6, -30), sung(60, 1, -12), sung(57, 1.5, -20)),
  );
  const { timeOnNotes, sustains, softest, loudest, phraseTags } = highlightsOf(analysis);

  test('has its time summed by note', () => {
    expect(Object.fromEntries(timeOnNotes)).toEqual({ 57: near(3_500), 60: near(1_000), 67: near(600) });
  });

  test('lists its three longest notes, led by the summary’s', () => {
    expect(sustains.map(({ startMs }) => startMs)).toEqual([near(0), near(5_100), near(3_600)]);
    expect(sustains[0]).toMatchObject(analysis.summary.longestSustain);
  });

  test('is softest in the second and loudest in the third, whatever the silence between', () => {
    const phraseOf = ({ startMs, endMs }) =>
      analysis.phrases.findIndex((phrase) => phrase.startMs <= startMs && endMs <= phrase.endMs);
    expect([softest, loudest].map(phraseOf)).toEqual([1, 2]);
    expect([softest.dbfs, loudest.dbfs].map(Math.round)).toEqual([-30, -12]);
  });

  test('has its longest, highest and loudest phrases tagged', () => {
    expect(analysis.phrases.map((phrase) => phraseTags.get(phrase))).toEqual([
      ['longest'],
      ['highest'],
      ['loudest'],
      undefined,
    ]);
  });

  test('keeps its longest sustain when it was stored without notes', () => {
    expect(highlightsOf({ ...analysis, notes: [] }).sustains).toMatchObject([
      analysis.summary.longestSustain,
    ]);
  });
});

test('a single phrase gets no tag', () => {
  expect(highlightsOf(analysisOf(sung(60, 1, -20))).phraseTags.size).toBe(0);
});

test('staccato still has a softest and a loudest moment', () => {
  const dbfs = new Float32Array(50).fill(-90).fill(-30, 5, 15).fill(-10, 30, 40);
  const runs = [
    { from: 5, to: 15 },
    { from: 30, to: 40 },
  ];
  expect(runToEnd(findDynamics(dbfs, runs))).toMatchObject({
    softest: { dbfs: -30 },
    loudest: { dbfs: -10 },
  });
});

describe('the drift of a note', () => {
  /** `pitchAt` and `levelAt` take seconds. */
  function driftWith(seconds, pitchAt, levelAt, swing = null) {
    const traceOf = (valueAt) =>
      Float32Array.from({ length: 100 * seconds }, (_, i) => valueAt(frameTimeMs(i) / 1000));
    const note = { startMs: 0, endMs: 1000 * seconds, midi: 60, vibrato: swing };
    return driftOf({ midi: traceOf(pitchAt), dbfs: traceOf(levelAt) }, note);
  }

  test('is from its start to its end, without the scoop and the release', () => {
    const pitchAt = (t) => (t < 0.08 ? 58 : t < 2 ? 60 : 59.75);
    const levelAt = (t) => (t < 2 ? -20 : t < 2.92 ? -26 : -50);
    expect(driftWith(3, pitchAt, levelAt)).toEqual({ cents: -25, decibels: -6 });
  });

  test.each([4.5, 5.8, 7.5])(
    'is not made by a vibrato of %d a second, wherever in its cycle the note ends',
    (rateHz) => {
      const pitchAt = (t) => 60 + Math.sin(2 * Math.PI * rateHz * t);
      for (const seconds of [0.8, 0.85, 0.9, 3, 3.05, 3.1]) {
        const { cents } = driftWith(seconds, pitchAt, () => -20, { rateHz, extentCents: 100 });
        expect(Math.abs(cents)).toBeLessThan(7);
      }
    },
  );
});
