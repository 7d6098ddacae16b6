import * as fc from 'fast-check';
import { Euler, MathUtils, Vector3 } from 'three';
import { toSurfaceHits, toTrackedPlane, toTrackingState } from '../viroPayloads';

const SQUARE_VERTICES = [
  [-1, 0, -0.5],
  [1, 0, -0.5],
  [1, 0, 0.5],
  [-1, 0, 0.5],
];

function closeToVector(x, y, z) {
  return { x: expect.closeTo(x, 6), y: expect.closeTo(y, 6), z: expect.closeTo(z, 6) };
}

function createHitResult(type, rotation = [0, 0, 0]) {
  return { type, transform: { position: [0.5, -1.2, -2], rotation, scale: [1, 1, 1] } };
}

function createAnchor(fields) {
  return {
    anchorId: 'plane-1',
    type: 'plane',
    position: [0, 1, -3],
    rotation: [0, 0, 0],
    scale: [1, 1, 1],
    center: [0, 0, 0],
    width: 2,
    height: 1,
    alignment: 'Horizontal',
    classification: 'Floor',
    vertices: SQUARE_VERTICES,
    ...fields,
  };
}

describe('hit results', () => {
  test("gives a hit on a wall the plane's local +Y axis as its normal", () => {
    expect(toSurfaceHits([createHitResult('ExistingPlaneUsingExtent', [90, 0, 0])])).toEqual([
      { source: 'plane', position: { x: 0.5, y: -1.2, z: -2 }, normal: closeToVector(0, 0, 1) },
    ]);
  });

  test.each([
    ['DepthPoint', 'depth'],
    ['FeaturePoint', 'feature'],
    ['EstimatedHorizontalPlane', 'feature'],
  ])('reports %s as a %s hit without a normal', (type, source) => {
    expect(toSurfaceHits([createHitResult(type, [30, 0, 0])])).toMatchObject([
      { source, normal: null },
    ]);
  });

  test("drops iOS hits beyond a plane's bounds", () => {
    expect(toSurfaceHits([createHitResult('ExistingPlane')])).toEqual([]);
  });
});

describe('plane anchors', () => {
  test("moves a wall's anchor-local vertices into world space", () => {
    const plane = toTrackedPlane(createAnchor({ alignment: 'Vertical', rotation: [90, 90, 0] }));

    expect(plane).toEqual({
      id: 'plane-1',
      alignment: 'vertical',
      origin: closeToVector(0, 1, -3),
      normal: closeToVector(1, 0, 0),
      boundary: [
        closeToVector(0, 1.5, -2),
        closeToVector(0, 1.5, -4),
        closeToVector(0, 0.5, -4),
        closeToVector(0, 0.5, -2),
      ],
    });
  });

  test("gives the same plane for iOS's world-space center as for Android's zero", () => {
    expect(toTrackedPlane(createAnchor({ center: [0.2, 1, -3.1] }))).toEqual(
      toTrackedPlane(createAnchor({ center: [0, 0, 0] })),
    );
  });

  test.each(['Horizontal', 'HorizontalUpward', 'HorizontalDownward'])(
    'reports alignment %s as horizontal',
    (alignment) => {
      expect(toTrackedPlane(createAnchor({ alignment })).alignment).toBe('horizontal');
    },
  );

  test('ignores an anchor that is not a plane', () => {
    expect(toTrackedPlane(createAnchor({ type: 'anchor', vertices: undefined }))).toBeNull();
  });

  test('ignores a plane that has no outline yet', () => {
    expect(toTrackedPlane(createAnchor({ vertices: [] }))).toBeNull();
  });

  test("rotates any vertex like three's Euler order ZYX", () => {
    const angleDeg = fc.integer({ min: -180, max: 180 });
    const coordinate = fc.integer({ min: -5, max: 5 });
    fc.assert(
      fc.property(
        fc.tuple(angleDeg, angleDeg, angleDeg),
        fc.tuple(coordinate, coordinate, coordinate),
        (rotation, vertex) => {
          const euler = new Euler(...rotation.map(MathUtils.degToRad), 'ZYX');
          const expected = new Vector3(...vertex).applyEuler(euler);
          const vertices = [vertex, ...SQUARE_VERTICES];

          const plane = toTrackedPlane(createAnchor({ position: [0, 0, 0], rotation, vertices }));

          expect(plane.boundary[0]).toEqual(closeToVector(...expected));
        },
      ),
    );
  });
});

test.each([
  [1, 1, 'unavailable', 'none'],
  [2, 2, 'limited', 'excessiveMotion'],
  [2, 3, 'limited', 'insufficientFeatures'],
  [1, 4, 'unavailable', 'insufficientLight'],
  [3, 1, 'normal', 'none'],
])('reports tracking state %i with reason %i as %s, %s', (state, reasonCode, quality, reason) => {
  expect(toTrackingState(state, reasonCode)).toEqual({ quality, reason });
});
