import { CHANNEL, newFrame } from '../../../src/domain/frame';
import { createStageLink } from '../../../src/services/stage/stageLink';
import { writePose } from '../../standins/faceScript';

function open() {
  const sent = [];
  const link = createStageLink(text => sent.push(JSON.parse(text)));
  const say = (type, rest = {}) => link.onMessage(JSON.stringify({ type, ...rest }));
  link.setLook({ style: 'solid' }, 'off');
  link.setVisible(true);
  say('ready');
  say('drawn', { poseCount: 1 });
  sent.length = 0;
  return {
    link,
    say,
    jaw: jawOpen => link.setFrame(writePose(newFrame(), { jawOpen })),
    received: () => sent.splice(0).map(one => one.channels?.[CHANNEL.jawOpen] ?? one.type),
  };
}

test('a slow page gets the latest frame and never a queue', () => {
  const { say, jaw, received } = open();
  [0.125, 0.25, 0.375, 0.5, 0.75].forEach(jaw);
  expect(received()).toEqual([125, 250]);
  say('drawn', { poseCount: 2 });
  expect(received()).toEqual([750]);
});

test('nothing is sent while the face is still or the mask unseen', () => {
  const { link, jaw, received } = open();
  jaw(0);
  link.setLook({ style: 'solid' }, 'off');
  link.setVisible(false);
  jaw(0.5);
  expect(received()).toEqual([]);
  link.setVisible(true);
  expect(received()).toEqual([500]);
});

test('a page ended while unseen is replaced when next seen, and told everything', () => {
  const { link, say, jaw, received } = open();
  link.setVisible(false);
  jaw(0.5);
  link.onGone();
  expect(link.pageNumber.get()).toBe(0);
  link.setVisible(true);
  expect([link.pageNumber.get(), link.status.get()]).toEqual([1, 'loading']);
  say('ready');
  expect(received()).toEqual(['look', 500]);
});

test('a page that keeps being lost is given up', () => {
  const { link, say } = open();
  const statuses = [1, 2, 3, 4].map(() => {
    say('lost');
    return link.status.get();
  });
  expect(statuses).toEqual(['loading', 'loading', 'loading', 'failed']);
});
