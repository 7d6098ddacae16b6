/** The controls of the simulated phone. */
import type { ReactElement } from 'react';
import type { SimulatedServices } from '@dev/simulatedServices';
import { ArSection } from './ArSection';
import { ExportSection } from './ExportSection';
import { PanelButton, PanelRow } from './PanelControls';
import { PanelDrawer } from './PanelDrawer';
import { PhoneSection } from './PhoneSection';
import { SensorSection } from './SensorSection';
import { StoreSection } from './StoreSection';

type Props = { services: SimulatedServices; onRestartApp: () => void };

export function ControlPanel({ services, onRestartApp }: Props): ReactElement {
  return (
    <PanelDrawer>
      <ArSection controls={services.ar.controls} />
      <SensorSection services={services} />
      <StoreSection services={services} />
      <ExportSection services={services} />
      <PhoneSection services={services} />
      <PanelRow title="App">
        <PanelButton label="Restart the app" onPress={onRestartApp} />
      </PanelRow>
    </PanelDrawer>
  );
}
