import { createCooperativeTask } from '@/domain/model/cooperativeTask';

export type TransferOptions = { signal?: AbortSignal; onProgress?: (fraction: number) => void };

/** Counts processed bytes and yields to the event loop. Rejects once the transfer is aborted. */
export type AdvanceProgress = (byteCount: number) => Promise<void>;

export function createByteProgress(
  totalByteCount: number,
  { signal, onProgress }: TransferOptions,
): AdvanceProgress {
  const task = createCooperativeTask({ signal });
  let processedByteCount = 0;
  let reportedPercent = 0;
  return (byteCount) => {
    processedByteCount += byteCount;
    const percent = Math.floor((100 * processedByteCount) / totalByteCount);
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress?.(Math.min(1, percent / 100));
    }
    return task.yieldIfDue();
  };
}
