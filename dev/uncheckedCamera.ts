import { scriptedTracker } from '../test/standins/scriptedTracker';
import { sideCheckPerson, type SeenAs } from '../test/standins/sideCheckPerson';
import type { Face, FaceContext } from './face';

/** A camera that needs the side check, and someone in front of it who follows the spoken cues. */
export function uncheckedCamera(seenAs: SeenAs): (context: FaceContext) => Face {
  return ({ speed, heard }) => {
    const person = sideCheckPerson(seenAs);
    heard.subscribe(person.hear);
    return { tracker: scriptedTracker(person.script, { speed, needsSideCheck: true }) };
  };
}
