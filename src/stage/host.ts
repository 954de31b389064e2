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
  const receive = ({ source, data }: MessageEvent): void => {
    // A web view's messages have no source. Browser extensions also post to every window.
    if ((source ?? window.parent) === window.parent && typeof data === 'string') {
      listener(JSON.parse(data));
    }
  };
  // Android's web view sends to the document and its event does not bubble, so it is captured.
  window.addEventListener('message', receive, { capture: true });
}

export function reportFailure(cause: unknown): undefined {
  console.error(cause);
  tellHost({ type: 'failed' });
}
