import * as format from '@/utils/format';

import { phone } from '../../doubles/phone';
import { countRows } from '../../support/journal';
import { expectText, openApp, press, sing, wait } from './app';

afterEach(() => jest.restoreAllMocks());

test('an error while recording keeps the take, and shows a way back to Home', async () => {
  await openApp();
  await press('Skip');
  await press('Record');
  await press('Record');
  await sing(2_000);

  jest.spyOn(console, 'error').mockImplementation();
  const clock = jest.spyOn(format, 'formatClock').mockImplementation(() => {
    throw new Error('The clock broke.');
  });
  await wait(500);
  for (const text of ['Something went wrong. Your takes are safe.', 'The clock broke.']) expectText(text);
  expect([phone.isCapturing(), countRows('takes')]).toEqual([false, 1]);

  clock.mockRestore();
  await press('Back to Home');
  expectText('You recorded today');
});
