import { useEffect, useState } from 'react';
import { openTake, type OpenedTake } from '../services/database/takes';
import { useDatabase } from './useDatabase';

interface TakeQuery {
  /** Undefined while it loads, and null when the recording is gone. */
  data?: OpenedTake | null;
  error?: unknown;
  refetch(): void;
}

/** A recording with its frames, for `Loaded`. Frames are too large for the Redux cache. */
export function useTake(recordingId: string | undefined): TakeQuery {
  const db = useDatabase();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<Omit<TakeQuery, 'refetch'> & { id: string }>();
  useEffect(() => {
    if (recordingId === undefined) {
      return;
    }
    let wanted = true;
    const load = (): unknown =>
      openTake(db, recordingId).then(
        data => wanted && setResult({ id: recordingId, data }),
        error => wanted && setResult({ id: recordingId, error }),
      );
    load();
    const unsubscribe = db.onChange(load);
    return () => {
      wanted = false;
      unsubscribe();
    };
  }, [db, recordingId, attempt]);
  return { ...(result?.id === recordingId && result), refetch: () => setAttempt(attempt + 1) };
}
