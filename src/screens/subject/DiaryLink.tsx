import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row } from '../../components/ui/Row';
import { useDiaryQuery } from '../../store/queries/practices';
import { countOf } from '../../utils/format';
import { ListSection } from './ListSection';

export function DiaryLink({ subjectId }: { subjectId: string }): ReactNode {
  const navigation = useNavigation();
  const count = useDiaryQuery(subjectId).data?.practices.length ?? 0;
  return (
    count > 0 && (
      <ListSection title="At home">
        <Row
          icon="calendar-check-outline"
          title="Practice diary"
          subtitle={countOf(count, 'practice')}
          onPress={() => navigation.navigate('Diary', { subjectId })}
        />
      </ListSection>
    )
  );
}
