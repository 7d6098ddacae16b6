import type { MeasurementSource } from '@/config/routes';
import type { MeasurementDraft } from '@/domain/measurement/draft';
import type { Measurement, MeasurementValues } from '@/domain/measurement/measurement';
import { selectDraft } from '@/store/drafts/draftsSlice';
import { selectMeasurement } from '@/store/library/librarySelectors';
import { useAppSelector } from './storeHooks';

export type ResolvedSource = {
  id: string;
  measurement: Measurement | undefined;
  /** Undefined once the draft has been saved. */
  draft: MeasurementDraft | undefined;
  /** Undefined after a deletion or a discard. */
  values: MeasurementValues | undefined;
};

/** A draft keeps its identifier when it is saved, so the result follows it into the library. */
export function useMeasurementSource(source: MeasurementSource): ResolvedSource {
  const id = 'draftId' in source ? source.draftId : source.measurementId;
  const measurement = useAppSelector((state) => selectMeasurement(state, id));
  const draft = useAppSelector((state) => (measurement ? undefined : selectDraft(state, id)));
  return { id, measurement, draft, values: measurement ?? draft?.values };
}
