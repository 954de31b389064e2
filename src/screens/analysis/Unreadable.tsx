import type { ReactNode } from 'react';
import { EmptyState } from '../../components/ui/EmptyState';
import type { Reason } from '../../domain/measures/figure';
import type { TrackerProfile } from '../../domain/take';
import { NothingTracked } from './NothingTracked';

interface Props {
  reason: Reason;
  tracker: TrackerProfile;
}

export function Unreadable({ reason, tracker }: Props): ReactNode {
  return reason === 'notMeasured' ? (
    <EmptyState
      icon="eye-off-outline"
      title="Not measured"
      message={`This recording’s tracker (${tracker.name}) does not see this location. Choose another one above.`}
    />
  ) : (
    <NothingTracked />
  );
}
