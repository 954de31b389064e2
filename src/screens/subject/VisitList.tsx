import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Row';
import { gradingsAt, type History } from '../../domain/progress/visits';
import { formatScore } from '../../domain/sunnybrook/scores';
import type { Assessment } from '../../types/model/assessment';
import type { Grading } from '../../types/model/grading';
import { countOf, formatDateTime } from '../../utils/format';
import { ListSection } from './ListSection';

const AT_FIRST = 4;
const AT_A_TIME = 12;

function describeVisit({ finishedAt, skipped }: Assessment, gradings: Grading[]): string {
  const scores = gradings.map(
    ({ composite, gradedSide }) => `${formatScore(composite)} (${gradedSide})`,
  );
  return [
    finishedAt === null && 'Unfinished',
    scores.length > 0 ? `Composite ${scores.join(', ')}` : 'Not graded',
    skipped.length > 0 && `${countOf(skipped.length, 'step')} skipped`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function VisitList({
  visits,
  gradings,
  canTrack,
}: Omit<History, 'events'> & { canTrack: boolean }): ReactNode {
  const navigation = useNavigation();
  const [shown, setShown] = useState(AT_FIRST);
  return (
    <ListSection title="Visits">
      {visits
        .slice(-shown)
        .reverse()
        .map(visit => {
          const { id: assessmentId, subjectId } = visit;
          const title = formatDateTime(visit.startedAt);
          const resume = (): void => navigation.navigate('Assessment', { subjectId, assessmentId });
          return (
            <Row
              key={assessmentId}
              title={title}
              subtitle={describeVisit(visit, gradingsAt(visit, gradings))}
              onPress={() => navigation.navigate('Results', { assessmentId })}
              action={
                canTrack &&
                visit.finishedAt === null && (
                  <IconButton icon="play" label={`Resume ${title}`} onPress={resume} />
                )
              }
            />
          );
        })}
      {visits.length > shown && (
        <Button
          kind="plain"
          label={`Earlier visits (${visits.length - shown})`}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </ListSection>
  );
}
