import { useState } from 'react';
import {
  findNearestMarker,
  fitMarkers,
  getSteppedPositionMm,
  moveMarker,
  type MarkerId,
  type RulerMarkers,
} from '@/domain/ruler/rulerMarkers';
import { useUnitFormat } from '@/hooks/storeHooks';

const INITIAL_MARKERS: RulerMarkers = { start: 0, end: 50 };

export type MarkerControls = {
  markers: RulerMarkers;
  /** The marker that was touched last. A drag and the fine adjustment move it. */
  activeMarkerId: MarkerId;
  /** Returns the position of the marker that it selects. */
  selectNearestMarker: (positionMm: number) => number;
  moveActiveMarker: (positionMm: number) => void;
  /** Moves `markerId` so that the span grows by `stepCount` millimetres or sixteenths. */
  stepMarker: (markerId: MarkerId, stepCount: number) => void;
};

export function useRulerMarkers(rangeMm: number): MarkerControls {
  const { unit } = useUnitFormat();
  const [requestedMarkers, setMarkers] = useState(INITIAL_MARKERS);
  const [activeMarkerId, setActiveMarkerId] = useState<MarkerId>('end');
  const markers = fitMarkers(requestedMarkers, rangeMm);

  return {
    markers,
    activeMarkerId,
    selectNearestMarker(positionMm) {
      const markerId = findNearestMarker(markers, positionMm);
      setActiveMarkerId(markerId);
      return markers[markerId];
    },
    moveActiveMarker: (positionMm) =>
      setMarkers(moveMarker(markers, activeMarkerId, positionMm, rangeMm)),
    stepMarker(markerId, stepCount) {
      const positionMm = getSteppedPositionMm(markers, markerId, stepCount, unit);
      setMarkers(moveMarker(markers, markerId, positionMm, rangeMm));
    },
  };
}
