import { act, screen } from '@testing-library/react-native';

import type { Billing } from '@/services/billing/billing';
import * as localBilling from '@/services/billing/localBilling';
import { DAY_MS } from '@/utils/days';

import { phone } from '../../doubles/phone';
import { expectText, openApp, press, saveTwoTakes, sing, singTake, wait } from './app';

const { loadLocalBilling } = localBilling;
const after = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

async function openPaywall(changes: (store: Billing) => Partial<Billing> = () => ({})) {
  jest.spyOn(localBilling, 'loadLocalBilling').mockImplementationOnce(async (keyValue) => {
    const store = await loadLocalBilling(keyValue);
    return { ...store, ...changes(store) };
  });
  await openApp();
  await press('Settings', 'tab');
  await press('Manage');
}

beforeEach(saveTwoTakes);

test('a slow check holds up no purchase, and its late answer undoes none', async () => {
  await openPaywall((store) => ({
    getEntitlement: () => store.getEntitlement().then((answer) => after(5_000).then(() => answer)),
  }));
  await press('Subscribe');
  expectText('Your subscription is active');
  await wait(5_000);
  expectText(/^Active until Apr/);
});

test('a slow purchase shows progress, and its end leaves a recording alone', async () => {
  await openPaywall((store) => ({ purchase: (planId) => after(4_000).then(() => store.purchase(planId)) }));
  await press('Subscribe');
  await press('Back');
  await press('Manage');
  expectText('Waiting for the store…');
  expect(screen.getByLabelText('Subscribe')).toBeDisabled();

  await press('Back');
  await press('Home', 'tab');
  await press('Record');
  await press('Record');
  await sing(2_500);
  expectText('Your subscription is active');
  expect(phone.isCapturing()).toBe(true);
});

test('a refusal that comes after the Paywall was left is still shown', async () => {
  await openPaywall(() => ({
    purchase: () => after(1_000).then(() => Promise.reject(new Error('Declined.'))),
  }));
  await press('Subscribe');
  await press('Back');
  await wait(1_000);
  expectText('Declined.');
});

test('Weekly over an active Annual keeps the year', async () => {
  await openPaywall();
  await press(/^Annual/, 'radio');
  await press('Subscribe');
  await press('Manage');
  await press(/^Weekly/, 'radio');
  await press('Subscribe');
  expectText('Active until Mar 10, 2028');
});

test('a subscriber who is offline for 8 days is told that reconnecting restores it, and it does', async () => {
  await openPaywall();
  await press('Subscribe');
  await act(() => phone.setOnline(false));
  await act(phone.background);
  await act(() => phone.jumpTo(Date.now() + 8 * DAY_MS));
  await act(phone.foreground);
  expectText('Reconnect to the internet to restore it');
  await press('Manage');
  expectText(/over 7 days\. Reconnect to the internet/);
  await act(() => phone.setOnline(true));
  expectText(/^Active until Apr/);
});

test('a take that no plan could analyze is named as too short', async () => {
  await openApp();
  await singTake(10_500);
  await press('Save');
  await press('Analyze free');
  await wait(2_000);
  await press('Back');
  await press('Back');
  await press(/^Aria/);
  await press('Analyze');
  expectText(/too short to analyze, even with a subscription\. A take needs at least 3 s/);
});
