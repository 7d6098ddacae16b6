import {
  assignChildIds,
  type Measurement,
  type MeasurementDetails,
  type MeasurementValues,
} from '@/domain/measurement/measurement';
import { normalizeText } from '@/domain/measurement/textRules';
import type { AppThunk } from '@/store/storeTypes';
import { getNextUpdatedAt } from './getNextUpdatedAt';
import { selectMeasurement } from './librarySelectors';
import { recordsWritten } from './librarySlice';
import { runLibraryTask } from './loadLibrary';

type MeasurementChanges = { details?: MeasurementDetails; values?: MeasurementValues };

/** Rejects when the write fails. Edits are never subject to the free limit. */
export function updateMeasurement(
  measurementId: string,
  { details, values }: MeasurementChanges,
): AppThunk {
  return runLibraryTask(async (dispatch, getState, { repository }) => {
    const current = selectMeasurement(getState(), measurementId);
    if (!current) throw new RangeError(`measurementId ${measurementId} is not in the library`);
    const { name, note, projectId } = details ?? current;
    const measurement: Measurement = {
      ...current,
      ...(values && assignChildIds(values, measurementId)),
      name: normalizeText(name),
      note: normalizeText(note),
      projectId,
      updatedAt: getNextUpdatedAt(current),
    };
    await repository.measurements.write(measurement);
    dispatch(recordsWritten({ measurements: [measurement] }));
  });
}
