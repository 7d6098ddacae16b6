/** Scene parts for tools that join placed points with lines. */
import { getDistanceMm } from '@/domain/ar/uncertainty';
import type { Vec3 } from '@/domain/geometry/vec3';
import { createLengthQuantity } from '@/domain/units/quantity';
import type { SceneSegment } from './overlayScene';

export function createMeasuredSegment(
  start: Vec3,
  end: Vec3,
  style: SceneSegment['style'],
): SceneSegment {
  return { start, end, style, label: createLengthQuantity(getDistanceMm(start, end)) };
}

/** A dashed line without a label. */
export function createGuideSegment(start: Vec3, end: Vec3): SceneSegment {
  return { start, end, style: 'guide', label: null };
}

/** Build these once per change of `positions`: label text is cached by object identity. */
export function createPlacedSegments(positions: Vec3[]): SceneSegment[] {
  return positions
    .slice(1)
    .map((end, index) => createMeasuredSegment(positions[index], end, 'placed'));
}
