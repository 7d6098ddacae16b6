/** The physical size of a layout point along the display's long axis. */
import { MM_PER_INCH } from '@/domain/units/units';
import { getApplePixelDensity } from './applePixelDensity';

/** The long side of an ISO/IEC 7810 ID-1 card, such as a bank card. */
export const CARD_LENGTH_MM = 85.6;

const ANDROID_NOMINAL_POINTS_PER_INCH = 160;
const MIN_DENSITY_RATIO = 0.6;
const MAX_DENSITY_RATIO = 1.6;
const MAX_AXIS_DIFFERENCE = 0.05;

type AndroidDensity = { platform: 'android'; xDpi: number; yDpi: number; densityDpi: number };
type DisplayReport = { pixelsPerPoint: number; longAxisPixelCount: number } & (
  { platform: 'ios'; modelId: string | null } | AndroidDensity
);

export type RulerScale = {
  mmPerPoint: number;
  screenLengthPoints: number;
  /** `reported` comes from the model or the firmware; `assumed` is a typical value. */
  source: 'calibrated' | 'reported' | 'assumed';
};

// Some firmware reports a dpi of 0.403 or 4.031.
function isPlausibleDensity({ xDpi, yDpi, densityDpi }: AndroidDensity): boolean {
  const densityRatio = yDpi / densityDpi;
  return (
    densityRatio >= MIN_DENSITY_RATIO &&
    densityRatio <= MAX_DENSITY_RATIO &&
    Math.abs(xDpi / yDpi - 1) <= MAX_AXIS_DIFFERENCE
  );
}

function estimatePixelDensity(display: DisplayReport): { ppi: number; isKnown: boolean } {
  if (display.platform === 'ios') return getApplePixelDensity(display.modelId);
  return isPlausibleDensity(display)
    ? { ppi: display.yDpi, isKnown: true }
    : { ppi: ANDROID_NOMINAL_POINTS_PER_INCH * display.pixelsPerPoint, isKnown: false };
}

export function computeRulerScale(
  display: DisplayReport,
  calibratedScreenLengthMm: number | null,
): RulerScale {
  const screenLengthPoints = display.longAxisPixelCount / display.pixelsPerPoint;
  if (calibratedScreenLengthMm !== null) {
    const mmPerPoint = calibratedScreenLengthMm / screenLengthPoints;
    return { mmPerPoint, screenLengthPoints, source: 'calibrated' };
  }
  const { ppi, isKnown } = estimatePixelDensity(display);
  const mmPerPoint = (MM_PER_INCH * display.pixelsPerPoint) / ppi;
  return { mmPerPoint, screenLengthPoints, source: isKnown ? 'reported' : 'assumed' };
}

/** The physical length of a display on which a card spans `cardLengthPoints`. */
export function computeScreenLengthMm(scale: RulerScale, cardLengthPoints: number): number {
  return (CARD_LENGTH_MM * scale.screenLengthPoints) / cardLengthPoints;
}
