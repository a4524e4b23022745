import { framing, wholeTake } from '@/components/timeline/viewport';

const takeMs = 1_200_000;
const WHOLE = wholeTake(takeMs);
const CLOSE = { startMs: 598_500, spanMs: 6_000, takeMs };

test('a 3 s loop in a 20-minute take gets the middle half of the view', () => {
  expect(framing(WHOLE, { startMs: 600_000, endMs: 603_000 })).toEqual(CLOSE);
});

test('the view holds still for a long loop, and for a small change', () => {
  expect(framing(WHOLE, { startMs: 0, endMs: 400_000 })).toBe(WHOLE);
  expect(framing(CLOSE, { startMs: 599_500, endMs: 602_000 })).toBe(CLOSE);
});

test('a handle dragged to the edge widens the view, so that it can be dragged further', () => {
  expect(framing(CLOSE, { startMs: 600_000, endMs: 604_500 })).toEqual({
    startMs: 597_750,
    spanMs: 9_000,
    takeMs,
  });
});

test('the view stays within the take', () => {
  expect(framing(WHOLE, { startMs: takeMs - 3_000, endMs: takeMs }).startMs).toBe(takeMs - 6_000);
});
