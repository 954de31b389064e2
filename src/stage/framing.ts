import { MathUtils, Vector3, type PerspectiveCamera, type Texture } from 'three';
import type { Orbit } from '../domain/orbit';
import type { StageInsets } from '../types/stage';

interface Size {
  width: number;
  height: number;
}

/** The room that a head needs, with its hair, an open jaw and the side labels. */
const HEAD_METRES: Size = { width: 0.245, height: 0.285 };
/** What the camera turns about: inside the head, level with the bridge of the nose. */
const PIVOT = new Vector3(0, -0.008, -0.04);
/** A portrait's distance, from which a nose is not enlarged. */
const DISTANCE_METRES = 0.85;
/** A close view centres this much lower, between the eyes and the mouth. */
const CLOSE_UP_DROP_METRES = 0.02;
/** Tall controls stand on a dark fade, whose deepest part the chin also stays above. */
const FADE_POINTS = 20;
/** Very large text can leave no picture clear; the face then stands behind the controls. */
const MIN_CLEAR_SHARE = 0.2;
/** The background is seen through a wider lens than the face, or it would be one smear. */
const PANORAMA_DEGREES = 70;

const target = new Vector3();

/** Fits the head into the part of the picture that the controls leave clear. */
export function frameHead(
  camera: PerspectiveCamera,
  { width, height }: Size,
  { top, bottom }: StageInsets,
  { yawDegrees, pitchDegrees, zoom }: Orbit,
): void {
  const faded = Math.min(FADE_POINTS, bottom / 8);
  const clear = Math.max(height - top - bottom - faded, height * MIN_CLEAR_SHARE);
  const pointsPerMetre = zoom * Math.min(width / HEAD_METRES.width, clear / HEAD_METRES.height);
  camera.fov = 2 * MathUtils.radToDeg(Math.atan(height / 2 / pointsPerMetre / DISTANCE_METRES));
  camera.setViewOffset(width, height, 0, (height - clear) / 2 - top, width, height);

  target.copy(PIVOT).y -= CLOSE_UP_DROP_METRES * MathUtils.smoothstep(zoom, 1, 2);
  const [polar, azimuth] = [90 - pitchDegrees, yawDegrees].map(MathUtils.degToRad);
  camera.position.setFromSphericalCoords(DISTANCE_METRES, polar, azimuth).add(target);
  camera.lookAt(target);
}

/** Shows the part of a panorama that lies behind the head. */
export function framePanorama(panorama: Texture, { width, height }: Size, orbit: Orbit): void {
  const degreesPerPoint = PANORAMA_DEGREES / Math.max(width, height);
  const { x, y } = panorama.repeat.set(
    (width * degreesPerPoint) / 360,
    (height * degreesPerPoint) / 180,
  );
  panorama.offset.set(
    0.25 - orbit.yawDegrees / 360 - x / 2,
    0.5 - orbit.pitchDegrees / 180 - y / 2,
  );
}
