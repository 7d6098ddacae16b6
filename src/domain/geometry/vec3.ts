/** Three-dimensional vector arithmetic. The y axis points up. */

export type Vec3 = { x: number; y: number; z: number };

export const UP: Vec3 = { x: 0, y: 1, z: 0 };

export function addVectors(a: Vec3, b: Vec3): Vec3 {
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

export function subtractVectors(a: Vec3, b: Vec3): Vec3 {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function scaleVector(vector: Vec3, factor: number): Vec3 {
  return { x: vector.x * factor, y: vector.y * factor, z: vector.z * factor };
}

/** Returns `origin + direction × factor`. */
export function addScaledVector(origin: Vec3, direction: Vec3, factor: number): Vec3 {
  return {
    x: origin.x + direction.x * factor,
    y: origin.y + direction.y * factor,
    z: origin.z + direction.z * factor,
  };
}

export function getDotProduct(a: Vec3, b: Vec3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function getCrossProduct(a: Vec3, b: Vec3): Vec3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function getMagnitude(vector: Vec3): number {
  return Math.sqrt(vector.x * vector.x + vector.y * vector.y + vector.z * vector.z);
}

export function getDistance(a: Vec3, b: Vec3): number {
  const x = a.x - b.x;
  const y = a.y - b.y;
  const z = a.z - b.z;
  return Math.sqrt(x * x + y * y + z * z);
}

/** Returns the unit vector, or the zero vector unchanged. */
export function normalizeVector(vector: Vec3): Vec3 {
  const magnitude = getMagnitude(vector);
  return magnitude === 0 ? vector : scaleVector(vector, 1 / magnitude);
}

export function interpolateVectors(start: Vec3, end: Vec3, fraction: number): Vec3 {
  return addScaledVector(start, subtractVectors(end, start), fraction);
}

export function getMeanVector(vectors: Vec3[]): Vec3 {
  return scaleVector(vectors.reduce(addVectors), 1 / vectors.length);
}
