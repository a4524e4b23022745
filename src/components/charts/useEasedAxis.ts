import { useEffect, useState } from 'react';
import type { ValueAxis } from './geometry/axes';

/** The share of the remaining way that is covered on each frame. */
const SHARE_PER_FRAME = 0.35;

function eased(from: ValueAxis, to: ValueAxis): ValueAxis {
  const [lowBy, highBy] = [to.low - from.low, to.high - from.high];
  const valuePerPoint = (to.high - to.low) / to.height;
  if (Math.abs(lowBy) + Math.abs(highBy) < 2 * valuePerPoint) return to;
  return { ...to, low: from.low + SHARE_PER_FRAME * lowBy, high: from.high + SHARE_PER_FRAME * highBy };
}

/** Glides to each new axis, so that the eye can follow a note as the scale changes. */
export function useEasedAxis({ low, high, height }: ValueAxis): ValueAxis {
  const [shown, setShown] = useState({ low, high, height });
  useEffect(() => {
    if (shown.low === low && shown.high === high) return;
    const frame = requestAnimationFrame(() => setShown(eased(shown, { low, high, height })));
    return () => cancelAnimationFrame(frame);
  }, [shown, low, high, height]);
  return { ...shown, height };
}
