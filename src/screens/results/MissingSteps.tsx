import { useNavigation } from '@react-navigation/native';
import { isToday } from 'date-fns/isToday';
import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { STEPS, STEP_NAMES } from '../../domain/assessment/protocol';
import { useCanTrack } from '../../hooks/useCanTrack';
import { useServices } from '../../hooks/useServices';
import type { AssessmentResults } from '../../types/model/assessment';
import { formatDate, listOf } from '../../utils/format';

export function MissingSteps({ results }: { results: AssessmentResults }): ReactNode {
  const { navigate } = useNavigation();
  const { id, subjectId, startedAt, finishedAt, recordings, tracker } = results;
  const { profile } = useServices().tracker;
  // Two trackers' figures must never meet in one assessment.
  const canAdd = useCanTrack() && (tracker ?? profile).id === profile.id;
  const missing = STEPS.filter(step => !recordings[step]).map(step =>
    STEP_NAMES[step].toLowerCase(),
  );
  const dated = isToday(startedAt)
    ? ''
    : ` Steps added now will count under ${formatDate(startedAt)}.`;
  return (
    missing.length > 0 && (
      <Notice
        title={finishedAt === null ? 'This assessment is unfinished' : undefined}
        message={`Not recorded: ${listOf(missing)}.${dated}`}
      >
        {canAdd && (
          <Button
            label={finishedAt === null ? 'Resume' : 'Record what is missing'}
            onPress={() => navigate('Assessment', { subjectId, assessmentId: id })}
          />
        )}
      </Notice>
    )
  );
}
