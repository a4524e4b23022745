import { act, fireEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { phone } from '../../doubles/phone';
import { countRows } from '../../support/journal';
import { expectText, modals, openApp, press, sing, wait } from './app';

test('Back ends a take, and Back on the save sheet keeps it', async () => {
  await openApp();
  await press('Skip');
  await press('Record');
  await press('Record');
  await sing(2_000);
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await wait();
  expect(phone.isCapturing()).toBe(false);

  // Android hands Back to an open modal.
  await fireEvent(modals()[0], 'requestClose');
  await wait(500);
  expectText('You recorded today');
  expect([countRows('takes'), phone.audioMode()]).toEqual([1, 'playback']);
});
