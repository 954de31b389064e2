import {
  countChangedSince,
  listRecordings,
  listTaskLabels,
  type RecordingFilter,
} from '../../services/database/recordings';
import { dataApi, reading } from '../dataApi';

export const { useRecordingsQuery, useTaskLabelsQuery, useChangedSinceQuery } =
  dataApi.injectEndpoints({
    endpoints: build => ({
      recordings: build.query(reading((db, filter: RecordingFilter) => listRecordings(db, filter))),
      changedSince: build.query(reading(countChangedSince)),
      taskLabels: build.query(reading((db, _: void) => listTaskLabels(db))),
    }),
  });
