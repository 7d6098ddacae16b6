import type { Unsubscribe } from '@/services/deviceServices';
import { createEmitter } from '@/services/emitter';

/** A value of the simulated phone that tests and the control panel can change. */
export type Control<Value> = {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
};

export function createControl<Value>(initialValue: Value): Control<Value> {
  const changes = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
      changes.emit(value);
    },
    subscribe: changes.subscribe,
  };
}
