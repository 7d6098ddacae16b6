import type { SimulatedServices } from '@dev/simulatedServices';

export function SensorSection(_props: { services: SimulatedServices }): null {
  return null;
}
