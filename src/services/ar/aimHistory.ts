/** The recent rays and hits through the reticle. */
import type { AimTarget, CameraPose, HitSample, SurfaceHit } from '@/domain/ar/arTypes';
import { getAimRay } from '@/domain/ar/camera';
import { MAX_SAMPLE_AGE_MS } from '@/domain/ar/estimatePoint';
import { intersectRayWithPlane, type Plane } from '@/domain/geometry/plane';
import { getMedian } from '@/domain/geometry/scalar';
import { addScaledVector, getDistance, getDotProduct } from '@/domain/geometry/vec3';

const DEPTH_FILTER_SAMPLE_COUNT = 5;
// The reticle stays on the last surface through a few empty hit tests.
const MAX_AIM_AGE_MS = 400;
// Rays within about 1° of each other measure the same depth.
const MIN_SAME_AIM_COSINE = 0.99985;

type AimRecord = { timeMs: number; pose: CameraPose; hit: SurfaceHit | null };

export class AimHistory {
  private records: AimRecord[] = [];
  private latestHit: { timeMs: number; hit: SurfaceHit; filteredDistanceM: number } | null = null;

  clear(): void {
    this.records = [];
    this.latestHit = null;
  }

  append(record: AimRecord): void {
    this.records = [
      ...this.records.filter(({ timeMs }) => record.timeMs - timeMs <= MAX_SAMPLE_AGE_MS),
      record,
    ];
    if (!record.hit) return;
    const distancesM = this.records
      .slice(-DEPTH_FILTER_SAMPLE_COUNT)
      .filter(({ pose }) => getDotProduct(pose.forward, record.pose.forward) >= MIN_SAME_AIM_COSINE)
      .flatMap(({ hit }) => (hit ? [getDistance(hit.position, record.pose.position)] : []));
    this.latestHit = {
      timeMs: record.timeMs,
      hit: record.hit,
      filteredDistanceM: getMedian(distancesM),
    };
  }

  /** Hits arrive at 15 Hz, so each frame puts the latest depth on its own ray. */
  getAimTarget(pose: CameraPose, nowMs: number): AimTarget | null {
    if (!this.latestHit || nowMs - this.latestHit.timeMs > MAX_AIM_AGE_MS) return null;
    const { hit, filteredDistanceM } = this.latestHit;
    return { ...hit, position: addScaledVector(pose.position, pose.forward, filteredDistanceM) };
  }

  listSurfaceSamples(): HitSample[] {
    return this.records.flatMap(({ timeMs, pose, hit }) =>
      hit
        ? [{ timeMs, position: hit.position, cameraPosition: pose.position, source: hit.source }]
        : [],
    );
  }

  /** The recorded rays' intersections with `plane`, whatever they really hit. */
  listPlaneSamples(plane: Plane): HitSample[] {
    return this.records.flatMap(({ timeMs, pose }) => {
      const position = intersectRayWithPlane(getAimRay(pose), plane);
      return position
        ? [{ timeMs, position, cameraPosition: pose.position, source: 'plane' as const }]
        : [];
    });
  }
}
