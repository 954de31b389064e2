import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Live: undefined;
  Subjects: undefined;
  Recordings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** With a recording, the mask shows that moment of it and the camera stays off. */
  MaskSettings: { recordingId: string; atMs: number } | undefined;
  Record: undefined;
  /** `raw` ignores the mirror mode. `fromGrading` hides the way on to another grading. */
  Replay: { recordingId: string; atMs?: number; raw?: boolean; fromGrading?: boolean };
  Analysis: { recordingId: string };
  Subject: { subjectId: string };
  Grading: { subjectId: string; gradingId?: string; recordingId?: string; assessmentId?: string };
  /** With an assessment's id, resumes it. */
  Assessment: { subjectId: string; assessmentId?: string };
  Results: { assessmentId: string };
  /** Starts on the two recordings given, or else on the subject's latest two visits. */
  Compare: { subjectId: string; recordingIds?: [string, string] };
  Import: undefined;
  Backup: undefined;
  Practice: undefined;
  Routine: { subjectId: string };
  Diary: { subjectId: string };
  SideCheck: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
