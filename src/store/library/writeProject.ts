import type { Project } from '@/domain/measurement/project';
import { normalizeText, validateProjectName } from '@/domain/measurement/textRules';
import type { AppThunk } from '@/store/storeTypes';
import { getNextUpdatedAt } from './getNextUpdatedAt';
import { selectProjects } from './librarySelectors';
import { recordsWritten } from './librarySlice';
import { runLibraryTask } from './loadLibrary';

/**
 * Creates the project `id`, or renames it when it exists. Resolves with a message for the user
 * when `name` is not allowed, otherwise with null. Rejects when the write fails.
 */
export function writeProject(id: string, name: string): AppThunk<Promise<string | null>> {
  return runLibraryTask(async (dispatch, getState, { repository }) => {
    const otherProjects = selectProjects(getState()).filter((project) => project.id !== id);
    const nameError = validateProjectName(name, otherProjects);
    if (nameError) return nameError;

    const current: Project | undefined = getState().library.projects[id];
    const updatedAt = current ? getNextUpdatedAt(current) : Date.now();
    const createdAt = current?.createdAt ?? updatedAt;
    const project: Project = { id, name: normalizeText(name), createdAt, updatedAt };
    await repository.projects.write(project);
    dispatch(recordsWritten({ projects: [project] }));
    return null;
  });
}
