import { device } from '@/device';

import { phone } from '../../doubles/phone';

const { system, network } = device;

test('a reconnect is heard only after being offline, and nothing probes the internet', async () => {
  const reconnected = jest.fn();
  network.onReconnect(reconnected);
  expect(await network.isOnline()).toBe(true);
  await phone.setOnline(false);
  expect([await network.isOnline(), reconnected.mock.calls.length]).toEqual([false, 0]);
  await phone.setOnline(true);
  expect([await network.isOnline(), reconnected.mock.calls.length]).toEqual([true, 1]);
  expect(phone.reachabilityProbes()).toBe(0);
});

test('leaving and returning are each heard once, and not after a kill', async () => {
  const heard: string[] = [];
  system.onBackground(() => heard.push('left'));
  system.onForeground(() => heard.push('returned'));
  await phone.background();
  await phone.foreground();
  await phone.kill();
  await phone.background();
  expect(heard).toEqual(['left', 'returned']);
});

test('the screen stays awake until every caller has let go, and a needless release does not throw', async () => {
  const [first, second] = [system.stayAwake(), system.stayAwake()];
  first();
  first();
  await phone.flush();
  expect(phone.isAwake()).toBe(true);
  second();
  await phone.flush();
  expect(phone.isAwake()).toBe(false);
});
