/** The network that found the landmarks. Both give the same 478 points, with different faults. */
export type LandmarkModel = 'faceMesh' | 'landmarker';

/** Degrees, with the signs of a frame's angles. */
export interface HeadPose {
  pitch: number;
  yaw: number;
  roll: number;
}

export const LANDMARK_COUNT = 478;

/** A face as it was found in one upright, unmirrored picture. */
export interface Sighting {
  /** Flat x, y, z. Pixels are (x × width, y × height, z × width); y is down and z is away. */
  landmarks: ArrayLike<number>;
  width: number;
  height: number;
  /** Face Landmarker's scores in its own order: `_neutral`, then ours up to `noseSneerRight`. */
  blendShapes?: ArrayLike<number>;
  /** A better pose than landmarks give, where the source has one. */
  headPose?: HeadPose;
}
