import type { ReactNode } from 'react';
import { EmptyState } from '../../components/ui/EmptyState';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { otherSide } from '../../domain/locations';
import { useCanTrack } from '../../hooks/useCanTrack';
import { useHistoryQuery } from '../../store/queries/history';
import type { Subject } from '../../types/model/subject';
import { headerCode } from '../../utils/shortCode';
import { DiaryLink } from './DiaryLink';
import { EventList } from './EventList';
import { GradingTrend } from './GradingTrend';
import { LatestVisit } from './LatestVisit';
import { ListSection } from './ListSection';
import { MovementTrend } from './MovementTrend';
import { ReviewButtons } from './ReviewButtons';
import { UnfinishedVisit } from './UnfinishedVisit';
import { VisitList } from './VisitList';

export function Progress({ subject }: { subject: Subject }): ReactNode {
  const query = useHistoryQuery(subject.id);
  const canTrack = useCanTrack();
  const firstStep = canTrack
    ? 'A guided assessment takes a minute and a half. Its results and your gradings are charted here.'
    : 'This device cannot track facial movement, but your gradings are charted here.';
  return (
    <Loaded query={query}>
      {({ visits, gradings, events }) => {
        const latest = visits.at(-1);
        const graded = gradings.at(-1)?.gradedSide;
        return (
          <>
            {canTrack && latest?.finishedAt === null && <UnfinishedVisit visit={latest} />}
            {graded && otherSide(graded) === subject.affectedSide && (
              <Notice
                tone="warning"
                message={`The latest grading is of the ${graded} side, but the ${subject.affectedSide} is entered as affected. Check it under Gradings.`}
              />
            )}
            {gradings.length > 0 && <GradingTrend gradings={gradings} events={events} />}
            {latest && <LatestVisit visit={latest} />}
            {latest || gradings.length > 0 ? (
              <ReviewButtons subject={subject} />
            ) : (
              <EmptyState icon="chart-timeline-variant" title="No visits yet" message={firstStep} />
            )}
            {headerCode(subject.code) !== subject.code && (
              <ListSection title="Full code">
                <Text variant="small">{subject.code}</Text>
              </ListSection>
            )}
            {subject.conditionNote !== null && (
              <ListSection title="Condition note">
                <Text variant="small">{subject.conditionNote}</Text>
              </ListSection>
            )}
            {visits.length > 1 && (
              <MovementTrend subject={subject} visits={visits} events={events} />
            )}
            {latest && <VisitList visits={visits} gradings={gradings} canTrack={canTrack} />}
            <DiaryLink subjectId={subject.id} />
            <EventList subjectId={subject.id} events={events} />
          </>
        );
      }}
    </Loaded>
  );
}
