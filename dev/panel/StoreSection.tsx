import type { ReactElement } from 'react';
import { SLOW_STORE_DELAY_MS } from '@dev/fakePurchaseService';
import type { SimulatedServices } from '@dev/simulatedServices';
import { PanelChoice } from './PanelControls';

type Props = { services: Pick<SimulatedServices, 'purchases'> };

export function StoreSection({ services: { purchases } }: Props): ReactElement {
  return (
    <>
      <PanelChoice
        title="Subscription"
        control={purchases.state}
        options={{
          None: 'none',
          Trial: 'trial',
          Active: 'active',
          Grace: 'grace',
          Expired: 'expired',
        }}
      />
      <PanelChoice
        title="Store connection"
        control={purchases.isReachable}
        options={{ Reachable: true, Unreachable: false }}
      />
      <PanelChoice
        title="Store delay"
        control={purchases.delayMs}
        options={{ Instant: 0, '3 s': SLOW_STORE_DELAY_MS }}
      />
      <PanelChoice
        title="Purchase result"
        control={purchases.purchaseResult}
        options={{
          Purchased: 'purchased',
          Pending: 'pending',
          Cancelled: 'cancelled',
          Refused: 'failed',
        }}
      />
      <PanelChoice
        title="Free trial (reopen the Paywall to apply)"
        control={purchases.isTrialEligible}
        options={{ Eligible: true, Used: false }}
      />
      <PanelChoice
        title="Offer (reopen the Paywall to apply)"
        control={purchases.hasOffer}
        options={{ 'No offer': false, 'First month discounted': true }}
      />
      <PanelChoice
        title="Restore finds"
        control={purchases.hasRestorablePurchase}
        options={{ Nothing: false, 'A subscription': true }}
      />
    </>
  );
}
