import { act, fireEvent, screen } from '@testing-library/react-native';

import { phone } from '../../doubles/phone';
import { countRows } from '../../support/journal';
import { expectText, openApp, press, saveTwoTakes, sing, wait } from './app';

test('a new singer goes from the introduction to an analysis', async () => {
  await openApp();
  for (const label of ['Continue', 'Continue', 'Continue', 'Allow microphone']) await press(label);
  await press('Record your first take');
  await press('Record');
  await sing(12_000);
  await press('Stop');
  await press('Save');
  await press('Play');
  expect(phone.sounding()).toHaveLength(1);
  await press('Analyze free');
  await wait(2_000);
  expectText('Phrases');
});

test('a database that fails to open shows the cause, and Try again opens it', async () => {
  phone.database.failToOpen('disk I/O error');
  await openApp();
  expectText(/disk I\/O error/);
  phone.database.failToOpen(null);
  await press('Try again');
  expectText('Sing a little every day');
});

describe('with takes in the journal', () => {
  beforeEach(async () => {
    await saveTwoTakes();
    await openApp();
  });

  test('the Archive leads to a song and to Compare', async () => {
    await press('Archive', 'tab');
    expectText('Aria');
    await press('By song', 'tab');
    await press(/Aria/);
    for (const index of [0, 1]) await fireEvent.press(screen.getAllByRole('checkbox')[index]);
    await wait();
    await press('Compare');
    await press('Play B');
    expect(phone.sounding()).toHaveLength(1);
  });

  test('a warm-up is recorded while doing it', async () => {
    await press('Warm-ups', 'tab');
    await press(/Five-note scale/);
    await press('Record while doing');
    await press('Record');
    await sing(2_000);
    await press('Stop');
    await press('Save');
    expectText('Five-note scale');
    expect(countRows('takes')).toBe(3);
  });

  test('Settings leads to the Paywall and to Feedback', async () => {
    await press('Settings', 'tab');
    await press('Manage');
    await press('Subscribe');
    expectText('Your subscription is active');
    await press(/Feedback/);
    expectText('Category (optional)');
  });

  test('the Paywall stays open with an error when a restore can’t be stored', async () => {
    await press('Settings', 'tab');
    await press('Manage');
    expect(screen.queryByRole('alert')).toBeNull();
    phone.faultAtStep(1, 'failure');
    await press('Restore');
    expect(screen.getByRole('alert')).toHaveTextContent(/\w/);
    expectText('Studio subscription');
  });

  test('Home leads to Milestones', async () => {
    await press(/milestone/i);
    expectText('saved since you began');
  });

  test('Home starts a new day at midnight', async () => {
    expectText('You recorded today');
    await act(async () => {
      await phone.jumpTo(new Date(2027, 2, 10, 23, 59, 59));
      await phone.background();
      await phone.foreground();
    });
    expectText('You recorded today');
    await wait(1_200);
    expectText('No take yet today');
  });

  test('the Recorder explains a denied microphone', async () => {
    phone.setPermission('microphone', 'denied');
    await press('Record');
    expectText('Microphone access is off');
    expect(phone.isCapturing()).toBe(false);
  });

  test('a tapped reminder opens the Recorder, and leaves a take in progress alone', async () => {
    await press('Settings', 'tab');
    await press('Reminder', 'switch');
    await act(phone.notifications.fireNext);
    await act(phone.notifications.tap);
    await wait();
    expectText('New take');
    await act(phone.notifications.fireNext);
    await press('Record');
    await sing(1_500);
    await act(phone.notifications.tap);
    await wait();
    expect(phone.isCapturing()).toBe(true);
    expectText(/^Stop$|New take/);
  });

  test('a tapped reminder opens the Recorder from a cold start', async () => {
    await press('Settings', 'tab');
    await press('Reminder', 'switch');
    await screen.unmount();
    await phone.kill();
    await phone.notifications.fireNext();
    await phone.notifications.tap();
    await openApp();
    expectText('New take');
  });
});
