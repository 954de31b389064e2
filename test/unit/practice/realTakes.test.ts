import { readFileSync } from 'node:fs';
import { readTake } from '../../../src/domain/formats/readTake';
import { SIDES, type Side } from '../../../src/domain/locations';
import { createCoach } from '../../../src/domain/practice/coach';
import { newExercise, stepOf } from '../../../src/domain/practice/routine';
import { frameAt, indexAtTime, takeFacts, timeAt, type Take } from '../../../src/domain/take';
import { hasTestData, testDataPath } from '../../support/testData';

const SMILE = newExercise('smile');
const [CUE] = stepOf(SMILE).cues;

/** Starts the exercise at every second of a take, and gives the seconds at which the hint came. */
function secondsHinted(take: Take, affected: Side) {
  const seconds = new Set<number>();
  for (let startMs = 0; startMs < takeFacts(take).durationMs; startMs += 1000) {
    const coach = createCoach(SMILE, affected, take.tracker);
    const end = indexAtTime(take, startMs + CUE.endMs);
    for (let at = indexAtTime(take, startMs); at < end; at++) {
      const tMs = timeAt(take, at);
      if (coach.see(frameAt(take, at), tMs, tMs >= startMs + CUE.startMs) === 'synkinesis') {
        seconds.add(Math.floor(tMs / 1000));
        break;
      }
    }
  }
  return [...seconds];
}

(hasTestData ? test : test.skip).each([
  // The performer holds a wink, with that corner of the mouth pulled up, once on each side.
  ['range-of-motion', 'only for its two held winks', [[91], [87]]],
  ['short-take', 'never', [[], []]],
  ['resaved-old-header', 'never', [[], []]],
  ['mediapipe-expressions', 'never', [[], []]],
])('in %s, a smile’s synkinesis cue comes %s', (name, _, expected) => {
  const { take } = readTake(readFileSync(testDataPath('recordings', `${name}.csv`)), name);
  expect(SIDES.map(side => secondsHinted(take, side))).toEqual(expected);
});
