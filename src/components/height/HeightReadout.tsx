import type { ReactElement } from 'react';
import { ArReadout } from '@/components/ar/ArReadout';
import { LiveLengthReadout } from '@/components/ar/LiveLengthReadout';
import type { ArFrame } from '@/domain/ar/arTypes';
import { estimateLength, type EstimatedLength } from '@/domain/ar/estimatedLength';
import { findHeightAim } from '@/domain/height/heightAim';
import { formatLengthMm, formatUncertaintyMm } from '@/domain/units/formatting';
import type { HeightTool } from '@/hooks/height/useHeight';
import { useUnitFormat } from '@/hooks/storeHooks';

export function HeightReadout({ height }: { height: HeightTool }): ReactElement {
  const { session, placement, values, save } = height;
  const format = useUnitFormat();

  function getLiveHeight({ camera }: ArFrame): EstimatedLength | null {
    const base = placement.isStale ? undefined : placement.points.at(0);
    const aim = base && findHeightAim(base.position, camera);
    // The top's error is not known before the press, so the base's stands in for it.
    return aim ? estimateLength(base, { ...base, position: aim.top }, session.hasLidar) : null;
  }

  return values ? (
    <ArReadout
      label="Height"
      valueText={formatLengthMm(values.totalMm ?? 0, format)}
      uncertaintyText={formatUncertaintyMm(values.uncertaintyMm ?? 0, format)}
      save={save}
    />
  ) : (
    <LiveLengthReadout
      tracker={session.tracker}
      label="Height"
      getLength={getLiveHeight}
      save={save}
    />
  );
}
