import { useEffect, useState, type ReactNode } from 'react';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useDatabase } from '../../hooks/useDatabase';
import { beginAssessment, type BegunAssessment } from '../../services/assessment/progress';
import { useSubjectQuery } from '../../store/queries/subjects';
import type { ScreenProps } from '../../types/navigation';
import { messageOf } from '../../utils/errors';
import { toast } from '../../utils/toast';
import { GuidedSteps } from './GuidedSteps';

export function AssessmentScreen({ navigation, route }: ScreenProps<'Assessment'>): ReactNode {
  const { subjectId, assessmentId } = route.params;
  const db = useDatabase();
  const subject = useSubjectQuery(subjectId);
  const [assessment, setAssessment] = useState<BegunAssessment>();
  useEffect(() => {
    beginAssessment(db, subjectId, assessmentId).then(setAssessment, cause => {
      toast.error(`The assessment could not start. ${messageOf(cause)}`);
      navigation.goBack();
    });
  }, [db, navigation, subjectId, assessmentId]);

  return assessment && subject.data ? (
    <GuidedSteps assessment={assessment} code={subject.data.code} />
  ) : (
    <Screen title="Assessment" leading="close">
      <Loaded query={subject.data ? { ...subject, data: undefined } : subject} noun="subject">
        {() => null}
      </Loaded>
    </Screen>
  );
}
