import { createPacer } from '@/utils/pacer';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
afterEach(() => jest.useRealTimers());

test('a pacer gives way only once its slice is used up, and without waiting for a timer', async () => {
  const pace = createPacer();
  let turns = 0;
  setImmediate(() => turns++);
  jest.advanceTimersByTime(15);
  await pace();
  expect(turns).toBe(0);
  jest.advanceTimersByTime(1);
  await pace();
  expect(turns).toBe(1);
});

test('a pacer throws once its work is cancelled', async () => {
  const cancel = new AbortController();
  const pace = createPacer(cancel.signal);
  await pace();
  cancel.abort();
  await expect(pace()).rejects.toThrow('Cancelled.');
});
