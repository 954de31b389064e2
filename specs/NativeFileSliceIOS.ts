import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** react-native-fs declares its iOS `read` with pointer arguments, which React Native refuses. */
export interface Spec extends TurboModule {
  /** Gives base64. */
  read(path: string, length: number, offset: number): Promise<string>;
}

export default TurboModuleRegistry.get<Spec>('NativeFileSliceIOS');
