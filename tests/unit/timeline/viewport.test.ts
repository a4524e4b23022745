import * as fc from 'fast-check';
import {
  endOf,
  following,
  MIN_SPAN_MS,
  openingView,
  panned,
  revealing,
  shareOf,
  shows,
  timeAt,
  zoomed,
} from '@/components/timeline/viewport';

const view = { startMs: 20_000, spanMs: 10_000, takeMs: 60_000 };
const between = (min, max) => fc.double({ min, max, noNaN: true });

test('no mix of zooming and panning leaves the take or its zoom limits', () => {
  const moves = fc.array(fc.tuple(between(0.01, 100), between(-0.5, 1.5), between(-20, 20)));
  fc.assert(
    fc.property(fc.integer({ min: 3_000, max: 1_200_000 }), moves, (takeMs, steps) => {
      let now = openingView(takeMs, 0);
      for (const [factor, share, pan] of steps) {
        for (now of [zoomed(now, factor, share), panned(now, pan)]) {
          expect(now.startMs).toBeGreaterThanOrEqual(0);
          expect(endOf(now)).toBeLessThanOrEqual(takeMs + 1e-6);
          expect(now.spanMs).toBeGreaterThanOrEqual(MIN_SPAN_MS);
        }
      }
    }),
    { seed: 1 },
  );
});

test('zooming holds still the moment under the fingers', () => {
  const closer = zoomed(view, 4, 0.3);
  expect(closer.spanMs).toBe(2_500);
  expect(timeAt(closer, 0.3)).toBeCloseTo(23_000);
});

test('zooming out ends at the whole take', () => {
  expect(zoomed(view, 0.001, 0.9)).toEqual({ startMs: 0, spanMs: 60_000, takeMs: 60_000 });
});

test('a move that changes nothing gives the same view, so nothing is drawn again', () => {
  const atStart = { ...view, startMs: 0 };
  expect(panned(atStart, -1)).toBe(atStart);
  expect(following(view, 25_000, Infinity)).toBe(view);
  expect(revealing(view, { startMs: 21_000, endMs: 29_000 })).toBe(view);
});

test('opens on a whole short take, on the start of a long one, and past a long silence', () => {
  expect(openingView(4_000, 200)).toMatchObject({ startMs: 0, spanMs: 4_000 });
  expect(openingView(600_000, 900)).toMatchObject({ startMs: 0, spanMs: 8_000 });
  expect(shareOf(openingView(600_000, 30_000), 30_000)).toBeCloseTo(0.06);
});

test('a span is centred if it fits, and shown from its start if not', () => {
  expect(revealing(view, { startMs: 40_000, endMs: 44_000 }).startMs).toBe(37_000);
  expect(shareOf(revealing(view, { startMs: 5_000, endMs: 50_000 }), 5_000)).toBeCloseTo(0.06);
});

test('the playhead stays in view through a whole take, with few page turns', () => {
  const pages = new Set();
  let now = view;
  for (let tMs = 0; tMs <= view.takeMs; tMs += 16) {
    now = following(now, tMs, Infinity);
    expect(shows(now, tMs)).toBe(true);
    pages.add(now);
  }
  expect(pages.size).toBe(7);
});

test('the page does not turn for a passage that ends on it', () => {
  expect(following(view, 29_800, 29_900)).toBe(view);
  expect(following(view, 29_800, 31_000).startMs).toBeGreaterThan(29_000);
});
