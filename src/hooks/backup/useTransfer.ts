/** The state of a backup or restore, from its start until its sheet is closed. */
import { useRef, useState } from 'react';
import { BackupError, type BackupProblem } from '@/services/backup/backupFormat';
import type { TransferOptions } from '@/services/backup/byteProgress';

export type TransferProblem = BackupProblem | 'storage';

type TransferStatus<Result> =
  | { kind: 'running'; fraction: number }
  | { kind: 'finished'; result: Result }
  | { kind: 'failed'; problem: TransferProblem };

type Transfer<Result> = {
  /** Null while the sheet is closed. */
  status: TransferStatus<Result> | null;
  runTransfer: (task: (options: TransferOptions) => Promise<Result>) => Promise<void>;
  /** Aborts the task if it is still running. */
  closeTransfer: () => void;
};

export function useTransfer<Result>(): Transfer<Result> {
  const [status, setStatus] = useState<TransferStatus<Result> | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  async function runTransfer(task: (options: TransferOptions) => Promise<Result>): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const changeStatus = (nextStatus: TransferStatus<Result>): void => {
      if (!signal.aborted) setStatus(nextStatus);
    };
    const onProgress = (fraction: number): void => changeStatus({ kind: 'running', fraction });

    onProgress(0);
    try {
      changeStatus({ kind: 'finished', result: await task({ signal, onProgress }) });
    } catch (error) {
      const problem = error instanceof BackupError ? error.problem : 'storage';
      changeStatus({ kind: 'failed', problem });
    }
  }

  function closeTransfer(): void {
    controllerRef.current?.abort();
    setStatus(null);
  }

  return { status, runTransfer, closeTransfer };
}
