import { CHANNEL_KEYS } from '../../src/domain/frame';
import { LOCATION_COUNT } from '../../src/domain/locations';
import { clamp } from '../../src/domain/measures/statistics';
import { seededRandom, type FaceScript, type Pose } from './faceScript';

/**
 * Like a real take, every channel drifts and jitters, about a fifth of the values are exactly 0,
 * and the face is lost now and then.
 */
export function restlessFace(seed: number): FaceScript {
  const random = seededRandom(seed);
  const waves = CHANNEL_KEYS.map(() => [300 + 1200 * random(), 6 * random(), 0.6 * random()]);
  return tMs => {
    const pose: Pose = {};
    waves.forEach(([paceMs, phase, size], channel) => {
      const wave = size * Math.sin(tMs / paceMs + phase) + 0.01 * random();
      pose[CHANNEL_KEYS[channel]] =
        channel < LOCATION_COUNT ? clamp(wave + 0.8 * size, 0, 1) : 50 * wave;
    });
    return tMs % 20000 >= 500 && tMs % 20000 < 600 ? null : pose;
  };
}
