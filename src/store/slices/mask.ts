import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { AVATARS } from '../../config/avatars';
import { CHANNEL } from '../../domain/frame';
import type { MaskSettings } from '../../types/model/mask';

export type MaskChange = Partial<Omit<MaskSettings, 'lastEyeColour'>>;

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

export const maskSlice = createSlice({
  name: 'mask',
  initialState,
  reducers: {
    maskChanged(mask, { payload }: PayloadAction<MaskChange>) {
      Object.assign(mask, payload);
      mask.lastEyeColour = payload.eyeColour ?? mask.lastEyeColour;
      mask.eyeColour = mask.style === 'wireframe' ? null : mask.lastEyeColour;
    },
  },
});

export const { maskChanged } = maskSlice.actions;
