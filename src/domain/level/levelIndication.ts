/** How a reading is shown: the side to lower, the bubble's position and the horizon's rotation. */
import type { LevelReading } from './levelReading';

// A flat phone's high point is a corner when its smaller angle is at least this share of the larger.
const CORNER_RATIO = Math.tan(Math.PI / 8);
// The bubble is halfway to the rim at this tilt, so that small tilts take most of its travel.
const HALF_TRAVEL_DEG = 3;

/** Screen coordinates, with y down. A bubble offset is a fraction of the bubble's travel. */
type BubbleOffset = { x: number; y: number };

export type LevelIndication = {
  /** Clockwise, from the screen's horizontal axis. */
  horizonRotationDeg: number;
  /** In a round vial. */
  bubbleOffset: BubbleOffset;
  /** In two tubular vials, one along each axis. */
  tubeOffset: BubbleOffset;
};

export const CENTERED_INDICATION: LevelIndication = {
  horizonRotationDeg: 0,
  bubbleOffset: { x: 0, y: 0 },
  tubeOffset: { x: 0, y: 0 },
};

/** Between −1 and 1. */
export function getTravelFraction(angleDeg: number): number {
  return angleDeg / (Math.abs(angleDeg) + HALF_TRAVEL_DEG);
}

export function computeIndication(reading: LevelReading): LevelIndication {
  if (reading.pose === 'upright')
    return {
      ...CENTERED_INDICATION,
      horizonRotationDeg: reading.edgeIndex * 90 + reading.angleDeg,
    };
  const { pitchDeg, rollDeg } = reading;
  const divisorDeg = Math.hypot(pitchDeg, rollDeg) + HALF_TRAVEL_DEG;
  return {
    horizonRotationDeg: 0,
    bubbleOffset: { x: rollDeg / divisorDeg, y: -pitchDeg / divisorDeg },
    tubeOffset: { x: getTravelFraction(rollDeg), y: getTravelFraction(-pitchDeg) },
  };
}

function describeHighPoint(reading: LevelReading): string {
  if (reading.pose === 'upright') return reading.angleDeg > 0 ? 'right side' : 'left side';
  const { pitchDeg, rollDeg } = reading;
  const end = pitchDeg > 0 ? 'top' : 'bottom';
  const side = rollDeg > 0 ? 'right' : 'left';
  if (Math.abs(rollDeg) < Math.abs(pitchDeg) * CORNER_RATIO) return `${end} edge`;
  if (Math.abs(pitchDeg) < Math.abs(rollDeg) * CORNER_RATIO) return `${side} side`;
  return `${end} ${side} corner`;
}

export function describeAdjustment(reading: LevelReading): string {
  return reading.isLevel ? 'It’s level' : `Lower the ${describeHighPoint(reading)}`;
}

/** What the long side of the phone is compared with. */
export function describeReference(reading: LevelReading): string {
  if (reading.pose === 'flat') return 'Lying flat';
  return reading.edgeIndex % 2 === 0 ? 'From vertical' : 'From horizontal';
}
