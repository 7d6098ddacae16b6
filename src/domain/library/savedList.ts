/** Groups measurements by project, and flattens the groups into the items of the Saved list. */
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Measurement } from '@/domain/measurement/measurement';
import type { Project } from '@/domain/measurement/project';
import { getSearchKey } from './searchKey';

type MeasurementItem = {
  kind: 'measurement';
  key: string;
  measurement: Measurement;
  searchKey: string;
};

/** `project` is null for "No project". */
type HeaderItem = { kind: 'header'; key: string; project: Project | null; rowCount: number };

export type SavedListItem = HeaderItem | MeasurementItem;

export type ProjectGroup = { project: Project | null; items: MeasurementItem[] };

// An unchanged measurement keeps its item, so an edit or a deletion computes no other search key.
const getMeasurementItem = weakMapMemoize((measurement: Measurement): MeasurementItem => ({
  kind: 'measurement',
  key: measurement.id,
  measurement,
  searchKey: getSearchKey(measurement.name),
}));

function getNewestCreatedAt({ project, items }: ProjectGroup): number {
  return items.at(0)?.measurement.createdAt ?? project?.createdAt ?? 0;
}

/**
 * `measurements` must be newest first. Groups are ordered by their newest measurement, and an empty
 * project by its own creation time. A `projectId` without a project counts as "No project".
 */
export function groupByProject(measurements: Measurement[], projects: Project[]): ProjectGroup[] {
  const groupsById = new Map<string | null, ProjectGroup>(
    projects.map((project) => [project.id, { project, items: [] }]),
  );
  const ungrouped: ProjectGroup = { project: null, items: [] };
  for (const measurement of measurements) {
    const group = groupsById.get(measurement.projectId) ?? ungrouped;
    group.items.push(getMeasurementItem(measurement));
  }
  if (ungrouped.items.length > 0) groupsById.set(null, ungrouped);
  return [...groupsById.values()].sort((a, b) => getNewestCreatedAt(b) - getNewestCreatedAt(a));
}

/** A blank `query` lists everything, including empty projects. */
export function listSavedItems(groups: ProjectGroup[], query: string): SavedListItem[] {
  const queryKey = getSearchKey(query);
  return groups.flatMap(({ project, items }): SavedListItem[] => {
    const matches = items.filter(({ searchKey }) => searchKey.includes(queryKey));
    if (matches.length === 0 && queryKey !== '') return [];
    const key = `project/${project?.id ?? ''}`;
    return [{ kind: 'header', key, project, rowCount: matches.length }, ...matches];
  });
}

export function listGroupMeasurements(
  groups: ProjectGroup[],
  project: Project | null,
): Measurement[] {
  const group = groups.find((candidate) => candidate.project?.id === project?.id);
  return group?.items.map(({ measurement }) => measurement) ?? [];
}
