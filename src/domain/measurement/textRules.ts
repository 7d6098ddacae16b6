/** Rules for names and notes. Each validator returns a message for the user, or null when valid. */
import {
  MAX_MEASUREMENT_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PROJECT_NAME_LENGTH,
} from '@/config/limits';
import { NO_PROJECT_NAME, type Project } from './project';

export function normalizeText(text: string): string {
  return text.normalize('NFC').trim();
}

/** Counts code points of the text as it would be stored. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}

/** Names with equal keys look the same to a reader. Accents stay distinct. */
export function getNameKey(name: string): string {
  return name
    .normalize('NFKC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

function validateLength(text: string, maxLength: number): string | null {
  return countCharacters(text) > maxLength ? `Use ${maxLength} characters or fewer` : null;
}

function validateName(name: string, maxLength: number): string | null {
  return getNameKey(name) === '' ? 'Enter a name' : validateLength(name, maxLength);
}

export function validateMeasurementName(name: string): string | null {
  return validateName(name, MAX_MEASUREMENT_NAME_LENGTH);
}

export function validateNote(note: string): string | null {
  return validateLength(note, MAX_NOTE_LENGTH);
}

/** When renaming, leave the project itself out of `otherProjects`. */
export function validateProjectName(name: string, otherProjects: Project[]): string | null {
  const nameKey = getNameKey(name);
  if (nameKey === getNameKey(NO_PROJECT_NAME))
    return `“${NO_PROJECT_NAME}” is reserved. Choose another name`;
  if (otherProjects.some((project) => getNameKey(project.name) === nameKey))
    return 'You already have a project with this name';
  return validateName(name, MAX_PROJECT_NAME_LENGTH);
}
