/** What the subscription tests share. */
import { screen } from '@testing-library/react-native';
import type { SubscriptionState } from '@/domain/entitlement/entitlement';
import { createTestServices, renderApp, type RenderedApp } from './renderApp';

export function renderAppWithSubscription(state: SubscriptionState): Promise<RenderedApp> {
  const services = createTestServices();
  services.purchases.state.set(state);
  return renderApp(services);
}

/** Counts the tiles with a lock badge. Tools home must be the visible screen. */
export function countLockedTools(): number {
  return screen.queryAllByRole('button', { value: { text: 'Requires PRO' } }).length;
}

export function isPaywallOpen(): boolean {
  return screen.queryByRole('heading', { name: 'Truespan PRO' }) !== null;
}
