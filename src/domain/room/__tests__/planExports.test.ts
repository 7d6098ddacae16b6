import Parser, { type IPolylineEntity, type ITextEntity } from 'dxf-parser';
import { parse } from 'papaparse';
import { getSignedArea } from '@/domain/geometry/floorPoint';
import { createRoomPlan } from '@/domain/room/createRoom';
import { createPlanCsv } from '@/domain/room/export/planCsv';
import { createPlanDxf } from '@/domain/room/export/planDxf';
import { createPlanHtml } from '@/domain/room/export/planHtml';
import { createPlanSvg } from '@/domain/room/export/planSvg';
import { getWallLengthsMm } from '@/domain/room/walls';
import { LIVING_ROOM_PLAN, OUTLINES, parseCorners } from '@dev/testing/sampleRooms';

const METRIC = { unit: 'metric', precision: 2 } as const;
const IMPERIAL = { unit: 'imperial', precision: 2 } as const;
const MM_PER_PRINTED_POINT = 25.4 / 72;

describe('DXF', () => {
  const dxf = new Parser().parseSync(createPlanDxf(LIVING_ROOM_PLAN, METRIC))!;

  /** The vertices of each polyline on `layer`, with the DXF y coordinate as `z`. */
  function readPolylines(layer: string) {
    const polylines = dxf.entities.filter((entity) => entity.layer === layer) as IPolylineEntity[];
    return polylines.map(({ vertices }) => vertices.map(({ x, y }) => ({ x, z: y })));
  }

  test('is in millimetres', () => {
    expect(dxf.header.$INSUNITS).toBe(4);
  });

  test('gives back the wall lengths', () => {
    expect(readPolylines('FLOOR').map(getWallLengthsMm)).toEqual([
      [5000, 2500, 2000, 1500, 3000, 4000],
    ]);
  });

  test('is not mirrored by its upward y axis', () => {
    expect(getSignedArea(readPolylines('FLOOR')[0])).toBeCloseTo(-17_000_000);
  });

  test('gives back the position and width of both windows', () => {
    const [[firstCorner]] = readPolylines('FLOOR');

    expect(
      readPolylines('WINDOWS').map(([start, end]) => [start.x - firstCorner.x, end.x - start.x]),
    ).toEqual([
      [700, 1200],
      [3000, 1200],
    ]);
  });

  test('gives back the position and width of the door', () => {
    const [floor] = readPolylines('FLOOR');
    const jambOffsetsMm = readPolylines('DOORS').map((door) =>
      [door[0], door.at(-1)!].map(({ x }) => floor[4].x - x),
    );

    expect(jambOffsetsMm).toEqual([[2500, 1600]]);
  });

  test('writes feet and inches in ASCII', () => {
    const entities = new Parser().parseSync(createPlanDxf(LIVING_ROOM_PLAN, IMPERIAL))!
      .entities as ITextEntity[];

    expect(entities.map(({ text }) => text)).toEqual(
      expect.arrayContaining([`16' 4 7/8"`, '182.99 ft\\U+00B2']),
    );
  });
});

describe('CSV', () => {
  function readRows(name: string) {
    return parse(createPlanCsv(LIVING_ROOM_PLAN, name), {
      dynamicTyping: true,
      skipEmptyLines: true,
    }).data as unknown[][];
  }

  test('lists all three openings with their sizes and positions', () => {
    expect(
      readRows('Lounge')
        .slice(8, 11)
        .map((row) => row.slice(1, 8)),
    ).toEqual([
      ['Door 1', 5, 900, 2000, 1600, 0, 1.8],
      ['Window 1', 1, 1200, 1000, 700, 1050, 1.2],
      ['Window 2', 1, 1200, 1000, 3000, 1050, 1.2],
    ]);
  });

  test('keeps a name that looks like a formula as text', () => {
    expect(readRows('=SUM(A1)')[1][0]).toBe("'=SUM(A1)");
  });
});

test('the SVG labels every wall', () => {
  const svg = createPlanSvg(LIVING_ROOM_PLAN, METRIC, { width: 400, height: 300 });

  expect(svg.match(/(?<=>)[\d.]+ m(?=<)/g)).toEqual([
    '5.00 m',
    '4.00 m',
    '3.00 m',
    '2.50 m',
    '2.00 m',
    '1.50 m',
  ]);
});

describe('the scale drawing', () => {
  test.each([
    [METRIC, 40],
    [IMPERIAL, 32],
  ])('in %p draws the 5 m wall at its stated scale of 1:%d', (format, denominator) => {
    const html = createPlanHtml(LIVING_ROOM_PLAN, 'Lounge', format, 0);
    const [, startX, endX] = /<path d="M(\S+) \S+?L(\S+) /.exec(html)!.map(Number);

    expect(html).toContain(`Scale 1:${denominator}<`);
    expect((endX - startX) * MM_PER_PRINTED_POINT).toBeCloseTo(5000 / denominator, 1);
  });

  test('lists all three openings', () => {
    expect(
      createPlanHtml(LIVING_ROOM_PLAN, 'Lounge', METRIC, 0).match(/(Door|Window) \d/g),
    ).toEqual(['Door 1', 'Window 1', 'Window 2']);
  });

  test('labels all 28 walls of a large plan', () => {
    const html = createPlanHtml(createRoomPlan(OUTLINES.openPlan, null), 'Loft', METRIC, 0);

    expect(html.match(/>[\d.]+ c?m<\/text>/g)).toHaveLength(28);
  });

  test('fits a hall of 100 × 100 m', () => {
    const plan = createRoomPlan(parseCorners('0,0 100000,0 100000,100000 0,100000'), null);

    expect(createPlanHtml(plan, 'Hall', METRIC, 0)).toContain('Scale 1:1000<');
  });

  test('keeps markup in the name as text', () => {
    expect(createPlanHtml(LIVING_ROOM_PLAN, '<img src=x> & co', METRIC, 0)).not.toContain('<img');
  });
});
