import { useContext, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { createRecorder, type Recorder, type StopListener } from '../services/recording/recorder';
import { useDatabase } from './useDatabase';
import { LiveFaceContext } from './useLiveFace';
import { useRecordingCircumstances } from './useRecordingCircumstances';
import { useServices } from './useServices';

/** The same recorder for the life of the screen. If the screen goes, what it captured is saved. */
export function useRecorder(onStoppedByItself: StopListener): Recorder {
  const db = useDatabase();
  const live = useContext(LiveFaceContext)!;
  const circumstances = useRecordingCircumstances();
  const { tracker } = useServices();
  const listener = useRef(onStoppedByItself);
  useLayoutEffect(() => {
    listener.current = onStoppedByItself;
  });
  const [recorder] = useState(() =>
    createRecorder({
      db,
      live,
      tracker,
      onStoppedByItself: (...args) => listener.current(...args),
      circumstances,
    }),
  );
  useEffect(
    () => () => {
      recorder.stop({ status: 'interrupted' });
    },
    [recorder],
  );
  return recorder;
}
