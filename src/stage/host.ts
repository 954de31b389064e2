import type { FromStage, ToStage } from '../types/stage';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

/** Speaks to whatever shows this page: a web view, or the window around a frame. */
export function tellHost(message: FromStage): void {
  (window.ReactNativeWebView ?? window.parent).postMessage(JSON.stringify(message));
}

export function listenToHost(listener: (message: ToStage) => void): void {
  // Android's web view sends to the document and its event does not bubble, so it is captured.
  window.addEventListener('message', event => listener(JSON.parse(event.data)), { capture: true });
}
