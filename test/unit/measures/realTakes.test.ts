import { readFileSync } from 'node:fs';
import { readTake } from '../../../src/domain/formats/readTake';
import { findBlinks } from '../../../src/domain/measures/blinks';
import { summariseTake } from '../../../src/domain/measures/summary';
import { hasTestData, testDataPath } from '../../support/testData';

const STILL = 'tooLittleMovement';
const read = (name: string) =>
  readTake(readFileSync(testDataPath('recordings', `${name}.csv`)), `${name}.csv`).take;

(hasTestData ? describe : describe.skip)('real iPhone takes', () => {
  test.each([
    ['range-of-motion', [0.927, 0.916, 0.961, 0.82]],
    ['short-take', [0.832, 0.841, 0.998, 1]],
    ['neutral-old-header', [0.288, STILL, 0.997, STILL]],
    ['resaved-old-header', [0.746, 0.948, 0.961, 0.827]],
  ])('%s has the index and balance that a separate implementation gives', (name, expected) => {
    const { mouthSmile, eyeBlink } = summariseTake(read(name)).pairs;
    expect([mouthSmile, eyeBlink].flatMap(pair => [pair.symmetryIndex, pair.balance])).toEqual(
      expected.map(figure => (typeof figure === 'number' ? expect.closeTo(figure, 3) : figure)),
    );
  });

  // Model-labelled from plots: the times, in seconds, at which both eyes blink.
  test('every blink of both eyes in range-of-motion is found, and nothing else outside the winks', () => {
    const seen =
      '8.2 11.4 12.3 17.5 19.6 21.8 26 28.7 30.5 32 35.5 36.3 39.4 45.1 49.4 55.6 62.3 67.3 75.2 83 94.8 99.6 101.3 107.4 111.4 111.7 113 116.1 118.5 123.6';
    for (const blinks of Object.values(findBlinks(read('range-of-motion')))) {
      const seconds = blinks.map(blink => blink.peakMs / 1000).filter(at => at < 86 || at > 92);
      expect(seconds).toEqual(seen.split(' ').map(at => expect.closeTo(Number(at), 0.7)));
    }
  });

  test.each([
    ['short-take', 'one slow blink', 1],
    ['neutral-old-header', 'none', 0],
  ])('%s has %s', (name, _, count) => {
    expect(Object.values(findBlinks(read(name))).map(blinks => blinks.length)).toEqual([
      count,
      count,
    ]);
  });
});
