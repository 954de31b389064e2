import type { History } from '../../domain/progress/visits';
import { loadEachAssessment } from '../../services/assessment/results';
import { listAssessments } from '../../services/database/assessments';
import type { Database } from '../../services/database/database';
import { listEvents } from '../../services/database/events';
import { listGradings } from '../../services/database/gradings';
import { dataApi, reading } from '../dataApi';

/** Reads no frames, so a subject opens at once however many visits there have been. */
async function loadHistory(db: Database, subjectId: string): Promise<History> {
  const [visits, gradings, events] = await Promise.all([
    listAssessments(db, subjectId),
    listGradings(db, subjectId),
    listEvents(db, subjectId),
  ]);
  return { visits, gradings, events };
}

export const { useHistoryQuery, useVisitResultsQuery } = dataApi.injectEndpoints({
  endpoints: build => ({
    history: build.query(reading(loadHistory)),
    visitResults: build.query(reading(loadEachAssessment)),
  }),
});
