import { DAY_MS } from '@/utils/days';

const HONOURED_MS = 7 * DAY_MS;

export interface Entitlement {
  proActive: boolean;
  planId: string | null;
  expiresAt: string | null;
  checkedAt: string;
}

export function isEntitled(entitlement: Entitlement | null, nowMs: number): boolean {
  if (!entitlement?.proActive) return false;
  const expired = entitlement.expiresAt !== null && nowMs >= Date.parse(entitlement.expiresAt);
  return !expired && nowMs - Date.parse(entitlement.checkedAt) <= HONOURED_MS;
}
