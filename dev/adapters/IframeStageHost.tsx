import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { StageHostProps } from '../../src/services/services';

/** The browser's twin of the phone's web view: the same page, over the same messages. */
export function IframeStageHost({ ref, onMessage }: StageHostProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({ post: message => frame.current?.contentWindow?.postMessage(message, '/') }),
    [],
  );

  useEffect(() => {
    const receive = (event: MessageEvent<unknown>): void => {
      if (event.source === frame.current?.contentWindow && typeof event.data === 'string') {
        onMessage(event.data);
      }
    };
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onMessage]);

  return (
    <iframe
      ref={frame}
      src="/stage/index.html"
      title="3D mask"
      tabIndex={-1}
      style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
    />
  );
}
