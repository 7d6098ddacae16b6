/** Finds the flat vertical surfaces of a scan with a Hough transform. */
import { getFloorDotProduct } from '@/domain/geometry/floorVector';
import { getRightAngleDeviationRad, toRadians } from '@/domain/geometry/scalar';
import type { CooperativeTask } from '@/domain/model/cooperativeTask';
import { fitLine, getLineDistance, getNormalAngle, type FloorLine } from './floorLine';
import { getTotalArea, type Surfel } from './surfels';

export type DetectedLine = FloorLine & { areaM2: number };

const ANGLE_BIN_COUNT = 180;
const ANGLE_STEP_RAD = Math.PI / ANGLE_BIN_COUNT;
// A surfel votes for the directions this many bins either side of its own noisy normal.
const ANGLE_SPREAD = 10;
const OFFSET_STEP_M = 0.03;
const MIN_PEAK_AREA_M2 = 0.05;
const MIN_LINE_AREA_M2 = 0.1;
const INLIER_DISTANCE_M = 0.06;
// Takes the surfels that mix both walls of a corner, and leaves those of a narrow wall beside it.
const MIN_INLIER_COSINE = 0.6;
const MAX_ATTEMPTS_PER_LINE = 2;
const SURFELS_PER_CHUNK = 200;
const BINS_PER_CHUNK = 50_000;
const HEADING_TOLERANCE_RAD = toRadians(2);

const BIN_NORMALS = Array.from({ length: ANGLE_BIN_COUNT }, (_, bin) => ({
  x: Math.cos(bin * ANGLE_STEP_RAD),
  z: Math.sin(bin * ANGLE_STEP_RAD),
}));

class HoughAccumulator {
  private readonly offsetBinCount: number;
  private readonly votes: Float32Array;

  /** `radiusM` bounds the distance of every surfel from the origin. */
  constructor(private readonly radiusM: number) {
    this.offsetBinCount = Math.ceil((2 * radiusM) / OFFSET_STEP_M) + 2;
    this.votes = new Float32Array(ANGLE_BIN_COUNT * this.offsetBinCount);
  }

  /** A `sign` of −1 withdraws the votes. */
  addVotes(surfels: Surfel[], sign: 1 | -1, task: CooperativeTask): Promise<void> {
    const { votes, offsetBinCount, radiusM } = this;
    const addSurfel = (surfel: Surfel): void => {
      const centerBin = Math.round(getNormalAngle(surfel) / ANGLE_STEP_RAD) + 2 * ANGLE_BIN_COUNT;
      const weight = sign * surfel.areaM2;
      for (let bin = centerBin - ANGLE_SPREAD; bin <= centerBin + ANGLE_SPREAD; bin++) {
        const angleBin = bin % ANGLE_BIN_COUNT;
        const { x, z } = BIN_NORMALS[angleBin];
        const position = (surfel.x * x + surfel.z * z + radiusM) / OFFSET_STEP_M;
        const fraction = position % 1;
        const index = angleBin * offsetBinCount + position - fraction;
        votes[Math.round(index)] += weight * (1 - fraction);
        votes[Math.round(index) + 1] += weight * fraction;
      }
    };
    return task.runChunks(
      surfels.length,
      (startIndex, endIndex) => surfels.slice(startIndex, endIndex).forEach(addSurfel),
      SURFELS_PER_CHUNK,
    );
  }

  /** Clears the strongest bin and returns its line, or null when it is too weak. */
  async takePeak(task: CooperativeTask): Promise<FloorLine | null> {
    const { votes, offsetBinCount } = this;
    let peakIndex = 0;
    await task.runChunks(
      votes.length,
      (startIndex, endIndex) => {
        for (let index = startIndex; index < endIndex; index++)
          if (votes[index] > votes[peakIndex]) peakIndex = index;
      },
      BINS_PER_CHUNK,
    );
    if (votes[peakIndex] < MIN_PEAK_AREA_M2) return null;
    votes[peakIndex] = 0;
    return {
      normal: BIN_NORMALS[Math.floor(peakIndex / offsetBinCount)],
      offsetM: (peakIndex % offsetBinCount) * OFFSET_STEP_M - this.radiusM,
    };
  }
}

/** Returns up to `maxLineCount` lines, strongest first. */
export async function detectLines(
  verticalSurfels: Surfel[],
  maxLineCount: number,
  task: CooperativeTask,
): Promise<DetectedLine[]> {
  const radiusM = verticalSurfels.reduce((max, { x, z }) => Math.max(max, Math.hypot(x, z)), 0);
  const accumulator = new HoughAccumulator(radiusM + OFFSET_STEP_M);
  await accumulator.addVotes(verticalSurfels, 1, task.getStage(0, 0.5));

  const searchTask = task.getStage(0.5, 0.5);
  const lines: DetectedLine[] = [];
  let remainingSurfels = verticalSurfels;
  for (let attempt = 0; attempt < MAX_ATTEMPTS_PER_LINE * maxLineCount; attempt++) {
    const peak = lines.length < maxLineCount && (await accumulator.takePeak(searchTask));
    if (!peak) break;
    const line = fitLine(remainingSurfels, peak);
    await searchTask.yieldIfDue();
    const isInlier = (surfel: Surfel): boolean =>
      Math.abs(getLineDistance(surfel, line)) <= INLIER_DISTANCE_M &&
      Math.abs(getFloorDotProduct(surfel.normal, line.normal)) >= MIN_INLIER_COSINE;
    const inliers = remainingSurfels.filter(isInlier);
    remainingSurfels = remainingSurfels.filter((surfel) => !isInlier(surfel));
    await accumulator.addVotes(inliers, -1, searchTask);
    const areaM2 = getTotalArea(inliers);
    if (areaM2 >= MIN_LINE_AREA_M2) lines.push({ ...line, areaM2 });
  }
  return lines;
}

/** The signed angle from `headingRad`, or its nearest quarter turn, to the normal of `line`. */
export function getHeadingDeviation(line: FloorLine, headingRad: number): number {
  return getRightAngleDeviationRad(getNormalAngle(line) - headingRad);
}

/** The angle of the pair of axes that most of the surface follows; 0 without lines. */
export function findDominantHeading(lines: DetectedLine[]): number {
  let best = { headingRad: 0, areaM2: 0 };
  for (const candidateRad of lines.map(getNormalAngle)) {
    let areaM2 = 0;
    let weightedDeviation = 0;
    let weightSum = 0;
    for (const line of lines) {
      const deviationRad = getHeadingDeviation(line, candidateRad);
      if (Math.abs(deviationRad) > HEADING_TOLERANCE_RAD) continue;
      // The variance of a wall's direction falls with the cube of its length.
      const weight = line.areaM2 ** 3;
      areaM2 += line.areaM2;
      weightedDeviation += weight * deviationRad;
      weightSum += weight;
    }
    if (areaM2 > best.areaM2)
      best = { headingRad: candidateRad + weightedDeviation / weightSum, areaM2 };
  }
  return best.headingRad;
}
