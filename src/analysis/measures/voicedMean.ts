import { frameAt } from '@/analysis/framing';
import type { Span, Traces } from '@/analysis/types';

/** One trace's mean over the voiced frames of a span, or NaN when it has none. */
export function voicedMean(traces: Traces, trace: keyof Traces, { startMs, endMs }: Span): number {
  const { midi, [trace]: values } = traces;
  let sum = 0;
  let count = 0;
  for (let frame = frameAt(startMs), end = frameAt(endMs); frame < end; frame++) {
    if (!(midi[frame] > 0)) continue;
    sum += values[frame];
    count++;
  }
  return sum / count;
}
