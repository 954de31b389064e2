import { getSubject, listSubjects } from '../../services/database/subjects';
import { dataApi, reading } from '../dataApi';

export const { useSubjectQuery, useSubjectsQuery } = dataApi.injectEndpoints({
  endpoints: build => ({
    subject: build.query(reading(getSubject)),
    subjects: build.query(reading((db, _: void) => listSubjects(db))),
  }),
});
