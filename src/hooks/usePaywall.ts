import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useStore } from 'react-redux';
import type { PaywallReason } from '@/config/routes';
import { selectIsPro } from '@/store/entitlement/entitlementSlice';
import type { RootState } from '@/store/storeTypes';
import { useRootNavigation } from './useRootNavigation';

type OpenPaywall = (reason: PaywallReason, onUnlocked?: () => void) => void;

/** Returns a function that opens the Paywall. `onUnlocked` runs if the user comes back with PRO. */
export function usePaywall(): OpenPaywall {
  const navigation = useRootNavigation();
  const store = useStore<RootState>();
  const onUnlockedRef = useRef<(() => void) | undefined>(undefined);

  useFocusEffect(
    useCallback(() => {
      const onUnlocked = onUnlockedRef.current;
      onUnlockedRef.current = undefined;
      if (selectIsPro(store.getState())) onUnlocked?.();
    }, [store]),
  );

  return (reason, onUnlocked) => {
    onUnlockedRef.current = onUnlocked;
    navigation.navigate('Paywall', { reason });
  };
}
