import { frameAt, frameTimeMs, type HeldNote, HOP_MS, lastStarted, type Span } from '@/analysis';
import { type Canvas, endOf, shareOf } from '@/components/timeline/viewport';
import { type ValueAxis, yOf } from './axes';
import { type Pyramid, tierFor } from './pyramid';

/** Traces are written in whole tenths of a point, because phones print integers far faster than fractions. */
export const UNITS_PER_POINT = 10;

/** The "x y" corners along the top and the bottom of an unbroken piece of a trace, from left to right. */
interface Piece {
  top: string[];
  bottom: string[];
}

/** Only the buckets in view, and one beyond each edge so that lines run off it. */
function piecesOf(pyramid: Pyramid, { view, width }: Canvas, axis: ValueAxis): Piece[] {
  const { framesPerBucket, low, high } = tierFor(pyramid, view.spanMs / HOP_MS / width);
  const first = Math.max(0, Math.floor(frameAt(view.startMs) / framesPerBucket) - 1);
  const last = Math.min(low.length - 1, Math.floor(frameAt(endOf(view)) / framesPerBucket) + 1);
  const xPerMs = (UNITS_PER_POINT * width) / view.spanMs;
  const xOfFirst = (frameTimeMs((framesPerBucket - 1) / 2) - view.startMs) * xPerMs;
  const xPerBucket = framesPerBucket * HOP_MS * xPerMs;
  const yPerValue = (UNITS_PER_POINT * axis.height) / (axis.high - axis.low);

  const pieces: Piece[] = [];
  let piece: Piece | undefined;
  for (let bucket = first; bucket <= last; bucket++) {
    if (Number.isNaN(low[bucket])) {
      piece = undefined;
      continue;
    }
    if (!piece) pieces.push((piece = { top: [], bottom: [] }));
    const x = Math.round(xOfFirst + bucket * xPerBucket);
    piece.top.push(`${x} ${Math.round((axis.high - high[bucket]) * yPerValue)}`);
    piece.bottom.push(`${x} ${Math.round((axis.high - low[bucket]) * yPerValue)}`);
  }
  return pieces;
}

/** The outline of everything between a trace's extremes, in units. Close up, it narrows to a line. */
export const ribbonPath = (pyramid: Pyramid, canvas: Canvas, axis: ValueAxis): string =>
  piecesOf(pyramid, canvas, axis)
    .map(({ top, bottom }) => `M${top.join(' ')} ${bottom.reverse().join(' ')}Z`)
    .join('');

/** The area under a trace's greatest values, in units. It closes out of sight, under the chart. */
export function hillPath(pyramid: Pyramid, canvas: Canvas, axis: ValueAxis): string {
  const ground = UNITS_PER_POINT * (axis.height + 2);
  return piecesOf(pyramid, canvas, axis)
    .map(({ top }) => `M${parseInt(top[0], 10)} ${ground} ${top.join(' ')}V${ground}Z`)
    .join('');
}

/** A bar's round ends reach this far, in points. A note that is narrower than both gets no bar. */
export const BAR_RADIUS = 2;

/** A level line through each note in view, in units, to be stroked with round ends. */
export function barsPath(notes: HeldNote[], { view, width }: Canvas, axis: ValueAxis): string {
  const units = (points: number): number => Math.round(UNITS_PER_POINT * points);
  const capMs = (BAR_RADIUS * view.spanMs) / width;
  const x = (tMs: number): number => units(width * shareOf(view, tMs));
  return notes
    .slice(Math.max(0, lastStarted(notes, view.startMs)), lastStarted(notes, endOf(view)) + 1)
    .filter(({ startMs, endMs }) => endMs - startMs >= 2 * capMs)
    .map(({ startMs, endMs, midi }) => `M${x(startMs + capMs)} ${units(yOf(axis, midi))}H${x(endMs - capMs)}`)
    .join('');
}

/** Full-height boxes for spans in order, in points. Those less than a point apart become one. */
export function spansPath(spans: Span[], { view, width }: Canvas, height: number): string {
  const [endMs, msPerPoint] = [endOf(view), view.spanMs / width];
  const boxes: Span[] = [];
  for (let index = 0; index < spans.length && spans[index].startMs < endMs; index++) {
    const span = spans[index];
    if (span.endMs <= view.startMs) continue;
    const before = boxes[boxes.length - 1];
    if (before && span.startMs - before.endMs < msPerPoint) before.endMs = span.endMs;
    else boxes.push({ startMs: span.startMs, endMs: span.endMs });
  }
  const x = (tMs: number): string => (width * shareOf(view, tMs)).toFixed(1);
  return boxes.map((box) => `M${x(box.startMs)} 0H${x(box.endMs)}V${height}H${x(box.startMs)}Z`).join('');
}

/** Level lines at the given values, in points, each on one row of pixels. */
export const rulesPath = (values: number[], axis: ValueAxis, width: number): string =>
  values.map((value) => `M0 ${Math.floor(yOf(axis, value)) + 0.5}H${width}`).join('');
