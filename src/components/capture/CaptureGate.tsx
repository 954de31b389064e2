import type { ReactNode } from 'react';
import { useLiveFace } from '../../hooks/useLiveFace';
import { TrackerNotice } from './TrackerNotice';

interface Props {
  subjectId: string | null;
  /** The controls start a recording. */
  recording?: boolean;
  children: ReactNode;
}

/** Stands in the place of controls that need a tracked face, until there is one. */
export function CaptureGate({ children }: Props): ReactNode {
  return useLiveFace().status === 'running' ? children : <TrackerNotice />;
}
