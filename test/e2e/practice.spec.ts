import type { Page } from '@playwright/test';
import { CHANNEL } from '../../src/domain/frame';
import type { ToStage } from '../../src/types/stage';
import { expect, test } from './app';
import { FACE_SPEED, faceClock } from './faceClock';

/** Puts a page that only listens in the stage's place, and gives what it is told to draw. */
async function listenAsStage(page: Page) {
  const told: ToStage[] = [];
  await page.exposeFunction('told', (message: ToStage) => told.push(message));
  const script = `
    const answer = message => parent.postMessage(JSON.stringify(message), '/');
    onmessage = ({ data }) => {
      const message = JSON.parse(data);
      told(message);
      if (message.type === 'pose') answer({ type: 'drawn', poseCount: 1 });
    };
    answer({ type: 'ready' });`;
  await page.route('**/stage/index.html', route =>
    route.fulfill({ contentType: 'text/html', body: `<script>${script}</script>` }),
  );
  return told;
}

test('a weak left side goes from a fresh install to the diary @practice', async ({ app, page }) => {
  const told = await listenAsStage(page);
  const clock = await faceClock(page);
  await app.open({ face: 'weak-left', speed: FACE_SPEED, stage: 'drawn' });
  await app.press('Practise', /^My left/);
  await expect(app.text('needs emergency care')).toBeVisible();
  await clock.stop();
  await app.press('Start');

  await clock.until(app.text('Your turn'));
  const afterDemonstration = told.length;
  await clock.until(app.text('Slowly, then hold it gently'));
  await clock.until(app.text('Nice and gentle'));
  const poses = told
    .slice(afterDemonstration)
    .flatMap(each => (each.type === 'pose' ? [each.channels] : []));
  const left = poses.map(pose => pose[CHANNEL.mouthSmileLeft]);
  expect(left).toEqual(poses.map(pose => pose[CHANNEL.mouthSmileRight]));
  expect(Math.max(...left)).toBeGreaterThan(400);
  expect(told.findLast(each => each.type === 'look')?.look.highlightedRegions).toEqual(['mouth']);

  await clock.until(app.text('Slowly, then hold it gently'));
  await page.clock.runFor(2000 / FACE_SPEED);
  const bar = async (name: string) =>
    (await page.getByRole('progressbar', { name }).locator('rect').boundingBox())!.width;
  expect((await bar('Left')) / (await bar('Right'))).toBeCloseTo(0.3, 1);

  await clock.release();
  await expect(page.getByText('3 times, gently')).toHaveCount(4);
  await app.press('Diary');
  await expect(page.getByRole('img', { name: 'Today: practised' })).toBeVisible();
  await expect(app.text(/left 1[34]%, right 4[456]%/)).toBeVisible();
  await page.getByRole('switch', { name: 'Hide numbers' }).click();
  await expect(app.text('%')).toBeHidden();

  await app.press('Back', 'Done', 'Mask settings');
  await expect(page.getByRole('radio', { name: 'Off' })).toBeChecked();
  await app.press('Close');
  await app.tab('Recordings');
  await expect(app.text('No recordings')).toBeVisible();
});

test('an edited routine cues a synkinesis, pauses, and can be kept @practice', async ({
  app,
  page,
}) => {
  const clock = await faceClock(page);
  await app.open({ face: 'synkinesis', speed: FACE_SPEED });
  await app.press('Practise', /^My left/);
  await clock.stop();
  await app.press('Start');
  await clock.until(app.text('Watch first'));
  await app.press('Close');
  await clock.release();

  await app.press(
    'Practise',
    'Routine',
    'Remove Soft eye closing',
    'Remove Eyebrow lift',
    'Remove Lip pucker',
  );
  await app.press('Times: less', 'Save routine');
  await expect(app.text('1 movement, about 1 minute')).toBeVisible();
  await app.button('Start').waitFor();
  await clock.stop();
  await app.press('Start');
  await clock.until(app.text('Let your eye stay soft'));
  await clock.until(app.text('1 of 2'));
  await app.press('Pause', 'Continue');
  await clock.release();
  await expect(app.text(/^2 times$/)).toBeVisible();
  await app.press('Keep as a recording');
  await expect(app.text('Kept.')).toBeVisible();
  await app.press('Done');
  await app.tab('Recordings');
  await expect(app.button(/^Practice: small smile/)).toHaveCount(2);
});
