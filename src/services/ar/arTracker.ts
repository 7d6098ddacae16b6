/** Follows one AR screen's session outside React and Redux: pose, planes and the aimed surface. */
import { findAimProblem, getIncidencePenalty, selectSurfaceHit } from '@/domain/ar/aim';
import type {
  ArFrame,
  CameraPose,
  HitSample,
  PlacedPoint,
  SurfaceHit,
  TrackedPlane,
  TrackingState,
} from '@/domain/ar/arTypes';
import { createArCamera } from '@/domain/ar/camera';
import { estimatePoint } from '@/domain/ar/estimatePoint';
import { hasPlaneShifted } from '@/domain/ar/surfaceShift';
import type { Plane } from '@/domain/geometry/plane';
import type { Vec3 } from '@/domain/geometry/vec3';
import type { ScreenPoint, ScreenSize } from '@/domain/overlay/screenOverlay';
import { createEmitter } from '@/services/emitter';
import { AimHistory } from './aimHistory';
import type { ArSessionHandle, ArSessionListener } from './arService';
import { getTrackingPhase, getTrackingProblem, type ArStatus } from './arStatus';

const HIT_TEST_INTERVAL_MS = 66;
// Every render compares each shift with each placed point.
const MAX_SURFACE_SHIFT_COUNT = 100;
const NO_TRACKING: TrackingState = { quality: 'unavailable', reason: 'none' };
// A typical phone's focal length as a fraction of the viewport height, used until it is measured.
const DEFAULT_FOCAL_RATIO = 0.78;

export class ArTracker implements ArSessionListener {
  private readonly frameChanges = createEmitter();
  private readonly statusChanges = createEmitter();
  private readonly aimHistory = new AimHistory();
  private handle: ArSessionHandle | null = null;
  private pollTimer: ReturnType<typeof setInterval> | undefined;
  private isPolling = false;
  private tracking = NO_TRACKING;
  private hasStarted = false;
  private hasFoundPlane = false;
  private focalLength: number | null = null;
  private planes: TrackedPlane[] = [];
  private frame: ArFrame | null = null;
  private status: ArStatus = {
    phase: 'starting',
    problem: null,
    originId: 0,
    hasDepthHit: false,
    surfaceShifts: [],
  };

  constructor(private viewport: ScreenSize) {}

  readonly subscribeToFrames = this.frameChanges.subscribe;
  readonly subscribeToStatus = this.statusChanges.subscribe;
  /** Null unless tracking is normal. */
  readonly getFrame = (): ArFrame | null => this.frame;
  readonly getStatus = (): ArStatus => this.status;

  /** The camera view's ref callback. Each mount starts a new coordinate system. */
  readonly setHandle = (handle: ArSessionHandle | null): void => {
    clearInterval(this.pollTimer);
    this.handle = handle;
    if (handle) this.pollTimer = setInterval(() => void this.pollAim(), HIT_TEST_INTERVAL_MS);
    else this.onOriginReset();
  };

  /** Throws when no camera view is mounted. */
  getHandle(): ArSessionHandle {
    if (!this.handle)
      throw new Error('ArTracker has no session handle: the camera view is not mounted');
    return this.handle;
  }

  setViewport(viewport: ScreenSize): void {
    this.viewport = viewport;
    this.focalLength = null;
  }

  onOriginReset(): void {
    this.hasStarted = false;
    this.hasFoundPlane = false;
    this.planes = [];
    this.updateStatus({ originId: this.status.originId + 1, surfaceShifts: [] });
    this.onTrackingChange(NO_TRACKING);
  }

  onTrackingChange(tracking: TrackingState): void {
    this.tracking = tracking;
    this.hasStarted ||= tracking.quality !== 'unavailable';
    if (tracking.quality !== 'normal') {
      this.aimHistory.clear();
      this.publishFrame(null);
    }
    this.updateStatus({ problem: getTrackingProblem(tracking) });
  }

  onCameraPose(pose: CameraPose): void {
    if (this.tracking.quality !== 'normal') return;
    const focalLength = this.focalLength ?? DEFAULT_FOCAL_RATIO * this.viewport.height;
    const aim = this.hasFoundPlane ? this.aimHistory.getAimTarget(pose, Date.now()) : null;
    this.publishFrame({
      camera: createArCamera(pose, focalLength, this.viewport),
      aim,
      planes: this.planes,
    });
    const problem = aim && findAimProblem(pose, aim);
    if (problem !== this.status.problem) this.updateStatus({ problem });
  }

  onPlaneChange(plane: TrackedPlane): void {
    const previousPlane = this.planes.find(({ id }) => id === plane.id);
    this.planes = [...this.planes.filter(({ id }) => id !== plane.id), plane];
    this.hasFoundPlane = true;
    const hasShifted = previousPlane !== undefined && hasPlaneShifted(previousPlane, plane);
    if (!hasShifted) return this.updateStatus({});
    const shifts = [...this.status.surfaceShifts, { timeMs: Date.now(), previousPlane }];
    this.updateStatus({ surfaceShifts: shifts.slice(-MAX_SURFACE_SHIFT_COUNT) });
  }

  onPlaneRemove(planeId: string): void {
    this.planes = this.planes.filter(({ id }) => id !== planeId);
  }

  /** The surface at a screen position, or null when there is none or the session does not answer. */
  async findSurfaceHit(point: ScreenPoint): Promise<SurfaceHit | null> {
    const cameraPosition = this.frame?.camera.position;
    if (!this.handle || !cameraPosition) return null;
    const hits = await this.handle.hitTest(point).catch((): SurfaceHit[] => []);
    if (hits.some(({ source }) => source === 'depth')) this.updateStatus({ hasDepthHit: true });
    return selectSurfaceHit(hits, cameraPosition);
  }

  /** The surface point that the user aimed at before pressing, or null when there is none. */
  async measureSurfacePoint(): Promise<PlacedPoint | null> {
    const pressTimeMs = Date.now();
    const pressFrame = this.frame;
    await this.recordAim(pressTimeMs);
    // Polling continues while the answer is pending, and the user is already moving to the next point.
    const samples = this.aimHistory
      .listSurfaceSamples()
      .filter(({ timeMs }) => timeMs <= pressTimeMs);
    return this.createPoint(samples, pressTimeMs, pressFrame, pressFrame?.aim?.normal ?? null);
  }

  /** Where the aim before the press meets `plane`, whatever is in front of it or behind it. */
  measurePointOnPlane(plane: Plane): PlacedPoint | null {
    const samples = this.aimHistory.listPlaneSamples(plane);
    return this.createPoint(samples, Date.now(), this.frame, plane.normal);
  }

  private createPoint(
    samples: HitSample[],
    pressTimeMs: number,
    pressFrame: ArFrame | null,
    normal: Vec3 | null,
  ): PlacedPoint | null {
    const estimate = estimatePoint(samples, pressTimeMs);
    if (!estimate || !pressFrame || this.status.phase !== 'tracking') return null;
    return {
      position: estimate.position,
      uncertaintyMm: estimate.uncertaintyMm * getIncidencePenalty(pressFrame.camera, normal),
      normal,
      isSnapped: false,
      originId: this.status.originId,
      placedAtMs: pressTimeMs,
    };
  }

  private async pollAim(): Promise<void> {
    if (this.isPolling || !this.handle || !this.frame) return;
    this.isPolling = true;
    this.focalLength ??= await this.handle.measureFocalLength(this.viewport).catch(() => null);
    await this.recordAim(Date.now());
    this.isPolling = false;
  }

  private async recordAim(timeMs: number): Promise<void> {
    const pose = this.frame?.camera;
    const { originId } = this.status;
    const hit = await this.findSurfaceHit({
      x: this.viewport.width / 2,
      y: this.viewport.height / 2,
    });
    // The answer is void when tracking stopped or restarted while it was pending.
    if (pose && this.frame && originId === this.status.originId)
      this.aimHistory.append({ timeMs, pose, hit });
  }

  private publishFrame(frame: ArFrame | null): void {
    this.frame = frame;
    this.frameChanges.emit();
  }

  private updateStatus(changes: Partial<ArStatus>): void {
    const status = {
      ...this.status,
      ...changes,
      phase: getTrackingPhase(this.tracking, this.hasStarted, this.hasFoundPlane),
    };
    const fieldNames = Object.keys(status) as (keyof ArStatus)[];
    if (fieldNames.every((name) => status[name] === this.status[name])) return;
    this.status = status;
    this.statusChanges.emit();
  }
}
