import type { Speech } from '../../src/services/services';
import { createSignal } from '../../src/utils/signal';

/** What the app says aloud, for scripted people to follow. */
export const heard = createSignal<[text: string]>();

export const browserSpeech: Speech = {
  say(text) {
    heard.emit(text);
    speechSynthesis.cancel();
    speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { lang: 'en-GB' }));
  },
  stop: () => speechSynthesis.cancel(),
};
