import { DateTime } from 'luxon';
import { Platform } from 'react-native';

import { phone } from '../../doubles/phone';
import { finishTake, launch, noticesOf, relaunch, startTake } from '../../support/journal';

let journal;
beforeEach(async () => void (journal = await launch()));

const set = (fields: object) => journal.reminders.change(() => fields);
const reminder = () => journal.reminders.state.getState();
/** Such as "3 18:00" for Wednesday evening. */
const scheduled = () =>
  phone.notifications.scheduled().map(({ due }) => DateTime.fromJSDate(due).toFormat('c HH:mm'));

test('each of the seven weekdays lands on its own day, and replaces the one before', async () => {
  for (const weekday of [1, 2, 3, 4, 5, 6, 7]) {
    await set({ enabled: true, time: '07:05', weekdays: [weekday] });
    expect(scheduled()).toEqual([`${weekday} 07:05`]);
  }
  expect(reminder().scheduledIds).toEqual(phone.notifications.scheduled().map(({ id }) => id));
});

test('after quick toggles only the last choice stands', async () => {
  const toggle = () => journal.reminders.change(({ enabled }) => ({ enabled: !enabled }));
  const dropDay = () => journal.reminders.change(({ weekdays }) => ({ weekdays: weekdays.slice(1) }));
  await Promise.all(
    [toggle, toggle, dropDay, toggle, dropDay, dropDay, dropDay, dropDay].map((tap) => tap()),
  );
  expect(scheduled()).toEqual(['6 18:00', '7 18:00']);
  await Promise.all([toggle(), toggle(), toggle()]);
  expect([scheduled(), reminder()]).toMatchObject([[], { enabled: false, scheduledIds: [] }]);
});

test('denied permission reverts the toggle and explains', async () => {
  expect(phone.prompts()).toEqual([]);
  phone.setPermission('notifications', 'undetermined', 'denied');
  await expect(set({ enabled: true })).rejects.toThrow('Notifications are off for this app');
  expect([reminder().enabled, scheduled()]).toEqual([false, []]);
});

test('permission withdrawn in system settings turns the reminder off at launch, and says so', async () => {
  await set({ enabled: true });
  phone.setPermission('notifications', 'denied');
  journal = await relaunch();
  expect([reminder().enabled, scheduled()]).toEqual([false, []]);
  expect(noticesOf(journal)).toEqual([expect.stringContaining('Notifications are off')]);
});

const isAndroid = Platform.OS === 'android';
const exactness = () => phone.notifications.scheduled().map(({ exact }) => exact);

test('a reminder that is turned on comes at its exact time', async () => {
  await set({ enabled: true, weekdays: [1, 2] });
  expect(exactness()).toEqual([true, true]);
  expect(phone.prompts()).toEqual(isAndroid ? ['notifications', 'exactAlarms'] : ['notifications']);
});

test('without exact alarms it stays on, and neither an edit nor a launch asks again', async () => {
  phone.setPermission('exactAlarms', 'undetermined', 'denied');
  await set({ enabled: true, weekdays: [1] });
  const asked = phone.prompts();
  await set({ time: '07:00' });
  journal = await relaunch();
  expect([scheduled(), exactness(), phone.prompts()]).toEqual([['1 07:00'], [!isAndroid], asked]);
});

test('the last weekday can’t be removed', async () => {
  await set({ enabled: true, weekdays: [5] });
  await expect(set({ weekdays: [] })).rejects.toThrow('Keep at least one day');
  expect(scheduled()).toEqual(['5 18:00']);
});

test('reminders that were scheduled but never stored are cancelled at launch', async () => {
  phone.faultAtStep(1, 'kill');
  await phone.until(set({ enabled: true }));
  expect(scheduled()).toHaveLength(7);
  journal = await launch();
  expect([reminder().enabled, scheduled()]).toEqual([false, []]);
});

test('a reminder is silent during a take, and shown after it', async () => {
  await set({ enabled: true });
  await startTake(journal, 1_000);
  await phone.notifications.fireNext();
  expect(phone.notifications.shown()).toEqual([]);
  await finishTake(journal);
  await phone.notifications.fireNext();
  expect(phone.notifications.shown()).toMatchObject([{ title: 'Time to sing' }]);
});
