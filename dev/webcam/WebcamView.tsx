import { useEffect, useRef, type CSSProperties, type ReactNode } from 'react';
import { useCell } from '../../src/hooks/useCell';
import type { CameraViewProps } from '../../src/services/services';
import type { Cell } from '../../src/utils/cell';

const MIRROR: CSSProperties = {
  position: 'absolute',
  width: '100%',
  // A landscape picture at full height would put the mouth behind the controls.
  top: '6%',
  height: '66%',
  maskImage: 'linear-gradient(transparent, black 12%, black 90%, transparent)',
  objectFit: 'cover',
  transform: 'scaleX(-1)',
  // The browser's own menu could save a frame, or float a sharp one in a window.
  pointerEvents: 'none',
};

interface Props extends CameraViewProps {
  shown: Cell<MediaStream | null>;
}

/** The blur is the element's own style, there before it has a stream, so no frame is ever sharp. */
export function WebcamView({ shown, blurred }: Props): ReactNode {
  const stream = useCell(shown);
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    video.current!.srcObject = stream;
  }, [stream]);
  const style = { ...MIRROR, filter: blurred ? 'blur(28px)' : 'none' };
  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      disablePictureInPicture
      style={style}
    />
  );
}
