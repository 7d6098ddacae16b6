/** Entry point of `npm run dev:device`: the phone's real hardware, with an in-memory store. */
import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { createNativeServices } from '@/native/nativeServices';
import { createFakePurchaseService } from '@dev/fakePurchaseService';

const services = { ...createNativeServices(), purchases: createFakePurchaseService() };

registerRootComponent(() => <App services={services} />);
