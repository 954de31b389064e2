import type { ReactNode } from 'react';
import { useDatabase } from '../../hooks/useDatabase';
import { useServices } from '../../hooks/useServices';
import { openTake } from '../../services/database/takes';
import { exportRecording, type ExportFormat } from '../../services/export/exportRecording';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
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
      <Card title="For spreadsheets and statistics">
        <Text variant="small" colour="secondary">
          Two files: every frame, and a summary of each location.
        </Text>
        <Button kind="main" icon="table-large" label="Export CSV" onPress={() => exportAs('csv')} />
      </Card>
      <Card title="For scripts">
        <Text variant="small" colour="secondary">
          One file with the exact frames, the summary, blinks, gaze and repetitions.
        </Text>
        <Button icon="code-json" label="Export JSON" onPress={() => exportAs('json')} />
      </Card>
      <Text variant="small" colour="secondary">
        The files carry the subject’s code, the task and the date. Notes stay on this device.
      </Text>
    </Sheet>
  );
}
