/** Runs long loops in short slices, so that the JavaScript thread stays responsive. */

const SLICE_DURATION_MS = 12;
const DEFAULT_CHUNK_SIZE = 1000;

export type CooperativeTask = {
  /**
   * Calls `processChunk` for consecutive index ranges up to `itemCount`. Rejects once the task's
   * signal is aborted.
   */
  runChunks(
    itemCount: number,
    processChunk: (startIndex: number, endIndex: number) => void,
    chunkSize?: number,
  ): Promise<void>;
  /** Yields to the event loop when the current slice has ended. */
  yieldIfDue(): Promise<void>;
  /** The part of this task that reports progress from `startFraction` to `endFraction`. */
  getStage(startFraction: number, endFraction: number): CooperativeTask;
};

type TaskOptions = { signal?: AbortSignal; onProgress?: (fraction: number) => void };

export function createCooperativeTask({ signal, onProgress }: TaskOptions = {}): CooperativeTask {
  let sliceStartMs = Date.now();
  let progress = 0;

  async function yieldIfDue(): Promise<void> {
    if (Math.abs(Date.now() - sliceStartMs) >= SLICE_DURATION_MS) {
      onProgress?.(progress);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
    if (signal?.aborted) throw new Error(`The task was aborted at progress ${progress}`);
  }

  function createStage(offset: number, span: number): CooperativeTask {
    return {
      yieldIfDue,
      getStage: (startFraction, endFraction) =>
        createStage(offset + span * startFraction, span * (endFraction - startFraction)),
      async runChunks(itemCount, processChunk, chunkSize = DEFAULT_CHUNK_SIZE) {
        for (let startIndex = 0; startIndex < itemCount; startIndex += chunkSize) {
          const endIndex = Math.min(itemCount, startIndex + chunkSize);
          processChunk(startIndex, endIndex);
          progress = Math.max(progress, offset + (span * endIndex) / itemCount);
          await yieldIfDue();
        }
      },
    };
  }

  return createStage(0, 1);
}
