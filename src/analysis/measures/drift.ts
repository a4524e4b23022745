import type { SungNote, Traces } from '@/analysis/types';
import { voicedMean } from './voicedMean';

/** A note's end less its start. */
export interface Drift {
  cents: number;
  decibels: number;
}

/** Left off each end, for the attack and the release. A short note gives up no more than the share. */
const EDGE_MS = 100;
const EDGE_SHARE = 0.1;
/** How much of a straight tone is averaged at each end. */
const END_MS = 150;
const END_SHARE = 0.15;

/** Under vibrato it is whole cycles, which average to the centre: two where the note has room for them. */
function averagedMs(lengthMs: number, vibrato: SungNote['vibrato']): number {
  if (!vibrato) return Math.min(END_MS, END_SHARE * lengthMs);
  const cycleMs = 1000 / vibrato.rateHz;
  return lengthMs >= 10 * cycleMs ? 2 * cycleMs : cycleMs;
}

export function driftOf(traces: Traces, { startMs, endMs, vibrato }: SungNote): Drift {
  const edgeMs = Math.min(EDGE_MS, EDGE_SHARE * (endMs - startMs));
  const widthMs = averagedMs(endMs - startMs, vibrato);
  const start = { startMs: startMs + edgeMs, endMs: startMs + edgeMs + widthMs };
  const end = { startMs: endMs - edgeMs - widthMs, endMs: endMs - edgeMs };
  // An end that falls in a gap within the note shows no change.
  const changeIn = (trace: keyof Traces): number =>
    voicedMean(traces, trace, end) - voicedMean(traces, trace, start) || 0;
  return { cents: 100 * changeIn('midi'), decibels: changeIn('dbfs') };
}
