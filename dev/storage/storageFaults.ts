/** Makes the simulated key-value and file stores fail. Both share one sequence of operations. */
import { createControl, type Control } from '@dev/control';

type OperationKind = 'read' | 'write';

export type StorageFaults = {
  /** Rejects every operation of this kind. */
  failingKind: Control<OperationKind | 'none'>;
  /** Called before each operation, with a name such as "setItem truespan/settings". Throw to fail it. */
  interceptor: Control<((kind: OperationKind, name: string) => void) | null>;
  checkOperation(kind: OperationKind, name: string): void;
};

export function createStorageFaults(): StorageFaults {
  const failingKind = createControl<OperationKind | 'none'>('none');
  const interceptor: StorageFaults['interceptor'] =
    createControl<ReturnType<StorageFaults['interceptor']['get']>>(null);
  return {
    failingKind,
    interceptor,
    checkOperation(kind, name) {
      interceptor.get()?.(kind, name);
      if (failingKind.get() === kind) throw new Error(`Simulated ${kind} failure in ${name}`);
    },
  };
}
