/** The production entry point: every service is real. */
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/App';
import { createNativeServices } from '@/native/nativeServices';
import { createStorePurchaseService } from '@/native/storePurchaseService';

// StartupGate hides the splash screen once the preferences are read.
void preventAutoHideAsync();

const services = { ...createNativeServices(), purchases: createStorePurchaseService() };

registerRootComponent(() => createElement(App, { services }));
