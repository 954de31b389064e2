import { createLandmarkTracker } from '../../src/services/tracking/landmarkTracker';
import { createCell } from '../../src/utils/cell';
import type { Face } from '../face';
import { webcamSource } from '../webcam/webcamSource';
import { WebcamView } from '../webcam/WebcamView';

/** Your own face, through the same solver as on Android. */
export default (): Face => {
  const shown = createCell<MediaStream | null>(null);
  return {
    tracker: createLandmarkTracker(webcamSource(shown)),
    CameraView: ({ blurred }) => <WebcamView shown={shown} blurred={blurred} />,
  };
};
