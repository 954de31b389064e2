import type { ArkitEvent, LandmarkEvent, Spec } from '../../specs/NativeFaceTracker';
import { createSignal } from '../../src/utils/signal';

function emitter<Value>() {
  const { subscribe, emit } = createSignal<[Value]>();
  return {
    emit,
    on: (listener: (value: Value) => void) => ({ remove: subscribe(listener) }) as any,
  };
}

/** The native module as its spec describes it, with a way to raise each of its events. */
export function nativeFaceTracker({ allowed = true } = {}) {
  const arkit = emitter<ArkitEvent>();
  const landmarks = emitter<LandmarkEvent>();
  const interruption = emitter<string>();
  const state = { running: false, permission: 'undetermined' };
  const native: Spec = {
    isSupported: async () => true,
    permission: async () => state.permission,
    async requestPermission() {
      state.permission = allowed ? 'granted' : 'denied';
      return allowed;
    },
    async start() {
      state.running = true;
    },
    async stop() {
      state.running = false;
    },
    onArkitFrame: arkit.on,
    onLandmarks: landmarks.on,
    onInterruption: interruption.on,
  };
  return {
    native,
    state,
    sendArkit: arkit.emit,
    sendLandmarks: landmarks.emit,
    interrupt: interruption.emit,
  };
}
