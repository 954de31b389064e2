import { studySize } from '../../services/export/studyScope';
import { dataApi, reading } from '../dataApi';

export const { useStudySizeQuery } = dataApi.injectEndpoints({
  endpoints: build => ({ studySize: build.query(reading(studySize)) }),
});
