import type { ReactNode } from 'react';
import { useDatabase } from '../../hooks/useDatabase';
import { useServices } from '../../hooks/useServices';
import { openTake } from '../../services/database/takes';
import { exportRecording, type ExportFormat } from '../../services/export/exportRecording';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useExport } from './useExport';

interface Props {
  recordingId: string;
  visible?: boolean;
  onClose(): void;
}

export function ExportSheet({ recordingId, visible, onClose }: Props): ReactNode {
  const db = useDatabase();
  const { files } = useServices();
  const writeAndShare = useExport(onClose);

  const exportAs = (format: ExportFormat): Promise<void> =>
    writeAndShare('Exporting the recording', async work => {
      const opened = await openTake(db, recordingId);
      if (!opened) {
        throw new Error('This recording has been deleted');
      }
      return exportRecording(files, opened, format, work);
    });

  return (
    <Sheet title="Export recording" visible={visible} onClose={onClose}>
      <Row
        icon="table-large"
        title="Export CSV"
        aria-label="Export CSV"
        subtitle="For spreadsheets and statistics. Two files: every frame, and a summary of each location."
        endIcon="export-variant"
        onPress={() => exportAs('csv')}
      />
      <Row
        icon="code-json"
        title="Export JSON"
        aria-label="Export JSON"
        subtitle="For scripts. One file with the exact frames, the summary, blinks, gaze and repetitions."
        endIcon="export-variant"
        onPress={() => exportAs('json')}
      />
      <Text variant="small" colour="secondary">
        The files carry the subject’s code, the task and the date. Notes stay on this phone.
      </Text>
    </Sheet>
  );
}
