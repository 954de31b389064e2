import { deleteRecordings } from '../services/database/recordingEdits';
import { ask } from '../utils/ask';
import { countOf } from '../utils/format';
import { toast } from '../utils/toast';
import { useDatabase } from './useDatabase';

/** Asks first, and tells whether they were deleted. */
export function useDeleteRecordings(): (ids: string[]) => Promise<boolean> {
  const db = useDatabase();
  return async ids => {
    const counted = countOf(ids.length, 'recording');
    const confirmed = await ask({
      title: `Delete ${ids.length === 1 ? 'this recording' : counted}?`,
      message: 'This cannot be undone. Gradings are kept.',
      confirmLabel: 'Delete',
      danger: true,
    });
    if (confirmed) {
      await deleteRecordings(db, ids);
      toast.success(`${counted} deleted`);
    }
    return confirmed;
  };
}
