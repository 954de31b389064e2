import type { Figure } from '../../assessment/results';
import { EXPRESSIONS } from '../../expressions';
import { SIDES, type BySide } from '../../locations';
import {
  SCALE,
  decimal,
  flag,
  integer,
  moment,
  reasonIn,
  text,
  type Column,
} from '../write/columns';
import { SUBJECT_COLUMNS, studyTable, type StudyItems } from './table';

type Item = StudyItems['assessment'];

const SPEED = `${SCALE}, a second`;

const VISIT_COLUMNS: Column<Item>[] = [
  text('assessmentId', 'The assessment’s id', row => row.assessment.id),
  ...SUBJECT_COLUMNS,
  ...moment<Item>('startedAt', 'When the assessment began', row => row.assessment.startedAt),
  text(
    'tracker',
    'Figures are comparable only within one tracker',
    row => row.assessment.tracker?.id,
  ),
];

const EXCURSION_COLUMNS: Column<{ excursion: BySide<Figure> }>[] = [
  decimal('excursionLeft', SCALE, 'The left side’s hold less its rest', row => row.excursion.left),
  decimal(
    'excursionRight',
    SCALE,
    'The right side’s hold less its rest',
    row => row.excursion.right,
  ),
];

export const ASSESSMENTS = studyTable(
  {
    name: 'assessments',
    description:
      'A row for each expression of each guided assessment. Figures are medians of the repetitions.',
    from: 'assessment',
    primaryKey: ['assessmentId', 'expression'],
  },
  item => EXPRESSIONS.map(expression => ({ ...item, ...item.assessment.expressions[expression] })),
)(
  ...VISIT_COLUMNS,
  text('expression', 'The standard expression', row => row.expression, EXPRESSIONS),
  text(
    'recordingId',
    'The recording of this step',
    row => row.assessment.recordings[row.expression]?.id,
  ),
  integer('repetitions', 'count', 'Repetitions that could be measured', row => row.repetitions),
  ...EXCURSION_COLUMNS,
  decimal('reachedLeft', SCALE, 'The level that the left side held', row => row.reached.left),
  decimal('reachedRight', SCALE, 'The level that the right side held', row => row.reached.right),
  decimal('ratio', 'ratio', 'The excursion of ratioSide ÷ the other’s', row => row.ratio),
  text(
    'ratioSide',
    'The side that is divided by the other',
    row => (reasonIn(row.ratio) ? null : row.ratioSide),
    SIDES,
  ),
  text('ratioOf', 'Why that side', row => row.ratioOf, ['affected', 'weaker']),
  text('ratioReason', 'Why the ratio is empty', row => reasonIn(row.ratio)),
  flag('coupled', 'The tracker cannot tell these sides apart', row => row.ratio === 'coupled'),
  decimal('peakSpeedLeft', SPEED, 'The left side’s fastest rise', row => row.peakSpeedPerS.left),
  decimal('peakSpeedRight', SPEED, 'The right side’s fastest rise', row => row.peakSpeedPerS.right),
  decimal(
    'leftLagMs',
    'ms',
    'Onset lag, positive when the left side starts later',
    row => row.leftLagMs,
  ),
  decimal('puckerSize', SCALE, 'The pucker’s hold less its rest', row => row.size),
  decimal('puckerSpeed', SPEED, 'The pucker’s fastest rise', row => row.sizeSpeedPerS),
  decimal(
    'puckerLeftPull',
    '−1 to 1',
    'Its pull, positive to the subject’s left',
    row => row.leftPull,
  ),
);

export const SYNKINESIS = studyTable(
  {
    name: 'assessment_synkinesis',
    description: 'A row for each location that was watched during each expression.',
    from: 'assessment',
    primaryKey: ['assessmentId', 'expression', 'pair'],
  },
  item =>
    EXPRESSIONS.flatMap(expression =>
      item.assessment.expressions[expression].watched.map(watched => ({
        ...item,
        expression,
        ...watched,
      })),
    ),
)(
  ...VISIT_COLUMNS,
  text('expression', 'The intended movement', row => row.expression, EXPRESSIONS),
  text('pair', 'The location watched', row => row.pair),
  ...EXCURSION_COLUMNS,
  decimal(
    'excess',
    SCALE,
    'The affected side’s excursion less the other’s × the movement ratio',
    row => row.excess,
  ),
);

export const REST = studyTable(
  {
    name: 'assessment_rest',
    description: 'A row for each resting measure of each guided assessment.',
    from: 'assessment',
    primaryKey: ['assessmentId', 'measure'],
  },
  item => item.assessment.rest.map(level => ({ ...item, ...level })),
)(
  ...VISIT_COLUMNS,
  text('measure', 'A pair’s key, or a distance on the resting face', row => row.key),
  text('unit', 'Millimetres, or the tracker’s own scale', row => row.unit ?? SCALE, ['mm', SCALE]),
  decimal('left', 'see unit', 'The left side at rest', row => row.left),
  decimal('right', 'see unit', 'The right side at rest', row => row.right),
);
