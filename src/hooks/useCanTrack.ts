import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Asks without starting the camera. True until the device says otherwise. */
export function useCanTrack(): boolean {
  const { tracker } = useServices();
  const [supported, setSupported] = useState(true);
  useEffect(() => {
    tracker.isSupported().then(setSupported, () => setSupported(false));
  }, [tracker]);
  return supported;
}
