import { device } from '@/device';

import { phone } from '../../doubles/phone';

const { scheduler } = device;
const { notifications } = phone;
const MESSAGE = { title: 'Recording paused', body: 'Come back to go on.' };

test('a message never asks for permission', async () => {
  await scheduler.notify(MESSAGE);
  expect([notifications.shown(), phone.prompts()]).toEqual([[], []]);
});

test('a message shows while reminders are quiet, opens no Recorder, and can be withdrawn', async () => {
  const tapped = jest.fn();
  phone.setPermission('notifications', 'granted');
  scheduler.onTap(tapped);
  scheduler.setQuiet(true);
  await scheduler.notify(MESSAGE);
  await scheduler.notify(MESSAGE);
  expect(notifications.tray()).toHaveLength(1);
  await notifications.tap();
  await scheduler.withdraw();
  expect([notifications.tray(), tapped.mock.calls]).toEqual([[], []]);
});
