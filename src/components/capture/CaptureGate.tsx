import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useLiveFace } from '../../hooks/useLiveFace';
import { useRestState } from '../../hooks/useRestState';
import { useServices } from '../../hooks/useServices';
import { Button } from '../ui/Button';
import { RestGuide } from './RestGuide';
import { SideCheckOffer } from './SideCheckOffer';
import { TrackerNotice } from './TrackerNotice';

interface Props {
  subjectId: string | null;
  /** The controls start a recording. */
  recording?: boolean;
  /** Nothing is being measured, so the resting face may be taken again. */
  canRetake?: boolean;
  children: ReactNode;
}

/** Stands in the place of controls that need a tracked face, until there is one. */
export function CaptureGate({ subjectId, recording, canRetake, children }: Props): ReactNode {
  const { restingFace } = useServices().tracker;
  const { status } = useLiveFace();
  const rest = useRestState();
  const focused = useIsFocused();
  const someoneElses = rest && (rest.subjectId !== subjectId || (canRetake && rest.inDoubt));

  useEffect(() => {
    if (focused && someoneElses) {
      restingFace?.take(subjectId);
    }
  }, [focused, someoneElses, restingFace, subjectId]);

  if (status !== 'running') {
    return <TrackerNotice />;
  }
  if (someoneElses) {
    return <RestGuide advice="noFace" share={0} />;
  }
  if (rest && rest.share < 1) {
    return <RestGuide advice={rest.advice} share={rest.share} />;
  }
  return (
    <>
      {recording && <SideCheckOffer />}
      {canRetake && restingFace && (
        <Button
          kind="plain"
          icon="face-recognition"
          label="Retake resting face"
          onPress={() => restingFace.take(subjectId)}
        />
      )}
      {children}
    </>
  );
}
