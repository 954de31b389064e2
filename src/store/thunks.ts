import type { SideMapping } from '../domain/sides';
import { sideCheckStatements } from '../services/database/recordingEdits';
import { listRecordings } from '../services/database/recordings';
import { settingStatement } from '../services/database/settings';
import { deleteSubject } from '../services/database/subjects';
import { toast } from '../utils/toast';
import type { AppThunk } from '.';
import { subjectActivated } from './slices/activeSubject';
import { preferencesChanged, preferencesSlice } from './slices/preferences';

/** Keeps a side check's whole mapping, and corrects earlier recordings, in one transaction. */
export function sidesConfirmed(sidesChecked: SideMapping): AppThunk {
  return async (dispatch, getState, { db, services }) => {
    const { preferences } = getState();
    await db.write([
      settingStatement(preferencesSlice.name, { ...preferences, sidesChecked }),
      ...sideCheckStatements(preferences.installId, services.tracker.profile.id, sidesChecked),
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

/** A recording saved as the app left the screen is announced on the return, or at the next launch. */
export function userReturned(): AppThunk {
  return async (dispatch, getState, { db }) => {
    const [latest] = await listRecordings(db, { limit: 1 });
    const { installId, toldOfCutShortAt } = getState().preferences;
    if (
      latest?.status === 'backgrounded' &&
      latest.installId === installId &&
      latest.startedAt > toldOfCutShortAt
    ) {
      toast.warning(
        'A recording was cut short when Mimetry left the screen. It has been recovered, and is in Recordings.',
      );
      dispatch(preferencesChanged({ toldOfCutShortAt: latest.startedAt }));
    }
  };
}
