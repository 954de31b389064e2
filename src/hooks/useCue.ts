import type { Haptic } from '../services/services';
import { useAppStore } from '../store/hooks';
import { useServices } from './useServices';

/** A cue is spoken and felt, since the eyes may be shut. */
export function useCue(): (words: string, felt?: Haptic) => void {
  const { speech, haptic } = useServices();
  const store = useAppStore();
  return (words, felt) => {
    if (!store.getState().preferences.voiceMuted) {
      speech.say(words);
    }
    if (felt) {
      haptic(felt);
    }
  };
}
