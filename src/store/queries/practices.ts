import { loadDiary, loadPractiser } from '../../services/practice/practiser';
import { dataApi, reading } from '../dataApi';

export const { usePractiserQuery, useDiaryQuery } = dataApi.injectEndpoints({
  endpoints: build => ({
    practiser: build.query(reading(loadPractiser)),
    diary: build.query(reading(loadDiary)),
  }),
});
