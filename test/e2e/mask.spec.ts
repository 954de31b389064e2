import { AVATARS } from '../../src/config/avatars';
import { CHANNEL } from '../../src/domain/frame';
import { expect, test } from './app';
import type { AppDriver } from './driver';
import { chooseMask, expectMask, maskDrawn, openWithReadableMask } from './maskPixels';

/** From Replay: each different "left right" among the exported frames' smiles. */
async function exportedSmiles(app: AppDriver) {
  // The channels follow index, tMs and tracked.
  const at = 3 + CHANNEL.mouthSmileLeft;
  const rows = await app.exportedFrames();
  return [
    ...new Set(
      rows.map(cells =>
        cells
          .slice(at, at + 2)
          .map(Number)
          .join(' '),
      ),
    ),
  ];
}

test('5: hide right draws no right half, and stores right values @acceptance', async ({ app }) => {
  await openWithReadableMask(app);
  await app.open({ face: 'steady', stage: 'drawn', speed: 4 });
  await expectMask(app, 'skinOn').toBe('left and right');
  await chooseMask(app, 'Hide right');
  await expectMask(app, 'skinOn').toBe('left');

  await app.record();
  // Replay faces the viewer, so the subject's left half is on the screen's right.
  await expectMask(app, 'skinOn').toBe('right');
  await expect(app.page.getByRole('status', { name: 'Mirror mode: Hide right' })).toBeVisible();
  expect(await exportedSmiles(app)).toEqual(['0.8 0.4']);
});

test('6: wireframe has no eye colour, and solid brings it back, also after a restart @acceptance', async ({
  app,
  page,
}) => {
  const eyeColour = page.getByRole('radiogroup', { name: 'Eye colour' });
  await app.open();
  await app.press('Mask settings');
  await app.choose('Blue');
  await app.choose('Wireframe');
  await expect(eyeColour).toBeHidden();
  await app.choose('Solid');
  await expect(eyeColour.getByRole('radio', { name: 'Blue' })).toBeChecked();

  const kept = ['Wireframe', AVATARS[3].label, 'Deep', 'Park', 'Right → both'];
  for (const choice of kept) {
    await app.choose(choice);
  }
  await page.getByRole('checkbox', { name: 'Jaw' }).click();
  await app.press('Close');
  // Writes are made in order, so once a subject is saved the settings are too.
  await app.addSubject();

  await app.open({ face: 'unsupported' });
  await app.press('Mask settings');
  for (const name of kept) {
    await expect(page.getByRole('radio', { name, exact: true })).toBeChecked();
  }
  await expect(page.getByRole('checkbox', { name: 'Jaw' })).toBeChecked();
  await expect(eyeColour).toBeHidden();
  await app.choose('Solid');
  await expect(eyeColour.getByRole('radio', { name: 'Blue' })).toBeChecked();
});

test('the other mirror modes leave stored and exported values raw too', async ({ app }) => {
  await app.open({ face: 'steady', speed: 4 });
  await app.addSubject();
  for (const mode of ['Left → both', 'Right → both', 'Hide left']) {
    await app.open({ face: 'steady', speed: 4 });
    await chooseMask(app, mode);
    await app.record();
    expect(await exportedSmiles(app)).toEqual(['0.8 0.4']);
  }
});

test('the mask comes back, with its settings, after its GL context is lost', async ({
  app,
  page,
}) => {
  await openWithReadableMask(app);
  await app.open({ face: 'steady', stage: 'drawn' });
  await maskDrawn(app);
  const replaced = page.waitForEvent('frameattached');
  await page.frame({ url: /stage\/index/ })!.evaluate(() => {
    const gl = document.querySelector('canvas')!.getContext('webgl2')!;
    gl.getExtension('WEBGL_lose_context')!.loseContext();
  });
  await replaced;
  await expectMask(app, 'eyesOpenOn').toBe('left and right');
});

test('without WebGL it says so, and recording and export still work', async ({ app, page }) => {
  app.expectedComplaint = /WebGL/;
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await app.open({ face: 'steady', stage: 'drawn', speed: 4 });
  await expect(app.text('The mask cannot be drawn')).toBeVisible();
  await app.addSubject();
  await app.record();
  expect(await exportedSmiles(app)).toEqual(['0.8 0.4']);
});
