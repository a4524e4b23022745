import { spellNote } from '@/audio/noteNames';
import { multiplesOf, namedNotes, pitchAxis, type ValueAxis, yOf } from '@/components/charts/geometry/axes';
import type { Tick } from '@/components/charts/ValueLabels';
import { clamp, greatest } from '@/utils/numbers';
import { type Measure, pointsOf, type TrendColumn, type TrendPoint } from './series';

/** Takes of one sitting are moved this far apart, so that a finger can tell them apart. */
const GAP = 16;
/** Gaps take no more than this share of the width, which leaves the rest to show the passing of time. */
const GAPS_SHARE = 0.5;

/** Places from 0 to `width` for two or more times in order: by date, plus an even gap between neighbours. */
export function placeByDate(timesMs: number[], width: number): number[] {
  const last = timesMs.length - 1;
  const gap = Math.min(GAP, (GAPS_SHARE * width) / last);
  // A clock that was set back, or a flight west, counts as no time passing.
  const elapsedMs = [0];
  for (let i = 1; i <= last; i++) elapsedMs.push(elapsedMs[i - 1] + Math.max(1, timesMs[i] - timesMs[i - 1]));
  return elapsedMs.map((ms, index) => index * gap + ((width - last * gap) * ms) / elapsedMs[last]);
}

const SECOND_STEPS = [0.5, 1, 2, 5, 10, 20, 60, 120];
const LONGEST_SECOND_STEP = 300;
const MAX_STEPS = 4;

function scaleOf(
  series: TrendColumn[],
  measure: Measure,
  height: number,
): { axis: ValueAxis; ticks: Tick[] } {
  const low = Math.min(...series.map((column) => column.low.value));
  const high = Math.max(...series.map((column) => column.high.value));
  if (measure === 'range') {
    const axis = pitchAxis({ low: low - 1, high: high + 1 }, height);
    const { spelling } = series[series.length - 1].high.take;
    return { axis, ticks: namedNotes(axis).map((value) => ({ value, name: spellNote(value, spelling) })) };
  }
  // From zero, so that a small change looks small.
  const top = 1.15 * high;
  const step = SECOND_STEPS.find((seconds) => top / seconds < MAX_STEPS + 1) ?? LONGEST_SECOND_STEP;
  const ticks = multiplesOf(step, 0, top).map((value) => ({ value, name: `${value} s` }));
  return { axis: { low: 0, high: top, height }, ticks };
}

const MAX_CORNERS = 25;

/** Where a line through the values turns: at each of a few, and at the medians of groups of many. */
export function cornersOf(values: number[]): { index: number; value: number }[] {
  // Odd, so that a group has a middle.
  const size = Math.ceil(values.length / MAX_CORNERS) | 1;
  const lastGroup = Math.ceil(values.length / size) - 1;
  return multiplesOf(1, 0, lastGroup).map((group) => {
    const first = Math.round(((values.length - size) * group) / lastGroup);
    const sorted = values.slice(first, first + size).sort((a, b) => a - b);
    return { index: first + (size >> 1), value: sorted[size >> 1] };
  });
}

export interface Dot {
  point: TrendPoint;
  x: number;
  y: number;
}

export interface TrendLayout {
  axis: ValueAxis;
  ticks: Tick[];
  /** By date, and a take's low point before its high one. */
  dots: Dot[];
  dotSize: number;
  /** The lines follow medians, and the dots are only their backdrop. */
  crowded: boolean;
  /** To be stroked with round ends. Each is one path, however many takes there are. */
  paths: Record<'columns' | 'dots' | 'lines', string>;
}

/** Keeps the first and last dots inside the chart. */
const INSET = 12;

export function layOut(series: TrendColumn[], measure: Measure, width: number, height: number): TrendLayout {
  const { axis, ticks } = scaleOf(series, measure, height);
  const timesMs = series.map(({ high }) => high.take.recordedAtMs);
  const xs = placeByDate(timesMs, width - 2 * INSET).map((x) => INSET + x);
  const at = (index: number, value: number): string =>
    `${Math.round(xs[index])} ${Math.round(yOf(axis, value))}`;
  function lineAlong(end: keyof TrendColumn): string {
    const corners = cornersOf(series.map((column) => column[end].value));
    return `M${corners.map(({ index, value }) => at(index, value)).join(' ')}`;
  }
  const dots = series.flatMap((column, index) =>
    pointsOf(column).map((point) => ({ point, x: xs[index], y: yOf(axis, point.value) })),
  );
  return {
    axis,
    ticks,
    dots,
    dotSize: clamp((0.5 * width) / series.length, 2.5, 9),
    crowded: series.length > MAX_CORNERS,
    paths: {
      columns: series
        .map(({ low, high }, index) => `M${at(index, low.value)} ${at(index, high.value)}`)
        .join(''),
      dots: dots.map(({ x, y }) => `M${Math.round(x)} ${Math.round(y)}h0.1`).join(''),
      lines: lineAlong('high') + (measure === 'range' ? lineAlong('low') : ''),
    },
  };
}

/** The date counts for more than the height, so that a tap anywhere on a take's column finds that take. */
export const nearestDot = (dots: Dot[], x: number, y: number): Dot =>
  greatest(dots, (dot) => -Math.hypot(4 * (dot.x - x), dot.y - y))!;
