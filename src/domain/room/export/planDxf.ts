/** A plan as an AutoCAD R12 DXF file, in millimetres at full size. It holds no typed text. */
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import { toDegrees } from '@/domain/geometry/scalar';
import type { PlanLabel, PlanShape, ShapeRole } from '@/domain/room/drawing/planDrawing';
import type { RoomPlan } from '@/domain/room/roomPlan';
import type { UnitFormat } from '@/domain/units/units';
import { drawPlanForPrint } from './printScale';

/** A DXF group code and its value. */
type Group = [code: number, value: string | number];

const ANNOTATION_SCALE_DENOMINATOR = 50;
const MILLIMETRE_UNIT_CODE = 4;
// DXF measures text by the height of its capitals.
const CAPITAL_HEIGHT_RATIO = 0.72;
const TEXT_LAYER = 'TEXT';

const SHAPE_LAYERS: Record<ShapeRole, string> = {
  floor: 'FLOOR',
  dimension: 'DIMENSIONS',
  wall: 'WALLS',
  window: 'WINDOWS',
  door: 'DOORS',
  highlight: 'WALLS',
};

/** The y axis of DXF points up the page. `xCode` is the group code of the x coordinate. */
function createPointGroups({ x, z }: FloorPoint, xCode = 10): Group[] {
  return [x, -z, 0].map((value, index) => [xCode + 10 * index, value.toFixed(3)]);
}

function createEntity(type: string, layer: string, ...groups: Group[]): Group[] {
  return [[0, type], [8, layer], ...groups];
}

function createSection(name: string, groups: Group[]): Group[] {
  return [[0, 'SECTION'], [2, name], ...groups, [0, 'ENDSEC']];
}

function createPolyline({ role, points, isClosed }: PlanShape): Group[] {
  const layer = SHAPE_LAYERS[role];
  return [
    ...createEntity('POLYLINE', layer, [66, 1], ...createPointGroups({ x: 0, z: 0 }), [
      70,
      isClosed ? 1 : 0,
    ]),
    ...points.flatMap((point) => createEntity('VERTEX', layer, ...createPointGroups(point))),
    ...createEntity('SEQEND', layer),
  ];
}

/** An R12 file is not Unicode. */
function encodeText(text: string): string {
  return text.replaceAll('′', "'").replaceAll('″', '"').replaceAll('²', '\\U+00B2');
}

function createText({ text, box, fontSizePt }: PlanLabel, mmPerPoint: number): Group[] {
  return createEntity(
    'TEXT',
    TEXT_LAYER,
    ...createPointGroups(box.center),
    [40, (fontSizePt * mmPerPoint * CAPITAL_HEIGHT_RATIO).toFixed(1)],
    [1, encodeText(text)],
    [50, toDegrees(Math.atan2(-box.direction.z, box.direction.x)).toFixed(2)],
    // Centred horizontally and vertically on the second point.
    [72, 1],
    ...createPointGroups(box.center, 11),
    [73, 2],
  );
}

/** Layer FLOOR holds the measured outline, whose sides are the inner faces of the walls. */
export function createPlanDxf(plan: RoomPlan, format: UnitFormat): string {
  const { shapes, labels, mmPerPoint } = drawPlanForPrint(
    plan,
    format,
    ANNOTATION_SCALE_DENOMINATOR,
  );
  const groups: Group[] = [
    ...createSection('HEADER', [
      [9, '$ACADVER'],
      [1, 'AC1009'],
      [9, '$INSUNITS'],
      [70, MILLIMETRE_UNIT_CODE],
    ]),
    ...createSection('ENTITIES', [
      ...shapes.flatMap(createPolyline),
      ...labels.flatMap((label) => createText(label, mmPerPoint)),
    ]),
    [0, 'EOF'],
  ];
  return groups.map(([code, value]) => `${code}\r\n${value}\r\n`).join('');
}
