import { listAssessmentResults, loadAssessmentResults } from '../../services/assessment/results';
import { dataApi, reading } from '../dataApi';

export const { useAssessmentResultsQuery, useSubjectAssessmentsQuery } = dataApi.injectEndpoints({
  endpoints: build => ({
    assessmentResults: build.query(reading(loadAssessmentResults)),
    subjectAssessments: build.query(reading(listAssessmentResults)),
  }),
});
