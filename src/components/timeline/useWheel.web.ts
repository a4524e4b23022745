import { type ComponentRef, type Ref, useCallback } from 'react';
import type { View } from 'react-native';
import type { Timeline } from './timeline';
import { panned, zoomed } from './viewport';

const WHEEL_PX_PER_DOUBLING = 240;
/** A trackpad's pinch arrives as a wheel with Ctrl held, in much smaller steps. */
const PINCH_PX_PER_DOUBLING = 70;

function steerBy(event: WheelEvent, plot: HTMLElement, timeline: Timeline): void {
  event.preventDefault();
  const { deltaX, deltaY, clientX, ctrlKey } = event;
  const { left, width } = plot.getBoundingClientRect();
  const factor = 2 ** (-deltaY / (ctrlKey ? PINCH_PX_PER_DOUBLING : WHEEL_PX_PER_DOUBLING));
  timeline.steer((view) =>
    Math.abs(deltaX) > Math.abs(deltaY)
      ? panned(view, deltaX / width)
      : zoomed(view, factor, (clientX - left) / width),
  );
}

/** The ref for a view that the wheel zooms, and pans when it turns sideways. */
export const useWheel = (timeline: Timeline): Ref<ComponentRef<typeof View>> =>
  useCallback(
    (view: unknown) => {
      const plot = view as HTMLElement | null;
      // React's own wheel handlers are passive, so they can't keep the page from scrolling.
      if (plot) plot.onwheel = (event) => steerBy(event, plot, timeline);
    },
    [timeline],
  );
