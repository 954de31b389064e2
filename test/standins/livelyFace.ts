import { ANGLE_KEYS } from '../../src/domain/frame';
import { LOCATIONS } from '../../src/domain/locations';
import { hold, seededRandom, type FaceScript, type Pose } from './faceScript';

/** Every channel rests, drifts, jitters and moves to its own rhythm, with a weaker right side. */
export function livelyFace(seed = 1): FaceScript {
  const random = seededRandom(seed);
  const rhythms = LOCATIONS.map(() => ({
    periodMs: 3000 + 6000 * random(),
    size: 0.3 + 0.5 * random(),
  }));
  return tMs => {
    const pose: Pose = {};
    for (const { key, index, side, pair } of LOCATIONS) {
      const { periodMs, size } = rhythms[side === 'right' ? index - 1 : index];
      const movement =
        pair === 'eyeBlink' ? hold(tMs % periodMs, 500, 620, 100) : hold(tMs % periodMs, 500, 1800);
      const rest = 0.05 + 0.03 * Math.sin(tMs / 20000 + index) + 0.01 * random();
      pose[key] = rest + movement * size * (side === 'right' ? 0.6 : 1);
    }
    ANGLE_KEYS.forEach((key, order) => {
      pose[key] = 15 * Math.sin(tMs / (900 + 400 * (order % 2))) + random();
    });
    return pose;
  };
}
