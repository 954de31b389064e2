import { linesByTracker, type TrendSeries } from '../../src/domain/charts/trend';
import { movementCharts } from '../../src/domain/progress/movementCharts';
import { datesOf, eventMarks, gradingSeries } from '../../src/domain/progress/trends';
import { gradingsAt } from '../../src/domain/progress/visits';
import { listAssessmentResults } from '../../src/services/assessment/results';
import { listEvents } from '../../src/services/database/events';
import { listGradings } from '../../src/services/database/gradings';
import { SCRIPTED } from '../standins/faceScript';
import { memoryDatabase } from '../standins/memoryDatabase';
import { SAMPLE_CASES, type SampleCase } from '../standins/sampleCases';
import { addSampleCase } from '../standins/sampleClinic';

async function historyOf(sample: SampleCase) {
  const db = await memoryDatabase();
  const { id } = await addSampleCase(db, sample);
  return {
    visits: await listAssessmentResults(db, id),
    gradings: await listGradings(db, id),
    events: await listEvents(db, id),
  };
}

const valuesOf = ({ points }: TrendSeries) => points.map(({ value }) => value);
const about = (...values: number[]) => values.map(value => expect.closeTo(value, 1.5));

test('a recovering right side rises, while the left stays level', async () => {
  const { visits, gradings } = await historyOf(SAMPLE_CASES.flaccid);
  const [excursion, ratio] = movementCharts(visits, 'smile', 'right');
  expect(excursion.series.map(({ side }) => side)).toEqual(['left', 'right']);
  expect(excursion.series.map(valuesOf)).toEqual([
    about(0.75, 0.75, 0.75, 0.75),
    about(0.075, 0.225, 0.36, 0.51),
  ]);
  expect(ratio.title).toBe('Right as % of left');
  expect(ratio.series.map(valuesOf)).toEqual([about(0.1, 0.3, 0.48, 0.68)]);
  expect(movementCharts(visits, 'eyeClosure', 'right')[0].title).toBe('Level reached');
  expect(movementCharts(visits, 'pucker', 'right')[1].series.map(valuesOf)).toEqual([
    about(0.24, 0.174, 0.12, 0.066),
  ]);
  expect(gradingSeries(gradings, 'composite').map(valuesOf)).toEqual([[16, 37, 57, 77]]);
  expect(gradingSeries(gradings, 'restingTotal').map(valuesOf)).toEqual([[20, 15, 10, 5]]);
});

test('an injection is marked on the chart, and an onset long before it is not', async () => {
  const { visits, gradings, events } = await historyOf(SAMPLE_CASES.synkinetic);
  expect(visits.map(({ expressions }) => expressions.smile.synkinesis)).toEqual(
    about(0.38, 0.1, 0.26),
  );
  expect(eventMarks(events, datesOf(gradingSeries(gradings, 'composite')))).toEqual([
    { at: events[1].happenedAt, label: 'Injection' },
  ]);
});

test('each graded side has its own line, and each visit its own gradings', async () => {
  const { visits, gradings } = await historyOf(SAMPLE_CASES.bilateral);
  expect(gradingSeries(gradings, 'composite').map(line => [line.side, ...valuesOf(line)])).toEqual([
    ['left', 25, 76],
    ['right', 20, 59],
  ]);
  const unlinked = gradings.map(grading => ({ ...grading, assessmentId: null }));
  for (const all of [gradings, unlinked]) {
    expect(visits.map(visit => gradingsAt(visit, all).map(({ composite }) => composite))).toEqual([
      [20, 25],
      [],
      [59, 76],
    ]);
  }
});

test('trackers are not joined, and a withheld ratio is explained rather than drawn', async () => {
  const tracker = { ...SCRIPTED, id: 'coupled', coupled: ['browOuterUp' as const] };
  const { visits } = await historyOf({
    ...SAMPLE_CASES.control,
    visits: [{ daysAgo: 9 }, { daysAgo: 1, tracker }],
  });
  const [excursion, ratio] = movementCharts(visits, 'forehead', 'unknown');
  expect(linesByTracker(excursion.series[0].points)).toHaveLength(2);
  expect(ratio.series.map(valuesOf)).toEqual([about(1)]);
  expect(ratio.omitted).toBe(
    'No figure for 1 of 2 visits: this tracker cannot tell the sides apart.',
  );
});
