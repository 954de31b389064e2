import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { AVATARS } from '../../config/avatars';
import { avatarOf } from '../../config/mask';
import { CHANNEL } from '../../domain/frame';
import { REGIONS, type Region } from '../../domain/locations';
import type { MaskSettings } from '../../types/model/mask';

type MaskChange = Partial<Omit<MaskSettings, 'lastEyeColour'>>;

const [avatar] = AVATARS;

const initialState: MaskSettings = {
  style: 'avatar',
  avatarId: avatar.id,
  skinTint: avatar.skinColour,
  eyeColour: avatar.eyeColour,
  lastEyeColour: avatar.eyeColour,
  backgroundId: 'dawn',
  highlightedRegions: [],
  mirrorMode: 'off',
  previewLocationIndex: CHANNEL.mouthSmileLeft,
};

function change(mask: MaskSettings, changes: MaskChange): void {
  Object.assign(mask, changes);
  mask.lastEyeColour = changes.eyeColour ?? mask.lastEyeColour;
  mask.eyeColour = mask.style === 'wireframe' ? null : mask.lastEyeColour;
}

export const maskSlice = createSlice({
  name: 'mask',
  initialState,
  reducers: {
    maskChanged: (mask, { payload }: PayloadAction<MaskChange>) => change(mask, payload),
    /** A new avatar brings its own colours, except where the user has chosen others. */
    avatarChosen(mask, { payload: avatarId }: PayloadAction<string>) {
      const [last, next] = [mask.avatarId, avatarId].map(avatarOf);
      change(mask, {
        avatarId,
        ...(mask.skinTint === last.skinColour && { skinTint: next.skinColour }),
        ...(mask.lastEyeColour === last.eyeColour && { eyeColour: next.eyeColour }),
      });
    },
    highlightToggled(mask, { payload }: PayloadAction<Region>) {
      mask.highlightedRegions = REGIONS.filter(
        region => mask.highlightedRegions.includes(region) !== (region === payload),
      );
    },
  },
});

export const { maskChanged, avatarChosen, highlightToggled } = maskSlice.actions;
