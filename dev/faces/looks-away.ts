import { CALLS } from '../../src/domain/assessment/protocol';
import type { FaceScript } from '../../test/standins/faceScript';
import { scriptedTracker } from '../../test/standins/scriptedTracker';
import type { Face, FaceContext } from '../face';
import { following } from '../following';

/** Follows spoken cues with a weak right side, but is lost for the first raising of the eyebrows. */
export default ({ speed, heard }: FaceContext): Face => {
  const person = following(heard, { right: { strength: 0.5 } });
  let calls = 0;
  let away = false;
  heard.subscribe(words => {
    away = words === CALLS.forehead && ++calls === 1;
  });
  const script: FaceScript = tMs => {
    const pose = person(tMs);
    return away ? null : pose;
  };
  return { tracker: scriptedTracker(script, { speed }) };
};
