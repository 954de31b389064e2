export type Unsubscribe = () => void;

export interface Signal<Args extends unknown[]> {
  subscribe(listener: (...args: Args) => void): Unsubscribe;
  emit(...args: Args): void;
}

/** A listener added during an `emit` first hears the next one. */
export function createSignal<Args extends unknown[] = []>(): Signal<Args> {
  let listeners: { hear: ((...args: Args) => void) | null }[] = [];
  return {
    subscribe(hear) {
      const listener: (typeof listeners)[number] = { hear };
      listeners = [...listeners, listener];
      return () => {
        listener.hear = null;
        listeners = listeners.filter(other => other !== listener);
      };
    },
    emit: (...args) => listeners.forEach(({ hear }) => hear?.(...args)),
  };
}
