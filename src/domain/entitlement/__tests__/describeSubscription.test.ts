import { describeSubscription } from '../describeSubscription';
import { createEntitlement, type Entitlement, type SubscriptionState } from '../entitlement';

const expiresAt = new Date(2027, 2, 15).getTime();

function buildCache(state: SubscriptionState, details: Partial<Entitlement> = {}) {
  return { ...createEntitlement('ios_store', state, details), lastVerifiedAt: 0 };
}

test.each([
  ['active', { expiresAt, willRenew: true }, /^Renews on .*2027/],
  ['active', { expiresAt, willRenew: false }, /^Cancelled\. PRO stays on until .*2027/],
  ['active', { expiresAt }, /^This period ends on .*2027/],
  ['active', { willRenew: true }, /^Renews automatically until you cancel\.$/],
  ['active', { willRenew: false }, /^Cancelled\. PRO stays on until the end of this period\.$/],
  ['trial', { expiresAt, willRenew: true }, /^Your paid plan starts on .*2027/],
  ['grace', { expiresAt }, /^Update your payment method .* by .*2027.* to keep PRO\.$/],
] as const)('describes %s with %j', (state, details, expected) => {
  expect(describeSubscription(buildCache(state, details), true).detail).toMatch(expected);
});

test('a lapsed cache is unverified, not expired', () => {
  expect(describeSubscription(buildCache('active'), false).status).toBe('unverified');
});

test('a missing cache is the free plan', () => {
  expect(describeSubscription(null, false).title).toBe('Free plan');
});
