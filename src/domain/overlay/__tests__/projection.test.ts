import * as fc from 'fast-check';
import { createArCamera, getScreenRay, projectPoint } from '@/domain/ar/camera';
import { addScaledVector } from '@/domain/geometry/vec3';
import { toCameraPose } from '@dev/simulation/viewpoint';
import { projectScene } from '../overlayScene';

const VIEWPORT = { width: 400, height: 800 };

function createCamera(yawDeg = 0, pitchDeg = 0) {
  return createArCamera(
    toCameraPose({ position: { x: 0, y: 0, z: 0 }, yawDeg, pitchDeg }),
    600,
    VIEWPORT,
  );
}

test('projects a point right of and above the axis to the upper right', () => {
  expect(projectPoint({ x: 0.2, y: 0.4, z: -2 }, createCamera())).toEqual({ x: 260, y: 280 });
});

test('does not project a point behind the camera', () => {
  expect(projectPoint({ x: 0, y: 0, z: 1 }, createCamera())).toBeNull();
});

test('a point on a screen ray projects back to the ray’s screen position', () => {
  const screenPoint = fc.record({
    x: fc.integer({ min: 0, max: 400 }),
    y: fc.integer({ min: 0, max: 800 }),
  });
  fc.assert(
    fc.property(
      screenPoint,
      fc.integer({ min: -180, max: 180 }),
      fc.integer({ min: -85, max: 85 }),
      (point, yawDeg, pitchDeg) => {
        const camera = createCamera(yawDeg, pitchDeg);
        const { origin, direction } = getScreenRay(point, camera);
        expect(projectPoint(addScaledVector(origin, direction, 3), camera)).toEqual({
          x: expect.closeTo(point.x),
          y: expect.closeTo(point.y),
        });
      },
    ),
  );
});

test('a floor segment that passes under the camera leaves through the bottom of the screen', () => {
  const segment = {
    start: { x: 0, y: -1, z: -3 },
    end: { x: 0, y: -1, z: 3 },
    style: 'placed',
    label: null,
  };

  const { segments } = projectScene(
    { points: [], segments: [segment], polygons: [], reticle: 'hidden' },
    createCamera(),
  );

  expect(segments[0].end.y).toBeGreaterThan(VIEWPORT.height);
});
