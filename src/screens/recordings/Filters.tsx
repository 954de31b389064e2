import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { recordingTitle } from '../../components/recording/describe';
import { SubjectPicker } from '../../components/subject/SubjectPicker';
import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { layout } from '../../components/ui/layout';
import { List } from '../../components/ui/List';
import { Row } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import { useTextRoom } from '../../hooks/useTextScale';
import type { RecordingFilter } from '../../services/database/recordings';
import { useTaskLabelsQuery } from '../../store/queries/recordings';
import { useSubjectQuery } from '../../store/queries/subjects';
import { formatDay } from '../../utils/format';
import { shortCode } from '../../utils/shortCode';
import { DateRangeSheet } from './DateRangeSheet';

interface Props {
  filter: RecordingFilter;
  onChange(filter: RecordingFilter): void;
  onSelect(): void;
}

type Kind = 'Subject' | 'Task' | 'Date';

function TaskList({ onChoose }: { onChoose(filter: RecordingFilter): void }): ReactNode {
  return (
    <List
      data={useTaskLabelsQuery().data?.map(taskLabel => ({ taskLabel }))}
      renderItem={({ item }) => (
        <Row title={recordingTitle(item)} endIcon={null} onPress={() => onChoose(item)} />
      )}
    />
  );
}

export function Filters({ filter, onChange, onSelect }: Props): ReactNode {
  const { subjectId, taskLabel, from, to } = filter;
  const subject = useSubjectQuery(subjectId ?? skipToken).currentData;
  const [open, setOpen] = useState<Kind>();
  const roomy = useTextRoom() >= 380;
  const close = (): void => setOpen(undefined);

  function narrow(change: RecordingFilter): void {
    onChange({ ...filter, ...change });
    close();
  }

  function chip(kind: Kind, chosen: string | undefined, cleared: RecordingFilter): ReactNode {
    return chosen ? (
      <Chip
        chosen
        icon="close"
        label={chosen}
        aria-label={`Clear the filter ${chosen}`}
        onPress={() => narrow(cleared)}
      />
    ) : (
      <Chip
        icon={roomy ? 'chevron-down' : undefined}
        label={kind}
        aria-label={`Filter by ${kind.toLowerCase()}`}
        onPress={() => setOpen(kind)}
      />
    );
  }

  return (
    <ChipRow>
      {chip('Subject', subjectId && shortCode(subject?.code ?? 'Subject'), {
        subjectId: undefined,
      })}
      {chip('Task', taskLabel === undefined ? undefined : recordingTitle({ taskLabel }), {
        taskLabel: undefined,
      })}
      {chip('Date', from && to ? [...new Set([from, to].map(formatDay))].join(' – ') : undefined, {
        from: undefined,
        to: undefined,
      })}
      <View style={layout.fill} />
      <Chip bare label="Select" onPress={onSelect} />
      {open === 'Subject' && (
        <SubjectPicker
          title="Filter by subject"
          canAdd={false}
          onChoose={({ id }) => narrow({ subjectId: id })}
          onClose={close}
        />
      )}
      <Sheet title="Filter by task" visible={open === 'Task'} scroll={false} onClose={close}>
        <TaskList onChoose={narrow} />
      </Sheet>
      {open === 'Date' && <DateRangeSheet onChoose={narrow} onClose={close} />}
    </ChipRow>
  );
}
