const SLICE_MS = 16;

/**
 * Resumes once waiting taps and renders have run. React Native fires timers only on the next frame, which would
 * leave the thread idle for about half of the time, but runs an idle callback as soon as its queue is empty.
 * The timeout keeps a browser from waiting for its next idle period. Safari and Node have only timers.
 */
function whenFree(resume: () => void): void {
  if (typeof requestIdleCallback === 'function') requestIdleCallback(resume, { timeout: 1 });
  else setTimeout(resume, 0);
}

/**
 * For long loops on the JS thread. Await the returned function between small steps: it lets taps and
 * drawing through whenever a slice of time is used up, and throws once `signal` is aborted.
 */
export function createPacer(signal?: AbortSignal): () => Promise<void> {
  let sliceStart = Date.now();
  return async () => {
    if (Date.now() - sliceStart >= SLICE_MS) {
      await new Promise<void>(whenFree);
      sliceStart = Date.now();
    }
    if (signal?.aborted) throw new Error('Cancelled.');
  };
}
