/** Error models of the simulated phone. Every value except `outlierRate` is a standard deviation. */

export type NoiseProfile = {
  depthM: number;
  outlierRate: number;
  /** Relative, drawn once per AR session. */
  scaleError: number;
  /** Metres per metre walked, on each axis, in a direction that is constant per session. */
  driftRate: number;
  tremorDeg: number;
  accelerometerMs2: number;
  accelerometerBiasDeg: number;
};

export const NOISE_PROFILES = {
  none: {
    depthM: 0,
    outlierRate: 0,
    scaleError: 0,
    driftRate: 0,
    tremorDeg: 0,
    accelerometerMs2: 0,
    accelerometerBiasDeg: 0,
  },
  lidar: {
    depthM: 0.005,
    outlierRate: 0.02,
    scaleError: 0.005,
    driftRate: 0.005,
    tremorDeg: 0.2,
    accelerometerMs2: 0.006,
    accelerometerBiasDeg: 0.3,
  },
  typical: {
    depthM: 0.01,
    outlierRate: 0.06,
    scaleError: 0.02,
    driftRate: 0.01,
    tremorDeg: 0.2,
    accelerometerMs2: 0.015,
    accelerometerBiasDeg: 1,
  },
  poor: {
    depthM: 0.03,
    outlierRate: 0.12,
    scaleError: 0.05,
    driftRate: 0.03,
    tremorDeg: 0.2,
    accelerometerMs2: 0.05,
    accelerometerBiasDeg: 2,
  },
} satisfies Record<string, NoiseProfile>;

export type NoiseProfileName = keyof typeof NOISE_PROFILES;
