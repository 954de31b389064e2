import Voice from '@mhpdev/react-native-speech';
import type { Speech } from '../services';

/** Every cue is also on screen, so a phone without a voice carries on in silence. */
const carryOn = (): void => {};

export const phoneSpeech: Speech = {
  say(text) {
    phoneSpeech.stop();
    // Someone whose eyes are shut needs the cue even with the ringer off.
    Voice.speak(text, { language: 'en-GB', silentMode: 'ignore' }).catch(carryOn);
  },
  stop() {
    Voice.stop().catch(carryOn);
  },
};
