/** Turns a finished scan into a draft, with progress and cancellation. */
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import type { ScanMode } from '@/config/routes';
import { createCooperativeTask, type CooperativeTask } from '@/domain/model/cooperativeTask';
import type { RoomModelError } from '@/domain/scan/extractRoomModel';
import { processScan } from '@/domain/scan/processScan';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';
import type { CaptureError, CaptureResult } from '@/services/scan/meshSource';
import { discardDraft, storeModelDraft } from '@/store/drafts/draftThunks';

const CAPTURE_FRACTION = 0.05;
// Coarse steps keep renders from slowing the work that they report.
const PROGRESS_STEP_COUNT = 25;

export type ScanError = CaptureError | RoomModelError | 'write_failed';

export type ProcessingStatus =
  | { kind: 'idle' }
  | { kind: 'running'; fraction: number }
  | { kind: 'failed'; error: ScanError }
  | { kind: 'done'; draftId: string };

type CaptureMesh = (task: CooperativeTask) => Promise<CaptureResult>;

export type ScanProcessing = {
  status: ProcessingStatus;
  /** Does nothing while an earlier call is running. */
  startProcessing: (captureMesh: CaptureMesh) => void;
  /** Stops the work or dismisses its error. The scan itself is kept. */
  cancelProcessing: () => void;
};

export function useScanProcessing(mode: ScanMode): ScanProcessing {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const [status, setStatus] = useState<ProcessingStatus>({ kind: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function buildDraft(
    captureMesh: CaptureMesh,
    signal: AbortSignal,
  ): Promise<ProcessingStatus> {
    let reportedStep = 0;
    function reportProgress(fraction: number): void {
      const step = Math.floor(fraction * PROGRESS_STEP_COUNT);
      if (step === reportedStep || signal.aborted) return;
      reportedStep = step;
      setStatus({ kind: 'running', fraction: step / PROGRESS_STEP_COUNT });
    }

    const task = createCooperativeTask({ signal, onProgress: reportProgress });
    const capture = await captureMesh(task.getStage(0, CAPTURE_FRACTION));
    if ('error' in capture) return { kind: 'failed', error: capture.error };
    const result = await processScan(mode, capture.mesh, task.getStage(CAPTURE_FRACTION, 1));
    if ('error' in result) return { kind: 'failed', error: result.error };

    const draftId = randomUUID();
    try {
      await dispatch(storeModelDraft(draftId, result.values, result.modelBytes));
    } catch {
      return { kind: 'failed', error: 'write_failed' };
    }
    if (signal.aborted) void dispatch(discardDraft(draftId));
    return { kind: 'done', draftId };
  }

  async function runProcessing(captureMesh: CaptureMesh): Promise<void> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setStatus({ kind: 'running', fraction: 0 });
    const outcome = await buildDraft(captureMesh, controller.signal).catch(
      (): ProcessingStatus => ({ kind: 'failed', error: 'unavailable' }),
    );
    if (controller.signal.aborted) return;
    if (outcome.kind === 'failed') controllerRef.current = null;
    haptics.play(outcome.kind === 'done' ? 'success' : 'warning');
    setStatus(outcome);
  }

  return {
    status,
    startProcessing(captureMesh) {
      if (!controllerRef.current) void runProcessing(captureMesh);
    },
    cancelProcessing() {
      controllerRef.current?.abort();
      controllerRef.current = null;
      setStatus({ kind: 'idle' });
    },
  };
}
