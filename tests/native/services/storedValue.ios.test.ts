import { device } from '@/device';
import { FRESH, type StoredKey } from '@/services/storedSchema';
import { loadStored } from '@/services/storedValue';

import { phone } from '../../doubles/phone';
import { allTakes, launch, relaunch, saveTake } from '../../support/journal';

beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));

test.each([
  ['cut short', (json) => json.slice(0, -2)],
  ['empty', () => ''],
  ['null', () => 'null'],
  ['a number', () => '7'],
  ['an empty object', () => '{}'],
])('with any one value %s, the journal opens with its takes and their days', async (_, damage) => {
  const journal = await launch();
  const take = await saveTake(journal);
  await journal.subscription.subscribe('annual');
  await journal.reminders.change(() => ({ enabled: true }));
  const whole = phone.keyValue.dump();

  for (const [key, json] of Object.entries(whole)) {
    phone.keyValue.load({ ...whole, [key]: damage(json) });
    const opened = await relaunch();
    expect(await allTakes(opened)).toHaveLength(1);
    expect(opened.habit.state.getState().practiceDays).toEqual([take.localDay]);
    expect(opened.reminders.state.getState().enabled).toBe(key !== 'reminder');
    expect(phone.notifications.scheduled().length > 0).toBe(key !== 'reminder');
  }
});

test.each<[StoredKey, unknown]>([
  ['habit', { practiceDays: ['2027-03-09', 'soon'] }],
  ['reminder', { ...FRESH.reminder, time: '25:00' }],
  ['reminder', { ...FRESH.reminder, weekdays: [] }],
  ['entitlement', { proActive: 'yes', planId: null, expiresAt: null, checkedAt: '2027-03-09' }],
  ['localPurchase', { planId: 'annual', expiresAt: 'never' }],
  ['warmUps', { sirens: { bpm: 'fast' } }],
])('%s starts afresh from %j', async (key, value) => {
  phone.keyValue.load({ [key]: JSON.stringify(value) });
  const stored = await loadStored(device.keyValue, key);
  expect(stored.state.getState()).toBe(FRESH[key]);
  await stored.reset();
  expect(phone.keyValue.dump()).toEqual({});
});
