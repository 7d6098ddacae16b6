/** Entry point of `npm run dev:device`: the phone's real hardware, with an in-memory store. */
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { App } from '@/App';
import { createNativeServices } from '@/native/nativeServices';
import { createFakePurchaseService } from '@dev/fakePurchaseService';
import { PanelDrawer } from '@dev/panel/PanelDrawer';
import { StoreSection } from '@dev/panel/StoreSection';

const services = { ...createNativeServices(), purchases: createFakePurchaseService() };

function DeviceApp(): ReactElement {
  return (
    <>
      <App services={services} />
      <PanelDrawer>
        <StoreSection services={services} />
      </PanelDrawer>
    </>
  );
}

registerRootComponent(DeviceApp);
