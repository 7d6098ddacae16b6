/** Finds a room's planes gradually: each one grows while the camera looks at it. */
import type { CameraPose } from '@/domain/ar/arTypes';
import { createArCamera, getScreenRay } from '@/domain/ar/camera';
import type { Ray } from '@/domain/geometry/plane';
import { interpolateVectors, type Vec3 } from '@/domain/geometry/vec3';
import { castRay, type SimulatedRoom, type Surface } from './roomGeometry';
import { getFocalLength } from './viewpoint';

// A plane appears at its second observation and is complete at its fourth.
const OBSERVATION_EXTENTS = [0, 0.4, 0.7, 1];
const PROBE_VIEWPORT = { width: 1, height: 2 };

export type ObservedPlane = { surface: Surface; boundary: Vec3[] };

/** A grid of rays across the camera image. */
export function listViewRays(pose: CameraPose, columnCount: number, rowCount: number): Ray[] {
  const camera = createArCamera(pose, getFocalLength(PROBE_VIEWPORT.height), PROBE_VIEWPORT);
  return Array.from({ length: columnCount * rowCount }, (_, index) => {
    const x = (((index % columnCount) + 0.5) / columnCount) * PROBE_VIEWPORT.width;
    const y = ((Math.floor(index / columnCount) + 0.5) / rowCount) * PROBE_VIEWPORT.height;
    return getScreenRay({ x, y }, camera);
  });
}

export class PlaneDiscovery {
  private readonly observations = new Map<Surface, { count: number; firstPosition: Vec3 }>();

  constructor(private readonly room: SimulatedRoom) {}

  /** Records what is in view from `pose`, and returns the tracked planes among it. */
  observe(pose: CameraPose): ObservedPlane[] {
    const visibleSurfaces = new Set<Surface>();
    for (const ray of listViewRays(pose, 3, 5)) {
      const hit = castRay(this.room, ray);
      if (hit?.surface.detection !== 'plane' || visibleSurfaces.has(hit.surface)) continue;
      visibleSurfaces.add(hit.surface);
      const { count, firstPosition } = this.observations.get(hit.surface) ?? {
        count: 0,
        firstPosition: hit.position,
      };
      this.observations.set(hit.surface, {
        count: Math.min(count + 1, OBSERVATION_EXTENTS.length),
        firstPosition,
      });
    }
    return [...visibleSurfaces]
      .map((surface) => this.findPlane(surface))
      .filter((plane) => plane !== null);
  }

  findPlane(surface: Surface): ObservedPlane | null {
    const observation = this.observations.get(surface);
    if (!observation || observation.count < 2) return null;
    const extent = OBSERVATION_EXTENTS[observation.count - 1];
    return {
      surface,
      boundary: surface.boundary.map((vertex) =>
        interpolateVectors(observation.firstPosition, vertex, extent),
      ),
    };
  }
}
