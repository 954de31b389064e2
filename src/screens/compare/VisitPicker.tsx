import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { recordingTitle } from '../../components/recording/describe';
import { SubjectPicker } from '../../components/subject/SubjectPicker';
import { Chip } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { layout } from '../../components/ui/layout';
import { LoadedList } from '../../components/ui/LoadedList';
import { Pinned } from '../../components/ui/Pinned';
import { Row } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import {
  LETTERS,
  assessmentOf,
  groupVisits,
  recordingOf,
  type Both,
} from '../../domain/comparison/choices';
import type { AssessmentStep } from '../../domain/expressions';
import { useRecordingsQuery } from '../../store/queries/recordings';
import { useSubjectQuery } from '../../store/queries/subjects';
import type { Recording } from '../../types/model/recording';
import { countOf, formatDateTime, formatDuration } from '../../utils/format';
import { shortCode } from '../../utils/shortCode';

interface Props {
  letter: string;
  firstSubjectId: string;
  chosenIds: Both<string | undefined>;
  /** The step to take from an assessment. */
  step: AssessmentStep | null;
  onChoose(recordingId: string): void;
  onClose(): void;
}

/** Lists one subject's assessments and other recordings, and leads to any other subject's. */
export function VisitPicker({
  letter,
  firstSubjectId,
  chosenIds,
  step,
  onChoose,
  onClose,
}: Props): ReactNode {
  const [subjectId, setSubjectId] = useState(firstSubjectId);
  const [changingSubject, setChangingSubject] = useState(false);
  const code = useSubjectQuery(subjectId).data?.code ?? 'none';
  const query = useRecordingsQuery({ subjectId });

  function renderVisit(visit: Recording[]): ReactElement {
    const recording = recordingOf(visit, step);
    const { startedAt, tracker, durationMs } = recording;
    const assessmentId = assessmentOf(recording);
    return (
      <Row
        title={assessmentId ? 'Assessment' : recordingTitle(recording)}
        tag={LETTERS.find((_, at) => visit.some(({ id }) => id === chosenIds[at]))}
        subtitle={`${formatDateTime(startedAt)} · ${tracker.name}`}
        value={assessmentId ? countOf(visit.length, 'step') : formatDuration(durationMs)}
        endIcon={null}
        onPress={() => {
          onChoose(recording.id);
          onClose();
        }}
      />
    );
  }

  return (
    <>
      <Sheet title={`Choose ${letter}`} scroll={false} onClose={onClose}>
        <View style={[layout.column, styles.subject]}>
          <Pinned>
            <Chip
              label={`Subject: ${shortCode(code)}`}
              icon="chevron-down"
              onPress={() => setChangingSubject(true)}
            />
          </Pinned>
        </View>
        <LoadedList
          query={{ ...query, data: query.data && groupVisits(query.data) }}
          keyExtractor={([first]) => first.id}
          renderItem={({ item }) => renderVisit(item)}
          empty={
            <EmptyState
              icon="waveform"
              title="Nothing recorded yet"
              message="Choose another subject, or record this one from the live screen."
            />
          }
        />
      </Sheet>
      {changingSubject && (
        <SubjectPicker
          canAdd={false}
          chosenId={subjectId}
          onChoose={({ id }) => setSubjectId(id)}
          onClose={() => setChangingSubject(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ subject: { alignItems: 'flex-start' } });
