import type { ReactNode } from 'react';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { blankGrading, draftOf } from '../../domain/sunnybrook/grading';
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
  const saved = gradings.data?.find(({ id }) => id === gradingId);

  if (!subject.data || !recordings.data || (gradingId && !saved)) {
    const awaited = [subject, gradings, recordings].find(query => !query.data);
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
        subject.data.affectedSide,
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
