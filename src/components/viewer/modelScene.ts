/** The three scene of a model: its parts, a ground grid and lights. */
import { isOpeningPart } from '@/domain/model/roomModel';
import type { ModelPart } from '@/domain/model/triangleMesh';
import { listFrameVertices, type ModelFrame } from '@/domain/viewer/modelFrame';
import { getFrameSphere } from '@/domain/viewer/orbitView';
import { findScanRegions, SCAN_REGIONS } from '@/domain/viewer/scanRegions';
import { MODEL_COLORS, STAGE_COLORS } from '@/theme/modelColors';
import {
  BackSide,
  BufferAttribute,
  BufferGeometry,
  Color,
  DirectionalLight,
  Fog,
  GridHelper,
  HemisphereLight,
  LineBasicMaterial,
  LineSegments,
  Mesh,
  MeshBasicMaterial,
  MeshLambertMaterial,
  Scene,
  Sphere,
  Vector3,
} from './threeClasses';

export const GRID_RADIUS_RATIO = 2.5;

const FADED_OPACITY = 0.06;
const FADED_OPENING_OPACITY = 0.4;
const EDGE_OPACITY = 0.3;
const GRID_STEP_M = 0.5;
const MAX_GRID_CELL_COUNT = 40;
// Android's depth buffer has 16 bits, so the grid stays well below the floor.
const GRID_DEPTH_RATIO = 0.015;

function createRegionColors(part: ModelPart, frame: ModelFrame): BufferAttribute {
  const regionColors = SCAN_REGIONS.map((region) => new Color(MODEL_COLORS[region]));
  const colors = new Float32Array(part.positions.length);
  findScanRegions(part, frame).forEach((regionIndex, vertexIndex) =>
    regionColors[regionIndex].toArray(colors, vertexIndex * 3),
  );
  return new BufferAttribute(colors, 3);
}

/** Surfaces face into the room, so the near walls show their backs, which are drawn faded. */
function createPartMeshes(part: ModelPart, frame: ModelFrame, bounds: Sphere): Mesh[] {
  const { positions, normals, indices, color } = part;
  const geometry = new BufferGeometry()
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setAttribute('normal', new BufferAttribute(normals, 3))
    .setIndex(new BufferAttribute(indices, 1));
  // Otherwise three computes it from every vertex during the first frame.
  geometry.boundingSphere = bounds;
  const isScan = frame.kind === 'box';
  if (isScan) geometry.setAttribute('color', createRegionColors(part, frame));
  const frontMaterial = new MeshLambertMaterial({
    ...(isScan ? { vertexColors: true } : { color }),
    fog: false,
  });
  const backMaterial = new MeshBasicMaterial({
    color,
    side: BackSide,
    transparent: true,
    opacity: isOpeningPart(part) ? FADED_OPENING_OPACITY : FADED_OPACITY,
    depthWrite: false,
    fog: false,
  });
  return [new Mesh(geometry, frontMaterial), new Mesh(geometry, backMaterial)];
}

function createFrameEdges(frame: ModelFrame): LineSegments {
  const vertices = listFrameVertices(frame);
  const points = vertices.flatMap((vertex, index) => [
    vertex,
    vertices[(index + 2) % vertices.length],
  ]);
  return new LineSegments(
    new BufferGeometry().setFromPoints(
      [...vertices, ...points].map((point) => new Vector3().copy(point)),
    ),
    new LineBasicMaterial({
      color: STAGE_COLORS.edge,
      transparent: true,
      opacity: EDGE_OPACITY,
      fog: false,
    }),
  );
}

function createGrid({ center, radius }: Sphere): GridHelper {
  const sizeM = 2 * GRID_RADIUS_RATIO * radius;
  const stepM = GRID_STEP_M * Math.ceil(sizeM / GRID_STEP_M / MAX_GRID_CELL_COUNT);
  const cellCount = Math.ceil(sizeM / stepM);
  const grid = new GridHelper(cellCount * stepM, cellCount, STAGE_COLORS.grid, STAGE_COLORS.grid);
  grid.position.set(center.x, -GRID_DEPTH_RATIO * radius, center.z);
  return grid;
}

export type ModelScene = { scene: Scene; fog: Fog; bounds: Sphere };

export function createModelScene(parts: ModelPart[], frame: ModelFrame): ModelScene {
  const { center, radiusM } = getFrameSphere(frame);
  const bounds = new Sphere(new Vector3().copy(center), radiusM);
  const sun = new DirectionalLight(STAGE_COLORS.skyLight, 1.5);
  sun.position.set(0.35, 0.35, 0.87);
  const fog = new Fog(STAGE_COLORS.background);
  const scene = new Scene();
  scene.background = new Color(STAGE_COLORS.background);
  scene.fog = fog;
  scene.add(
    new HemisphereLight(STAGE_COLORS.skyLight, STAGE_COLORS.groundLight, 2.3),
    sun,
    createGrid(bounds),
    createFrameEdges(frame),
    ...parts.flatMap((part) => createPartMeshes(part, frame, bounds)),
  );
  return { scene, fog, bounds };
}

export function releaseSceneResources(scene: Scene): void {
  scene.traverse((object) => {
    if (!(object instanceof Mesh || object instanceof LineSegments)) return;
    object.geometry.dispose();
    object.material.dispose();
  });
}
