import type { SimulatedServices } from '@dev/simulatedServices';

export function StoreSection(_props: { services: SimulatedServices }): null {
  return null;
}
