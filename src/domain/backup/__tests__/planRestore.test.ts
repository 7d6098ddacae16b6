import type { Measurement } from '@/domain/measurement/measurement';
import type { Project } from '@/domain/measurement/project';
import { buildMeasurement, buildProject } from '@dev/testing/records';
import { planRestore } from '../planRestore';

function createLocalLibrary(measurements: Measurement[], projects: Project[] = []) {
  return {
    measurements: Object.fromEntries(measurements.map((item) => [item.id, item])),
    projects: Object.fromEntries(projects.map((item) => [item.id, item])),
  };
}

test.each([
  ['newer than', 3, 1],
  ['as old as', 2, 0],
  ['older than', 1, 0],
])(
  'a measurement %s the local one (updatedAt %i) is written %i times',
  (_age, updatedAt, count) => {
    const backup = { projects: [], measurements: [buildMeasurement({ updatedAt })] };

    const plan = planRestore(backup, createLocalLibrary([buildMeasurement({ updatedAt: 2 })]));

    expect(plan.measurements).toHaveLength(count);
  },
);

test('a new project with a name in use is merged into the local project', () => {
  const backup = {
    projects: [buildProject({ id: 'theirs', name: 'NEW  FLAT' })],
    measurements: [buildMeasurement({ projectId: 'theirs' })],
  };

  const plan = planRestore(backup, createLocalLibrary([], [buildProject({ id: 'ours' })]));

  expect(plan).toMatchObject({ projects: [], measurements: [{ projectId: 'ours' }] });
});

test('a rename to a name in use is skipped', () => {
  const backup = { projects: [buildProject({ name: 'Shed', updatedAt: 2 })], measurements: [] };
  const projects = [buildProject({ updatedAt: 1 }), buildProject({ id: 'shed', name: 'Shed' })];

  expect(planRestore(backup, createLocalLibrary([], projects)).projects).toEqual([]);
});

test('a new project can take the name that a rename frees', () => {
  const projects = [buildProject({ id: 'next' }), buildProject({ name: 'Old flat', updatedAt: 2 })];
  const local = createLocalLibrary([], [buildProject({ updatedAt: 1 })]);

  const plan = planRestore({ projects, measurements: [] }, local);

  expect(plan.projects.map(({ name }) => name)).toEqual(['Old flat', 'New flat']);
});
