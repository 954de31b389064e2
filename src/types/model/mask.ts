import type { Region } from '../../domain/locations';

export type MaskStyle = 'avatar' | 'solid' | 'wireframe';
export type MirrorMode = 'off' | 'leftToBoth' | 'rightToBoth' | 'hideLeft' | 'hideRight';

/** A mirror has the subject's left on the screen's left; a viewer facing them sees it on the right. */
export type Facing = 'mirror' | 'viewer';

export interface MaskSettings {
  style: MaskStyle;
  avatarId: string;
  skinTint: string;
  /** Null while the style is wireframe. */
  eyeColour: string | null;
  /** What `eyeColour` returns to when the style stops being wireframe. */
  lastEyeColour: string;
  backgroundId: string;
  highlightedRegions: Region[];
  mirrorMode: MirrorMode;
  previewLocationIndex: number;
}
