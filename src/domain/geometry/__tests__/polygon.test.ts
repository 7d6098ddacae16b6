import * as fc from 'fast-check';
import { getPlaneAxes } from '../plane';
import { findPolygonError, measurePolygon } from '../polygon';
import { addScaledVector, addVectors, normalizeVector, UP, type Vec3 } from '../vec3';

/** Parses "x,z x,z …" or "x,y,z …", in millimetres. */
function parseCorners(text: string) {
  return text.split(' ').map((corner) => {
    const values = corner.split(',').map(Number);
    const [x, y, z] = values.length === 2 ? [values[0], 0, values[1]] : values;
    return { x, y, z };
  });
}

function createParabola(cornerCount: number) {
  return Array.from({ length: cornerCount }, (_, index) => ({
    x: 100 * index,
    y: 0,
    z: 10 * index ** 2,
  }));
}

function expectMeasurement(corners: Vec3[], normal: Vec3, areaMm2: number, perimeterMm: number) {
  expect(measurePolygon(corners, normal)).toMatchObject({
    areaMm2: expect.closeTo(areaMm2, 5),
    perimeterMm: expect.closeTo(perimeterMm, 5),
  });
}

test.each([
  ['a rectangle', '0,0 2000,0 2000,3000 0,3000', 6e6, 10_000],
  ['a triangle', '0,0 0,4000 3000,0', 6e6, 12_000],
  ['an L shape', '0,0 4000,0 4000,2000 2000,2000 2000,3000 0,3000', 10e6, 14_000],
  ['a corner on a straight side', '0,0 1000,0 2000,0 2000,3000 0,3000', 6e6, 10_000],
  ['a corner 50 mm off the plane', '0,0 2000,0 2000,50,3000 0,3000', 6e6, 10_000],
])('measures %s', (_, corners, areaMm2, perimeterMm) => {
  expectMeasurement(parseCorners(corners), UP, areaMm2, perimeterMm);
});

test('measures a rectangle on an oblique wall', () => {
  const corners = parseCorners('0,0,0 2400,0,1800 2400,2400,1800 0,2400,0');
  expectMeasurement(corners, { x: -0.6, y: 0, z: 0.8 }, 7.2e6, 10_800);
});

test('measures 20 corners', () => {
  expectMeasurement(createParabola(20), UP, 1_140_000, 8322.831863);
});

test('refuses 21 corners', () => {
  expect(measurePolygon(createParabola(21), UP)).toEqual({ error: 'too_many_corners' });
});

test.each([
  ['two corners', '0,0 2000,0', 'too_few_corners'],
  ['a corner 51 mm off the plane', '0,0 2000,0 2000,51,3000 0,3000', 'off_plane'],
  ['a corner that is not a number', '0,0 2000,0 NaN,3000', 'off_plane'],
  ['corners 0.5 mm apart', '0,0 2000,0 2000,0.5 0,3000', 'duplicate_corner'],
  ['corners on one line', '0,0 1000,0.5 3000,0', 'collinear'],
  ['crossing sides', '0,0 2000,3000 2000,0 0,3000', 'self_intersection'],
  ['a corner that touches another side', '0,0 4000,0 4000,3000 2000,0 0,3000', 'self_intersection'],
  ['a side that runs back over the last', '0,0 3000,0 2000,0 0,3000', 'self_intersection'],
  ['a crossing closing side', '0,0 2000,0 0,3000 2000,3000', 'self_intersection'],
])('refuses %s', (_, corners, error) => {
  expect(measurePolygon(parseCorners(corners), UP)).toEqual({ error });
});

test.each([
  ['one corner', '0,0', null],
  ['a straight line', '0,0 1000,0 2000,0', null],
  ['a closing side that would cross', '0,0 2000,0 0,3000 2000,3000', null],
  ['crossing sides', '0,0 2000,3000 2000,0 0,3000', 'self_intersection'],
])('checks an open outline with %s', (_, corners, error) => {
  expect(findPolygonError(parseCorners(corners), UP, { isClosed: false })).toBe(error);
});

describe('the area of a simple polygon', () => {
  // One corner per sector around the origin never gives crossing sides.
  const polygons = fc
    .array(fc.integer({ min: 200, max: 5000 }), { minLength: 3, maxLength: 20 })
    .map((radiiMm) =>
      radiiMm.map((radiusMm, index) => {
        const angleRad = (2 * Math.PI * index) / radiiMm.length;
        return { x: radiusMm * Math.cos(angleRad), y: 0, z: radiusMm * Math.sin(angleRad) };
      }),
    );
  const coordinates = fc.integer({ min: -50_000, max: 50_000 });
  const vectors = fc.record({ x: coordinates, y: coordinates, z: coordinates });

  function expectSameArea(corners: Vec3[], changedCorners: Vec3[], changedNormal = UP) {
    const original = measurePolygon(corners, UP);
    if ('error' in original) throw new Error(`The generated polygon is invalid: ${original.error}`);
    expect(measurePolygon(changedCorners, changedNormal)).toMatchObject({
      areaMm2: expect.closeTo(original.areaMm2, 2),
    });
  }

  test('does not change with translation', () => {
    fc.assert(
      fc.property(polygons, vectors, (corners, offset) =>
        expectSameArea(
          corners,
          corners.map((corner) => addVectors(corner, offset)),
        ),
      ),
    );
  });

  test('does not change with rotation', () => {
    const normals = vectors
      .filter(({ x, y, z }) => x !== 0 || y !== 0 || z !== 0)
      .map(normalizeVector);
    const angles = fc.double({ min: 0, max: 2 * Math.PI, noNaN: true });
    fc.assert(
      fc.property(polygons, normals, angles, (corners, normal, angleRad) => {
        const { u, v } = getPlaneAxes(normal);
        const [cosine, sine] = [Math.cos(angleRad), Math.sin(angleRad)];
        const rotateCorner = ({ x, z }: Vec3) =>
          addScaledVector(addScaledVector(UP, u, x * cosine - z * sine), v, x * sine + z * cosine);
        expectSameArea(corners, corners.map(rotateCorner), normal);
      }),
    );
  });

  test('does not change with winding', () => {
    fc.assert(fc.property(polygons, (corners) => expectSameArea(corners, [...corners].reverse())));
  });

  test('does not change with the starting corner', () => {
    fc.assert(
      fc.property(polygons, fc.nat(), (corners, offset) =>
        expectSameArea(
          corners,
          corners.map((_, index) => corners[(index + offset) % corners.length]),
        ),
      ),
    );
  });
});
