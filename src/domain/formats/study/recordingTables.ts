import { SIDES } from '../../locations';
import { summariseBlinks } from '../../measures/blinks';
import { gazeRange } from '../../measures/gaze';
import { SCALE, csvLines, decimal, integer, personal, text } from '../write/columns';
import { FRAME_FIELDS, frameLines } from '../write/framesCsv';
import { locationFigures } from '../write/locationFigures';
import { CONTEXT_COLUMNS, LOCATION_COLUMNS } from '../write/summaryCsv';
import { taskRepetitions } from '../write/taskRepetitions';
import { RECORDING_ID, studyTable, type StudyTable } from './table';

export const RECORDINGS = studyTable(
  {
    name: 'recordings',
    description: 'A row for each recording.',
    from: 'recording',
    primaryKey: ['recordingId'],
  },
  item => [item],
)(
  RECORDING_ID,
  text('subjectId', 'The subject’s id', row => row.recording.subjectId),
  ...CONTEXT_COLUMNS,
  integer('durationMs', 'ms', 'The last frame’s time', row => row.recording.durationMs),
  integer('frameCount', 'frames', 'All frames', row => row.recording.frameCount),
  integer('trackedCount', 'frames', 'Frames with a face', row => row.recording.trackedCount),
  integer('sampleRateHz', 'Hz', 'The measured mean rate', row => row.recording.sampleRateHz),
  text('status', 'complete, imported, or why it ended early', row => row.recording.status),
  text('viewMode', 'What the subject saw meanwhile', row => row.recording.viewMode),
  text('deviceModel', 'The phone that recorded it', row => row.recording.deviceModel),
  text(
    'assessmentId',
    'The guided assessment that it is part of',
    row => row.recording.assessmentId,
  ),
  text('step', 'Its step in that assessment', row => row.recording.step),
  personal(text('notes', 'Free text', row => row.recording.notes)),
);

export const LOCATION_SUMMARIES = studyTable(
  {
    name: 'locations',
    description:
      'A row for each location of each recording. A pair’s figures stand on both its rows.',
    from: 'take',
    primaryKey: ['recordingId', 'location'],
  },
  ({ recording, take }) => locationFigures(take).map(figures => ({ recording, ...figures })),
)(RECORDING_ID, ...LOCATION_COLUMNS);

export const EYES = studyTable(
  {
    name: 'eyes',
    description: 'Blinks and gaze range, with a row for each eye of each recording.',
    from: 'take',
    primaryKey: ['recordingId', 'side'],
  },
  ({ recording, take }) => {
    const blinks = summariseBlinks(take);
    const gaze = gazeRange(take);
    return SIDES.map(side => ({ recording, side, ...blinks[side], gaze: gaze[side] }));
  },
)(
  RECORDING_ID,
  text('side', 'The subject’s own side', row => row.side, SIDES),
  integer('blinkCount', 'blinks', 'Partial blinks count; held closures do not', row => row.count),
  decimal('blinksPerMin', 'blinks a minute', 'Over the tracked time', row => row.ratePerMin),
  decimal('blinkDepth', SCALE, 'Median height above the local level', row => row.medianDepth),
  decimal('blinkDurationMs', 'ms', 'Median time beyond half depth', row => row.medianDurationMs),
  decimal(
    'depthDuringOther',
    SCALE,
    'Median depth during the other eye’s blinks',
    row => row.depthDuringOther,
  ),
  decimal('gazeUp', 'degrees', 'Furthest held upwards', row => row.gaze.up),
  decimal('gazeDown', 'degrees', 'Furthest held downwards', row => row.gaze.down),
  decimal('gazeLeft', 'degrees', 'Furthest held to the subject’s left', row => row.gaze.left),
  decimal('gazeRight', 'degrees', 'Furthest held to the subject’s right', row => row.gaze.right),
);

export const REPETITIONS = studyTable(
  {
    name: 'repetitions',
    description:
      'A row for each side of each repetition of what the task moves, or else of the smile.',
    from: 'take',
    primaryKey: ['recordingId', 'location', 'repetition'],
  },
  ({ recording, take }) =>
    taskRepetitions(take, recording.taskLabel).flatMap(({ location, each }) =>
      each.map((repetition, before) => ({ recording, location, before, ...repetition })),
    ),
)(
  RECORDING_ID,
  text('location', 'The location’s key', row => row.location.key),
  text('side', 'The subject’s own side', row => row.location.side, [...SIDES, 'none']),
  integer('repetition', 'count', 'Its number, from 1', row => row.before + 1),
  decimal('startMs', 'ms', 'When it rose past half its height', row => row.startMs),
  decimal('endMs', 'ms', 'When it fell below half its height', row => row.endMs),
  decimal('size', SCALE, 'Its highest value above rest', row => row.size),
  decimal('peakSpeedPerS', `${SCALE}, a second`, 'Its fastest rise', row => row.peakSpeedPerS),
);

export const FRAMES: StudyTable<'take'> = {
  name: 'frames',
  description:
    'A row for each frame. Cells of an untracked frame or an unmeasured channel are empty.',
  from: 'take',
  primaryKey: ['recordingId', 'index'],
  fields: () => [RECORDING_ID.field, ...FRAME_FIELDS],
  lines: ({ recording, take }) => frameLines(take, csvLines([[recording.id, '']]).trimEnd()),
};
