/** Work that pauses often enough for the caller to let taps and drawing through, or to give up. */
export type Steps<Result> = Generator<void, Result, void>;

const FRAMES_PER_STEP = 1000;

/** Calls `work` on consecutive slices of the frames `0..count`, pausing after each. */
export function* inSlices(count: number, work: (from: number, to: number) => void): Steps<void> {
  for (let from = 0; from < count; from += FRAMES_PER_STEP) {
    work(from, Math.min(count, from + FRAMES_PER_STEP));
    yield;
  }
}

export function runToEnd<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
