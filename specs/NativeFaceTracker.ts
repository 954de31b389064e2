import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** ARKit's numbers, untouched. Matrices are 4 × 4, by columns. Without a face, lists are empty. */
export type ArkitEvent = {
  timestampMs: number;
  /** In the alphabetical order of ARKit's names. */
  blendShapes: number[];
  /** The face, seen from the upright screen. */
  head: number[];
  leftEye: number[];
  rightEye: number[];
};

/** Face Landmarker's reading of an upright, unmirrored picture. Without a face, lists are empty. */
export type LandmarkEvent = {
  timestampMs: number;
  width: number;
  height: number;
  /** The x, y and z of 478 points, as shares of the picture. */
  landmarks: number[];
  /** In the model's own order. */
  blendShapes: number[];
  /** ARCore's pose of the face, seen from the upright screen: 4 × 4, by columns. */
  head: number[];
};

export interface Spec extends TurboModule {
  isSupported(): Promise<boolean>;
  /** "granted", "denied" or "undetermined". */
  permission(): Promise<string>;
  requestPermission(): Promise<boolean>;
  start(): Promise<void>;
  stop(): Promise<void>;
  /** iOS only. */
  readonly onArkitFrame: CodegenTypes.EventEmitter<ArkitEvent>;
  /** Android only. */
  readonly onLandmarks: CodegenTypes.EventEmitter<LandmarkEvent>;
  /** Frames have stopped without being asked to. Carries the system's own words. */
  readonly onInterruption: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeFaceTracker');
