/** The subscription status that the store last confirmed. */
import * as v from 'valibot';
import { timestampSchema } from '@/domain/schemas';

export const cachedEntitlementSchema = v.object({
  state: v.picklist(['none', 'trial', 'active', 'grace', 'expired']),
  isPro: v.boolean(),
  productId: v.nullable(v.string()),
  expiresAt: v.nullable(timestampSchema),
  inTrial: v.boolean(),
  source: v.picklist(['ios_store', 'play_store']),
  lastVerifiedAt: timestampSchema,
});

export type CachedEntitlement = v.InferOutput<typeof cachedEntitlementSchema>;
export type Entitlement = Omit<CachedEntitlement, 'lastVerifiedAt'>;
export type SubscriptionState = Entitlement['state'];
