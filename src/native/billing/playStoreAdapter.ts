/** Maps Google Play purchases to entitlements. Play reports no expiry date, trial or grace period. */
import { Linking } from 'react-native';
import { PRO_PRODUCT_IDS } from '@/config/products';
import { createEntitlement } from '@/domain/entitlement/entitlement';
import type { PurchaseResult } from '@/services/purchaseService';
import type { PlayBilling, PlayPurchase } from '@modules/store-billing';
import { selectBestOffer } from './playOffers';
import type { StoreAdapter } from './storeAdapter';

const PURCHASE_STATE = { purchased: 1, pending: 2 };
const RESPONSE_CODE = { ok: 0, userCanceled: 1, itemAlreadyOwned: 7 };
// SERVICE_DISCONNECTED, SERVICE_UNAVAILABLE and NETWORK_ERROR.
const UNREACHABLE_RESPONSE_CODES = [-1, 2, 12];
const SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

function findProProductId({ productIds }: PlayPurchase): string | undefined {
  return productIds.find((productId) => PRO_PRODUCT_IDS.includes(productId));
}

function isEntitled(purchase: PlayPurchase): boolean {
  return (
    purchase.purchaseState === PURCHASE_STATE.purchased &&
    !purchase.isSuspended &&
    findProProductId(purchase) !== undefined
  );
}

function findPurchaseResult(purchases: PlayPurchase[]): PurchaseResult | null {
  if (purchases.some(isEntitled)) return 'purchased';
  const isPending = purchases.some(({ purchaseState }) => purchaseState === PURCHASE_STATE.pending);
  return isPending ? 'pending' : null;
}

export function createPlayStoreAdapter(billing: PlayBilling): StoreAdapter {
  let subscribedProductId: string | undefined;

  /** Play refunds a purchase that is unacknowledged after three days, so every query retries. */
  function acknowledgePurchases(purchases: PlayPurchase[]): void {
    for (const { purchaseState, isAcknowledged, purchaseToken } of purchases) {
      if (purchaseState === PURCHASE_STATE.purchased && !isAcknowledged)
        billing.acknowledgePurchase(purchaseToken).catch(() => undefined);
    }
  }

  async function queryPurchases(): Promise<PlayPurchase[]> {
    const purchases = await billing.getPurchases();
    acknowledgePurchases(purchases);
    return purchases;
  }

  return {
    async getPlans() {
      const products = await billing.getProducts(PRO_PRODUCT_IDS);
      return products.flatMap((product) => selectBestOffer(product)?.plan ?? []);
    },
    async purchase(productId) {
      // Play would sell the second plan as another subscription, beside the first.
      const existingResult = findPurchaseResult(await queryPurchases());
      if (existingResult) return existingResult;

      const [product] = await billing.getProducts([productId]);
      const offer = product && selectBestOffer(product)?.offer;
      if (!offer) return 'failed';

      const update = await billing.purchase(productId, offer.basePlanId, offer.offerId);
      if (UNREACHABLE_RESPONSE_CODES.includes(update.responseCode))
        throw new Error(`Play returned responseCode ${update.responseCode} for ${productId}`);
      switch (update.responseCode) {
        case RESPONSE_CODE.ok:
          acknowledgePurchases(update.purchases);
          return findPurchaseResult(update.purchases) ?? 'failed';
        case RESPONSE_CODE.itemAlreadyOwned:
          return findPurchaseResult(await queryPurchases()) ?? 'failed';
        case RESPONSE_CODE.userCanceled:
          return 'cancelled';
        default:
          return 'failed';
      }
    },
    async getEntitlement() {
      const purchase = (await queryPurchases()).find(isEntitled);
      subscribedProductId = purchase && findProProductId(purchase);
      if (!purchase) return createEntitlement('play_store', 'none');
      return createEntitlement('play_store', 'active', {
        productId: subscribedProductId,
        willRenew: purchase.isAutoRenewing,
      });
    },
    openManagement: () =>
      Linking.openURL(
        subscribedProductId
          ? `${SUBSCRIPTIONS_URL}?sku=${subscribedProductId}&package=${billing.packageName}`
          : SUBSCRIPTIONS_URL,
      ),
  };
}
