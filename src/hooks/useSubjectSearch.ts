import { useMemo } from 'react';
import { inCodeOrder } from '../domain/subject';
import { foldCase } from '../domain/text';
import type { ListedSubject } from '../services/database/subjects';
import { useSubjectsQuery } from '../store/queries/subjects';

interface SubjectSearch {
  data?: ListedSubject[];
  /** How many there are without the search. */
  total?: number;
  error?: unknown;
  refetch(): unknown;
}

/** Matches codes and condition notes here, since SQLite folds the case of ASCII only. */
export function useSubjectSearch(search: string): SubjectSearch {
  const { data: listed, error, refetch } = useSubjectsQuery();
  const all = useMemo(() => listed && inCodeOrder(listed), [listed]);
  const data = useMemo(() => {
    const wanted = foldCase(search);
    return wanted
      ? all?.filter(({ code, conditionNote }) =>
          foldCase(`${code} ${conditionNote ?? ''}`).includes(wanted),
        )
      : all;
  }, [all, search]);
  return { data, total: all?.length, error, refetch };
}
