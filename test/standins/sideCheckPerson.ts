import { ALL_MOVES, MOVES, type Move } from '../../src/domain/sideCheck/moves';
import { hold, type FaceScript } from './faceScript';

/** How far left the camera sees each movement go: 1 in full, negative where it reverses it. */
export type SeenAs = Partial<Record<Move, number>>;

/** Someone with a left-sided smile who does as the side check says. */
export function sideCheckPerson(
  { pairs = 1, directions = 1, angles = 1 }: SeenAs = {},
  lateMs = 400,
) {
  const efforts: Partial<Record<Move, [startMs: number, endMs: number]>> = {};
  let nowMs = 0;

  const script: FaceScript = tMs => {
    nowMs = tMs;
    const effort = (move: Move) => (efforts[move] ? hold(tMs, ...efforts[move]) : 0);
    const [left, right] = pairs < 0 ? ['Right', 'Left'] : ['Left', 'Right'];
    const wink = Math.abs(pairs) * effort('pairs');
    const blink = 0.9 * hold(tMs % 3100, 2800, 2920, 90);
    return {
      [`eyeBlink${left}`]: Math.max(blink, 0.85 * wink),
      // The other eye narrows with a wink.
      [`eyeBlink${right}`]: Math.max(blink, 0.25 * wink),
      [`mouthSmile${left}`]: 0.5,
      [`mouthSmile${right}`]: 0.1,
      [directions < 0 ? 'mouthRight' : 'mouthLeft']:
        0.6 * Math.abs(directions) * effort('directions'),
      headYaw: 28 * angles * effort('angles') - 12,
    };
  };

  function hear(words: string) {
    for (const move of ALL_MOVES) {
      if (words === MOVES[move].call) {
        efforts[move] = [nowMs + lateMs, Infinity];
      } else if (words === MOVES[move].release && efforts[move]) {
        efforts[move][1] = nowMs + lateMs;
      }
    }
  }

  return { script, hear };
}
