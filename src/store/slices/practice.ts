import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState = {
  /** The advice on safety has been shown. */
  advised: false,
  /** Practice has its own mirroring, apart from the mask's mirror mode. */
  mirrored: true,
  numbersHidden: false,
};

export const practiceSlice = createSlice({
  name: 'practice',
  initialState,
  reducers: {
    practiceChanged: (state, { payload }: PayloadAction<Partial<typeof initialState>>) => {
      Object.assign(state, payload);
    },
  },
});

export const { practiceChanged } = practiceSlice.actions;
