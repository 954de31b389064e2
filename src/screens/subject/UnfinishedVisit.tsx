import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import type { Assessment } from '../../types/model/assessment';
import { formatDateTime } from '../../utils/format';

export function UnfinishedVisit({
  visit: { id, subjectId, startedAt },
}: {
  visit: Assessment;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <Notice
      title="An assessment is unfinished"
      message={`Begun ${formatDateTime(startedAt)}. Its finished steps are kept.`}
    >
      <Button
        icon="play"
        label="Resume assessment"
        onPress={() => navigation.navigate('Assessment', { subjectId, assessmentId: id })}
      />
    </Notice>
  );
}
