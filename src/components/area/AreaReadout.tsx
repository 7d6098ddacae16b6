import type { ReactElement } from 'react';
import { ArReadout } from '@/components/ar/ArReadout';
import { ThemedText } from '@/components/ui/ThemedText';
import { getRoundingNote } from '@/domain/measurement/describeMeasurement';
import type { MeasurementValues } from '@/domain/measurement/measurement';
import {
  formatAreaMm2,
  formatLengthMm,
  formatUncertaintyMm,
  formatUncertaintyMm2,
} from '@/domain/units/formatting';
import type { UnitFormat } from '@/domain/units/units';
import { useFrameValue } from '@/hooks/ar/useFrameValue';
import type { AreaTool } from '@/hooks/area/useArea';
import { useUnitFormat } from '@/hooks/storeHooks';

type Formatter = (values: MeasurementValues, format: UnitFormat) => string;

const formatArea: Formatter = ({ areaMm2 }, format) => formatAreaMm2(areaMm2 ?? 0, format);

const formatAreaUncertainty: Formatter = ({ areaUncertaintyMm2, areaMm2 }, format) =>
  formatUncertaintyMm2(areaUncertaintyMm2 ?? 0, areaMm2 ?? 0, format);

const formatPerimeter: Formatter = ({ totalMm, uncertaintyMm }, format) =>
  `${formatLengthMm(totalMm ?? 0, format)} ${formatUncertaintyMm(uncertaintyMm ?? 0, format)}`;

/** Formats the closed shape, or follows the reticle while the shape is open. */
function useAreaText(
  { session, values, getPreview }: AreaTool,
  formatValues: Formatter,
): string | null {
  const format = useUnitFormat();
  const previewText = useFrameValue(session.tracker, (frame) => {
    const preview = values ? null : getPreview(frame);
    return preview && formatValues(preview, format);
  });
  return values ? formatValues(values, format) : previewText;
}

export function AreaReadout({ area }: { area: AreaTool }): ReactElement {
  const format = useUnitFormat();
  const valueText = useAreaText(area, formatArea);
  const uncertaintyText = useAreaText(area, formatAreaUncertainty);
  const perimeterText = useAreaText(area, formatPerimeter);
  const roundingNote = area.values && getRoundingNote(area.values, format);
  const isOpen = area.placement.points.length > 0 && !area.placement.isClosed;
  return (
    <>
      <ArReadout
        label={isOpen ? 'Area so far' : 'Area'}
        valueText={valueText}
        uncertaintyText={uncertaintyText}
        save={area.save}
      />
      <ThemedText variant="caption" color="textMuted">
        Perimeter {perimeterText ?? '—'}
        {roundingNote && ` · ${roundingNote}`}
      </ThemedText>
    </>
  );
}
