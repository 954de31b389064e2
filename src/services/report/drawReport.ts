import { PDFDocument } from '@cantoo/pdf-lib';
import { sheet } from '../../config/print';
import type { History } from '../../domain/progress/visits';
import { DISCLAIMER, NON_AFFILIATION } from '../../domain/statements';
import { AFFECTED_SIDE_PHRASES } from '../../domain/subject';
import type { AssessmentResults } from '../../types/model/assessment';
import type { Subject } from '../../types/model/subject';
import { formatDateTime } from '../../utils/format';
import type { Files } from '../files/files';
import { FULL_WIDTH, SMALL, SMALL_LINE, drawSmallPrint } from './blocks';
import { drawGrading } from './gradingBlock';
import { drawNotes, notesOf } from './notesBlock';
import { penFor, type Pen } from './pen';
import { drawResults } from './resultsBlock';
import { drawTrend } from './trendBlock';
import { MISSING_MARK, embedTypeface } from './typeface';

const TITLE = 'Facial movement report';
const CODE_WIDTH = FULL_WIDTH - 125;
const MISSING_NOTE = `${MISSING_MARK} stands for a character that this report’s font lacks; the app shows the text as it was typed.`;

function drawHeader(pen: Pen, { code, affectedSide }: Subject, madeAt: number): number {
  const size = Math.min(24, CODE_WIDTH / pen.widthOf(code, { size: 1, bold: true }));
  pen.text(TITLE, sheet.left, sheet.top + 8, { size: 10, bold: true, ink: 'accent' });
  pen.text(`Mimetry · ${formatDateTime(madeAt)}`, sheet.right, sheet.top + 8, {
    size: 8,
    ink: 'soft',
    align: 'right',
  });
  pen.text(code, sheet.left, sheet.top + 35, { size, bold: true });
  pen.text(AFFECTED_SIDE_PHRASES[affectedSide], sheet.right, sheet.top + 35, {
    size: 10,
    bold: true,
    align: 'right',
  });
  return sheet.top + 40;
}

/** Gives the height at which it starts. */
function drawFooter(pen: Pen, text: string): number {
  const top = sheet.bottom - pen.wrap(text, FULL_WIDTH, SMALL).length * SMALL_LINE;
  pen.rule(sheet.left, sheet.right, top - 2);
  drawSmallPrint(pen, top, text);
  return top - 8;
}

/** One A4 page: the latest grading and assessment, the trend, and as much of the notes as fits. */
export async function drawReport(
  subject: Subject,
  history: History<AssessmentResults>,
  madeAt: number,
  files: Pick<Files, 'readFont'>,
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  pdf.setTitle(`${TITLE}: ${subject.code}`, { showInWindowTitleBar: true });
  pdf.setCreator('Mimetry');
  pdf.setLanguage('en-GB');
  const regular = await embedTypeface(pdf, await files.readFont('Inter-Regular'));
  const bold = await embedTypeface(pdf, await files.readFont('Inter-Bold'));
  const pen = penFor(pdf.addPage([sheet.width, sheet.height]), regular, bold);

  let y = drawHeader(pen, subject, madeAt);
  y = drawGrading(pen, y, history.gradings);
  y = drawResults(pen, y, history.visits);
  y = drawTrend(pen, y, history);

  const notes = notesOf(subject, history);
  const lacking = [subject.code, ...notes.map(({ text }) => text)].some(text =>
    regular.printable(text).includes(MISSING_MARK),
  );
  const statements = [...(lacking ? [MISSING_NOTE] : []), DISCLAIMER, NON_AFFILIATION];
  drawNotes(pen, y, drawFooter(pen, statements.join(' ')), notes);
  return pdf.save();
}
