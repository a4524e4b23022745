import type { StoreApi } from 'zustand/vanilla';
import type { Device } from '@/device/types';
import { type Entitlement, isEntitled } from '@/rules/entitlement';
import { loadStoredValue } from '@/services/storedValue';
import type { Billing, Plan } from './billing';

const OFFERINGS_TIMEOUT_MS = 8_000;

export interface Subscription {
  /** The cached entitlement. */
  state: StoreApi<Entitlement | null>;
  isActive(): boolean;
  /** Renews the cache. Offline, it is left to age. */
  check(): Promise<void>;
  plans(): Promise<Plan[]>;
  subscribe(planId: string): Promise<void>;
  restore(): Promise<void>;
  /** Present only with sample billing. */
  clearSample?(): Promise<void>;
}

export async function loadSubscription(
  { keyValue, network }: Device,
  billing: Billing,
): Promise<Subscription> {
  const { state, update } = await loadStoredValue<Entitlement | null>(keyValue, 'entitlement', null);
  const isActive = (): boolean => isEntitled(state.getState(), Date.now());
  const { clearSample } = billing;

  return {
    state,
    isActive,
    async check() {
      if (await network.isOnline()) await update(() => billing.getEntitlement());
    },
    plans: () =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(new Error('The store took too long.')), OFFERINGS_TIMEOUT_MS);
        billing
          .getOfferings()
          .then(resolve, reject)
          .finally(() => clearTimeout(timer));
      }),
    subscribe: (planId) => update(() => billing.purchase(planId)),
    async restore() {
      await update(() => billing.restore());
      if (!isActive()) throw new Error('There is no subscription to restore.');
    },
    clearSample: clearSample && (() => update(clearSample)),
  };
}
