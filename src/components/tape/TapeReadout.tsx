import type { ReactElement } from 'react';
import { ArReadout } from '@/components/ar/ArReadout';
import type { ArFrame } from '@/domain/ar/arTypes';
import { getDistanceMm, getPathUncertaintyMm } from '@/domain/ar/uncertainty';
import type { Vec3 } from '@/domain/geometry/vec3';
import { getRoundingNote } from '@/domain/measurement/describeMeasurement';
import type { MeasurementValues } from '@/domain/measurement/measurement';
import { getSegmentAlignment, type SegmentAlignment } from '@/domain/tape/tape';
import { formatLengthMm, formatUncertaintyMm } from '@/domain/units/formatting';
import { useFrameValue } from '@/hooks/ar/useFrameValue';
import { useUnitFormat } from '@/hooks/storeHooks';
import type { Tape } from '@/hooks/tape/useTape';

const ALIGNMENT_LABELS: Record<SegmentAlignment, string> = { level: 'Level', plumb: 'Plumb' };

function joinLabelParts(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function getAlignmentLabel(start: Vec3, end: Vec3): string | null {
  const alignment = getSegmentAlignment(start, end);
  return alignment && ALIGNMENT_LABELS[alignment];
}

/** Follows the reticle until the first segment is placed. */
function LiveReadout({ tape }: { tape: Tape }): ReactElement {
  const { session, placement, aim, save } = tape;
  const format = useUnitFormat();
  const start = placement.isStale ? undefined : placement.points.at(0);

  function selectFromSegment(
    getText: (start: Vec3, end: Vec3) => string | null,
  ): (frame: ArFrame) => string | null {
    return (frame) => {
      const target = start && aim.getTarget(frame);
      return target ? getText(start.position, target.position) : null;
    };
  }

  // The end point's error is not known before the press, so the start's stands in for it.
  function formatLiveUncertainty(...positions: Vec3[]): string {
    const points = positions.map((position) => ({
      position,
      uncertaintyMm: start?.uncertaintyMm ?? 0,
    }));
    return formatUncertaintyMm(getPathUncertaintyMm(points, session.hasLidar), format);
  }

  const valueText = useFrameValue(
    session.tracker,
    selectFromSegment((from, to) => formatLengthMm(getDistanceMm(from, to), format)),
  );
  const uncertaintyText = useFrameValue(session.tracker, selectFromSegment(formatLiveUncertainty));
  const alignmentLabel = useFrameValue(session.tracker, selectFromSegment(getAlignmentLabel));
  return (
    <ArReadout
      label={joinLabelParts('Length', alignmentLabel)}
      valueText={valueText}
      uncertaintyText={uncertaintyText}
      save={save}
    />
  );
}

function PlacedReadout({ tape, values }: { tape: Tape; values: MeasurementValues }): ReactElement {
  const format = useUnitFormat();
  const segmentCount = values.valuesMm.length;
  const [start, end] = values.points.slice(-2);
  const alignmentLabel = getAlignmentLabel(start, end);
  const label =
    segmentCount === 1
      ? joinLabelParts('Length', alignmentLabel)
      : joinLabelParts(
          `Total of ${segmentCount} segments`,
          getRoundingNote(values, format) ??
            (alignmentLabel && `Last is ${alignmentLabel.toLowerCase()}`),
        );
  return (
    <ArReadout
      label={label}
      valueText={formatLengthMm(values.totalMm ?? 0, format)}
      uncertaintyText={formatUncertaintyMm(values.uncertaintyMm ?? 0, format)}
      save={tape.save}
    />
  );
}

export function TapeReadout({ tape }: { tape: Tape }): ReactElement {
  return tape.values ? (
    <PlacedReadout tape={tape} values={tape.values} />
  ) : (
    <LiveReadout tape={tape} />
  );
}
