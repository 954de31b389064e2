import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { useGradingsQuery } from '../../store/queries/gradings';
import type { AssessmentResults } from '../../types/model/assessment';

/** Reopens the visit's grading once each affected side has one. */
export function GradeButton({
  results: { id, subject },
}: {
  results: AssessmentResults;
}): ReactNode {
  const { navigate } = useNavigation();
  const own = useGradingsQuery(subject.id).data?.filter(grading => grading.assessmentId === id);
  const last = own?.[subject.affectedSide === 'both' ? 1 : 0];
  return (
    <Button
      kind="main"
      icon="clipboard-check-outline"
      label={last ? 'Open grading' : 'Grade'}
      onPress={() =>
        navigate('Grading', { subjectId: subject.id, assessmentId: id, gradingId: last?.id })
      }
    />
  );
}
