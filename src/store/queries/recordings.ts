import { getRecording, listRecordings, listTaskLabels } from '../../services/database/recordings';
import type { RecordingFilter } from '../../services/database/recordings';
import { dataApi, reading } from '../dataApi';

export const { useRecordingQuery, useRecordingsQuery, useTaskLabelsQuery } =
  dataApi.injectEndpoints({
    endpoints: build => ({
      recording: build.query(reading(getRecording)),
      recordings: build.query(reading((db, filter: RecordingFilter) => listRecordings(db, filter))),
      taskLabels: build.query(reading((db, _: void) => listTaskLabels(db))),
    }),
  });
