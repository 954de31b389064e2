import { invalidate, useFrame } from '@react-three/fiber';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { Color, type PerspectiveCamera } from 'three';
import { avatarOf, backgroundOf } from '../config/mask';
import type { StageLook } from '../types/stage';
import { readPanorama } from './assets';
import { frameHead, framePanorama } from './framing';
import { Head } from './Head';
import { pose, reportDrawn } from './pose';
import { loadRig } from './rig';
import { useAsset } from './useAsset';

/** A frame callback with a priority runs last, and does the drawing itself. */
const DRAW = 1;

export function Stage({ look }: { look: StageLook }): ReactNode {
  const background = backgroundOf(look.backgroundId);
  const plain = useMemo(() => new Color(background.colour), [background]);
  const panorama = useAsset(readPanorama, background.id);
  const rig = useAsset(loadRig, avatarOf(look.avatarId).id);

  useLayoutEffect(() => invalidate());

  useFrame(({ gl, scene, camera, size }) => {
    // The last picture stays up while a new avatar or background loads.
    if (!rig || panorama === undefined) {
      return;
    }
    frameHead(camera as PerspectiveCamera, size, look.insets, pose.orbit);
    if (panorama) {
      framePanorama(panorama, size, pose.orbit);
    }
    scene.background = panorama ?? plain;
    gl.render(scene, camera);
    reportDrawn();
  }, DRAW);

  return rig && <Head rig={rig} look={look} />;
}
