/**
 * Follows one scan outside React. It keeps a recent copy of the mesh, which gives the coverage
 * and which survives when the AR session restarts and drops its own.
 */
import { getMean } from '@/domain/geometry/scalar';
import type { Vec3 } from '@/domain/geometry/vec3';
import { createCooperativeTask, type CooperativeTask } from '@/domain/model/cooperativeTask';
import { getTriangleCount, type TriangleMesh } from '@/domain/model/triangleMesh';
import { measureCoverage, type ScanCoverage, type ScanHint } from '@/domain/scan/scanCoverage';
import { createScanMap, type ScanMap } from '@/domain/scan/scanMap';
import type { ArTracker } from '@/services/ar/arTracker';
import { createEmitter } from '@/services/emitter';
import type { CaptureResult, MeshSource } from './meshSource';

const SAMPLE_INTERVAL_MS = 150;
const MIN_CHECKPOINT_INTERVAL_MS = 1000;
// A larger mesh takes longer to copy, so it is copied less often: every 3 s at 300,000 triangles.
const CHECKPOINT_MS_PER_TRIANGLE = 0.01;

export type ScanSurvey = {
  map: ScanMap;
  coverage: ScanCoverage;
  hint: ScanHint;
  cameraPosition: Vec3;
};

export type RecorderState = {
  /** Null until something has been observed. */
  survey: ScanSurvey | null;
  /** The session has a new origin, so nothing more can be added to this scan. */
  isInterrupted: boolean;
  /** The mesh has outgrown the largest snapshot that can be read. */
  isFull: boolean;
};

async function repeatUntilAborted(
  signal: AbortSignal,
  getIntervalMs: () => number,
  action: () => Promise<void>,
): Promise<void> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, getIntervalMs()));
    if (signal.aborted) return;
    await action().catch((error: unknown) => {
      if (!signal.aborted) throw error;
    });
  }
}

export class ScanRecorder {
  private readonly changes = createEmitter();
  private readonly cameraHeights: number[] = [];
  private source: MeshSource;
  private originId: number;
  private checkpoint: TriangleMesh | null = null;
  private state: RecorderState = { survey: null, isInterrupted: false, isFull: false };

  constructor(
    private readonly tracker: Pick<ArTracker, 'getFrame' | 'getStatus' | 'subscribeToStatus'>,
    private readonly createSource: () => MeshSource,
  ) {
    this.source = createSource();
    this.originId = tracker.getStatus().originId;
  }

  readonly subscribe = this.changes.subscribe;
  readonly getState = (): RecorderState => this.state;

  /** Records until the returned function is called. A later call continues the same scan. */
  startRecording(): () => void {
    const controller = new AbortController();
    const { signal } = controller;
    const getCheckpointIntervalMs = (): number =>
      Math.max(
        MIN_CHECKPOINT_INTERVAL_MS,
        this.checkpoint ? getTriangleCount(this.checkpoint) * CHECKPOINT_MS_PER_TRIANGLE : 0,
      );
    void repeatUntilAborted(
      signal,
      () => SAMPLE_INTERVAL_MS,
      () => this.sampleView(),
    );
    void repeatUntilAborted(signal, getCheckpointIntervalMs, () => this.updateCheckpoint(signal));
    const unsubscribe = this.tracker.subscribeToStatus(() => this.checkOrigin());
    this.checkOrigin();
    return () => {
      controller.abort();
      unsubscribe();
    };
  }

  /** Forgets what was scanned, and continues in the session's current coordinates. */
  restartScan(): void {
    this.source = this.createSource();
    this.originId = this.tracker.getStatus().originId;
    this.checkpoint = null;
    this.cameraHeights.length = 0;
    this.updateState({ survey: null, isInterrupted: false, isFull: false });
  }

  /** The latest copy that was read without an error. */
  getCheckpoint(): CaptureResult {
    return this.checkpoint ? { mesh: this.checkpoint } : { error: 'empty' };
  }

  /** The current mesh, or the last one from before the session restarted. */
  async captureMesh(task: CooperativeTask): Promise<CaptureResult> {
    const result = this.hasSameOrigin() ? await this.source.captureMesh(task) : null;
    return result && this.hasSameOrigin() ? result : this.getCheckpoint();
  }

  private hasSameOrigin(): boolean {
    return this.tracker.getStatus().originId === this.originId;
  }

  private checkOrigin(): void {
    if (this.hasSameOrigin() || this.state.isInterrupted) return;
    if (this.state.survey) this.updateState({ isInterrupted: true });
    else this.restartScan();
  }

  private async sampleView(): Promise<void> {
    if (this.hasSameOrigin()) await this.source.sampleView();
  }

  private async updateCheckpoint(signal: AbortSignal): Promise<void> {
    const camera = this.tracker.getFrame()?.camera;
    if (!camera || !this.hasSameOrigin() || this.state.isFull) return;
    const { source } = this;
    const isCurrent = (): boolean => source === this.source && this.hasSameOrigin();
    const task = createCooperativeTask({ signal });
    const result = await source.captureMesh(task);
    if (!isCurrent()) return;
    if ('error' in result) {
      if (result.error === 'oversized') this.updateState({ isFull: true });
      return;
    }

    this.checkpoint = result.mesh;
    this.cameraHeights.push(camera.position.y);
    const viewpoint = {
      pose: camera,
      cameraHeightY: getMean(this.cameraHeights),
    };
    const map = await createScanMap(result.mesh, viewpoint, task);
    const pose = this.tracker.getFrame()?.camera ?? camera;
    const guidance = await measureCoverage(map, pose, task);
    if (isCurrent())
      this.updateState({ survey: { ...guidance, map, cameraPosition: pose.position } });
  }

  private updateState(changes: Partial<RecorderState>): void {
    this.state = { ...this.state, ...changes };
    this.changes.emit();
  }
}
