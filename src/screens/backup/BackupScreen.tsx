import { useState, type ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useBackup, type RestoreOutcome } from '../../hooks/useBackup';
import { useAppSelector } from '../../store/hooks';
import { useChangedSinceQuery } from '../../store/queries/recordings';
import { countOf, formatDateTime } from '../../utils/format';

export function BackupScreen(): ReactNode {
  const { busy, backUp, restore } = useBackup();
  const lastBackupAt = useAppSelector(state => state.preferences.lastBackupAt);
  const unsaved = useChangedSinceQuery(lastBackupAt ?? 0).data ?? 0;
  const [outcome, setOutcome] = useState<RestoreOutcome>();
  return (
    <Screen
      title="Backup and restore"
      scrollKey={outcome?.message}
      footer={
        <Button
          kind="main"
          icon="export-variant"
          label="Back up now"
          disabled={busy}
          onPress={backUp}
        />
      }
    >
      {outcome && <Notice {...outcome} />}
      <Card>
        <Text variant="small" colour="secondary">
          Last backup
        </Text>
        <Text variant="title">{lastBackupAt ? formatDateTime(lastBackupAt) : 'Never'}</Text>
        <Text variant="small" colour="secondary">
          Mimetry stays out of cloud backups, so this file is your only other copy. It holds every
          subject, recording, grading and note, and has no password: keep it somewhere private.
        </Text>
      </Card>
      {unsaved > 0 && (
        <Notice
          tone="warning"
          message={`Not yet backed up from this device: ${countOf(unsaved, 'new or changed recording')}.`}
        />
      )}
      <Card title="Restore">
        <Text variant="small" colour="secondary">
          Takes a backup, or one subject sent from another phone. It adds what is missing and never
          overwrites newer work.
        </Text>
        <Button
          icon="backup-restore"
          label="Restore from a file"
          disabled={busy}
          onPress={async () => setOutcome(await restore())}
        />
      </Card>
    </Screen>
  );
}
