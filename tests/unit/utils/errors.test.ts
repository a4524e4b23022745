import { explain, messageOf, warnAndCarryOn } from '@/utils/errors';

const warn = jest.spyOn(console, 'warn').mockImplementation();
const cause = new Error('AudioRecord failed to initialize');
const error = new Error('The microphone could not be opened.', { cause });

test('side work that fails is logged with its task and every cause', () => {
  warnAndCarryOn('closing a segment')(error);
  expect(warn).toHaveBeenLastCalledWith('Failed while closing a segment:', error, cause);
});

test('a failure that is shown is logged with its cause', () => {
  expect(explain(error)).toBe('The microphone could not be opened.');
  expect(warn).toHaveBeenLastCalledWith(expect.any(String), error, cause);
});

test.each([
  'write failed: ENOSPC (No space left on device)',
  'database or disk is full',
  'QuotaExceededError',
])('a full disk is named in plain words: %s', (message) => {
  expect(messageOf(new Error('It failed.', { cause: new Error(message) }))).toMatch(/^Storage is full/);
});

test('a quoted title is not taken for a full disk', () => {
  const message = 'You already have a song called “Out of Space”.';
  expect(messageOf(new Error(message))).toBe(message);
});
