import { cornersOf, layOut, nearestDot, placeByDate } from '@/components/trend/layout';
import { describePoint, describeSeries, endLabelsOf, seriesOf } from '@/components/trend/series';
import { DAY_MS } from '@/utils/days';

function takeOn(day, { low = 57, high = 64, sustainMs = 2_000, number = 1, spelling = 'sharps' } = {}) {
  const recordedAtMs = Date.UTC(2027, 0, day, 12, number);
  return {
    id: `${day}-${number}`,
    number,
    recordedAtMs,
    localDay: new Date(recordedAtMs).toISOString().slice(0, 10),
    spelling,
    summary: {
      lowestHeld: { startMs: 1_000, endMs: 1_500, midi: low },
      highestHeld: { startMs: 5_000, endMs: 5_500, midi: high },
      longestSustain: { startMs: 8_000, endMs: 8_000 + sustainMs, midi: 60 },
    },
    longestPhrase: { startMs: 7_000, endMs: 13_000 },
  };
}

describe('the words', () => {
  const takes = [
    takeOn(1),
    takeOn(8, { high: 70, spelling: 'flats' }),
    takeOn(21, { high: 67, sustainMs: 3_400 }),
  ];
  const describeBy = (measure, some = takes) => describeSeries(seriesOf(some, measure), measure);

  test('give the first take, the latest and a peak between them, each in its own spelling', () => {
    expect(describeBy('range')).toBe(
      'From A3–E4 to A3–G4 over 3 takes.\nThe highest was B♭4, on Jan 8, 2027.',
    );
    expect(describeBy('sustain')).toBe('From 2.0 s to 3.4 s over 3 takes.');
    expect(describePoint(seriesOf(takes, 'sustain')[2].high, 'sustain')).toBe(
      'Jan 21, 2027 · Take 1 · 3.4 s on C4',
    );
  });

  test('tell one day’s takes apart by number, and give one note one name', () => {
    const sitting = [takeOn(1, { high: 57.2 }), takeOn(1, { number: 2 })];
    expect(describeBy('range', sitting)).toBe('From A3 to A3–E4 over 2 takes.');
    expect(endLabelsOf(seriesOf(sitting, 'phrase'))).toEqual(['Take 1', 'Take 2']);
  });
});

test('a take with no held note is charted only by its phrase', () => {
  const siren = { ...takeOn(2), summary: { lowestHeld: null, highestHeld: null, longestSustain: null } };
  const counts = ['range', 'sustain', 'phrase'].map(
    (measure) => seriesOf([takeOn(1), siren], measure).length,
  );
  expect(counts).toEqual([1, 1, 2]);
});

test('takes lie by date, and those of one sitting far enough apart to be tapped', () => {
  const xs = placeByDate([0, 1, 1, 5 * DAY_MS, 20 * DAY_MS], 264).map(Math.round);
  expect(xs).toEqual([0, 16, 32, 98, 264]);
});

test.each([2, 500])(
  'each point of %d takes is inside the chart, and a tap on it finds its moment',
  (count) => {
    const takes = Array.from({ length: count }, (_, i) =>
      takeOn(i + 1, { high: 62 + (i % 7), sustainMs: 900 * (1 + (i % 40)) }),
    );
    for (const [measure, startsMs] of [
      ['range', [1_000, 5_000]],
      ['sustain', [8_000]],
      ['phrase', [7_000]],
    ]) {
      const { dots, ticks } = layOut(seriesOf(takes, measure), measure, 300, 80);
      expect(dots.every(({ x, y }) => x > 0 && x < 300 && y > 0 && y < 80)).toBe(true);
      expect(ticks.length).toBeGreaterThanOrEqual(2);
      const tapped = dots.slice(-startsMs.length).map(({ x, y }) => nearestDot(dots, x, y).point);
      expect(tapped).toMatchObject(startsMs.map((startMs) => ({ take: takes.at(-1), span: { startMs } })));
    }
  },
);

test('a few takes are joined as they are, and the line through many passes over an odd one', () => {
  const heightsOf = (values) => cornersOf(values).map(({ value }) => value);
  expect(heightsOf([2, 9, 3])).toEqual([2, 9, 3]);
  expect(heightsOf(Array(100).fill(2).with(50, 9))).toEqual(Array(20).fill(2));
});
