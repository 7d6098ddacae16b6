/** The default simulated room: L-shaped, 17 m², with a 2.4 m ceiling and furniture of known size. */
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import {
  createBoxSurfaces,
  createShellSurfaces,
  type BoxBounds,
  type SimulatedRoom,
  type Surface,
} from './roomGeometry';
import { createViewpointAimedAt } from './viewpoint';

export const FIGURE_HEIGHT_M = 1.75;

const CEILING_M = 2.4;
const PLAIN_WALL_INDEX = 4;
const CORNERS: FloorPoint[] = [
  { x: 0, z: 0 },
  { x: 5, z: 0 },
  { x: 5, z: 2.5 },
  { x: 3, z: 2.5 },
  { x: 3, z: 4 },
  { x: 0, z: 4 },
];

const WALNUT = '#7A5233';
const STEEL = '#2B2D31';
const TRIM = '#FAF8F3';

function createDecal(id: string, bounds: BoxBounds, color: string): Surface[] {
  return createBoxSurfaces(id, bounds, color, 'decal');
}

/** 1.0 × 0.6 m, 0.74 m high. */
function createDesk(): Surface[] {
  const legs = [1.03, 1.93].flatMap((x) =>
    [0.08, 0.58].flatMap((z) =>
      createBoxSurfaces(
        `desk-leg-${x}-${z}`,
        { x: [x, x + 0.04], y: [0, 0.71], z: [z, z + 0.04] },
        STEEL,
      ),
    ),
  );
  return [
    ...createBoxSurfaces('desk', { x: [1, 2], y: [0.71, 0.74], z: [0.05, 0.65] }, WALNUT, 'plane'),
    ...legs,
    ...createDecal('book', { x: [1.12, 1.34], y: [0.74, 0.77], z: [0.15, 0.42] }, '#35507A'),
    ...createDecal('notebook', { x: [1.14, 1.32], y: [0.77, 0.785], z: [0.18, 0.4] }, '#E8D9B5'),
  ];
}

/** Stands 0.35 m in front of wall 0. */
function createFigure(): Surface[] {
  const z: [number, number] = [0.25, 0.45];
  return [
    ...createBoxSurfaces('figure-left-leg', { x: [3.34, 3.48], y: [0, 0.86], z }, '#2F3E57'),
    ...createBoxSurfaces('figure-right-leg', { x: [3.52, 3.66], y: [0, 0.86], z }, '#2F3E57'),
    ...createBoxSurfaces('figure-torso', { x: [3.32, 3.68], y: [0.86, 1.48], z }, '#C8553D'),
    ...createBoxSurfaces(
      'figure-left-arm',
      { x: [3.22, 3.31], y: [0.84, 1.46], z: [0.3, 0.4] },
      '#B04A35',
    ),
    ...createBoxSurfaces(
      'figure-right-arm',
      { x: [3.69, 3.78], y: [0.84, 1.46], z: [0.3, 0.4] },
      '#B04A35',
    ),
    ...createDecal('figure-neck', { x: [3.46, 3.54], y: [1.48, 1.5], z: [0.3, 0.44] }, '#C4946E'),
    ...createDecal(
      'figure-hair',
      { x: [3.405, 3.595], y: [1.68, FIGURE_HEIGHT_M], z: [0.24, 0.455] },
      '#3B2A20',
    ),
    ...createBoxSurfaces(
      'figure-head',
      { x: [3.41, 3.59], y: [1.5, FIGURE_HEIGHT_M], z },
      '#D9A982',
    ),
  ];
}

/** 1.2 × 1.0 m, on wall 0. */
function createWindow(leftM: number): Surface[] {
  const createPane = (paneLeftM: number): Surface[] =>
    createDecal(
      `pane-${paneLeftM}`,
      { x: [paneLeftM, paneLeftM + 0.53], y: [1.1, 2], z: [0, 0.022] },
      '#B5DBF7',
    );
  return [
    ...createDecal(
      `window-${leftM}`,
      { x: [leftM, leftM + 1.2], y: [1.05, 2.05], z: [0, 0.02] },
      TRIM,
    ),
    ...createPane(leftM + 0.05),
    ...createPane(leftM + 0.62),
  ];
}

function createSkirting(): Surface[] {
  return CORNERS.flatMap((start, index) => {
    const end = CORNERS[(index + 1) % CORNERS.length];
    const getRange = (a: number, b: number): [number, number] => [
      Math.min(a, b) - 0.005,
      Math.max(a, b) + 0.005,
    ];
    return createDecal(
      `skirting-${index}`,
      { x: getRange(start.x, end.x), y: [0, 0.08], z: getRange(start.z, end.z) },
      TRIM,
    );
  });
}

function createFloorboards(): Surface[] {
  const colors = ['#B98E62', '#AE8357', '#C29A6E', '#B3885C', '#BD9368'];
  return Array.from({ length: 25 }, (_, index) => {
    const leftM = index * 0.2;
    return createDecal(
      `floorboard-${index}`,
      { x: [leftM, leftM + 0.196], y: [0, 0.001], z: [0, leftM < 3 ? 4 : 2.5] },
      colors[(index * 3) % colors.length],
    );
  }).flat();
}

export const LIVING_ROOM: SimulatedRoom = {
  corners: CORNERS,
  ceilingM: CEILING_M,
  startViewpoint: createViewpointAimedAt({ x: 1.5, y: 1.45, z: 2.6 }, { x: 1.5, y: 0.6, z: 0.65 }),
  surfaces: [
    ...createShellSurfaces(CORNERS, CEILING_M, [PLAIN_WALL_INDEX]),
    ...createDesk(),
    ...createFigure(),
    ...createBoxSurfaces('sideboard', { x: [4.6, 5], y: [0, 0.45], z: [0.5, 2] }, WALNUT, 'plane'),
    // Hides the corner at (0, 0).
    ...createBoxSurfaces(
      'cabinet',
      { x: [0, 0.45], y: [0, 0.9], z: [0, 0.45] },
      '#8FA3A8',
      'plane',
    ),
    ...createFloorboards(),
    ...createSkirting(),
    ...createDecal('mat', { x: [0.5, 2.5], y: [0, 0.002], z: [0.8, 3.8] }, '#5F7A8C'),
    ...createDecal('mat-centre', { x: [0.62, 2.38], y: [0, 0.003], z: [0.92, 3.68] }, '#8AA2B0'),
    ...createWindow(0.9),
    ...createWindow(2.6),
    ...createDecal('door', { x: [0, 0.02], y: [0, 2], z: [2.9, 3.8] }, '#F3EFE7'),
    ...createDecal('door-handle', { x: [0, 0.06], y: [1, 1.02], z: [2.96, 3.08] }, STEEL),
    ...createDecal('picture', { x: [0, 0.01], y: [1.2, 1.8], z: [1.2, 2] }, STEEL),
    ...createDecal(
      'picture-canvas',
      { x: [0, 0.012], y: [1.23, 1.77], z: [1.23, 1.97] },
      '#D9A441',
    ),
  ],
};
