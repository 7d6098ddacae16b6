/** What the guided scan says to the user. */
import type { ScanHint } from '@/domain/scan/scanCoverage';
import type { ScanState } from '@/hooks/scan/useScan';
import type { ScanError } from '@/hooks/scan/useScanProcessing';

const HINT_MESSAGES: Record<ScanHint, string> = {
  left: 'Turn left to scan more wall',
  right: 'Turn right to scan more wall',
  ahead: 'Sweep the wall ahead up and down',
  walk: 'Walk ahead and look round the corner',
  floor: 'Tilt down and sweep the floor',
  ceiling: 'Tilt up and sweep the ceiling',
  complete: 'All covered. Tap Finish',
};

type ErrorMessage = {
  title: string;
  message: string;
  /** The fault is in the latest snapshot, so an earlier copy of the mesh may still work. */
  isSnapshotFault?: boolean;
};

export const SCAN_ERROR_MESSAGES: Record<ScanError, ErrorMessage> = {
  empty: {
    title: 'The scan is empty',
    message: 'Move slowly, within 5 m (16 ft) of the walls and furniture.',
    isSnapshotFault: true,
  },
  truncated: {
    title: 'The scan was cut short',
    message: 'Only part of it could be read. Check that your phone has free storage.',
    isSnapshotFault: true,
  },
  corrupt: {
    title: 'The scan is damaged',
    message: 'The camera gave data that cannot be read. Scan a little more, then finish again.',
    isSnapshotFault: true,
  },
  unavailable: {
    title: 'Could not read the scan',
    message: 'The camera did not answer. Wait a moment, then finish again.',
    isSnapshotFault: true,
  },
  oversized: {
    title: 'The scan is too large',
    message: 'It holds more than one model can. Scan one room at a time.',
    isSnapshotFault: true,
  },
  missing_floor: {
    title: 'The floor is missing',
    message: 'Tilt down and sweep the open floor, then finish again.',
  },
  missing_ceiling: {
    title: 'The ceiling is missing',
    message: 'Tilt up and sweep the ceiling, then finish again.',
  },
  missing_wall: {
    title: 'A wall is missing',
    message: 'Look for gaps in the sketch, and scan those walls right up to the ceiling.',
  },
  too_many_corners: {
    title: 'Too many corners',
    message: 'A plan holds up to 50. Scan one room at a time, with its doors closed.',
  },
  write_failed: {
    title: 'Could not save',
    message: 'Your scan is still here. Free some storage, then finish again.',
  },
};

export function getScanInstruction({ survey, processing }: ScanState): string {
  if (processing.kind === 'running') return 'You can lower your phone';
  return survey ? HINT_MESSAGES[survey.hint] : 'Turn slowly on the spot';
}

export function getScanWarning({ isInterrupted, isFull, processing }: ScanState): string | null {
  if (processing.kind === 'running') return null;
  if (isInterrupted) return 'The camera restarted. Finish with what you have, or start again';
  return isFull ? 'This scan is as large as it can be. Tap Finish' : null;
}
