import type { History } from '../../domain/progress/visits';
import { loadAssessmentResults } from '../../services/assessment/results';
import { listAssessments } from '../../services/database/assessments';
import type { Database } from '../../services/database/database';
import { listEvents } from '../../services/database/events';
import { listGradings } from '../../services/database/gradings';
import type { AssessmentResults } from '../../types/model/assessment';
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

async function loadResults(db: Database, ids: string[]): Promise<AssessmentResults[]> {
  const all: (AssessmentResults | null)[] = [];
  // One at a time, so that the screen answers touches in between.
  for (const id of ids) {
    all.push(await loadAssessmentResults(db, id));
  }
  return all.filter(results => results !== null);
}

export const { useHistoryQuery, useVisitResultsQuery } = dataApi.injectEndpoints({
  endpoints: build => ({
    history: build.query(reading(loadHistory)),
    visitResults: build.query(reading(loadResults)),
  }),
});
