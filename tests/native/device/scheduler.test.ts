import { DateTime } from 'luxon';

import { device } from '@/device';

import { phone } from '../../doubles/phone';

const { scheduler } = device;
const { notifications } = phone;

async function remindDaily() {
  await scheduler.permission();
  await scheduler.schedule('09:01', [1, 2, 3, 4, 5, 6, 7]);
}

test.each(['granted', 'denied'] as const)('asks once, and reports %s', async (answer) => {
  phone.setPermission('notifications', 'undetermined', answer);
  expect([await scheduler.permission(), await scheduler.permission()]).toEqual([answer, answer]);
  expect(phone.prompts()).toEqual(['notifications']);
});

test.each(
  ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'].map(
    (day, i) => [i + 1, day] as const,
  ),
)('weekday %i lands on %s', async (weekday, day) => {
  await scheduler.permission();
  await scheduler.schedule('18:05', [weekday]);
  await notifications.fireNext();
  const times = notifications
    .shown()
    .map(({ at }) => DateTime.fromJSDate(at).setLocale('en').toFormat('cccc HH:mm'));
  expect(times).toEqual([`${day} 18:05`]);
});

test('reminders whose ids were lost in a kill are still replaced and cancelled', async () => {
  await remindDaily();
  await phone.kill();
  const ids = await scheduler.schedule('07:00', [2]);
  expect(notifications.scheduled().map(({ id }) => id)).toEqual(ids);
  await scheduler.cancel([]);
  expect(notifications.scheduled()).toEqual([]);
});

test('each tap is heard once, until unsubscribed', async () => {
  const tapped = jest.fn();
  const unsubscribe = scheduler.onTap(tapped);
  await remindDaily();
  await phone.wait(60_000);
  await notifications.tap();
  await notifications.tap();
  unsubscribe();
  scheduler.onTap(tapped)();
  await notifications.tap();
  expect(tapped).toHaveBeenCalledTimes(2);
});

test('a tap that launched the app is heard once', async () => {
  await remindDaily();
  await phone.kill();
  await notifications.fireNext();
  await notifications.tap();
  const tapped = jest.fn();
  scheduler.onTap(tapped);
  scheduler.onTap(tapped);
  expect(tapped).toHaveBeenCalledTimes(1);
});

test('a reminder that falls due while quiet is not shown', async () => {
  await remindDaily();
  scheduler.setQuiet(true);
  await notifications.fireNext();
  expect(notifications.shown()).toEqual([]);
  scheduler.setQuiet(false);
  await notifications.fireNext();
  expect(notifications.shown()).toMatchObject([{ title: 'Time to sing', sound: true }]);
});
