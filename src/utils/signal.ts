export type Unsubscribe = () => void;

export interface Signal<Args extends unknown[]> {
  subscribe(listener: (...args: Args) => void): Unsubscribe;
  emit(...args: Args): void;
}

export function createSignal<Args extends unknown[] = []>(): Signal<Args> {
  const listeners = new Set<(...args: Args) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (...args) => listeners.forEach(listener => listener(...args)),
  };
}
