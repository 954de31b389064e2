import type { FaceScript } from '../test/standins/faceScript';
import { scriptedPerson, type Traits } from '../test/standins/scriptedPerson';
import type { FaceContext } from './face';

const ATTENTION_MS = 15_000;

/** A person who does what the app says, and otherwise whatever `idle` does. */
export function following(
  heard: FaceContext['heard'],
  traits: Traits,
  idle?: FaceScript,
): FaceScript {
  const person = scriptedPerson(traits);
  let nowMs = 0;
  let cuedAtMs = -Infinity;
  heard.subscribe(words => {
    if (person.hear(words, nowMs)) {
      cuedAtMs = nowMs;
    }
  });
  return tMs => {
    nowMs = tMs;
    const pose = idle && tMs > cuedAtMs + ATTENTION_MS ? idle(tMs) : person.script(tMs);
    return (
      pose && { ...pose, headYaw: 3 * Math.sin(tMs / 1700), headPitch: 1.5 * Math.sin(tMs / 2300) }
    );
  };
}
