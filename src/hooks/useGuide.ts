import { useContext, useState } from 'react';
import { createGuide, type Guide } from '../services/assessment/guide';
import { LiveFaceContext } from './useLiveFace';

/** It does not hold the camera: the screen's `CaptureGate` does, for as long as it is shown. */
export function useGuide(): Guide {
  const { feed } = useContext(LiveFaceContext)!;
  const [guide] = useState(() => createGuide(feed));
  return guide;
}
