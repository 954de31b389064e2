import type { AssessmentResults } from '../../../types/model/assessment';
import type { SubjectEvent } from '../../../types/model/event';
import type { Grading } from '../../../types/model/grading';
import type { RecordingWithSubject } from '../../../types/model/recording';
import type { Subject } from '../../../types/model/subject';
import type { Take } from '../../take';
import { rowLines, text, type Column, type Field } from '../write/columns';
import type { Piece } from '../write/pieces';

/** What the tables' rows are made from. */
export interface StudyItems {
  subject: { subject: Subject };
  recording: { recording: RecordingWithSubject };
  take: { recording: RecordingWithSubject; take: Take };
  assessment: { subject: Subject; assessment: AssessmentResults };
  grading: { subject: Subject; grading: Grading };
  event: { subject: Subject; event: SubjectEvent };
}

export type ItemKind = keyof StudyItems;

interface About<Kind extends ItemKind> {
  name: string;
  description: string;
  from: Kind;
  primaryKey: string[];
}

export interface StudyTable<Kind extends ItemKind = ItemKind> extends About<Kind> {
  fields(withPersonal: boolean): Field[];
  lines(item: StudyItems[Kind], withPersonal: boolean): Iterable<Piece>;
}

/** Tables that are made from the same kind of item. */
export type StudyPass = { [Kind in ItemKind]: StudyTable<Kind>[] }[ItemKind];

export function studyTable<Kind extends ItemKind, Row>(
  about: About<Kind>,
  rowsOf: (item: StudyItems[Kind]) => Row[],
): (...columns: Column<Row>[]) => StudyTable<Kind> {
  return (...all) => {
    const columns = (withPersonal: boolean): Column<Row>[] =>
      all.filter(column => withPersonal || !column.personal);
    return {
      ...about,
      fields: withPersonal => columns(withPersonal).map(column => column.field),
      lines: (item, withPersonal) => [
        { text: rowLines(columns(withPersonal), rowsOf(item)), share: 1 },
      ],
    };
  };
}

export const SUBJECT_COLUMNS: Column<StudyItems['subject']>[] = [
  text('subjectId', 'The subject’s id', row => row.subject.id),
  text('subjectCode', 'The subject’s code', row => row.subject.code),
];

export const RECORDING_ID: Column<StudyItems['recording']> = text(
  'recordingId',
  'The recording’s id',
  row => row.recording.id,
);
