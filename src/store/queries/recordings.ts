import {
  countChangedSince,
  getRecording,
  listRecordings,
  listTaskLabels,
  type RecordingFilter,
} from '../../services/database/recordings';
import { dataApi, reading } from '../dataApi';

export const { useRecordingQuery, useRecordingsQuery, useTaskLabelsQuery, useChangedSinceQuery } =
  dataApi.injectEndpoints({
    endpoints: build => ({
      recording: build.query(reading(getRecording)),
      recordings: build.query(reading((db, filter: RecordingFilter) => listRecordings(db, filter))),
      changedSince: build.query(reading(countChangedSince)),
      taskLabels: build.query(reading((db, _: void) => listTaskLabels(db))),
    }),
  });
