import type { SideMapping } from '../domain/sides';
import { sideCheckStatement } from '../services/database/recordingEdits';
import { settingStatement } from '../services/database/settings';
import { deleteSubject } from '../services/database/subjects';
import type { AppThunk } from '.';
import { subjectActivated } from './slices/activeSubject';
import { preferencesChanged, preferencesSlice } from './slices/preferences';

/** Keeps a side check's whole mapping, and corrects earlier recordings, in one transaction. */
export function sidesConfirmed(sidesChecked: SideMapping): AppThunk {
  return async (dispatch, getState, { db, services }) => {
    const { preferences } = getState();
    await db.write([
      settingStatement(preferencesSlice.name, { ...preferences, sidesChecked }),
      sideCheckStatement(preferences.installId, services.tracker.profile.id, sidesChecked),
    ]);
    dispatch(preferencesChanged({ sidesChecked }));
  };
}

/** Deletes a subject with every trace: its rows, its place in the settings and exported files. */
export function subjectErased(id: string): AppThunk {
  return async (dispatch, getState, { db, services }) => {
    await services.files.clearCache();
    if (getState().activeSubject.id === id) {
      dispatch(subjectActivated(null));
    }
    await deleteSubject(db, id);
  };
}
