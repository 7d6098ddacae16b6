/** Stored records and the files that they refer to. */
import { draftSchema, type MeasurementDraft } from '@/domain/measurement/draft';
import { measurementSchema, type Measurement } from '@/domain/measurement/measurement';
import { projectSchema, type Project } from '@/domain/measurement/project';
import { deleteOldExports } from '@/services/export/exportFiles';
import type { FileStore } from './fileStore';
import type { KeyValueStore } from './keyValueStore';
import { createRecordCollection, type RecordCollection } from './recordCollection';
import { createWriteQueue, type EnqueueWrite } from './writeQueue';

export const FILE_DIRECTORIES = {
  screenshots: 'screenshots',
  models: 'models',
  drafts: 'drafts',
} as const;

export type FileDirectory = keyof typeof FILE_DIRECTORIES;

/** `<directory>/<id>.<extension of sourcePath>` */
export function getStoredFilePath(
  sourcePath: string,
  directory: FileDirectory,
  id: string,
): string {
  const extension = sourcePath.slice(sourcePath.lastIndexOf('.') + 1).toLowerCase();
  return `${FILE_DIRECTORIES[directory]}/${id}.${extension}`;
}

export type Repository = {
  enqueueWrite: EnqueueWrite;
  measurements: RecordCollection<Measurement>;
  projects: RecordCollection<Project>;
  drafts: RecordCollection<MeasurementDraft>;
  /** Copies `sourceUri` to its `getStoredFilePath` and resolves with that relative path. */
  importFile(sourceUri: string, directory: FileDirectory, id: string): Promise<string>;
  /** Never rejects: a file that is left behind is removed by `deleteOrphanFiles`. */
  deleteFiles(relativePaths: string[]): Promise<void>;
  /** Also deletes old exports, which can hold the data of deleted measurements. */
  deleteOrphanFiles(referencedPaths: Set<string>): Promise<void>;
};

export function createRepository(keyValueStore: KeyValueStore, fileStore: FileStore): Repository {
  async function deleteFiles(relativePaths: string[]): Promise<void> {
    await Promise.allSettled(
      relativePaths.map((path) => fileStore.deleteFile(fileStore.resolveDocumentUri(path))),
    );
  }

  return {
    enqueueWrite: createWriteQueue(),
    measurements: createRecordCollection(keyValueStore, 'truespan/measurement/', measurementSchema),
    projects: createRecordCollection(keyValueStore, 'truespan/project/', projectSchema),
    drafts: createRecordCollection(keyValueStore, 'truespan/draft/', draftSchema),
    async importFile(sourceUri, directory, id) {
      const relativePath = getStoredFilePath(sourceUri, directory, id);
      await fileStore.copyFile(sourceUri, fileStore.resolveDocumentUri(relativePath));
      return relativePath;
    },
    deleteFiles,
    async deleteOrphanFiles(referencedPaths) {
      await deleteOldExports(fileStore);
      for (const directory of Object.values(FILE_DIRECTORIES)) {
        const names = await fileStore.listNames(fileStore.resolveDocumentUri(directory));
        const paths = names.map((name) => `${directory}/${name}`);
        await deleteFiles(paths.filter((path) => !referencedPaths.has(path)));
      }
    },
  };
}
