import { safeFileName } from '../../domain/formats/fileName';
import { framesCsv } from '../../domain/formats/write/framesCsv';
import type { Piece } from '../../domain/formats/write/pieces';
import { recordingJson } from '../../domain/formats/write/recordingJson';
import { summaryCsv } from '../../domain/formats/write/summaryCsv';
import type { Work } from '../../utils/work';
import type { OpenedTake } from '../database/takes';
import type { Files, OutgoingFile } from '../files/files';
import { writeOutgoing } from './writeOutgoing';

export type ExportFormat = 'csv' | 'json';

/** Writes the JSON file, or the frames CSV and the summary CSV, ready to share. */
export async function exportRecording(
  files: Files,
  { recording, take }: OpenedTake,
  format: ExportFormat,
  work: Work,
): Promise<OutgoingFile[]> {
  const { subjectCode, taskLabel, startedAt } = recording;

  function write(part: string | null, pieces: Iterable<Piece>): Promise<OutgoingFile> {
    const name = safeFileName([subjectCode, taskLabel, new Date(startedAt), part], format);
    return writeOutgoing(files, name, async file => {
      for (const { text, share } of pieces) {
        await file.append(text);
        await work.step(share);
      }
    });
  }

  if (format === 'json') {
    return [await write(null, recordingJson(take, recording))];
  }
  return [
    await write('frames', framesCsv(take)),
    await write('summary', [{ text: summaryCsv(take, recording), share: 1 }]),
  ];
}
