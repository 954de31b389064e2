import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const activeSubjectSlice = createSlice({
  name: 'activeSubject',
  initialState: { id: null as string | null },
  reducers: {
    subjectActivated: (_, { payload }: PayloadAction<string | null>) => ({ id: payload }),
  },
});

export const { subjectActivated } = activeSubjectSlice.actions;
