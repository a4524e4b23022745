import { analyzeAccess } from '@/rules/analyzeButton';
import { isEntitled } from '@/rules/entitlement';

test.each([
  // durationMs, proActive, freeAnalysisUsed
  [1_000, false, false, 'Needs over 10 s'],
  [10_000, false, false, 'Needs over 10 s'],
  [10_001, false, false, 'free'],
  [1_000, false, true, 'paywall'],
  [10_001, false, true, 'paywall'],
  [2_999, true, false, 'Needs at least 3 s'],
  [2_999, true, true, 'Needs at least 3 s'],
  [3_000, true, false, 'subscriber'],
  [3_000, true, true, 'subscriber'],
  [10_001, true, false, 'subscriber'],
])(
  'Analyze on %d ms, subscribed %s, free one used %s: %s',
  (durationMs, proActive, freeAnalysisUsed, wanted) => {
    const access = analyzeAccess({ durationMs, proActive, freeAnalysisUsed });
    expect(access.kind === 'disabled' ? access.hint : access.kind).toBe(wanted);
  },
);

const ACTIVE = { proActive: true, planId: 'annual', expiresAt: null, checkedAt: '2027-01-01T00:00Z' };

test.each([
  [ACTIVE, '2027-01-08T00:00:00.000Z', true],
  [ACTIVE, '2027-01-08T00:00:00.001Z', false],
  [{ ...ACTIVE, expiresAt: '2027-01-03T00:00Z' }, '2027-01-02T23:59:59.999Z', true],
  [{ ...ACTIVE, expiresAt: '2027-01-03T00:00Z' }, '2027-01-03T00:00:00.000Z', false],
  [{ ...ACTIVE, proActive: false }, '2027-01-01T00:00Z', false],
  [null, '2027-01-01T00:00Z', false],
])('the entitlement %j at %s is active: %s', (entitlement, now, active) => {
  expect(isEntitled(entitlement, Date.parse(now))).toBe(active);
});
