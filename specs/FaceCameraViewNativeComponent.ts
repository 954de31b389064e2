import {
  codegenNativeComponent,
  type CodegenTypes,
  type HostComponent,
  type ViewProps,
} from 'react-native';

interface NativeProps extends ViewProps {
  /** Blurred until told otherwise, so that a late prop cannot show a sharp frame. */
  blurred?: CodegenTypes.WithDefault<boolean, true>;
}

export default codegenNativeComponent<NativeProps>('FaceCameraView') as HostComponent<NativeProps>;
