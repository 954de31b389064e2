import { T_MS } from '../../../src/domain/frame';
import { createPlayback, takeFeed } from '../../../src/services/stage/playback';
import { scriptedTake } from '../../standins/faceScript';

let waiting;
globalThis.requestAnimationFrame = callback => (waiting = callback);
globalThis.cancelAnimationFrame = () => (waiting = undefined);
const tickAt = (...times) => times.forEach(nowMs => waiting?.(nowMs));

test('it plays at its speed, stops at the end and starts again from the beginning', () => {
  const playback = createPlayback(1000);
  playback.speed.set(0.25);
  playback.play();
  tickAt(0, 400);
  expect(playback.timeMs.get()).toBe(100);
  playback.speed.set(2);
  tickAt(800, 1200);
  expect([playback.timeMs.get(), playback.playing.get(), waiting]).toEqual([
    1000,
    false,
    undefined,
  ]);
  playback.play();
  expect(playback.timeMs.get()).toBe(0);
});

test('a feed gives the frame at the clock’s time plus its offset, once each', () => {
  const playback = createPlayback(1000);
  const times = [];
  const take = scriptedTake(() => ({}), 1000, { rateHz: 10 });
  takeFeed(playback, take, 200).subscribe(frame => times.push(frame[T_MS]));
  [50, 150, 5000].forEach(playback.seek);
  expect(times).toEqual([200, 300, 900]);
});
