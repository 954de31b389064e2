import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import { useBackup } from '../../hooks/useBackup';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { subjectActivated } from '../../store/slices/activeSubject';
import type { Subject } from '../../types/model/subject';
import { toast } from '../../utils/toast';
import { headerCode } from '../../utils/shortCode';

interface Props {
  subject: Subject;
  canTrack: boolean;
  onExport(): void;
  onClose(): void;
}

export function MoreSheet({ subject, canTrack, onExport, onClose }: Props): ReactNode {
  const { id: subjectId, code } = subject;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const backup = useBackup();
  const active = useAppSelector(state => state.activeSubject.id === subjectId);

  const closeAnd = (action: () => unknown) => () => {
    onClose();
    return action();
  };

  function record(): void {
    dispatch(subjectActivated(subjectId));
    navigation.navigate('Record');
  }

  function activate(): void {
    dispatch(subjectActivated(subjectId));
    toast.success(`${code} is the active subject`);
  }

  async function send(): Promise<void> {
    await backup.send(subjectId);
    // On iOS the share sheet stands on this one, and would close with it.
    onClose();
  }

  return (
    <Sheet title={headerCode(code)} onClose={onClose}>
      {canTrack && (
        <Row icon="record-circle-outline" title="Record a task" onPress={closeAnd(record)} />
      )}
      {!active && (
        <Row
          icon="account-check-outline"
          title="Make the active subject"
          endIcon={null}
          onPress={closeAnd(activate)}
        />
      )}
      <Row
        icon="compare-horizontal"
        title="Compare"
        onPress={closeAnd(() => navigation.navigate('Compare', { subjectId }))}
      />
      <Row
        icon="calendar-check-outline"
        title="Practice diary"
        onPress={closeAnd(() => navigation.navigate('Diary', { subjectId }))}
      />
      <Row icon="table-arrow-right" title="Export study" onPress={onExport} />
      <Row icon="export-variant" title="Send as a backup file" endIcon={null} onPress={send} />
    </Sheet>
  );
}
