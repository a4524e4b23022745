import type { Run } from '@/analysis/runs';
import type { Steps } from '@/analysis/steps';
import type { Cycle } from './cycles';
import { MIN_EXTENT_CENTS, typicalCycle } from './vibrato';

/** One entry a frame. */
export interface CentreLine {
  /** The pitch with its vibrato taken out. Steps and scoops keep their shape. NaN where unvoiced. */
  centre: Float32Array;
  /** The frames in a cycle of that vibrato, or 0 for a mere waver. */
  period: Uint8Array;
}

/** A period and a half, as cycles overlap by half. */
const MIN_TRAIN_CYCLES = 2;
/** A longer vibrato is taken a part at a time, so its rate may change. */
const MAX_TRAIN_CYCLES = 40;
/** A step to another note hides this many periods of a vibrato that goes on through it. */
const HIDDEN_PERIODS = 1.5;
/** A swing that is wider than the train's usual one by more than this is partly a step. */
const MAX_SWING_RATIO = 1.3;

/** Groups the cycles that follow one another without a break. */
function trainsOf(cycles: Cycle[]): Cycle[][] {
  const trains: Cycle[][] = [];
  let train: Cycle[] = [];
  cycles.forEach((cycle, i) => {
    const follows = i > 0 && cycle.from < cycles[i - 1].to;
    if (!follows || train.length === MAX_TRAIN_CYCLES) trains.push((train = []));
    train.push(cycle);
  });
  return trains.filter(({ length }) => length >= MIN_TRAIN_CYCLES);
}

/** Each pitch less the mean of the period around it. Near the ends the period stops sliding. */
function swingsOf(midi: Float32Array, period: number): Float32Array {
  const count = midi.length;
  const swings = new Float32Array(count);
  let end = 0;
  let sum = 0;
  while (end < period) sum += midi[end++];
  for (let i = 0; i < count; i++) {
    if (end < count && 2 * (end - i) < period) sum += midi[end] - midi[end++ - period];
    swings[i] = midi[i] - sum / period;
  }
  return swings;
}

/** The median of a swing and those a period away: vibrato repeats there, and a step does not. */
function repeatingSwing(swings: Float32Array, i: number, period: number): number {
  const own = swings[i];
  const earlier = swings[i - period] ?? swings[i + 2 * period] ?? own;
  const later = swings[i + period] ?? swings[i - 2 * period] ?? own;
  if (own > earlier !== own > later) return own;
  return earlier > own !== earlier > later ? earlier : later;
}

/** Takes the vibrato out of one run of a line that began as a copy of `midi`. */
export function* removeVibrato(line: CentreLine, midi: Float32Array, run: Run, cycles: Cycle[]): Steps<void> {
  const { centre } = line;
  let done = run.from;
  for (const train of trainsOf(cycles)) {
    const { periodFrames, extent } = typicalCycle(train);
    const period = Math.round(periodFrames);
    const limit = MAX_SWING_RATIO * extent;
    const from = Math.max(done, Math.round(train[0].from - HIDDEN_PERIODS * period));
    done = Math.round(train[train.length - 1].to);
    const to = Math.min(run.to, Math.round(done + HIDDEN_PERIODS * period));

    const first = Math.max(run.from, from - 2 * period);
    const swings = swingsOf(midi.subarray(first, Math.min(run.to, to + 2 * period)), period);
    for (let frame = from; frame < to; frame++) {
      const swing = repeatingSwing(swings, frame - first, period);
      centre[frame] = midi[frame] - (swing > limit ? limit : swing < -limit ? -limit : swing);
    }
    if (100 * extent >= MIN_EXTENT_CENTS) line.period.fill(period, from, to);
    yield;
  }
}
