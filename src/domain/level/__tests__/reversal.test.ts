import { createFlatReading, createUprightReading } from '@/domain/level/levelReading';
import { computeReversal, measureStillReading } from '@/domain/level/reversal';
import { computeGravity } from '@dev/simulation/accelerometer';
import { NOISE_PROFILES } from '@dev/simulation/noiseProfiles';
import { createSeededRandom } from '@dev/simulation/random';
import { recordStillSamples, runReversalTrial } from '@dev/simulation/reversalTrial';

function recordPitch(getPitchDeg: (fraction: number) => number) {
  return Array.from({ length: 150 }, (_, index) =>
    computeGravity({ support: 'flat', pitchDeg: getPitchDeg(index / 150), rollDeg: 0 }),
  );
}

describe('computeReversal', () => {
  test('splits +2.0° and +0.4° on an edge into a bias of 1.2° and a slope of 0.8°', () => {
    expect(computeReversal(createUprightReading(1, 2), createUprightReading(1, 0.4))).toMatchObject(
      {
        bias: { edgeIndex: 1, angleDeg: expect.closeTo(1.2) },
        surface: { angleDeg: expect.closeTo(0.8) },
      },
    );
  });

  test('splits each axis of a flat phone separately', () => {
    expect(computeReversal(createFlatReading(2, -1), createFlatReading(0.4, 0))).toMatchObject({
      bias: { pitchDeg: expect.closeTo(1.2), rollDeg: -0.5 },
      surface: { pitchDeg: expect.closeTo(0.8), rollDeg: -0.5 },
    });
  });

  test.each([
    ['flat, then upright', createFlatReading(2, 0), createUprightReading(0, 0.4)],
    ['on two different edges', createUprightReading(1, 2), createUprightReading(3, 0.4)],
  ])('refuses readings taken %s', (_name, first, second) => {
    expect(computeReversal(first, second)).toEqual({ error: 'pose_changed' });
  });

  test('refuses a bias that no phone has', () => {
    expect(computeReversal(createFlatReading(25, 0), createFlatReading(0, 0))).toEqual({
      error: 'mismatch',
    });
  });
});

describe('measureStillReading', () => {
  test('averages the whole recording', () => {
    const samples = recordPitch((fraction) => (fraction < 0.5 ? 1.95 : 2.05));

    expect(measureStillReading(samples)).toMatchObject({ pitchDeg: expect.closeTo(2) });
  });

  test('refuses a phone that is carried', () => {
    const attitude = { support: 'flat', pitchDeg: 0, rollDeg: 0 } as const;
    const errors = { noiseMs2: 0.8, biasDeg: { x: 0, y: 0 } };

    const samples = recordStillSamples(attitude, errors, createSeededRandom(1));

    expect(measureStillReading(samples)).toEqual({ error: 'moving' });
  });

  test('refuses a phone that slowly tilts by 0.4°', () => {
    expect(measureStillReading(recordPitch((fraction) => 0.4 * fraction))).toEqual({
      error: 'moving',
    });
  });

  test('refuses a phone that lies face down', () => {
    expect(measureStillReading(Array(150).fill({ x: 0, y: 0, z: 1 }))).toEqual({
      error: 'face_down',
    });
  });

  test('refuses a recording with too few valid samples', () => {
    const samples = [
      ...recordPitch(() => 0).slice(0, 20),
      ...Array(130).fill({ x: NaN, y: 0, z: 0 }),
    ];

    expect(measureStillReading(samples)).toEqual({ error: 'no_reading' });
  });
});

test.each(['lidar', 'typical', 'poor'] as const)(
  'finds the bias within 0.1° in every pose with %s noise',
  (profileName) => {
    const random = createSeededRandom(3);

    const errorsDeg = (['flat', 0, 1, 2, 3] as const).flatMap((support) =>
      Array.from(
        { length: 10 },
        () => runReversalTrial(support, NOISE_PROFILES[profileName], random)?.reversedDeg ?? NaN,
      ),
    );

    expect(Math.max(...errorsDeg)).toBeLessThan(0.1);
  },
);
