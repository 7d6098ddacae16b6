/** The app's providers. Every entry point renders this with its own services. */
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppearanceProvider } from '@/components/shell/AppearanceProvider';
import { CrashBoundary } from '@/components/shell/CrashBoundary';
import { StartupGate } from '@/components/shell/StartupGate';
import { ToastHost } from '@/components/ui/ToastHost';
import { ServicesContext } from '@/hooks/useServices';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/services';
import { createAppStore } from '@/store/createAppStore';

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <AppearanceProvider>
              <StartupGate>
                <CrashBoundary>
                  <RootNavigator />
                  <ToastHost />
                </CrashBoundary>
              </StartupGate>
            </AppearanceProvider>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
