import { ASSESSMENTS, REST, SYNKINESIS } from './assessmentTables';
import { EYES, FRAMES, LOCATION_SUMMARIES, RECORDINGS, REPETITIONS } from './recordingTables';
import { EVENTS, GRADINGS, GRADING_ITEMS, SUBJECTS } from './subjectTables';
import type { StudyPass, StudyTable } from './table';

export interface StudyOptions {
  frames: boolean;
  /** Free-text notes and raters' names. */
  personal: boolean;
}

/**
 * The tables in order, grouped by the reading of the database that fills them. All but the first of
 * a group wait in memory, so they must be small.
 */
export function studyPasses({ frames }: StudyOptions): StudyPass[] {
  return [
    [SUBJECTS],
    [RECORDINGS],
    [LOCATION_SUMMARIES, EYES, REPETITIONS],
    [ASSESSMENTS, SYNKINESIS, REST],
    [GRADINGS, GRADING_ITEMS],
    [EVENTS],
    ...(frames ? [[FRAMES]] : []),
  ];
}

export const pathOf = (table: StudyTable): string => `${table.name}.csv`;

/** The table that every row of this one belongs to. */
function parentOf(table: StudyTable): StudyTable | null {
  if (table === GRADING_ITEMS) {
    return GRADINGS;
  }
  return table.from === 'take' ? RECORDINGS : table === SUBJECTS ? null : SUBJECTS;
}

function resourceOf(table: StudyTable, options: StudyOptions): object {
  const parent = parentOf(table);
  const key = parent?.primaryKey;
  return {
    name: table.name,
    path: pathOf(table),
    description: table.description,
    profile: 'tabular-data-resource',
    format: 'csv',
    mediatype: 'text/csv',
    encoding: 'utf-8',
    dialect: { delimiter: ',', doubleQuote: true, lineTerminator: '\n' },
    schema: {
      fields: table.fields(options.personal),
      missingValues: [''],
      primaryKey: table.primaryKey,
      foreignKeys: parent
        ? [{ fields: key, reference: { resource: parent.name, fields: key } }]
        : undefined,
    },
  };
}

/** The text of datapackage.json: a Frictionless Tabular Data Package. */
export function dataPackage(options: StudyOptions, appVersion: string, created: Date): string {
  const descriptor = {
    profile: 'tabular-data-package',
    name: 'mimetry-study',
    title: `Study exported by Mimetry ${appVersion}`,
    description:
      'Left and right are the subject’s own. An empty cell is a measure that could not be taken. ' +
      'Text that starts with =, +, - or @ has an apostrophe before it, so that no spreadsheet runs it.',
    created: created.toISOString(),
    resources: studyPasses(options)
      .flat()
      .map(table => resourceOf(table, options)),
  };
  return `${JSON.stringify(descriptor, null, 2)}\n`;
}
