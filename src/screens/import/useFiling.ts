import { useState } from 'react';
import { useActiveSubject } from '../../hooks/useActiveSubject';
import type { Filing } from '../../services/import/importFile';
import type { Readable } from '../../services/import/previewFiles';

interface Choices {
  /** Empty until there is a subject. */
  subjectCode: string;
  task: string;
  startedAt: number;
  /** Files that name their own subject, task and date keep them. */
  keepLabels: boolean;
}

export interface FilingChoices extends Choices {
  change(changes: Partial<Choices>): void;
  keepsLabels(preview: Readable): boolean;
  of(preview: Readable): Filing;
}

/** Whose recordings the files become, and of what day and task. */
export function useFiling(): FilingChoices {
  const active = useActiveSubject();
  const [choices, setChoices] = useState<Choices>(() => ({
    subjectCode: '',
    task: '',
    startedAt: Date.now(),
    keepLabels: true,
  }));
  const subjectCode = choices.subjectCode || (active?.code ?? '');
  const keepsLabels = ({ labels }: Readable): boolean =>
    choices.keepLabels && labels.subjectCode !== undefined;
  return {
    ...choices,
    subjectCode,
    change: changes => setChoices(before => ({ ...before, ...changes })),
    keepsLabels,
    of: preview => ({
      subjectCode,
      taskLabel: choices.task.trim() || null,
      startedAt: choices.startedAt,
      ...(keepsLabels(preview) ? preview.labels : {}),
    }),
  };
}
