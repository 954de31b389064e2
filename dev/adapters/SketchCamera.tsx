import { useEffect, useRef, type ComponentType } from 'react';
import { CHANNEL, TRACKED, type Frame } from '../../src/domain/frame';
import { PAIR, SIDES } from '../../src/domain/locations';
import type { CameraViewProps } from '../../src/services/services';
import type { FaceTracker } from '../../src/services/tracking/faceTracker';

/** As a mirror shows it: the subject's left is at negative x. */
function sketch(frame: Frame): string {
  const [left, right] = SIDES.map(side => {
    const sign = side === 'left' ? -1 : 1;
    const smile = frame[PAIR.mouthSmile[side]];
    const lid = 18 * (1 - frame[PAIR.eyeBlink[side]]);
    const browY = -58 - 20 * frame[PAIR.browOuterUp[side]];
    return {
      corner: `${sign * (34 + 16 * smile)} ${70 - 24 * smile}`,
      eye: `M${sign * 44 - 22} -26q22 ${-lid} 44 0q-22 ${lid} -44 0M${sign * 44 - 24} ${browY}q24 -12 48 0`,
    };
  });
  const lips = `M${left.corner}Q0 78 ${right.corner}Q0 ${82 + 70 * frame[CHANNEL.jawOpen]} ${left.corner}`;
  return `M0 -140a108 140 0 1 0 .1 0M-12 28q12 10 24 0${left.eye}${right.eye}${lips}`;
}

/** A scripted face has no camera, so its camera view is a line drawing of it. */
export function sketchCamera(tracker: FaceTracker): ComponentType<CameraViewProps> {
  return function SketchCamera({ blurred }) {
    const path = useRef<SVGPathElement>(null);
    useEffect(
      () =>
        tracker.onFrame(frame =>
          path.current?.setAttribute('d', frame[TRACKED] ? sketch(frame) : ''),
        ),
      [],
    );
    return (
      <svg
        role="img"
        aria-label={blurred ? 'Blurred camera view' : 'Camera view'}
        viewBox="-195 -370 390 844"
        style={{ position: 'absolute', width: '100%', height: '100%', background: '#39414f' }}
      >
        <path
          ref={path}
          fill="none"
          stroke="#e8d5c4"
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
          filter={blurred ? 'blur(12px)' : undefined}
        />
      </svg>
    );
  };
}
