import { CHANNEL, newFrame } from '../../../src/domain/frame';
import { median } from '../../../src/domain/measures/statistics';
import { restOf } from '../../../src/domain/solver/restingFace';
import { createSolver } from '../../../src/domain/solver/solver';
import {
  SEEN_AVATARS,
  bothWays,
  reading,
  turnedShares,
  weakShare,
} from '../../support/avatarScores';
import { OBLIQUE_TURNS, STRENGTHS, TURNS } from '../../support/studio/poses';

describe.each(['mouthSmile', 'browOuterUp'] as const)('%s on a turned head', key => {
  test.each([
    ['by 10°', bothWays(10), 0.87],
    ['by 20°', bothWays(20), 0.8],
    ['and tipped', OBLIQUE_TURNS, 0.85],
  ])('reads as even when it is, turned %s', (_, turns, atLeast) => {
    const shares = turnedShares(key, 1, turns);
    expect(median(shares)).toBeGreaterThan(atLeast);
    expect(Math.min(...shares)).toBeGreaterThan(0.55);
  });

  test.each([0, ...STRENGTHS])('reads in proportion at strength %d, on its own side', strength => {
    const shares = turnedShares(key, strength, OBLIQUE_TURNS);
    expect(Math.abs(median(shares) - strength)).toBeLessThan(0.04 + strength / 8);
    expect(Math.max(...shares)).toBeLessThan(1);
  });
});

test.each([...TURNS, ...OBLIQUE_TURNS])('a head at %j pulls neither jaw nor mouth aside', turn => {
  for (const key of ['jawLeft', 'jawRight', 'mouthLeft', 'mouthRight'] as const) {
    expect(reading(turn, key)).toBeLessThan(0.2);
  }
});

test.each(OBLIQUE_TURNS)('a resting face taken at %j leaves the jaw straight', turn => {
  const aside = SEEN_AVATARS.map(seen => {
    const frame = newFrame();
    createSolver(restOf(seen(turn)), 'faceMesh')(seen({}), frame);
    return frame[CHANNEL.jawLeft] + frame[CHANNEL.jawRight];
  });
  expect(median(aside)).toBeLessThan(0.2);
});

test.each(OBLIQUE_TURNS)('a stretch, which lowers its corner, keeps its side at %j', turn => {
  expect(weakShare('mouthStretch', 0, turn)).toBeLessThan(0.5);
});
