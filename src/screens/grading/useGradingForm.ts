import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type Control, type FieldErrors } from 'react-hook-form';
import type { SectionKey } from '../../domain/sunnybrook/form';
import {
  gradingForm,
  type GradingDetails,
  type GradingDraft,
  type GradingInput,
} from '../../domain/sunnybrook/grading';
import { formatScore } from '../../domain/sunnybrook/scores';
import { useDatabase } from '../../hooks/useDatabase';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServices } from '../../hooks/useServices';
import { deleteGrading, saveGrading } from '../../services/database/gradings';
import { ask, type Question } from '../../utils/ask';
import { toast } from '../../utils/toast';

export type GradingControl = Control<GradingInput, unknown, GradingDetails>;

interface GradingFormState {
  control: GradingControl;
  section: SectionKey;
  setSection(section: SectionKey): void;
  save(): Promise<unknown>;
  remove(): Promise<void>;
}

const LEAVE: Question = {
  title: 'Leave without saving?',
  message: 'What you have entered on this form will be lost.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep grading',
  danger: true,
};

const DELETE: Question = {
  title: 'Delete this grading?',
  message: 'Its recordings are kept. This cannot be undone.',
  confirmLabel: 'Delete',
  danger: true,
};

export function useGradingForm(
  subjectId: string,
  draft: GradingDraft,
  gradingId?: string,
): GradingFormState {
  const db = useDatabase();
  const navigation = useNavigation();
  const { haptic } = useServices();
  const [section, setSection] = useState<SectionKey>('resting');
  const { control, handleSubmit, formState } = useForm<GradingInput, unknown, GradingDetails>({
    resolver: zodResolver(gradingForm),
    defaultValues: draft,
  });
  const allowLeaving = useLeaveGuard(formState.isDirty, LEAVE);

  function leave(outcome: string): void {
    haptic('success');
    toast.success(outcome);
    allowLeaving();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function store(details: GradingDetails): Promise<void> {
    // A second tap can land while the screen slides away.
    if (navigation.isFocused()) {
      const { composite } = await saveGrading(db, subjectId, details, gradingId);
      leave(`Grading saved: composite ${formatScore(composite)}`);
    }
  }

  /** The field at fault may be on another tab, or scrolled out of sight. */
  function pointOut({ gradedSide, rater, note }: FieldErrors<GradingInput>): void {
    haptic('warning');
    if (gradedSide) {
      setSection('resting');
    }
    const tooLong = (rater ?? note) && `The ${rater ? 'rater’s name' : 'note'} is too long`;
    toast.warning(gradedSide?.message ?? tooLong ?? 'Score every item first');
  }

  async function remove(): Promise<void> {
    if (gradingId && (await ask(DELETE))) {
      await deleteGrading(db, gradingId);
      leave('Grading deleted');
    }
  }

  return { control, section, setSection, save: handleSubmit(store, pointOut), remove };
}
