import { inSlicesOf } from '@/analysis/measures/frames';
import type { Run } from '@/analysis/runs';
import type { Steps } from '@/analysis/steps';

/**
 * A swing of the pitch that could be vibrato: from a crest to the next, or from a trough to the next, so
 * neighbours overlap by half. Its ends are fractional frames.
 */
export interface Cycle extends Run {
  /** Midway between its crest and its trough. */
  midi: number;
  /** Semitones to either side, as the trace shows it. */
  extent: number;
}

/** A crest or a trough. */
interface Turn {
  frame: number;
  midi: number;
}

/** Semitones. The pitch has turned once it has come back this far. */
const HYSTERESIS = 0.2;
/** About 9 to 4 Hz. */
const MIN_PERIOD_FRAMES = 11;
const MAX_PERIOD_FRAMES = 26;
const MIN_HALF_FRAMES = 4;
const MAX_EXTENT = 2.5;

/** A cycle comes back to where it began, which a step to another note does not. */
const maxMismatch = (extent: number): number => Math.min(1.4 * extent, 0.6 + 0.4 * extent);

/** Places a turn between frames, by a parabola. One at the very end of a run stays where it is. */
function turnAt(midi: Float32Array, frame: number): Turn {
  const before = midi[frame - 2] - midi[frame];
  const after = midi[frame + 2] - midi[frame];
  const offset = before * after > 0 ? (before - after) / (before + after) : 0;
  return { frame: frame + offset, midi: midi[frame] };
}

function cycleOf(first: Turn, middle: Turn, last: Turn): Cycle | null {
  const period = last.frame - first.frame;
  if (period < MIN_PERIOD_FRAMES || period > MAX_PERIOD_FRAMES) return null;
  if (Math.min(middle.frame - first.frame, last.frame - middle.frame) < MIN_HALF_FRAMES) return null;
  const outer = (first.midi + last.midi) / 2;
  const extent = Math.abs(middle.midi - outer) / 2;
  if (extent > MAX_EXTENT || Math.abs(last.midi - first.midi) > maxMismatch(extent)) return null;
  return { from: first.frame, to: last.frame, midi: (outer + middle.midi) / 2, extent };
}

/** The cycles of a voiced run, in order. */
export function* findCycles(midi: Float32Array, run: Run): Steps<Cycle[]> {
  const cycles: Cycle[] = [];
  let first: Turn | undefined;
  let middle: Turn | undefined;
  const turn = (frame: number): void => {
    const last = turnAt(midi, frame);
    const cycle = first && middle && cycleOf(first, middle, last);
    if (cycle) cycles.push(cycle);
    first = middle;
    middle = last;
  };

  let direction = 1;
  let furthest = run.from;
  yield* inSlicesOf(run, (from, to) => {
    for (let frame = from; frame < to; frame++) {
      const onward = direction * (midi[frame] - midi[furthest]);
      if (onward < -HYSTERESIS) {
        turn(furthest);
        direction = -direction;
        furthest = frame;
      } else if (onward > 0) furthest = frame;
    }
  });
  turn(furthest);
  return cycles;
}
