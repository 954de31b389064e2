import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ViewMode } from '../../types/model/recording';

export const viewSlice = createSlice({
  name: 'view',
  // The mask, so that nobody meets their own picture without asking for it.
  initialState: { mode: 'mask' as ViewMode },
  reducers: {
    viewModeChosen: (_, { payload }: PayloadAction<ViewMode>) => ({ mode: payload }),
  },
});

export const { viewModeChosen } = viewSlice.actions;
