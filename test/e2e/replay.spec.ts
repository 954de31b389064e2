import { readFileSync } from 'node:fs';
import { readTake } from '../../src/domain/formats/readTake';
import { CHANNEL_KEYS } from '../../src/domain/frame';
import { frameAt, indexAtTime, takeFacts } from '../../src/domain/take';
import type { Pose } from '../standins/faceScript';
import { hasTestData, testDataPath } from '../support/testData';
import { expect, test } from './app';
import type { AppDriver } from './driver';
import { importTake, scriptedCsv } from './importTakes';
import { chooseMask, expectMask, openWithReadableMask, readMask } from './maskPixels';

/** A second each. */
const POSES = {
  rest: {},
  leftWink: { eyeBlinkLeft: 1 },
  rightWink: { eyeBlinkRight: 1, eyeSquintRight: 1, eyeLookDownRight: 1 },
  gazeLeft: { eyeLeftYaw: 25, eyeRightYaw: 25 },
  headLeft: { headYaw: 15 },
  headDown: { headPitch: 15 },
  leftSmile: { mouthSmileLeft: 1 },
  lost: null,
};
const NAMES = Object.keys(POSES);
const DURATION_MS = NAMES.length * 1000;
const SCRIPTED = scriptedCsv(tMs => Object.values(POSES)[Math.floor(tMs / 1000)], DURATION_MS);

const position = (app: AppDriver) => app.page.getByRole('slider', { name: 'Position' });

async function openReplay(app: AppDriver, file = SCRIPTED, stage = 'drawn') {
  await openWithReadableMask(app);
  await importTake(app, file, 'Snarl');
  await app.open({ face: 'unsupported', stage });
  await app.tab('Recordings');
  await app.press(/^Snarl/);
}

async function scrub(app: AppDriver, share: number) {
  const { width } = (await position(app).boundingBox())!;
  await position(app).click({ position: { x: share * width, y: 20 } });
}

const show = (app: AppDriver, name: keyof typeof POSES) =>
  scrub(app, (NAMES.indexOf(name) + 0.5) / NAMES.length);

/** Plays a file of one held pose as the live face. */
async function holdLive(app: AppDriver, pose: Pose) {
  const restarted = app.page.waitForEvent('load');
  const play = app.page.locator('#panel button', { hasText: 'Play a take as the face' });
  await app.pick(() => play.dispatchEvent('click'), {
    name: 'held.csv',
    buffer: scriptedCsv(() => pose, 2000),
  });
  await restarted;
}

test('7: scrubbing and orbiting show the frame at that time @acceptance', async ({ app, page }) => {
  await openReplay(app);
  await expectMask(app, 'eyesOpenOn').toBe('left and right');
  const rest = await readMask(app);

  // The subject's left is on the screen's right.
  await show(app, 'leftWink');
  await expectMask(app, 'eyesOpenOn').toBe('left');
  await show(app, 'gazeLeft');
  await expectMask(app, 'irisX').toBeGreaterThan(3);
  await show(app, 'headDown');
  await expectMask(app, 'irisY').toBeGreaterThan(rest.irisY + 20);
  await show(app, 'headLeft');
  await expectMask(app, 'irisX').toBeGreaterThan(20);
  await page.getByRole('switch', { name: 'Hold the head still' }).click();
  await expectMask(app, 'irisX').toBe(rest.irisX);
  await show(app, 'rightWink');
  await expectMask(app, 'eyesOpenOn').toBe('right');
  const wink = await readMask(app);

  await page.mouse.move(220, 300);
  await page.mouse.down();
  await page.mouse.move(150, 300, { steps: 5 });
  await page.mouse.up();
  await expectMask(app, 'irisX').toBeLessThan(wink.irisX - 15);
  await expectMask(app, 'irisCount').toBeLessThan(0.7 * rest.irisCount);
  await app.press('Reset view');
  await expectMask(app, 'irisX').toBe(wink.irisX);
  await page.getByRole('switch', { name: 'Turn and zoom buttons' }).click();
  await app.press('Zoom in', 'Zoom in');
  await expectMask(app, 'irisCount').toBeGreaterThan(1.3 * wink.irisCount);
});

test('the heat map and a mirror mode show on the right sides', async ({ app, page }) => {
  await openReplay(app);
  await page.getByRole('switch', { name: 'Heat map' }).click();
  await show(app, 'leftSmile');
  await expectMask(app, 'heat').toBeGreaterThan(500);
  await show(app, 'leftWink');
  await chooseMask(app, 'Left → both');
  await expect
    .poll(() => readMask(app))
    .toMatchObject({ eyesOpenOn: '', skinOn: 'left and right' });
});

test('it steps, plays to the end, signs a lost face and keeps its labels true', async ({
  app,
  page,
}) => {
  await openReplay(app, SCRIPTED, 'none');
  await app.press('Next frame', 'Next frame', 'Next frame', 'Previous frame');
  await expect(position(app)).toHaveAttribute('aria-valuenow', '33');
  await show(app, 'leftSmile');
  await expect(app.text('Face not tracked here')).toBeHidden();
  await page.getByRole('slider', { name: 'Speed' }).press('End');
  await expect(app.text('2×')).toBeVisible();
  await app.press('Play');
  await expect(position(app)).toHaveAttribute('aria-valuenow', '7983');
  await expect(app.text('Face not tracked here')).toBeVisible();

  const labels = page.getByText(/^(Left|Right)( profile)?$/).filter({ visible: true });
  const quarterTurn = Array(3).fill('Show more of the left side');
  await expect(labels).toHaveText(['Right', 'Left']);
  await page.getByRole('switch', { name: 'Turn and zoom buttons' }).click();
  await app.press(...quarterTurn);
  await expect(labels).toHaveText(['Left profile']);
  await app.press(...quarterTurn);
  await expect(labels).toHaveText(['Left', 'Right']);
});

test('Live is a mirror for a wink, a glance and a turn', async ({ app }) => {
  await openWithReadableMask(app);
  await app.open({ face: 'steady', stage: 'drawn' });
  await holdLive(app, POSES.leftWink);
  await expectMask(app, 'eyesOpenOn').toBe('right');
  await holdLive(app, POSES.gazeLeft);
  await expectMask(app, 'irisX').toBeLessThan(-2);
  await holdLive(app, POSES.headLeft);
  await expectMask(app, 'irisX').toBeLessThan(-15);
});

test('real winks close the correct eye in Replay and on Live', async ({ app, page }) => {
  test.skip(!hasTestData, 'Needs MIMETRY_TEST_DATA');
  const file = readFileSync(testDataPath('recordings', 'range-of-motion.csv'));
  const { take } = readTake(file, 'range-of-motion.csv');
  const winks = [
    { atMs: 86_700, shut: 'right', open: 'left' },
    { atMs: 89_700, shut: 'left', open: 'right' },
    { atMs: 88_600, shut: 'right', open: 'left' },
    { atMs: 90_800, shut: 'left', open: 'right' },
  ];

  await openReplay(app, file);
  await page.getByRole('switch', { name: 'Hold the head still' }).click();
  for (const { atMs, shut } of winks) {
    await scrub(app, atMs / takeFacts(take).durationMs);
    const reachedMs = Number(await position(app).getAttribute('aria-valuenow'));
    const steps = indexAtTime(take, atMs) - indexAtTime(take, reachedMs);
    await app.press(...Array(Math.abs(steps)).fill(steps > 0 ? 'Next frame' : 'Previous frame'));
    await expectMask(app, 'widerEyeOn').toBe(shut);
  }

  for (const { atMs, open } of winks) {
    const frame = frameAt(take, indexAtTime(take, atMs));
    await holdLive(app, Object.fromEntries(CHANNEL_KEYS.map((key, at) => [key, frame[at]])));
    await expectMask(app, 'widerEyeOn').toBe(open);
  }
});
