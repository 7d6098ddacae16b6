/** The subscription status in the user's words, for Settings and the Paywall. */
import { formatFullDate } from '@/domain/library/formatDate';
import type { CachedEntitlement, SubscriptionState } from './entitlement';

export type SubscriptionSummary = {
  /** `unverified` is a cached subscription that the store has not confirmed in time. */
  status: SubscriptionState | 'unverified';
  title: string;
  detail: string;
};

function describeRenewal({ inTrial, expiresAt, willRenew }: CachedEntitlement): string {
  if (expiresAt === null) {
    return willRenew === false
      ? 'Cancelled. PRO stays on until the end of this period.'
      : 'Renews automatically until you cancel.';
  }
  const date = formatFullDate(expiresAt);
  if (willRenew === undefined) return `This period ends on ${date}.`;
  if (!willRenew) return `Cancelled. PRO stays on until ${date}.`;
  return inTrial ? `Your paid plan starts on ${date}.` : `Renews on ${date}.`;
}

function describeGracePeriod({ expiresAt }: CachedEntitlement): string {
  const deadline = expiresAt === null ? '' : ` by ${formatFullDate(expiresAt)}`;
  return `Update your payment method in your store account${deadline} to keep PRO.`;
}

export function describeSubscription(
  cached: CachedEntitlement | null,
  isPro: boolean,
): SubscriptionSummary {
  if (!cached || cached.state === 'none')
    return { status: 'none', title: 'Free plan', detail: 'Measure and level at no cost.' };
  if (cached.state === 'expired') {
    return {
      status: 'expired',
      title: 'PRO has ended',
      detail: 'Everything you saved is still here.',
    };
  }
  if (!isPro) {
    return {
      status: 'unverified',
      title: 'PRO needs a quick check',
      detail: 'Go online and check your phone’s date, so that we can confirm your subscription.',
    };
  }
  if (cached.state === 'grace')
    return { status: 'grace', title: 'Payment problem', detail: describeGracePeriod(cached) };
  return {
    status: cached.state,
    title: cached.state === 'trial' ? 'PRO free trial' : 'PRO is active',
    detail: describeRenewal(cached),
  };
}
