/** Builds records and writes them to a simulated phone's storage. */
import {
  assignChildIds,
  createMeasurementValues,
  type Measurement,
  type MeasurementValues,
} from '@/domain/measurement/measurement';
import type { Project } from '@/domain/measurement/project';
import type { Services } from '@/services/services';
import { createRepository } from '@/services/storage/repository';

const CREATED_AT_MS = Date.UTC(2026, 5, 1, 9, 41);

/** A 1 m Tape measurement named "Desk", unless `values` or `fields` say otherwise. */
export function buildMeasurement(
  fields: Partial<Measurement> = {},
  values: MeasurementValues = createMeasurementValues('tape', {
    valuesMm: [1000],
    totalMm: 1000,
    uncertaintyMm: 12,
  }),
): Measurement {
  const id = fields.id ?? 'desk';
  return {
    ...assignChildIds(values, id),
    id,
    name: 'Desk',
    projectId: null,
    note: '',
    screenshotPath: null,
    overlay: null,
    createdAt: CREATED_AT_MS,
    updatedAt: CREATED_AT_MS,
    ...fields,
  };
}

export function buildMeasurements(count: number): Measurement[] {
  return Array.from({ length: count }, (_, index) =>
    buildMeasurement({
      id: `item-${index}`,
      name: `Item ${index + 1}`,
      createdAt: CREATED_AT_MS + index,
    }),
  );
}

export function buildProject(fields: Partial<Project> = {}): Project {
  return {
    id: 'flat',
    name: 'New flat',
    createdAt: CREATED_AT_MS,
    updatedAt: CREATED_AT_MS,
    ...fields,
  };
}

type StorageServices = Pick<Services, 'keyValueStore' | 'fileStore'>;

export async function storeRecords(
  { keyValueStore, fileStore }: StorageServices,
  measurements: Measurement[],
  projects: Project[] = [],
): Promise<void> {
  const repository = createRepository(keyValueStore, fileStore);
  await Promise.all([
    ...measurements.map(repository.measurements.write),
    ...projects.map(repository.projects.write),
  ]);
}

export async function readStoredMeasurements({
  keyValueStore,
  fileStore,
}: StorageServices): Promise<Measurement[]> {
  return (await createRepository(keyValueStore, fileStore).measurements.readAll()).items;
}
