import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export type SeededRandom = {
  nextUniform(minimum?: number, maximum?: number): number;
  /** Zero mean. */
  nextGaussian(sigma?: number): number;
};

export function createSeededRandom(seed: number): SeededRandom {
  const generator = mersenne(seed);
  const nextUniform = (minimum = 0, maximum = 1): number =>
    minimum + uniformFloat64(generator) * (maximum - minimum);
  return {
    nextUniform,
    // The Box–Muller transform.
    nextGaussian: (sigma = 1) =>
      sigma * Math.sqrt(-2 * Math.log(1 - nextUniform())) * Math.cos(2 * Math.PI * nextUniform()),
  };
}

/** A stationary Gaussian process. Each call advances it by one step with the given correlation. */
export function createCorrelatedNoise(random: SeededRandom): (correlation: number) => number {
  let value = random.nextGaussian();
  return (correlation) => {
    value = correlation * value + Math.sqrt(1 - correlation ** 2) * random.nextGaussian();
    return value;
  };
}
