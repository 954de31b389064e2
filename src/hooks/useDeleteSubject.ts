import { countBelongings } from '../services/database/subjects';
import { useAppDispatch } from '../store/hooks';
import { subjectErased } from '../store/thunks';
import type { Subject } from '../types/model/subject';
import { ask } from '../utils/ask';
import { countOf, listOf } from '../utils/format';
import { toast } from '../utils/toast';
import { useDatabase } from './useDatabase';

/** Asks first, counting what will be lost, and tells whether the subject was deleted. */
export function useDeleteSubject(): (subject: Subject) => Promise<boolean> {
  const db = useDatabase();
  const dispatch = useAppDispatch();
  return async ({ id, code }) => {
    const { recordings, gradings, events, practices } = await countBelongings(db, id);
    const lost = [
      countOf(recordings, 'recording'),
      countOf(gradings, 'grading'),
      ...(events ? [countOf(events, 'event')] : []),
      ...(practices ? [countOf(practices, 'practice')] : []),
    ];
    const confirmed = await ask({
      title: `Delete ${code}?`,
      message: `This also deletes ${listOf(lost)}. It cannot be undone.`,
      confirmLabel: 'Delete',
      danger: true,
    });
    if (confirmed) {
      await dispatch(subjectErased(id));
      toast.success('Subject deleted');
    }
    return confirmed;
  };
}
