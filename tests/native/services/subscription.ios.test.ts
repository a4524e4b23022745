import { device } from '@/device';
import type { Billing } from '@/services/billing/billing';
import { loadLocalBilling } from '@/services/billing/localBilling';
import { DAY_MS } from '@/utils/days';

import { phone } from '../../doubles/phone';
import { launch, relaunch } from '../../support/journal';

async function subscriptionWith(changes: Partial<Billing>) {
  return (await launch({ billing: { ...(await loadLocalBilling(device.keyValue)), ...changes } }))
    .subscription;
}

const refusal = () => Promise.reject(new Error('Declined.'));

test('each of the three plans lasts for its term', async () => {
  const { subscription } = await launch();
  const days: number[] = [];
  for (const { id } of await subscription.plans()) {
    await subscription.subscribe(id);
    days.push((Date.parse(subscription.state.getState()!.expiresAt!) - Date.now()) / DAY_MS);
  }
  expect(days).toEqual([7, 31, 366]);
});

test('offline it is honoured for 7 days, and again on reconnect', async () => {
  await (await launch()).subscription.subscribe('annual');
  await phone.setOnline(false);
  await phone.jumpTo(Date.now() + 7 * DAY_MS);
  const { subscription } = await relaunch();
  expect(subscription.isActive()).toBe(true);
  await phone.jumpTo(Date.now() + 1);
  expect(subscription.isActive()).toBe(false);
  await phone.setOnline(true);
  expect(subscription.isActive()).toBe(true);
});

test('online it is checked again at foreground and at launch, until it expires', async () => {
  const { subscription } = await launch();
  await subscription.subscribe('monthly');
  await phone.background();
  await phone.jumpTo(Date.now() + 10 * DAY_MS);
  await phone.foreground();
  expect(subscription.isActive()).toBe(true);

  await phone.jumpTo(Date.now() + 21 * DAY_MS - 1);
  const later = (await relaunch()).subscription;
  expect(later.isActive()).toBe(true);
  await phone.jumpTo(Date.now() + 1);
  expect(later.isActive()).toBe(false);
});

test('Restore brings back the last plan, or else the monthly one', async () => {
  const { subscription } = await launch();
  await subscription.restore();
  expect(subscription.state.getState()).toMatchObject({ proActive: true, planId: 'monthly' });
  await subscription.subscribe('weekly');
  await subscription.clearSample!();
  expect(subscription.isActive()).toBe(false);
  await subscription.restore();
  expect(subscription.state.getState()).toMatchObject({ proActive: true, planId: 'weekly' });
});

test('a refused purchase changes nothing', async () => {
  const subscription = await subscriptionWith({ purchase: refusal });
  const before = [subscription.state.getState(), phone.keyValue.dump()];
  await expect(subscription.subscribe('annual')).rejects.toThrow('Declined.');
  expect([subscription.state.getState(), phone.keyValue.dump()]).toEqual(before);
});

test.each([
  ['fail', refusal, 'Declined.'],
  ['are slow', () => new Promise<never>(() => {}), 'The store took too long.'],
])('offerings that %s give an error', async (_, getOfferings, message) => {
  const subscription = await subscriptionWith({ getOfferings });
  await expect(phone.until(subscription.plans())).rejects.toThrow(message);
});

test('a store that never answers holds up no other launch work', async () => {
  await (await launch()).reminders.change(() => ({ enabled: true }));
  await device.scheduler.cancel([]);
  await phone.kill();
  await subscriptionWith({ getEntitlement: () => new Promise(() => {}) });
  expect(phone.notifications.scheduled()).toHaveLength(7);
});
