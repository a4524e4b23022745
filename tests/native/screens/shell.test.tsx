/** What a phone does around the app: flights, remounts, reminders and their permission. */
import { act, screen } from '@testing-library/react-native';
import { I18nManager, Platform, StyleSheet } from 'react-native';

import { device } from '@/device';

import { phone } from '../../doubles/phone';
import { countRows } from '../../support/journal';
import { expectText, modals, openApp, press, remount, saveTwoTakes, sing, singTake, type, wait } from './app';

async function whileAway(happen: () => unknown) {
  await act(phone.background);
  await act(async () => happen());
  await act(phone.foreground);
  await wait();
}

async function turnOnReminder() {
  await press('Settings', 'tab');
  await press('Reminder', 'switch');
}

async function tapReminder() {
  await act(phone.notifications.fireNext);
  await act(phone.notifications.tap);
  await wait();
}

beforeEach(async () => {
  await saveTwoTakes();
  await openApp();
});

test.each([
  ['Pacific/Kiritimati', '2027-03-13T00:20:00+14:00', 'Saturday, March 13', '2027-03-13T18:00+14:00'],
  ['Asia/Kathmandu', '2027-03-13T02:00:00+05:45', 'Saturday, March 13', '2027-03-13T18:00+05:45'],
  ['Pacific/Pago_Pago', '2027-03-12T23:40:00-11:00', 'Friday, March 12', '2027-03-13T18:00-11:00'],
])(
  'after a flight to %s, Home, a new take and the reminder follow its clock',
  async (zone, now, day, due) => {
    await turnOnReminder();
    await press('Home', 'tab');
    await whileAway(() => phone.flyTo(zone, now));
    for (const text of [day, 'No take yet today']) expectText(text);
    expect(phone.notifications.scheduled()[0].due).toEqual(new Date(due));

    await singTake(1_500);
    await press('Save');
    await press('Back');
    expectText('You recorded today');
    const [[localDay, recordedAt]] = phone.database.rows(
      'select localDay, recordedAt from takes where songId is null',
    );
    expect([localDay, String(recordedAt).replace(/:\d\d\.\d+/, ':00')]).toEqual([now.slice(0, 10), now]);
  },
);

test('a remount opens no second journal, and a paused take goes on', async () => {
  const openSql = jest.spyOn(device, 'openSql');
  await press('Record');
  await press('Record');
  await sing(2_000);
  await press('Pause');
  await remount();
  expectText('Paused');
  await press('Resume');
  await sing(2_000);
  await press('Stop');
  await remount();
  await press('Save');
  expect(openSql).not.toHaveBeenCalled();
  expect(phone.database.rows('select durationMs / 1000 from takes where songId is null')).toEqual([[4]]);
});

test('a screen reader hears the recorder change, and why', async () => {
  await press('Record');
  await press('Record');
  await sing(1_500);
  await act(() => phone.setRoute('wired'));
  await wait(2_000);
  expect(phone.announcements()).toEqual(
    expect.arrayContaining(['Recording', 'Paused', expect.stringContaining('headphones changed')]),
  );
});

test('a reminder’s tap calls off a question, and keeps an edit for the way back', async () => {
  await turnOnReminder();
  await press('Home', 'tab');
  await press(/^Aria/);
  await press('Delete');
  await tapReminder();
  expectText('Ready when you are');
  expect(modals()).toEqual([]);
  await press('Back');
  expect([modals().length, countRows('takes')]).toEqual([0, 2]);

  await press('Edit');
  await type('Note', 'Breathe earlier');
  await tapReminder();
  expect(modals()).toEqual([]);
  await press('Back');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Breathe earlier');
});

test('on an Arabic phone, screens and sheets still run left to right', async () => {
  jest.spyOn(I18nManager, 'getConstants').mockReturnValue({ isRTL: true, doLeftAndRightSwapInRTL: true });
  // As in Yoga, a view has the direction of the nearest one that sets it, or else the phone's.
  const directionOf = (view) =>
    view ? (StyleSheet.flatten(view.props.style)?.direction ?? directionOf(view.parent)) : 'rtl';
  await remount();
  await press(/^Aria/);
  expect(directionOf(screen.getByLabelText('Position'))).toBe('ltr');
  await press('Edit');
  expect(directionOf(screen.getByLabelText('Note'))).toBe('ltr');
});

const revocations = {
  'the app’s permission': () => phone.setPermission('notifications', 'undetermined'),
  ...(Platform.OS === 'android' && { 'its channel': phone.notifications.turnOffChannels }),
};

test.each(Object.entries(revocations))('the reminder goes off with %s, and says why', async (_, revoke) => {
  await turnOnReminder();
  const asked = phone.prompts();
  await whileAway(revoke);
  expect(screen.getByRole('switch')).not.toBeChecked();
  expectText(/^Notifications are off/);
  expect([phone.notifications.scheduled(), phone.prompts()]).toEqual([[], asked]);
});
