import type { Span } from '@/analysis';
import type { Timeline } from '@/components/timeline/timeline';
import { framing, placed, type Viewport } from '@/components/timeline/viewport';

/** Plays a note or a phrase with the charts zoomed in on it. */
export interface CloseUp {
  hear(span: Span): void;
  /** Leaves room on both sides, for moving the loop's ends. */
  loop(span: Span): void;
  /** Goes back to the singer's own zoom whenever the take plays on. Returns the function that stops this. */
  open(): () => void;
}

const MARGIN_MS = 100;
const MIN_CLOSE_UP_MS = 800;

function filledBy(view: Viewport, { startMs, endMs }: Span): Viewport {
  const spanMs = Math.min(view.takeMs, Math.max(MIN_CLOSE_UP_MS, endMs - startMs + 2 * MARGIN_MS));
  return placed({ ...view, spanMs }, (startMs + endMs) / 2, 0.5);
}

export function createCloseUp(timeline: Timeline): CloseUp {
  const viewMs = (): number => timeline.view.getState().spanMs;
  let ownMs = viewMs();
  let closeUpMs: number | undefined;

  function zoomIn(move: (view: Viewport) => Viewport): void {
    if (viewMs() !== closeUpMs) ownMs = viewMs();
    timeline.steer(move);
    closeUpMs = viewMs();
  }

  return {
    hear(span) {
      zoomIn((view) => filledBy(view, span));
      timeline.hear(span);
    },
    loop(span) {
      zoomIn((view) => framing(view, span));
      timeline.loop(span);
    },
    open: () =>
      timeline.playback.state.subscribe(({ playing, heardMs, loop, passage }, before) => {
        const playsOn = playing && heardMs > before.heardMs && !loop && !passage;
        if (!playsOn || viewMs() !== closeUpMs) return;
        timeline.zoom(closeUpMs / ownMs);
        closeUpMs = undefined;
      }),
  };
}
