/** The 3D file formats of a scan, or of a room plan with a ceiling height. */
import { createCooperativeTask } from '@/domain/model/cooperativeTask';
import { encodeGlb } from '@/domain/model/glb';
import { encodeObj } from '@/domain/model/obj';
import { encodeUsdz } from '@/domain/model/usdz';
import type { FileExportOption } from '@/services/export/exportOption';
import { hasModel, loadModelParts, type ModelSource } from './modelSource';

const MODEL_FORMATS = [
  { fileType: 'glb', title: 'GLB model', caption: 'For most 3D apps', encode: encodeGlb },
  { fileType: 'obj', title: 'OBJ model', caption: 'For CAD and 3D printing', encode: encodeObj },
  { fileType: 'usdz', title: 'USDZ model', caption: 'For iPhone and Mac', encode: encodeUsdz },
] as const;

/** Empty when `source` has no 3D model. */
export function getModelExportOptions(source: ModelSource): FileExportOption[] {
  if (!hasModel(source)) return [];
  return MODEL_FORMATS.map(({ encode, ...description }) => ({
    ...description,
    icon: 'cube-outline',
    async createContent({ fileStore, signal, reportProgress }) {
      const task = createCooperativeTask({ signal, onProgress: reportProgress });
      return encode(await loadModelParts(source, fileStore, task.getStage(0, 0)), task);
    },
  }));
}
