import { skipToken } from '@reduxjs/toolkit/query';
import { useAppSelector } from '../store/hooks';
import { useSubjectQuery } from '../store/queries/subjects';
import type { Subject } from '../types/model/subject';

/** Undefined while it loads, and null when there is none. */
export function useActiveSubject(): Subject | null | undefined {
  const id = useAppSelector(state => state.activeSubject.id);
  const { currentData } = useSubjectQuery(id ?? skipToken);
  return id === null ? null : currentData;
}
