import { unstable_LowPriority as LOW, unstable_scheduleCallback as schedule } from 'scheduler';

const SLICE_MS = 16;

/** After waiting taps and renders. On a phone a timer would wait for the next frame, idle for half of the time. */
const whenFree = (): Promise<void> => new Promise((resume) => schedule(LOW, () => resume()));

/**
 * For long loops on the JS thread. Await the returned function between small steps: it lets taps and
 * drawing through whenever a slice of time is used up, and throws once `signal` is aborted.
 */
export function createPacer(signal?: AbortSignal): () => Promise<void> {
  let sliceStart = Date.now();
  return async () => {
    if (Date.now() - sliceStart >= SLICE_MS) {
      await whenFree();
      sliceStart = Date.now();
    }
    if (signal?.aborted) throw new Error('Cancelled.');
  };
}

/** Runs work that yields between small steps, at a pacer's pace. */
export async function runPaced<Result>(steps: Iterator<void, Result>, signal?: AbortSignal): Promise<Result> {
  const pace = createPacer(signal);
  for (;;) {
    await pace();
    const step = steps.next();
    if (step.done) return step.value;
  }
}
