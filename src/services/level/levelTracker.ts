/** Holds the level's samples outside React and Redux, and decides when its digits change. */
import type { Vec3 } from '@/domain/geometry/vec3';
import { NO_LEVEL_CALIBRATION, type LevelCalibration } from '@/domain/level/levelCalibration';
import {
  computeLevelReading,
  hasSamePose,
  isValidGravity,
  SMOOTHING_SAMPLE_COUNT,
  ZERO_OFFSETS,
  type LevelOffsets,
  type LevelReading,
} from '@/domain/level/levelReading';
import { createEmitter } from '@/services/emitter';

// Digits change ten times a second while the phone moves and 2.5 times at rest. At the sample rate
// they would be unreadable, and noise around 0.55° would make the green screen flash.
const MOVING_INTERVAL_SAMPLES = 6;
const RESTING_INTERVAL_SAMPLES = 24;
const MOVEMENT_THRESHOLD_DEG = 0.25;

function hasMoved(previous: LevelReading, current: LevelReading): boolean {
  const changeDeg =
    previous.pose === 'flat' && current.pose === 'flat'
      ? Math.hypot(current.pitchDeg - previous.pitchDeg, current.rollDeg - previous.rollDeg)
      : Math.abs(current.angleDeg - previous.angleDeg);
  return changeDeg > MOVEMENT_THRESHOLD_DEG || !hasSamePose(previous, current);
}

export class LevelTracker {
  private samples: Vec3[] = [];
  private calibration = NO_LEVEL_CALIBRATION;
  private pose: LevelReading['pose'] | undefined;
  private displayedReading: LevelReading | null = null;
  private samplesSinceDisplay = 0;
  private isLocked = false;
  private readonly liveReadings = createEmitter<LevelReading>();
  private readonly displayedReadings = createEmitter<LevelReading>();

  /** Once per sample, for animation. */
  readonly subscribeToLiveReadings = this.liveReadings.subscribe;
  /** For text, colour and haptics. */
  readonly subscribeToDisplayedReadings = this.displayedReadings.subscribe;

  getDisplayedReading(): LevelReading | null {
    return this.displayedReading;
  }

  /** The current reading without the offsets, also while the display is locked. */
  measureRawReading(): LevelReading | null {
    return this.measureReading(ZERO_OFFSETS);
  }

  addSample(gravity: Vec3): void {
    if (!isValidGravity(gravity)) return;
    this.samples.push(gravity);
    if (this.samples.length > SMOOTHING_SAMPLE_COUNT) this.samples.shift();
    this.samplesSinceDisplay++;
    this.publishReading({ isImmediate: this.samples.length === 1 });
  }

  /** Call when the sensor stops, so that old samples are not averaged with new ones. */
  clearSamples(): void {
    this.samples = [];
    this.pose = undefined;
  }

  setCalibration(calibration: LevelCalibration): void {
    this.calibration = calibration;
    this.publishReading({ isImmediate: true });
  }

  setLocked(isLocked: boolean): void {
    this.isLocked = isLocked;
    if (isLocked && this.displayedReading) this.liveReadings.emit(this.displayedReading);
    else this.publishReading({ isImmediate: true });
  }

  private measureReading(offsets: LevelOffsets): LevelReading | null {
    const options = { bias: this.calibration.bias, previousPose: this.pose };
    const result = computeLevelReading(this.samples, offsets, options);
    return 'error' in result ? null : result;
  }

  private isDisplayDue(reading: LevelReading): boolean {
    if (!this.displayedReading || this.samplesSinceDisplay >= RESTING_INTERVAL_SAMPLES) return true;
    return (
      this.samplesSinceDisplay >= MOVING_INTERVAL_SAMPLES &&
      hasMoved(this.displayedReading, reading)
    );
  }

  private publishReading({ isImmediate }: { isImmediate: boolean }): void {
    const reading = this.measureReading(this.calibration.offsets);
    if (!reading) return;
    this.pose = reading.pose;
    if (this.isLocked) return;
    this.liveReadings.emit(reading);
    if (!isImmediate && !this.isDisplayDue(reading)) return;
    this.displayedReading = reading;
    this.samplesSinceDisplay = 0;
    this.displayedReadings.emit(reading);
  }
}
