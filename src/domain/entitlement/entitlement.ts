/** The subscription status that the store last confirmed. */
import * as v from 'valibot';
import { timestampSchema } from '@/domain/schemas';

export const cachedEntitlementSchema = v.object({
  state: v.picklist(['none', 'trial', 'active', 'grace', 'expired']),
  isPro: v.boolean(),
  productId: v.nullable(v.string()),
  expiresAt: v.nullable(timestampSchema),
  inTrial: v.boolean(),
  /** Absent when the store did not report it. */
  willRenew: v.optional(v.boolean()),
  source: v.picklist(['ios_store', 'play_store']),
  lastVerifiedAt: timestampSchema,
});

export type CachedEntitlement = v.InferOutput<typeof cachedEntitlementSchema>;
export type Entitlement = Omit<CachedEntitlement, 'lastVerifiedAt'>;
export type SubscriptionState = Entitlement['state'];

type EntitlementDetails = Partial<Pick<Entitlement, 'productId' | 'expiresAt' | 'willRenew'>>;

const PRO_STATES: SubscriptionState[] = ['trial', 'active', 'grace'];

export function createEntitlement(
  source: Entitlement['source'],
  state: SubscriptionState,
  details: EntitlementDetails = {},
): Entitlement {
  return {
    source,
    state,
    isPro: PRO_STATES.includes(state),
    inTrial: state === 'trial',
    productId: null,
    expiresAt: null,
    ...details,
  };
}

/** Returns the cache after a store response: `cached` itself when the response proves nothing. */
export function mergeStoreResponse(
  cached: CachedEntitlement | null,
  response: Entitlement,
  { isOnline, nowMs }: { isOnline: boolean; nowMs: number },
): CachedEntitlement | null {
  // Offline, a store answers from its own cache, which can be empty or out of date. That response
  // can grant PRO for the first time, but it neither revokes PRO nor advances lastVerifiedAt.
  if (!isOnline && (cached?.isPro || !response.isPro)) return cached;

  // The stores list only current subscriptions, so expiry is inferred from the previous state.
  const hasExpired = response.state === 'none' && cached !== null && cached.state !== 'none';
  return { ...response, state: hasExpired ? 'expired' : response.state, lastVerifiedAt: nowMs };
}
