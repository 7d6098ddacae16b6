/** State of the name, project and note form that the Save sheet and the edit sheet share. */
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { MeasurementDetails } from '@/domain/measurement/measurement';
import { validateMeasurementName, validateNote } from '@/domain/measurement/textRules';
import { useAppDispatch } from '@/hooks/storeHooks';
import { writeProject } from '@/store/library/writeProject';

export type DetailsForm = {
  details: MeasurementDetails;
  changeDetails: (changes: Partial<MeasurementDetails>) => void;
  /** Null unless the user chose "New project". */
  newProjectName: string | null;
  changeNewProjectName: (name: string | null) => void;
  errors: { name: string | null; note: string | null; project: string | null };
  /** Validates the fields and creates the new project, if any. Resolves with null on an error. */
  resolveDetails: () => Promise<MeasurementDetails | null>;
};

export function useDetailsForm(initialDetails: MeasurementDetails): DetailsForm {
  const dispatch = useAppDispatch();
  const [details, setDetails] = useState(initialDetails);
  const [newProjectName, setNewProjectName] = useState<string | null>(null);
  const [projectError, setProjectError] = useState<string | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const nameError = validateMeasurementName(details.name);
  const noteError = validateNote(details.note);

  function changeNewProjectName(name: string | null): void {
    setNewProjectName(name);
    setProjectError(null);
  }

  async function resolveDetails(): Promise<MeasurementDetails | null> {
    setWasSubmitted(true);
    if (nameError || noteError) return null;
    if (newProjectName === null) return details;

    const projectId = randomUUID();
    const error = await dispatch(writeProject(projectId, newProjectName)).catch(
      () => 'Could not save',
    );
    setProjectError(error);
    if (error) return null;
    setNewProjectName(null);
    setDetails({ ...details, projectId });
    return { ...details, projectId };
  }

  return {
    details,
    changeDetails: (changes) => setDetails((current) => ({ ...current, ...changes })),
    newProjectName,
    changeNewProjectName,
    errors: {
      name: wasSubmitted || details.name.trim() !== '' ? nameError : null,
      note: noteError,
      project: projectError,
    },
    resolveDetails,
  };
}
