import { DAY_MS } from '@/utils/days';

export const HONOURED_DAYS = 7;

export interface Entitlement {
  proActive: boolean;
  planId: string | null;
  expiresAt: string | null;
  checkedAt: string;
}

/** An `unchecked` one is still in its term, but has gone too long without a check to be honoured. */
export type Standing = 'active' | 'unchecked' | 'none';

export function standingOf(entitlement: Entitlement | null, nowMs: number): Standing {
  if (!entitlement?.proActive) return 'none';
  if (entitlement.expiresAt !== null && nowMs >= Date.parse(entitlement.expiresAt)) return 'none';
  return nowMs - Date.parse(entitlement.checkedAt) <= HONOURED_DAYS * DAY_MS ? 'active' : 'unchecked';
}

export const isEntitled = (entitlement: Entitlement | null, nowMs: number): boolean =>
  standingOf(entitlement, nowMs) === 'active';
