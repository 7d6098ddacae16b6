import type { ReactElement } from 'react';
import type { ArFrame } from '@/domain/ar/arTypes';
import type { EstimatedLength } from '@/domain/ar/estimatedLength';
import { formatLengthMm, formatUncertaintyMm } from '@/domain/units/formatting';
import type { ArSave } from '@/hooks/ar/useArSave';
import { useFrameValue } from '@/hooks/ar/useFrameValue';
import { useUnitFormat } from '@/hooks/storeHooks';
import type { ArTracker } from '@/services/ar/arTracker';
import { ArReadout } from './ArReadout';

type Props = {
  tracker: ArTracker;
  label: string;
  getLength: (frame: ArFrame) => EstimatedLength | null;
  save?: ArSave;
};

/** A readout that follows the reticle. */
export function LiveLengthReadout({ tracker, getLength, ...readoutProps }: Props): ReactElement {
  const format = useUnitFormat();
  const valueText = useFrameValue(tracker, (frame) => {
    const length = getLength(frame);
    return length && formatLengthMm(length.lengthMm, format);
  });
  const uncertaintyText = useFrameValue(tracker, (frame) => {
    const length = getLength(frame);
    return length && formatUncertaintyMm(length.uncertaintyMm, format);
  });
  return <ArReadout {...readoutProps} valueText={valueText} uncertaintyText={uncertaintyText} />;
}
