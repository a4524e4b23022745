import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '@/device/types';
import { type Entitlement, isEntitled, type Standing, standingOf } from '@/rules/entitlement';
import { loadStored } from '@/services/storedValue';
import type { Billing, Plan } from './billing';

const OFFERINGS_TIMEOUT_MS = 8_000;

export interface Subscription {
  /** The cached entitlement. */
  state: StoreApi<Entitlement | null>;
  /** True while the store works on a purchase or a restore. */
  buying: StoreApi<boolean>;
  isActive(): boolean;
  standing(): Standing;
  /** Renews the cache. Offline, it is left to age. */
  check(): Promise<void>;
  plans(): Promise<Plan[]>;
  subscribe(planId: string): Promise<void>;
  restore(): Promise<void>;
  /** Present only with sample billing. */
  clearSample?(): Promise<void>;
}

const offeringsInTime = (billing: Billing): Promise<Plan[]> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The store took too long.')), OFFERINGS_TIMEOUT_MS);
    billing
      .getOfferings()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

export async function loadSubscription(
  { keyValue, network }: Device,
  billing: Billing,
): Promise<Subscription> {
  const { state, update } = await loadStored(keyValue, 'entitlement');
  const buying = createStore(() => false);
  const isActive = (): boolean => isEntitled(state.getState(), Date.now());
  const { clearSample } = billing;

  async function transact(ask: () => Promise<Entitlement>): Promise<void> {
    buying.setState(true);
    await update(ask).finally(() => buying.setState(false));
  }

  return {
    state,
    buying,
    isActive,
    standing: () => standingOf(state.getState(), Date.now()),
    async check() {
      if (!(await network.isOnline())) return;
      // A check may hang, so nothing waits for it, and its answer is dropped if a newer one came first.
      const before = state.getState();
      const answer = await billing.getEntitlement();
      await update((cached) => (cached === before ? answer : cached));
    },
    plans: () => offeringsInTime(billing),
    subscribe: (planId) => transact(() => billing.purchase(planId)),
    async restore() {
      await transact(() => billing.restore());
      if (!isActive()) throw new Error('There is no subscription to restore.');
    },
    clearSample: clearSample && (() => update(clearSample)),
  };
}
