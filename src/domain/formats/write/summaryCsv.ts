import type { RecordingWithSubject } from '../../../types/model/recording';
import { REGIONS, SIDES } from '../../locations';
import type { Take } from '../../take';
import {
  SCALE,
  decimal,
  flag,
  headerLine,
  integer,
  moment,
  rowLines,
  text,
  type Column,
} from './columns';
import { locationFigures, type LocationFigures } from './locationFigures';

export const LOCATION_COLUMNS: Column<LocationFigures>[] = [
  text('location', 'The location’s key', row => row.location.key),
  text('pair', 'The left and right pair that it belongs to', row => row.location.pair),
  text('side', 'The subject’s own side', row => row.location.side, [...SIDES, 'none']),
  text('region', 'The part of the face', row => row.location.region, REGIONS),
  decimal('min', SCALE, 'Minimum over tracked frames', row => row.statistics?.min),
  decimal('max', SCALE, 'Maximum over tracked frames', row => row.statistics?.max),
  decimal('mean', SCALE, 'Mean over tracked frames', row => row.statistics?.mean),
  decimal('range', SCALE, 'Maximum less minimum', row => row.statistics?.range),
  integer('peakTMs', 'ms', 'When the maximum was first reached', row => row.statistics?.peakTMs),
  text('reason', 'Why the statistics are empty', row => row.reason),
  decimal(
    'symmetryIndex',
    SCALE,
    'The pair’s mean of 1 − |L − R| ÷ max(L, R, 0.01)',
    row => row.symmetry.symmetryIndex,
  ),
  decimal(
    'movementBalance',
    SCALE,
    'The pair’s smaller movement ÷ its larger, over active frames',
    row => row.symmetry.movementBalance,
  ),
  text('balanceReason', 'Why the movement balance is empty', row => row.symmetry.balanceReason),
  text(
    'weakerSide',
    'The side that moved under 80% as much as the other',
    row => row.symmetry.weakerSide,
    SIDES,
  ),
  flag(
    'coupled',
    'The tracker cannot tell these sides apart, so an even balance may be its doing',
    row => row.symmetry.coupled,
  ),
];

/** What a recording's figures cannot be understood without. */
export const CONTEXT_COLUMNS: Column<{ recording: RecordingWithSubject }>[] = [
  text('subjectCode', 'The subject’s code', row => row.recording.subjectCode),
  text('taskLabel', 'What the subject was asked to do', row => row.recording.taskLabel),
  ...moment<{ recording: RecordingWithSubject }>(
    'startedAt',
    'When the recording began',
    row => row.recording.startedAt,
  ),
  text(
    'tracker',
    'Figures are comparable only within one tracker',
    row => row.recording.tracker.id,
  ),
  flag(
    'sidesChecked',
    'A side check on the recording phone confirmed left and right',
    row => row.recording.sidesChecked !== null,
  ),
];

export function summaryCsv(take: Take, recording: RecordingWithSubject): string {
  const rows = locationFigures(take).map(figures => ({ ...figures, recording }));
  const columns: Column<(typeof rows)[number]>[] = [...LOCATION_COLUMNS, ...CONTEXT_COLUMNS];
  return headerLine(columns.map(column => column.field)) + rowLines(columns, rows);
}
