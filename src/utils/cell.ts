import { createSignal, type Unsubscribe } from './signal';

/** A watched value that cannot live in Redux, as it holds functions or belongs to a service. */
export interface Cell<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: () => void): Unsubscribe;
}

export function createCell<Value>(initial: Value): Cell<Value> {
  const changed = createSignal();
  let current = initial;
  return {
    get: () => current,
    set(value) {
      if (value !== current) {
        current = value;
        changed.emit();
      }
    },
    subscribe: changed.subscribe,
  };
}
