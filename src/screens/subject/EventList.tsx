import { useState, type ReactNode } from 'react';
import { Chip } from '../../components/ui/Chip';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import type { IconName } from '../../components/ui/Icon';
import { describeEvent } from '../../domain/progress/events';
import type { EventKind, SubjectEvent } from '../../types/model/event';
import { formatDate } from '../../utils/format';
import { EventSheet, type EventDraft } from './EventSheet';
import { ListSection } from './ListSection';

const ICONS: Record<EventKind, IconName> = {
  onset: 'flag-outline',
  injection: 'needle',
  surgery: 'hospital-box-outline',
  therapy: 'hand-heart-outline',
  other: 'calendar-blank-outline',
};

export function EventList({
  subjectId,
  events,
}: {
  subjectId: string;
  events: SubjectEvent[];
}): ReactNode {
  const [edited, setEdited] = useState<EventDraft>();

  function add(): void {
    const kind = events.some(event => event.kind === 'onset') ? 'other' : 'onset';
    setEdited({ subjectId, kind, happenedAt: Date.now(), note: null });
  }

  return (
    <ListSection title="Events" action={<Chip label="Add event" icon="plus" onPress={add} />}>
      {events.length === 0 && (
        <Text variant="small" colour="secondary">
          Mark the onset, an injection or surgery on the charts.
        </Text>
      )}
      {[...events].reverse().map(event => (
        <Row
          key={event.id}
          icon={ICONS[event.kind]}
          title={describeEvent(event)}
          subtitle={formatDate(event.happenedAt)}
          onPress={() => setEdited(event)}
        />
      ))}
      {edited && <EventSheet event={edited} onClose={() => setEdited(undefined)} />}
    </ListSection>
  );
}
