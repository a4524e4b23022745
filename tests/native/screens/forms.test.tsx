import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { DateTime } from 'luxon';
import { Platform } from 'react-native';

import { phone } from '../../doubles/phone';
import { countRows } from '../../support/journal';
import { expectText, modals, openApp, press, saveTwoTakes, singTake, type, wait } from './app';

beforeEach(async () => {
  await saveTwoTakes();
  await openApp();
});

test('Discard asks in the sheet’s own modal, and Cancel brings back what was typed', async () => {
  await singTake(1_500);
  await type('Song', 'Lied');
  const [sheet] = modals();
  await press('Discard');
  expectText('Discard this take?');
  expect(modals().map((modal) => modal === sheet)).toEqual([true]);
  await press('Cancel');
  expect(screen.getByLabelText('Song')).toHaveDisplayValue('Lied');

  await press('Discard');
  await press('Discard');
  expect([modals().length, countRows('takes'), phone.audio.names().length]).toEqual([0, 2, 2]);
});

test('an edit is kept through a question, checked, and saved', async () => {
  await press(/Aria/);
  await press('Edit');
  await type('Note', 'x'.repeat(501));
  await press('Close');
  expectText('Discard your changes?');
  expect(modals()).toHaveLength(1);
  await press('Cancel');
  await press('Save');
  expectText('A note can have up to 500 characters. This one has 501.');

  await type('Note', 'Breathe earlier');
  await press('Cover', 'radio');
  await press('Save');
  expect(modals()).toHaveLength(0);
  for (const text of ['Breathe earlier', 'Cover']) expectText(text);
});

test('a take is deleted once confirmed', async () => {
  await press(/Aria/);
  await press('Delete');
  expect(countRows('takes')).toBe(2);
  await press('Delete');
  expectText('Recent takes');
  expect([modals().length, countRows('takes'), phone.audio.names().length]).toEqual([0, 1, 1]);
});

test('feedback is checked, queued, and asks before a draft is dropped', async () => {
  await press('Settings', 'tab');
  await press(/Feedback/);
  await type('Message', 'Too short');
  await press('Send');
  expectText('Write at least 10 characters.');
  await press('Back');
  expectText('Discard your message?');
  await press('Cancel');

  await type('Message', 'Long enough to send');
  await press('Send');
  expectText('Queued');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('the system’s time picker and the weekday toggles set the reminder', async () => {
  await press('Settings', 'tab');
  await press('Reminder', 'switch');
  await press('Wednesday', 'checkbox');
  if (Platform.OS === 'android') await press(/^Time/);
  const picker =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
      : screen.getByLabelText('Time').props;
  const picked = DateTime.fromISO('19:05', { zone: picker.timeZoneName }).toJSDate();
  await act(async () => picker.onValueChange({}, picked));
  await wait();
  await act(phone.notifications.fireNext);
  expect(new Date()).toEqual(new Date(2027, 2, 11, 19, 5));
});
