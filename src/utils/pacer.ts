const SLICE_MS = 16;

/**
 * For long loops on the JS thread. Await the returned function between small steps: it lets taps and
 * drawing through whenever a slice of time is used up, and throws once `signal` is aborted.
 */
export function createPacer(signal?: AbortSignal): () => Promise<void> {
  let sliceStart = Date.now();
  return async () => {
    if (Date.now() - sliceStart >= SLICE_MS) {
      await new Promise((resume) => setTimeout(resume, 0));
      sliceStart = Date.now();
    }
    if (signal?.aborted) throw new Error('Cancelled.');
  };
}
