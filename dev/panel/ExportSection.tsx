import type { SimulatedServices } from '@dev/simulatedServices';

export function ExportSection(_props: { services: SimulatedServices }): null {
  return null;
}
