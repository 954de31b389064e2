import { UNSWAPPED } from '../domain/sides';
import { clearUnfinishedRestore } from '../services/backup/restoreFrames';
import { openDatabase, type Database } from '../services/database/database';
import { recoverRecordings } from '../services/database/recordingEdits';
import type { Services } from '../services/services';
import { createLiveFace, type LiveFace } from '../services/tracking/liveFace';
import { toast } from '../utils/toast';
import { openStore, type AppStore } from '.';
import { checkedSides } from './slices/preferences';

export interface Launched {
  db: Database;
  store: AppStore;
  liveFace: LiveFace;
}

export async function launch(services: Services): Promise<Launched> {
  const { tracker, files } = services;
  // First, as on a full disk it may free the room that the database needs.
  await files.clearCache().catch(toast.error);
  const db = await openDatabase(await services.openSql());
  await clearUnfinishedRestore(db).catch(toast.error);
  const store = await openStore({ db, services });
  if ((await recoverRecordings(db)) > 0) {
    toast.warning(
      'A recording was cut short when Mimetry closed. It has been recovered, and is in Recordings.',
    );
  }
  const liveFace = createLiveFace(
    tracker,
    () => checkedSides(store.getState().preferences, tracker) ?? UNSWAPPED,
  );
  return { db, store, liveFace };
}
