import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { blankGrading, draftOf } from '../../domain/sunnybrook/grading';
import { useAssessmentResultsQuery } from '../../store/queries/assessments';
import { useGradingsQuery } from '../../store/queries/gradings';
import { useRecordingsQuery } from '../../store/queries/recordings';
import { useSubjectQuery } from '../../store/queries/subjects';
import type { ScreenProps } from '../../types/navigation';
import { GRADING_TITLE, GradingForm } from './GradingForm';

export function GradingScreen({ route }: ScreenProps<'Grading'>): ReactNode {
  const { subjectId, gradingId, recordingId, assessmentId } = route.params;
  const subject = useSubjectQuery(subjectId);
  const gradings = useGradingsQuery(subjectId);
  const recordings = useRecordingsQuery({ subjectId });
  const visit = useAssessmentResultsQuery(assessmentId ?? skipToken);
  const saved = gradings.data?.find(({ id }) => id === gradingId);

  if (!subject.data || !recordings.data || visit.isLoading || (gradingId && !saved)) {
    const awaited =
      [subject, gradings, recordings].find(query => !query.data) ??
      (visit.isLoading ? visit : undefined);
    return (
      <Screen title={GRADING_TITLE} leading="close">
        <Loaded<unknown>
          query={awaited ?? { ...gradings, data: null }}
          noun={awaited ? 'subject' : 'grading'}
        >
          {() => null}
        </Loaded>
      </Screen>
    );
  }

  const recordedAt = recordings.data.find(
    each => each.id === recordingId || each.assessmentId === assessmentId,
  )?.startedAt;
  const draft = saved
    ? draftOf(saved)
    : blankGrading(
        visit.data?.sideInDoubt ? 'unknown' : subject.data.affectedSide,
        { recordingId, assessmentId, recordedAt },
        Date.now(),
      );
  return (
    <GradingForm
      subject={subject.data}
      recordings={recordings.data}
      gradingId={gradingId}
      draft={draft}
    />
  );
}
