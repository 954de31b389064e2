import type { ReactNode } from 'react';
import { TaskField } from '../../components/recording/TaskField';
import { DateField } from '../../components/ui/DateField';
import { Row } from '../../components/ui/Row';
import { Toggle } from '../../components/ui/Toggle';
import type { Readable } from '../../services/import/previewFiles';
import type { FilingChoices } from './useFiling';

interface Props {
  previews: Readable[];
  filing: FilingChoices;
  onChooseSubject(): void;
}

export function FilingFields({ previews, filing, onChooseSubject }: Props): ReactNode {
  const { subjectCode, change } = filing;
  return (
    <>
      {previews.some(({ labels }) => labels.subjectCode !== undefined) && (
        <Toggle
          label="Keep the subject, date and task saved in JSON files"
          hint="A subject is added if the code is new."
          value={filing.keepLabels}
          onChange={keepLabels => change({ keepLabels })}
        />
      )}
      {!previews.every(filing.keepsLabels) && (
        <>
          <Row
            icon="account-outline"
            title={subjectCode ? `Subject ${subjectCode}` : 'No subject chosen'}
            onPress={onChooseSubject}
          />
          <TaskField value={filing.task} onChange={task => change({ task })} />
          <DateField
            label="Recorded on"
            value={filing.startedAt}
            onChange={startedAt => change({ startedAt })}
          />
        </>
      )}
    </>
  );
}
