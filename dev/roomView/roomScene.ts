/** The three.js scene of a simulated room. Lighting is baked into vertex colours. */
import { DoubleSide } from 'three/src/constants.js';
import { Float32BufferAttribute } from 'three/src/core/BufferAttribute.js';
import { ShapeUtils } from 'three/src/extras/ShapeUtils.js';
import { Vector2 } from 'three/src/math/Vector2.js';
import {
  BufferGeometry,
  Color,
  Mesh,
  MeshBasicMaterial,
  Scene,
} from '@/components/viewer/threeClasses';
import { getPlaneAxes } from '@/domain/geometry/plane';
import { getDotProduct, normalizeVector, type Vec3 } from '@/domain/geometry/vec3';
import type { SimulatedRoom, Surface } from '@dev/simulation/roomGeometry';

const LIGHT_DIRECTION = normalizeVector({ x: -0.35, y: 0.8, z: 0.5 });

function triangulateSurface({ boundary, normal }: Surface): Vec3[] {
  const { u, v } = getPlaneAxes(normal);
  const outline = boundary.map(
    (vertex) => new Vector2(getDotProduct(vertex, u), getDotProduct(vertex, v)),
  );
  return ShapeUtils.triangulateShape(outline, [])
    .flat()
    .map((index) => boundary[index]);
}

function getBrightness(vertex: Vec3, normal: Vec3, ceilingM: number): number {
  // The ceiling faces away from the light, and is lit by the floor.
  if (normal.y < 0) return 0.9;
  const diffuse = 0.76 + 0.24 * getDotProduct(normal, LIGHT_DIRECTION);
  const floorShadow = normal.y === 0 ? 0.78 + (0.3 * vertex.y) / ceilingM : 1;
  return diffuse * floorShadow;
}

export function createRoomScene(room: SimulatedRoom): Scene {
  const positions: number[] = [];
  const colors: number[] = [];
  for (const surface of room.surfaces) {
    for (const vertex of triangulateSurface(surface)) {
      positions.push(vertex.x, vertex.y, vertex.z);
      colors.push(
        ...new Color(surface.color)
          .multiplyScalar(getBrightness(vertex, surface.normal, room.ceilingM))
          .toArray(),
      );
    }
  }
  const geometry = new BufferGeometry();
  geometry.setAttribute('position', new Float32BufferAttribute(positions, 3));
  geometry.setAttribute('color', new Float32BufferAttribute(colors, 3));
  return new Scene().add(
    new Mesh(geometry, new MeshBasicMaterial({ vertexColors: true, side: DoubleSide })),
  );
}
