/** Entry point of `npm run dev`: every service is simulated. */
import { registerRootComponent } from 'expo';
import { SimulatorApp } from './SimulatorApp';

registerRootComponent(SimulatorApp);
