import type { ComponentType, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { SqlDriver } from './database/sqlDriver';
import type { Files } from './files/files';
import type { FaceTracker } from './tracking/faceTracker';

/** The tracker's picture, as a mirror shows it, filling its parent. It is drawn, never kept. */
export interface CameraViewProps {
  blurred: boolean;
}

export interface StageHostHandle {
  post(message: string): void;
}

/** Shows the bundled stage page, filling its parent, and carries text to and from it. */
export interface StageHostProps {
  ref: Ref<StageHostHandle>;
  onMessage(message: string): void;
  /** The page failed to load, or the system ended its process. */
  onGone(): void;
}

export interface GradientProps {
  colours: readonly string[];
  /** Where each colour stands, from 0 to 1; evenly spread when left out. */
  stops?: readonly number[];
  direction: 'right' | 'down';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The system's own control for choosing a day. The time of day is kept. */
export interface DateInputProps {
  label: string;
  value: Date;
  latest?: Date;
  onChange(value: Date): void;
}

export type Haptic = 'light' | 'firm' | 'success' | 'warning';

export interface Speech {
  /** Cuts off whatever is being said. */
  say(text: string): void;
  stop(): void;
}

/** Everything outside the app. Each entry point builds one and hands it to `App`. */
export interface Services {
  tracker: FaceTracker;
  CameraView: ComponentType<CameraViewProps>;
  StageHost: ComponentType<StageHostProps>;
  Gradient: ComponentType<GradientProps>;
  DateInput: ComponentType<DateInputProps>;
  openSql(): Promise<SqlDriver>;
  files: Files;
  speech: Speech;
  /** A hook for the text size that the user has set, where 1 is the usual one. */
  useTextScale(): number;
  haptic(kind: Haptic): void;
  setKeepAwake(awake: boolean): void;
  /** Opens the system's settings for this app. */
  openSettings(): void;
  device: { model: string; appVersion: string };
}
