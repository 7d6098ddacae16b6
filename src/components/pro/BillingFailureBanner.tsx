import type { ComponentProps, ReactElement } from 'react';
import { StatusBanner } from '@/components/ui/StatusBanner';
import type { BillingFailure } from '@/store/entitlement/purchaseThunks';

const BANNERS: Record<BillingFailure, ComponentProps<typeof StatusBanner>> = {
  cancelled: { tone: 'accent', message: 'Purchase cancelled', detail: 'You were not charged.' },
  failed: {
    tone: 'danger',
    message: 'The purchase did not go through',
    detail: 'Check your payment method, then try again.',
  },
  unreachable: {
    icon: 'cloud-offline',
    message: 'Could not reach the store',
    detail: 'Check your connection, then try again.',
  },
  nothingToRestore: {
    tone: 'accent',
    message: 'No subscription to restore',
    detail: 'Check that you are signed in with the store account that bought PRO.',
  },
  restoreFailed: {
    message: 'Could not restore',
    detail: 'Go online and sign in to your store account, then try again.',
  },
  managementFailed: {
    message: 'Could not open your subscriptions',
    detail: 'You can also find them under your account in the store app.',
  },
};

export function BillingFailureBanner({ failure }: { failure: BillingFailure }): ReactElement {
  return <StatusBanner {...BANNERS[failure]} />;
}
