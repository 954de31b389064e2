import type { Region, Side } from '../domain/locations';
import type { Orbit } from '../domain/orbit';
import type { Facing, MaskSettings } from './model/mask';

/** Points at the top and bottom of the picture that controls cover. */
export interface StageInsets {
  top: number;
  bottom: number;
}

/** Everything about the picture that does not change from frame to frame. */
export interface StageLook extends Pick<
  MaskSettings,
  'style' | 'avatarId' | 'skinTint' | 'eyeColour' | 'backgroundId'
> {
  highlightedRegions: readonly Region[];
  hiddenSide: Side | null;
  facing: Facing;
  headStill: boolean;
  /** Each location's resting value, which the heat map measures movement from; null is off. */
  heatFrom: readonly number[] | null;
  insets: StageInsets;
}

export interface PoseMessage {
  type: 'pose';
  /** A frame's channels, in thousandths. */
  channels: number[];
  orbit: Orbit;
}

export type ToStage = { type: 'look'; look: StageLook } | PoseMessage;

export type FromStage =
  /** The page has loaded and knows nothing yet. */
  | { type: 'ready' }
  /** The picture now shows the latest of the poses, of which so many came since it last said so. */
  | { type: 'drawn'; poseCount: number }
  /** The GL context has gone, and only a new page is sure to get another. */
  | { type: 'lost' }
  /** There is no WebGL 2, or a file could not be read. */
  | { type: 'failed' };
