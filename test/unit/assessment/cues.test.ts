import { PROTOCOL } from '../../../src/domain/assessment/protocol';
import { CHANNEL, newFrame } from '../../../src/domain/frame';
import { createGuide } from '../../../src/services/assessment/guide';
import type { FrameListener } from '../../../src/services/tracking/faceTracker';
import { createSignal } from '../../../src/utils/signal';
import { writePose, type FaceScript } from '../../standins/faceScript';

function runSmile(script: FaceScript, frameMs: number, shownAtMs = 0) {
  const feed = createSignal<Parameters<FrameListener>>();
  const guide = createGuide(feed);
  const phases: string[] = [];
  const drawn = new Map<number, number>();
  let tMs = 0;
  guide.run(PROTOCOL[3], { onPhase: ({ kind }) => phases.push(`${kind} ${tMs}`) });
  guide.maskFeed.subscribe(frame => drawn.set(tMs, frame[CHANNEL.mouthSmileLeft]));
  for (; tMs < 20_000; tMs += frameMs) {
    if (tMs === shownAtMs) {
      guide.maskShown();
    }
    feed.emit(writePose(newFrame(), script(tMs)), 987_654 + tMs);
  }
  return { phases: phases.join(', '), drawn };
}

test('the whole protocol, with its demonstrations, leaves time to spare in 90 seconds', () => {
  expect(PROTOCOL.map(({ cues }) => cues.length)).toEqual([0, 3, 3, 3, 3, 3]);
  expect(PROTOCOL.reduce((ms, step) => ms + step.introMs + step.durationMs, 0)).toBeLessThan(
    86_000,
  );
});

test.each([10, 100])('cues keep their times with a frame every %i ms', frameMs => {
  expect(runSmile(() => ({}), frameMs).phases).toBe(
    'intro 0, ready 3400, move 4400, relax 6400, move 8200, relax 10200, move 12000, relax 14000, done 15800',
  );
});

test('the demonstration waits for the mask, and the cues for a face', () => {
  expect(runSmile(() => ({}), 20, 1000).phases).toMatch(/^intro 1000, ready 4400/);
  expect(runSmile(tMs => (tMs < 5000 ? null : {}), 20).phases).toMatch(
    /^intro 0, ready 5000, move 6000/,
  );
});

test('the mask shows the movement first, and then the person', () => {
  const { drawn } = runSmile(() => ({ mouthSmileLeft: 0.25 }), 20);
  expect(drawn.get(1800)).toBeGreaterThan(0.8);
  expect(drawn.get(3500)).toBe(0.25);
});
