import type { ReactNode } from 'react';
import { useLiveFace } from '../../hooks/useLiveFace';
import { useServices } from '../../hooks/useServices';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Why the face is not being tracked, and what to do about it. */
export function TrackerNotice(): ReactNode {
  const { status, failure, askPermission, restart } = useLiveFace();
  const { openSettings } = useServices();
  switch (status) {
    case 'running':
      return null;
    case 'starting':
      return <Notice message="Starting the camera…" />;
    case 'unsupported':
      return (
        <Notice
          tone="warning"
          title="This device cannot track facial movement"
          message="You can still import, replay and analyse recordings, and grade faces."
        />
      );
    case 'undetermined':
      return (
        <Notice message="Mimetry uses the front camera to follow your face. It keeps only numbers, never a picture.">
          <Button
            kind="main"
            icon="camera-outline"
            label="Turn on the camera"
            onPress={askPermission}
          />
        </Notice>
      );
    case 'denied':
      return (
        <Notice
          tone="warning"
          title="Camera access is off"
          message="Mimetry needs the camera to follow a face, and never keeps a picture. Saved recordings still open."
        >
          <Button kind="main" label="Open settings" onPress={openSettings} />
        </Notice>
      );
    case 'interrupted':
    case 'failed':
      return (
        <Notice
          tone="warning"
          title={status === 'failed' ? 'The camera did not start' : 'The camera has paused'}
          message={status === 'failed' ? failure() : 'Another app may be using it.'}
        >
          <Button label="Try again" onPress={restart} />
        </Notice>
      );
  }
}
