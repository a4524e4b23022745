import type { Span } from '@/analysis';
import { clamp } from '@/utils/numbers';

/** The stretch of a take that is in view. A share is a place across it: 0 at the left, 1 at the right. */
export interface Viewport {
  startMs: number;
  spanMs: number;
  takeMs: number;
}

/** A view, drawn `width` points wide. */
export interface Canvas {
  view: Viewport;
  width: number;
}

/** About three cycles of vibrato. */
export const MIN_SPAN_MS = 500;
/** On a phone, a quick note is still several points wide. */
const OPENING_SPAN_MS = 8_000;
/** The share kept free before what is brought into view, and after the playhead. */
const MARGIN = 0.06;

export const endOf = ({ startMs, spanMs }: Viewport): number => startMs + spanMs;
export const timeAt = ({ startMs, spanMs }: Viewport, share: number): number => startMs + share * spanMs;
export const shareOf = ({ startMs, spanMs }: Viewport, tMs: number): number => (tMs - startMs) / spanMs;
export const shows = (view: Viewport, tMs: number): boolean => tMs >= view.startMs && tMs <= endOf(view);

export const wholeTake = (takeMs: number): Viewport => ({ startMs: 0, spanMs: takeMs, takeMs });

/** Puts a moment at a share, as nearly as the take's ends allow. A view that can't move is returned as it is. */
export function placed(view: Viewport, tMs: number, share: number): Viewport {
  const startMs = clamp(tMs - share * view.spanMs, 0, view.takeMs - view.spanMs);
  return startMs === view.startMs ? view : { ...view, startMs };
}

/** Moves later by a share of the view. */
export const panned = (view: Viewport, share: number): Viewport => placed(view, timeAt(view, share), 0);

/** Magnifies by `factor`, holding still the moment at `share`. */
export function zoomed(view: Viewport, factor: number, share: number): Viewport {
  const spanMs = Math.min(view.takeMs, Math.max(MIN_SPAN_MS, view.spanMs / factor));
  return spanMs === view.spanMs ? view : placed({ ...view, spanMs }, timeAt(view, share), share);
}

/** Starts at the take's start, unless that would show mostly silence. */
export function openingView(takeMs: number, firstSungMs: number): Viewport {
  const view = { startMs: 0, spanMs: Math.min(takeMs, OPENING_SPAN_MS), takeMs };
  return shareOf(view, firstSungMs) > 0.5 ? placed(view, firstSungMs, MARGIN) : view;
}

/** Brings a span into view at the same zoom: all of it if it fits, else its start. */
export function revealing(view: Viewport, { startMs, endMs }: Span): Viewport {
  if (shows(view, startMs) && shows(view, endMs)) return view;
  const spare = 1 - (endMs - startMs) / view.spanMs;
  return placed(view, startMs, spare >= 0 ? spare / 2 : MARGIN);
}

/** Turns the page when the playhead nears the right edge, unless it will stop at `stopMs` on this page. */
export function following(view: Viewport, playheadMs: number, stopMs: number): Viewport {
  const staysOnPage = shareOf(view, playheadMs) < 1 - MARGIN || shows(view, stopMs);
  return shows(view, playheadMs) && staysOnPage ? view : placed(view, playheadMs, MARGIN);
}

/**
 * A view in which a span's ends can be dragged either way. The view stays as it is while the span fills a
 * quarter of it and is clear of its edges; otherwise the span gets the middle half.
 */
export function framing(view: Viewport, { startMs, endMs }: Span): Viewport {
  const lengthMs = endMs - startMs;
  const marginMs = MARGIN * view.spanMs;
  const clear =
    shows(view, Math.max(0, startMs - marginMs)) && shows(view, Math.min(view.takeMs, endMs + marginMs));
  if (clear && lengthMs >= view.spanMs / 4) return view;
  return placed({ ...view, spanMs: Math.min(view.takeMs, 2 * lengthMs) }, startMs, 1 / 4);
}
