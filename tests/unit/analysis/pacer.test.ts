import { createPacer } from '@/utils/pacer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  delete globalThis.requestIdleCallback;
});

test('a pacer gives way only once its slice is used up, and without waiting for a timer', async () => {
  globalThis.requestIdleCallback = jest.fn((resume) => resume());
  const pace = createPacer();
  for (const [workMs, pauses] of [
    [10, 0],
    [10, 1],
    [10, 1],
  ]) {
    jest.advanceTimersByTime(workMs);
    await pace();
    expect(requestIdleCallback).toHaveBeenCalledTimes(pauses);
  }
});

test('without idle callbacks, it lets a waiting cancel through', async () => {
  const controller = new AbortController();
  const pace = createPacer(controller.signal);
  jest.advanceTimersByTime(20);
  setTimeout(() => controller.abort());
  const paced = pace();
  jest.runAllTimers();
  await expect(paced).rejects.toThrow('Cancelled');
});
