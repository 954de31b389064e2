import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import FaceCameraView from '../../../specs/FaceCameraViewNativeComponent';
import type { CameraViewProps } from '../services';

export function PhoneCameraView({ blurred }: CameraViewProps): ReactElement {
  // The key makes a new view for each mode, so the last sharp frame goes with the old one.
  return <FaceCameraView key={String(blurred)} blurred={blurred} style={StyleSheet.absoluteFill} />;
}
