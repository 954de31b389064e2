import { useState, type ReactNode } from 'react';
import { useDatabase } from '../../hooks/useDatabase';
import { useServices } from '../../hooks/useServices';
import { MAX_STUDY_FRAMES, TOO_MANY_FRAMES, exportStudy } from '../../services/export/exportStudy';
import type { StudyScope } from '../../services/export/studyScope';
import { useStudySizeQuery } from '../../store/queries/study';
import { countOf } from '../../utils/format';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Loaded } from '../ui/Loaded';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { useExport } from './useExport';

interface Props {
  scope: StudyScope;
  visible?: boolean;
  onClose(): void;
}

/** As measured on iPhone takes. */
const ZIPPED_FRAME_BYTES = 135;

function framesHint(frameCount: number): string {
  const megabytes = Math.ceil((frameCount * ZIPPED_FRAME_BYTES) / 1e6);
  return frameCount > MAX_STUDY_FRAMES
    ? TOO_MANY_FRAMES
    : `Adds about ${megabytes} MB, and takes longer.`;
}

function OpenSheet({ scope, onClose }: Props): ReactNode {
  const db = useDatabase();
  const services = useServices();
  const writeAndShare = useExport(onClose);
  const query = useStudySizeQuery(scope);
  const [frames, setFrames] = useState(false);
  const [personal, setPersonal] = useState(false);

  const start = (): Promise<void> =>
    writeAndShare('Exporting the study', async work => [
      await exportStudy(db, services, { ...scope, frames, personal }, work),
    ]);

  return (
    <Sheet
      title="Export study"
      onClose={onClose}
      footer={
        Boolean(query.data?.subjectCount) && (
          <Button kind="main" icon="export-variant" label="Export zip" onPress={start} />
        )
      }
    >
      <Loaded query={query}>
        {({ subjectCount, recordingCount, frameCount }) =>
          subjectCount === 0 ? (
            <EmptyState
              icon="folder-zip-outline"
              title="Nothing to export yet"
              message="Make a recording, or import one, and come back."
            />
          ) : (
            <>
              <Card
                title={`${countOf(recordingCount, 'recording')} of ${countOf(subjectCount, 'subject')}`}
              >
                <Text variant="small" colour="secondary">
                  One zip of tables for R, Python or a spreadsheet: the recordings’ measures and
                  assessment results, and each subject’s gradings and events.
                </Text>
              </Card>
              {frameCount > 0 && (
                <Toggle
                  label="Include every frame"
                  hint={framesHint(frameCount)}
                  value={frames}
                  onChange={setFrames}
                />
              )}
              <Toggle
                label="Include notes and raters’ names"
                hint="Free text can identify a person."
                value={personal}
                onChange={setPersonal}
              />
            </>
          )
        }
      </Loaded>
    </Sheet>
  );
}

/** Its choices start afresh each time, so that notes never leave because they did last time. */
export function StudyExportSheet({ visible = true, ...props }: Props): ReactNode {
  return visible && <OpenSheet {...props} />;
}
