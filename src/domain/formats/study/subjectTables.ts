import { EVENT_KINDS } from '../../../types/model/event';
import { AFFECTED_SIDES } from '../../../types/model/subject';
import { EXPRESSIONS } from '../../expressions';
import { SIDES } from '../../locations';
import { RESTING_ITEMS, SECTION_KEYS } from '../../sunnybrook/form';
import { itemScores } from '../../sunnybrook/scores';
import { integer, moment, personal, text, type Column } from '../write/columns';
import { SUBJECT_COLUMNS, studyTable, type StudyItems } from './table';

export const SUBJECTS = studyTable(
  {
    name: 'subjects',
    description: 'A row for each subject.',
    from: 'subject',
    primaryKey: ['subjectId'],
  },
  item => [item],
)(
  ...SUBJECT_COLUMNS,
  text('affectedSide', 'The subject’s own side', row => row.subject.affectedSide, AFFECTED_SIDES),
  personal(text('conditionNote', 'Free text', row => row.subject.conditionNote)),
);

const GRADING_COLUMNS: Column<StudyItems['grading']>[] = [
  text('gradingId', 'The grading’s id', row => row.grading.id),
  ...SUBJECT_COLUMNS,
  ...moment<StudyItems['grading']>('gradedAt', 'When it was graded', row => row.grading.gradedAt),
];

export const GRADINGS = studyTable(
  {
    name: 'gradings',
    description: 'A row for each Sunnybrook grading, with its weighted totals.',
    from: 'grading',
    primaryKey: ['gradingId'],
  },
  item => [{ ...item, ...item.grading }],
)(
  ...GRADING_COLUMNS,
  text('gradedSide', 'The subject’s own side', row => row.gradedSide, SIDES),
  integer('restingTotal', 'points', 'Resting symmetry × 5, from 0 to 20', row => row.restingTotal),
  integer(
    'voluntaryTotal',
    'points',
    'Voluntary movement × 4, from 20 to 100',
    row => row.voluntaryTotal,
  ),
  integer('synkinesisTotal', 'points', 'Synkinesis, from 0 to 15', row => row.synkinesisTotal),
  integer('composite', 'points', 'Voluntary − resting − synkinesis', row => row.composite),
  text('recordingId', 'The recording that was graded', row => row.recordingId),
  text('assessmentId', 'The guided assessment that was graded', row => row.assessmentId),
  personal(text('rater', 'Who graded it', row => row.rater)),
  personal(text('note', 'Free text', row => row.note)),
);

export const GRADING_ITEMS = studyTable(
  {
    name: 'grading_items',
    description: 'A row for each of the 13 items of each Sunnybrook grading.',
    from: 'grading',
    primaryKey: ['gradingId', 'section', 'item'],
  },
  ({ subject, grading }) =>
    SECTION_KEYS.flatMap(section =>
      itemScores(grading, section).map((score, at) => {
        const resting = section === 'resting' ? RESTING_ITEMS[at] : null;
        const option = resting && grading.restingScores[resting];
        return { subject, grading, section, item: resting ?? EXPRESSIONS[at], option, score };
      }),
    ),
)(
  ...GRADING_COLUMNS,
  text('section', 'The form’s section', row => row.section, SECTION_KEYS),
  text('item', 'The part at rest, or the expression', row => row.item, [
    ...RESTING_ITEMS,
    ...EXPRESSIONS,
  ]),
  text('option', 'At rest, the option chosen, since several score alike', row => row.option),
  integer('score', 'points', 'Before weighting', row => row.score),
);

export const EVENTS = studyTable(
  {
    name: 'events',
    description: 'A row for each event in a subject’s history.',
    from: 'event',
    primaryKey: ['eventId'],
  },
  item => [item],
)(
  text('eventId', 'The event’s id', row => row.event.id),
  ...SUBJECT_COLUMNS,
  ...moment<StudyItems['event']>('happenedAt', 'When it happened', row => row.event.happenedAt),
  text('kind', 'What happened', row => row.event.kind, EVENT_KINDS),
  personal(text('note', 'Free text', row => row.event.note)),
);
