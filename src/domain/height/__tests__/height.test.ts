import { getCoverage, simulateHeightTrial } from '@dev/simulation/measurementTrials';
import { NOISE_PROFILES, type NoiseProfile } from '@dev/simulation/noiseProfiles';
import { createSeededRandom } from '@dev/simulation/random';
import { createViewpointAimedAt, toCameraPose } from '@dev/simulation/viewpoint';
import { buildPlacedPoint } from '@dev/testing/placedPoints';
import { createTopPoint, findHeightAim, isAimTooSteep } from '../heightAim';

const BASE = { x: 0, y: 0, z: 0 };

function createPose(distanceM: number, [x, y, z]: number[]) {
  return toCameraPose(createViewpointAimedAt({ x: 0, y: 1.4, z: distanceM }, { x, y, z }));
}

function runTrials(profile: NoiseProfile) {
  const random = createSeededRandom(6);
  return Array.from({ length: 300 }, () => simulateHeightTrial(random, profile, 2));
}

test('an aim beside the vertical gives a top directly above the base', () => {
  expect(findHeightAim(BASE, createPose(2, [0.2, 1.75, 0]))?.top).toEqual({
    x: 0,
    y: expect.closeTo(1.75),
    z: 0,
  });
});

test.each([
  ['at the floor in front of the base', [0, 0, 0.5]],
  ['far to one side', [3, 1.5, 0]],
  ['away from the base', [0, 1.5, 5]],
])('there is no top while aiming %s', (_, target) => {
  expect(findHeightAim(BASE, createPose(2, target))).toBeNull();
});

test.each([
  [2, 2.4, false],
  [0.8, 2.4, true],
  [0.5, 1.5, true],
])('from %d m, whether a top at %d m is too steep is %s', (distanceM, heightM, isTooSteep) => {
  expect(isAimTooSteep(BASE, createPose(distanceM, [0, heightM, 0]))).toBe(isTooSteep);
});

test('a steeper aim gives a larger uncertainty', () => {
  const getUncertaintyMm = (distanceM: number) =>
    createTopPoint(buildPlacedPoint([0, 0, 0]), buildPlacedPoint([0, 2.4, 0]), {
      x: 0,
      y: 1.4,
      z: distanceM,
    })!.uncertaintyMm;
  expect(getUncertaintyMm(0.7)).toBeGreaterThan(getUncertaintyMm(3));
});

test('with typical noise and no scale error, 9 in 10 heights are within 15 mm', () => {
  const results = runTrials({ ...NOISE_PROFILES.typical, scaleError: 0 });
  const accurateResults = results.filter(({ error }) => Math.abs(error) <= 15);
  expect(accurateResults.length / results.length).toBeGreaterThanOrEqual(0.9);
});

test.each(['lidar', 'typical'] as const)('the ± holds in 85–97%% of %s trials', (name) => {
  const coverage = getCoverage(runTrials(NOISE_PROFILES[name]));
  expect(coverage).toBeGreaterThanOrEqual(0.85);
  expect(coverage).toBeLessThanOrEqual(0.97);
});
