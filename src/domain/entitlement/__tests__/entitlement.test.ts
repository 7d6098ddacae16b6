import * as fc from 'fast-check';
import { createEntitlement, mergeStoreResponse, type SubscriptionState } from '../entitlement';

const ONLINE = { isOnline: true, nowMs: 2000 };
const OFFLINE = { isOnline: false, nowMs: 2000 };

const anyState = fc.constantFrom<SubscriptionState>('none', 'trial', 'active', 'grace', 'expired');
const proState = fc.constantFrom<SubscriptionState>('trial', 'active', 'grace');

function buildResponse(state: SubscriptionState) {
  return createEntitlement('play_store', state);
}

function buildCache(state: SubscriptionState) {
  return { ...buildResponse(state), lastVerifiedAt: 1000 };
}

test('online, the store decides access from any previous state', () => {
  fc.assert(
    fc.property(anyState, anyState, (previousState, state) => {
      const response = buildResponse(state);

      expect(mergeStoreResponse(buildCache(previousState), response, ONLINE)).toMatchObject({
        isPro: response.isPro,
        lastVerifiedAt: 2000,
      });
    }),
  );
});

test('offline, no response revokes or prolongs cached PRO', () => {
  fc.assert(
    fc.property(proState, anyState, (previousState, state) => {
      const cached = buildCache(previousState);

      expect(mergeStoreResponse(cached, buildResponse(state), OFFLINE)).toBe(cached);
    }),
  );
});

test('offline, a subscription that the store holds unlocks a new install', () => {
  expect(mergeStoreResponse(null, buildResponse('active'), OFFLINE)?.isPro).toBe(true);
});

test.each(['active', 'expired'] as const)('an empty response after %s means expired', (state) => {
  expect(mergeStoreResponse(buildCache(state), buildResponse('none'), ONLINE)?.state).toBe(
    'expired',
  );
});

test('an empty response for a user who never subscribed means none', () => {
  expect(mergeStoreResponse(buildCache('none'), buildResponse('none'), ONLINE)?.state).toBe('none');
});
