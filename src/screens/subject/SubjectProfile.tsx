import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { RecordingList } from '../../components/recording/RecordingList';
import { SubjectSheet } from '../../components/subject/SubjectSheet';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { Tabs } from '../../components/ui/Tabs';
import { AFFECTED_SIDE_PHRASES } from '../../domain/subject';
import type { Subject } from '../../types/model/subject';
import { headerCode } from '../../utils/shortCode';
import { GradingList } from './GradingList';
import { Progress } from './Progress';
import { SubjectActions } from './SubjectActions';

const TABS = [
  { value: 'progress', label: 'Progress' },
  { value: 'recordings', label: 'Recordings' },
  { value: 'gradings', label: 'Gradings' },
] as const;

export function SubjectProfile({ subject }: { subject: Subject }): ReactNode {
  const navigation = useNavigation();
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('progress');
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Screen
        title={headerCode(subject.code)}
        subtitle={AFFECTED_SIDE_PHRASES[subject.affectedSide]}
        actions={
          <IconButton icon="pencil-outline" label="Edit subject" onPress={() => setEditing(true)} />
        }
        pinned={<Tabs<typeof tab> tabs={TABS} value={tab} onChoose={setTab} />}
        scroll={tab === 'progress'}
        footer={<SubjectActions subject={subject} grading={tab === 'gradings'} />}
      >
        {tab === 'progress' && <Progress subject={subject} />}
        {tab === 'recordings' && <RecordingList filter={{ subjectId: subject.id }} />}
        {tab === 'gradings' && <GradingList subjectId={subject.id} />}
      </Screen>
      {editing && (
        <SubjectSheet
          subject={subject}
          onClose={() => setEditing(false)}
          // A slow delete may end after the user has moved on to another screen.
          onDeleted={() => navigation.isFocused() && navigation.goBack()}
        />
      )}
    </>
  );
}
