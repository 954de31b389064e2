import { format } from 'date-fns/format';
import Papa from 'papaparse';

/** A column as Frictionless Table Schema describes it. */
export interface Field {
  name: string;
  type: 'string' | 'number' | 'integer' | 'boolean' | 'date' | 'datetime';
  description: string;
  unit?: string;
  constraints?: { enum: readonly string[] };
}

type Cell = string | number | null | undefined;

/** The one declaration of a column: its cells, and its entry in datapackage.json. */
export interface Column<Row> {
  field: Field;
  cellOf(row: Row): Cell;
  /** Free text or a name, which is exported only when asked for. */
  personal?: boolean;
}

/** Papa's own pattern misses a formula that is followed by a line break. */
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;
/** A key, an id or a date, which is nearly all of a study's text. */
const PLAIN = /^\w[\w:-]*$/;

export const SCALE = '0 to 1';

/** Text that a spreadsheet would run gains an apostrophe; numbers never do. */
function escaped(cell: Cell): Cell {
  return typeof cell === 'string' && !PLAIN.test(cell)
    ? Papa.unparse([[cell]], { escapeFormulae: FORMULA })
    : cell;
}

export function csvLines(rows: Cell[][]): string {
  return rows.map(cells => `${cells.map(escaped).join(',')}\n`).join('');
}

export function headerLine(fields: Field[]): string {
  return csvLines([fields.map(field => field.name)]);
}

export function rowLines<Row>(columns: Column<Row>[], rows: Row[]): string {
  return csvLines(rows.map(row => columns.map(column => column.cellOf(row))));
}

/** A figure to six decimals, which drops the noise of float32, or null in place of a reason. */
export function rounded(figure: number | string | null | undefined): number | null {
  return typeof figure === 'number' ? Math.round(figure * 1e6) / 1e6 || 0 : null;
}

export function reasonIn(figure: unknown): string | null {
  return typeof figure === 'string' ? figure : null;
}

export function text<Row>(
  name: string,
  description: string,
  cellOf: (row: Row) => string | null | undefined,
  choices?: readonly string[],
): Column<Row> {
  const constraints = choices && { enum: choices };
  return { field: { name, type: 'string', description, constraints }, cellOf };
}

function numeric(type: 'number' | 'integer') {
  return <Row>(
    name: string,
    unit: string,
    description: string,
    figureOf: (row: Row) => Cell,
  ): Column<Row> => ({
    field: { name, type, description, unit },
    cellOf: row => rounded(figureOf(row)),
  });
}

export const decimal = numeric('number');
export const integer = numeric('integer');

export function flag<Row>(
  name: string,
  description: string,
  isSet: (row: Row) => boolean,
): Column<Row> {
  // R, pandas and spreadsheets all read capitals as logical values.
  const cellOf = (row: Row): string => (isSet(row) ? 'TRUE' : 'FALSE');
  return { field: { name, type: 'boolean', description }, cellOf };
}

/** An instant in UTC, and beside it the day on the phone's calendar, which may be another. */
export function moment<Row>(
  name: string,
  description: string,
  timeOf: (row: Row) => number,
): Column<Row>[] {
  return [
    {
      field: { name, type: 'datetime', description: `${description}, in UTC` },
      cellOf: row => `${new Date(timeOf(row)).toISOString().slice(0, -5)}Z`,
    },
    {
      field: {
        name: 'date',
        type: 'date',
        description: `The day of ${name}, in the exporting phone’s time zone`,
      },
      cellOf: row => format(timeOf(row), 'yyyy-MM-dd'),
    },
  ];
}

export function personal<Row>(column: Column<Row>): Column<Row> {
  return { ...column, personal: true };
}
