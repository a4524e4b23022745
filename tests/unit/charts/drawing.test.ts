import * as fc from 'fast-check';
import { frameTimeMs } from '@/analysis/framing';
import {
  levelAxis,
  namedNotes,
  pitchAxis,
  pitchesInView,
  sungPitches,
  timeTicks,
  yOf,
} from '@/components/charts/geometry/axes';
import { keysAround } from '@/components/charts/geometry/keys';
import {
  barsPath,
  hillPath,
  ribbonPath,
  spansPath,
  UNITS_PER_POINT,
} from '@/components/charts/geometry/paths';
import { buildPyramid, extremesOf } from '@/components/charts/geometry/pyramid';
import { wholeTake } from '@/components/timeline/viewport';

const LONG_MS = 1_200_000;
const width = 300;
const scale = { low: 40, high: 80, height: 400 };
const vibrato = () => Float32Array.from({ length: LONG_MS / 10 }, (_, frame) => 60 + Math.sin(frame / 3));
const canvasOf = (startMs, spanMs) => ({ view: { startMs, spanMs, takeMs: LONG_MS }, width });

const cornersOf = (path) =>
  [...path.matchAll(/(-?\d+) (-?\d+)/g)].map(([, x, y]) => ({
    x: x / UNITS_PER_POINT,
    y: y / UNITS_PER_POINT,
  }));

describe('the pyramid', () => {
  test('each bucket holds the extremes of its frames, and is a gap only if all of them are', () => {
    const frame = fc.oneof(fc.integer({ min: -100, max: 100 }), fc.constant(NaN));
    fc.assert(
      fc.property(fc.array(frame, { minLength: 1, maxLength: 70, size: 'max' }), (values) => {
        for (const { framesPerBucket, low, high } of buildPyramid(Float32Array.from(values))) {
          expect(low).toHaveLength(Math.ceil(values.length / framesPerBucket));
          low.forEach((_, bucket) => {
            const frames = values.slice(bucket * framesPerBucket, (bucket + 1) * framesPerBucket);
            const known = frames.filter((value) => !Number.isNaN(value));
            const expected = known.length ? [Math.min(...known), Math.max(...known)] : [NaN, NaN];
            expect([low[bucket], high[bucket]]).toEqual(expected);
          });
        }
      }),
      { seed: 1 },
    );
  });

  test('gives the extremes of the whole trace', () => {
    expect(extremesOf(buildPyramid(Float32Array.of(NaN, 61, 48, NaN, 72)))).toEqual({ low: 48, high: 72 });
  });
});

describe('a drawn trace', () => {
  const pyramid = buildPyramid(vibrato());

  test.each([500, 8_000, 77_000, LONG_MS])('has at most one bucket a point across %d ms', (spanMs) => {
    const canvas = canvasOf((LONG_MS - spanMs) / 2, spanMs);
    const xs = [...new Set(cornersOf(ribbonPath(pyramid, canvas, scale)).map(({ x }) => x))];
    expect(xs.length).toBeLessThanOrEqual(width + 4);
    expect(xs[0]).toBeLessThan(2);
    expect(xs.at(-1)).toBeGreaterThan(width - 2);
  });

  test('keeps a single extreme frame when all of a long take is in view', () => {
    const midi = vibrato();
    midi[30_001] = 77;
    midi[90_002] = 43;
    const ys = cornersOf(ribbonPath(buildPyramid(midi), canvasOf(0, LONG_MS), scale)).map(({ y }) => y);
    expect([Math.min(...ys), Math.max(...ys)]).toEqual([yOf(scale, 77), yOf(scale, 43)]);
  });

  test('keeps its shape while it pans', () => {
    const heightsAt = (startMs) =>
      cornersOf(hillPath(pyramid, canvasOf(startMs, 8_000), scale)).map(({ y }) => y);
    const middle = heightsAt(60_000).slice(50, 150).join();
    for (const shiftMs of [7, 13, 130]) expect(heightsAt(60_000 + shiftMs).join()).toContain(middle);
  });

  test('puts a frame at its own time, and leaves gaps open', () => {
    const path = ribbonPath(buildPyramid(Float32Array.of(60, 60, NaN, 70)), canvasOf(0, 300), scale);
    const [, , last] = path.split('M');
    expect(cornersOf(last)[0]).toEqual({ x: frameTimeMs(3), y: yOf(scale, 70) });
  });
});

test('only phrases in view are shaded, and those too close to tell apart are joined', () => {
  const phrases = Array.from({ length: 1_200 }, (_, i) => ({ startMs: i * 1_000, endMs: i * 1_000 + 600 }));
  const boxesIn = (canvas) => spansPath(phrases, canvas, 100).split('Z').length - 1;
  expect(boxesIn(canvasOf(10_300, 3_000))).toBe(4);
  expect(boxesIn(canvasOf(0, LONG_MS))).toBe(1);
  expect(phrases[0].endMs).toBe(600);
});

test('each note in view has a bar at its centre, unless it is too narrow to be seen', () => {
  const notes = Array.from({ length: 1_200 }, (_, i) => ({
    startMs: i * 1_000,
    endMs: i * 1_000 + 600,
    midi: 60.2,
  }));
  const bars = cornersOf(barsPath(notes, canvasOf(10_300, 3_000), scale));
  expect(bars.map(({ y }) => y)).toEqual([198, 198, 198, 198]);
  expect(bars[1].x).toBe(72);
  expect(barsPath(notes, canvasOf(0, LONG_MS), scale)).toBe('');
});

test('a keyboard has a key for every note, in order and within its width', () => {
  for (const [low, high] of [
    [61, 61],
    [60, 72],
    [37, 85],
    [42, 70],
  ]) {
    const keys = keysAround([low, high], width).sort((a, b) => a.x - b.x);
    expect(keys.map(({ note }) => note)).toEqual(keys.map((_, index) => keys[0].note + index));
    expect(keys[0].note).toBeLessThan(low);
    expect(keys.at(-1).note).toBeGreaterThan(high);
    expect(keys.at(-1).x + keys.at(-1).width / 2).toBeCloseTo(width);
  }
});

describe('axes', () => {
  test('a pitch scale holds the singing, and gives one note some room', () => {
    expect(pitchAxis({ low: 45.2, high: 63.7 }, 300)).toMatchObject({ low: 43.5, high: 65.5 });
    expect(pitchAxis({ low: 64, high: 64 }, 300)).toMatchObject({ low: 62.5, high: 65.5 });
  });

  test('the scale fits what is in view, so that 20 cents on one note can be seen', () => {
    const midi = new Float32Array(400)
      .fill(48, 0, 100)
      .fill(NaN, 100, 200)
      .fill(72.2, 200, 300)
      .fill(40, 300);
    const traces = [buildPyramid(midi)];
    const within = (startMs, endMs, floorMidi?) =>
      pitchesInView(traces, canvasOf(startMs, endMs - startMs).view, floorMidi);
    const axis = pitchAxis(within(1_900, 3_100), 200);
    expect(yOf(axis, 72) - yOf(axis, 72.2)).toBeGreaterThan(10);
    expect(within(0, 2_500)).toEqual({ low: 48, high: midi[200] });
    expect(within(1_200, 1_800)).toEqual({ low: 40, high: midi[200] });
    expect([within(2_500, 4_000, 46).low, within(3_500, 4_000, 46).low]).toEqual([46, 40]);
  });

  test('a brief stray far below gets no room, but a low phrase and a brief top note do', () => {
    const summary = { lowMidi: 60, lowestHeld: null };
    const after = (ms) => ({ summary, phrases: [{ startMs: 0, endMs: ms, lowMidi: 41 }] });
    expect(sungPitches({ low: 40, high: 84 }, after(100))).toEqual({ low: 58, high: 84 });
    expect(sungPitches({ low: 40, high: 84 }, after(600))).toEqual({ low: 40, high: 84 });
  });

  test('note names never overlap, up to the whole range on the smallest chart', () => {
    expect(namedNotes(pitchAxis({ low: 60, high: 72 }, 220))).toEqual([59, 60, 62, 64, 65, 67, 69, 71, 72]);
    for (let high = 38; high <= 85; high++) {
      const fitted = pitchAxis({ low: 37, high }, 100);
      const ys = namedNotes(fitted).map((note) => yOf(fitted, note));
      ys.slice(1).forEach((y, index) => expect(ys[index] - y).toBeGreaterThanOrEqual(9.99));
    }
  });

  test('a level scale holds the softest singing and the loudest sound', () => {
    expect(levelAxis(-38, -12, 100)).toMatchObject({ low: -55, high: -5 });
    expect(levelAxis(-3, -3, 100)).toMatchObject({ low: -25, high: 5 });
  });

  test('times are round at every zoom', () => {
    const labelsOf = (view) => timeTicks(view, width).map(({ label }) => label);
    expect(labelsOf(wholeTake(LONG_MS))).toEqual(['0:00', '5:00', '10:00', '15:00', '20:00']);
    expect(labelsOf(canvasOf(61_050, 300).view)).toEqual(['1:01.1', '1:01.2', '1:01.3']);
  });
});
