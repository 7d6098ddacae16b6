/** Decides which records of a backup are written to this phone. Nothing is ever deleted. */
import type { Measurement } from '@/domain/measurement/measurement';
import type { Project } from '@/domain/measurement/project';
import { getNameKey } from '@/domain/measurement/textRules';

export type LibraryRecords = { projects: Project[]; measurements: Measurement[] };

type LocalLibrary = {
  projects: Record<string, Project>;
  measurements: Record<string, Measurement>;
};

type ProjectPlan = {
  projects: Project[];
  /** Maps a project of the backup to the project of the same name that takes its measurements. */
  replacementIds: Map<string, string>;
};

function isNewer(record: { updatedAt: number }, local: { updatedAt: number } | undefined): boolean {
  return !local || record.updatedAt > local.updatedAt;
}

function planProjects(backupProjects: Project[], local: LocalLibrary['projects']): ProjectPlan {
  const idsByNameKey = new Map(Object.values(local).map(({ id, name }) => [getNameKey(name), id]));
  const plan: ProjectPlan = { projects: [], replacementIds: new Map() };
  const changedProjects = backupProjects.filter((project) => isNewer(project, local[project.id]));
  // Renames come first, because each frees a name that a new project may have.
  const renamedProjects = changedProjects.filter(({ id }) => local[id]);
  const newProjects = changedProjects.filter(({ id }) => !local[id]);

  for (const project of [...renamedProjects, ...newProjects]) {
    const localProject = local[project.id];
    const ownerId = idsByNameKey.get(getNameKey(project.name)) ?? project.id;
    if (ownerId === project.id) {
      if (localProject) idsByNameKey.delete(getNameKey(localProject.name));
      idsByNameKey.set(getNameKey(project.name), project.id);
      plan.projects.push(project);
    } else if (!localProject) {
      plan.replacementIds.set(project.id, ownerId);
    }
  }
  return plan;
}

/**
 * The records of `backup` that are missing from `local` or newer than it. Project names stay
 * unique: a new project with a name in use is merged into that project, and a rename to a name in
 * use is skipped.
 */
export function planRestore(backup: LibraryRecords, local: LocalLibrary): LibraryRecords {
  const { projects, replacementIds } = planProjects(backup.projects, local.projects);
  const measurements = backup.measurements
    .filter((measurement) => isNewer(measurement, local.measurements[measurement.id]))
    .map((measurement) => {
      const projectId = replacementIds.get(measurement.projectId ?? '');
      return projectId === undefined ? measurement : { ...measurement, projectId };
    });
  return { projects, measurements };
}
