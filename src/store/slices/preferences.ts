import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { UNSWAPPED, type SideMapping } from '../../domain/sides';
import type { FaceTracker } from '../../services/tracking/faceTracker';

interface Preferences {
  /** Made with the database, and never restored from a backup. */
  installId: string;
  welcomed: boolean;
  sidesChecked: SideMapping | null;
  sideCheckOffered: boolean;
  voiceMuted: boolean;
  lastBackupAt: number | null;
  /** When the last recording that was cut short, and that the user has been told of, started. */
  toldOfCutShortAt: number;
}

const initialState: Preferences = {
  installId: '',
  welcomed: false,
  sidesChecked: null,
  sideCheckOffered: false,
  voiceMuted: false,
  lastBackupAt: null,
  toldOfCutShortAt: 0,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => {
      Object.assign(state, payload);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

/** The mapping known to be right for this tracker, or null while its sides are unchecked. */
export function checkedSides(preferences: Preferences, tracker: FaceTracker): SideMapping | null {
  return tracker.needsSideCheck ? preferences.sidesChecked : UNSWAPPED;
}
