import type { Entitlement } from '@/rules/entitlement';

export interface Plan {
  id: string;
  title: string;
  /** Formatted for display. */
  price: string;
  period: 'week' | 'month' | 'year';
}

/** A store's billing can stand behind this in place of the local version. A refusal is a rejection. */
export interface Billing {
  getOfferings(): Promise<Plan[]>;
  purchase(planId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** The test switch, which ends the subscription. Its presence means that nothing is charged. */
  clearSample?(): Promise<Entitlement>;
}
