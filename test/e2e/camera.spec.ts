import { rmSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { AVATARS } from '../../src/config/avatars';
import { chromiumOptions } from '../support/chromium';
import { sided } from '../support/studio/poses';
import { hasTestData, testDataPath } from '../support/testData';
import { expect, test } from './app';
import type { AppDriver } from './driver';
import {
  CAMERA_FILE,
  CAMERA_FLAGS,
  EMPTY_ROOM,
  shootAvatar,
  shootVideo,
  showCamera,
} from './fakeCamera';
import { storedFiles } from './stored';

test.use({
  launchOptions: chromiumOptions(...CAMERA_FLAGS),
  permissions: ['camera'],
  // It could show a real person's face.
  screenshot: 'off',
});
test.describe.configure({ mode: 'default', timeout: 400_000 });

const patiently = expect.configure({ timeout: 100_000 });
const MEDIAPIPE_LOG = /^([IW]0000 |INFO: )/;
const PICTURE_SIGNS =
  /\x89PNG\r|JFIF\0|Exif\0|GIF8[79]a|WEBPVP8|ftyp[a-z]{2}|\x42\x82.webm|data:(image|video)/;

test.beforeEach(({ app }) => {
  app.expectedComplaint = MEDIAPIPE_LOG;
});
test.afterAll(() => rmSync(CAMERA_FILE, { force: true }));

async function expectSmile(app: AppDriver, ...sides: string[]) {
  // The smiling side comes first, as it shows that the new pose has reached the tracker.
  for (const side of new Set([...sides, 'Left', 'Right'])) {
    const name = `${side} · Mouth corner, smile`;
    await app.select('Preview location', name);
    const meter = app.page.getByRole('meter', { name });
    await patiently(meter).toHaveText(sides.includes(side) ? /^(0\.[4-9]|1)/ : /^0\.[01]/);
  }
}

async function expectNoPictureStored(page: Page) {
  const elsewhere = await page.evaluate(async () => [
    ...Object.keys(localStorage),
    ...Object.keys(sessionStorage),
    ...(await indexedDB.databases()),
    ...(await caches.keys()),
  ]);
  expect([...elsewhere, ...(await page.context().cookies())]).toEqual([]);
  const stored = Buffer.concat(await storedFiles(page));
  expect(stored.includes('Webcam and MediaPipe')).toBe(true);
  expect(stored.toString('latin1').search(PICTURE_SIGNS)).toBe(-1);
  // Far too little for even one grey frame of raw pixels.
  expect(stored.filter(byte => byte !== 0).length).toBeLessThan((640 * 480) / 3);
}

test('our avatar as the camera is guided to rest and tracked on its own sides @camera', async ({
  app,
  page,
  context,
}) => {
  const studio = await context.newPage();
  const poses = [{}, { headYaw: 30 }, sided('mouthSmile', 1, 0), sided('mouthSmile', 0, 1)];
  const [rest, turned, left, right] = await shootAvatar(studio, AVATARS[0].id, poses);
  await studio.close();

  showCamera(EMPTY_ROOM);
  await app.open({ face: 'webcam' });
  await patiently(app.text('Look at the camera')).toBeVisible();
  await expect(app.button('Mask settings')).toBeEnabled();
  showCamera(turned);
  await patiently(app.text('Face straight ahead')).toBeVisible();
  showCamera(rest);
  await patiently(page.getByRole('meter')).toBeVisible();
  showCamera(left);
  await expectSmile(app, 'Left');
  showCamera(right);
  await expectSmile(app, 'Right');
  await expect(page.locator('video')).toHaveCount(0);

  await app.press('Retake resting face');
  await expectSmile(app);
  showCamera(EMPTY_ROOM);
  await patiently(app.text('Look at the camera')).toBeVisible();
  showCamera(rest);
  await patiently(page.getByRole('meter')).toBeVisible();

  await app.choose('Blurred');
  await expect(page.locator('video')).toHaveCSS('filter', /blur/);
  const stream = await page.waitForFunction(
    () => document.querySelector('video')!.srcObject as MediaStream,
  );
  await app.addSubject();
  await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);

  showCamera(turned);
  await app.tab('Live');
  await patiently(app.text('Face straight ahead')).toBeVisible();
  showCamera(rest);
  await patiently(page.getByRole('meter')).toBeVisible();
  await app.choose('Camera');
  await app.record({ frames: 12 });
  await expectNoPictureStored(page);
});

test('checks 3 and 4 hold for a real face in every view @camera @acceptance', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  test.skip(!hasTestData, 'Needs MIMETRY_TEST_DATA');
  const video = testDataPath('faces', 'rest-left-right-both.mp4');
  const [rest, left, right, both] = await shootVideo(page, video, [1, 3, 5, 7]);
  const origins = new Set<string>();
  context.on('request', request => origins.add(new URL(request.url()).origin));

  showCamera(rest);
  await app.open({ face: 'webcam' });
  await app.addSubject();
  await app.tab('Live');
  await patiently(page.getByRole('meter')).toBeVisible();
  for (const view of ['Mask', 'Blurred', 'Camera']) {
    await app.choose(view);
    showCamera(left);
    await expectSmile(app, 'Left');
    showCamera(right);
    await expectSmile(app, 'Right');
  }
  showCamera(both);
  await expectSmile(app, 'Left', 'Right');

  await app.record({ frames: 12 });
  await expectNoPictureStored(page);
  expect([...origins]).toEqual([baseURL]);
});
