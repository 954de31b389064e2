import { UNSWAPPED } from '../domain/sides';
import type { Circumstances } from '../services/recording/recorder';
import { useAppStore } from '../store/hooks';
import { checkedSides } from '../store/slices/preferences';
import { useServices } from './useServices';

/** What a recording made now must note of the device and its side mapping. */
export function useRecordingCircumstances(): () => Circumstances {
  const store = useAppStore();
  const { tracker, device } = useServices();
  return () => {
    const { view, preferences } = store.getState();
    const sidesChecked = checkedSides(preferences, tracker);
    return {
      viewMode: view.mode,
      deviceModel: device.model,
      installId: preferences.installId,
      sidesChecked,
      sidesMadeWith: sidesChecked ?? UNSWAPPED,
    };
  };
}
