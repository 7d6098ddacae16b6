/** The guided scan that 3D room and 3D scanner share. */
import { useEffect, useState, useSyncExternalStore } from 'react';
import type { ScanMode } from '@/config/routes';
import { LOW_COVERAGE } from '@/domain/scan/scanCoverage';
import { useArSession, type ArSession } from '@/hooks/ar/useArSession';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';
import { createDepthMeshSource } from '@/services/scan/depthMeshSource';
import { createLidarMeshSource } from '@/services/scan/lidarMeshSource';
import { ScanRecorder, type RecorderState } from '@/services/scan/scanRecorder';
import { useScanProcessing, type ProcessingStatus } from './useScanProcessing';

export type ScanState = RecorderState & {
  session: ArSession;
  processing: ProcessingStatus;
  /** The action that waits for the user's confirmation. */
  pendingAction: 'finish' | 'restart' | null;
  hasUnsavedWork: boolean;
  /** Asks first when the coverage is low. */
  requestFinish: () => void;
  finishScan: () => void;
  /** Uses the last copy of the mesh that could be read. */
  finishFromCheckpoint: () => void;
  resumeScan: () => void;
  requestRestart: () => void;
  restartScan: () => void;
};

export function useScan(mode: ScanMode): ScanState {
  const navigation = useRootNavigation();
  const { fileStore } = useServices();
  const session = useArSession();
  const { tracker, hasLidar } = session;
  const [recorder] = useState(
    () =>
      new ScanRecorder(tracker, () =>
        hasLidar ? createLidarMeshSource(tracker, fileStore) : createDepthMeshSource(tracker),
      ),
  );
  const state = useSyncExternalStore(recorder.subscribe, recorder.getState);
  const { status, startProcessing, cancelProcessing } = useScanProcessing(mode);
  const [pendingAction, setPendingAction] = useState<ScanState['pendingAction']>(null);
  const isRecording = status.kind === 'idle';
  const draftId = status.kind === 'done' ? status.draftId : null;

  useEffect(() => (isRecording ? recorder.startRecording() : undefined), [recorder, isRecording]);

  useEffect(() => {
    if (draftId) navigation.replace('ModelViewer', { draftId });
  }, [navigation, draftId]);

  function finishFromCheckpoint(): void {
    startProcessing(async () => recorder.getCheckpoint());
  }

  function finishScan(): void {
    setPendingAction(null);
    if (state.isFull && state.survey) finishFromCheckpoint();
    else startProcessing((task) => recorder.captureMesh(task));
  }

  function requestFinish(): void {
    const canContinue = !state.isInterrupted && !state.isFull;
    if (canContinue && (state.survey?.coverage.total ?? 0) < LOW_COVERAGE)
      setPendingAction('finish');
    else finishScan();
  }

  function resumeScan(): void {
    setPendingAction(null);
    cancelProcessing();
  }

  return {
    ...state,
    session,
    processing: status,
    pendingAction,
    hasUnsavedWork: state.survey !== null && draftId === null,
    requestFinish,
    finishScan,
    finishFromCheckpoint,
    resumeScan,
    requestRestart: () => setPendingAction('restart'),
    restartScan() {
      resumeScan();
      recorder.restartScan();
    },
  };
}
