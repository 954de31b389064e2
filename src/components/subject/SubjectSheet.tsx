import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { subjectForm } from '../../domain/subject';
import { useDatabase } from '../../hooks/useDatabase';
import { useDeleteSubject } from '../../hooks/useDeleteSubject';
import { CodeTakenError, saveSubject } from '../../services/database/subjects';
import { useAppDispatch } from '../../store/hooks';
import { subjectActivated } from '../../store/slices/activeSubject';
import type { AffectedSide, Subject } from '../../types/model/subject';
import { toast } from '../../utils/toast';
import { ChipGroup, type Option } from '../ui/ChipGroup';
import { FormSheet } from '../ui/FormSheet';
import { FormField } from '../ui/TextField';

interface Props {
  /** Left out for a new subject, who then becomes the active one. */
  subject?: Subject;
  onClose(): void;
  onSaved?(subject: Subject): unknown;
  onDeleted?(): void;
}

const SIDES: Option<AffectedSide>[] = [
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
  { value: 'both', label: 'Both' },
  { value: 'unknown', label: 'Unknown' },
];

/** Adds, edits or deletes a subject. Mount it to open it. */
export function SubjectSheet({ subject, onClose, onSaved, onDeleted }: Props): ReactNode {
  const db = useDatabase();
  const dispatch = useAppDispatch();
  const deleteSubject = useDeleteSubject();
  const {
    control,
    handleSubmit,
    setError,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(subjectForm),
    defaultValues: {
      code: subject?.code ?? '',
      conditionNote: subject?.conditionNote ?? '',
      affectedSide: subject?.affectedSide ?? 'unknown',
    },
  });
  const side = useController({ control, name: 'affectedSide' }).field;

  const save = handleSubmit(async details => {
    try {
      const saved = await saveSubject(db, details, subject);
      if (!subject) {
        dispatch(subjectActivated(saved.id));
      }
      onClose();
      await onSaved?.(saved);
    } catch (cause) {
      if (cause instanceof CodeTakenError) {
        setError('code', { message: cause.message });
      } else {
        toast.error(cause);
      }
    }
  });

  async function remove(): Promise<void> {
    if (subject && (await deleteSubject(subject))) {
      onClose();
      onDeleted?.();
    }
  }

  return (
    <FormSheet
      noun="subject"
      changed={isDirty}
      onSave={save}
      onDelete={subject && remove}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="code"
        label="Code"
        placeholder="Not a real name"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={!subject}
        onSubmitEditing={() => save()}
      />
      <ChipGroup
        label="Affected side (the subject’s own)"
        options={SIDES}
        value={side.value}
        onChoose={side.onChange}
      />
      <FormField
        control={control}
        name="conditionNote"
        label="Condition note"
        placeholder="Optional"
        multiline
      />
    </FormSheet>
  );
}
