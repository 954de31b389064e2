import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { NoSubjects } from '../../components/subject/SubjectPicker';
import { SubjectSheet } from '../../components/subject/SubjectSheet';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { LoadedList } from '../../components/ui/LoadedList';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { TextField } from '../../components/ui/TextField';
import { AFFECTED_SIDE_PHRASES } from '../../domain/subject';
import { useSubjectSearch } from '../../hooks/useSubjectSearch';
import { useAppSelector } from '../../store/hooks';
import { countOf } from '../../utils/format';

export function SubjectsScreen(): ReactNode {
  const navigation = useNavigation();
  const activeId = useAppSelector(state => state.activeSubject.id);
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);
  const query = useSubjectSearch(search);
  const some = Boolean(query.total);
  const add = { icon: 'plus', label: 'Add subject', onPress: () => setAdding(true) } as const;
  return (
    <Screen
      title="Subjects"
      leading="root"
      scroll={false}
      actions={
        <>
          <IconButton
            icon="archive-outline"
            label="Backup"
            onPress={() => navigation.navigate('Backup')}
          />
          {some && <IconButton {...add} />}
        </>
      }
      pinned={
        some && <TextField search label="Search subjects" value={search} onChangeText={setSearch} />
      }
      footer={query.total === 0 && <Button kind="main" {...add} />}
    >
      <LoadedList
        query={query}
        empty={<NoSubjects searched={some} />}
        renderItem={({ item }) => (
          <Row
            title={item.code}
            subtitle={`${AFFECTED_SIDE_PHRASES[item.affectedSide]} · ${countOf(item.recordingCount, 'recording')}`}
            tag={item.id === activeId ? 'Active' : undefined}
            onPress={() => navigation.navigate('Subject', { subjectId: item.id })}
          />
        )}
      />

      {adding && <SubjectSheet onClose={() => setAdding(false)} onSaved={() => setSearch('')} />}
    </Screen>
  );
}
