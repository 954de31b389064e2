import { expect, test } from './app';

test('check 4: a left smile raises the left bar, and not the right @acceptance', async ({
  app,
  page,
}) => {
  const meter = (side: string) =>
    page.getByRole('meter', { name: `${side} · Mouth corner, smile` });
  const bar = page.locator('svg rect');
  await app.open({ face: 'left-smile', speed: 2 });
  await app.select('Preview location', 'Left · Mouth corner, smile');
  await expect(meter('Left')).toHaveText('0.85');
  await expect(bar).toHaveAttribute('width', '85%');

  await app.select('Preview location', 'Right · Mouth corner, smile');
  await expect(meter('Right')).toHaveText('0.00');
  for (let look = 0; look < 8; look++) {
    await page.waitForTimeout(250);
    expect([await meter('Right').textContent(), await bar.getAttribute('width')]).toEqual([
      '0.00',
      '0%',
    ]);
  }
});

test('check 10: without the camera, Live explains and recordings still replay @acceptance', async ({
  app,
  page,
}) => {
  await app.open({ speed: 4 });
  await app.addSubject();
  await app.record({ task: 'Snarl' });

  for (const [face, message] of [
    ['unsupported', 'This device cannot track facial movement'],
    ['denied', 'Camera access is off'],
  ]) {
    await app.open({ face });
    await expect(app.text(message)).toBeVisible();
    await expect(app.button('Record')).toBeDisabled();
    await app.tab('Recordings');
    await app.press(/^Snarl/, 'Play');
    await expect(page.getByRole('slider').first()).toHaveAttribute('aria-valuenow', /^[1-9]/);
    await app.press('Back');
  }

  await app.tab('Live');
  await app.press('Open settings');
  await expect(app.button('Record')).toBeEnabled();
  await expect(app.text('Camera access is off')).toBeHidden();
});

test('a first launch explains itself before the camera is asked for', async ({ app, page }) => {
  await app.open({ face: 'first-launch' });
  await expect(app.text('Keeps numbers, never a picture')).toBeVisible();
  await expect(page.getByRole('meter')).toBeHidden();
  await app.press('Turn on the camera');
  await expect(page.getByRole('meter')).toHaveText(/^0\.\d\d$/);
  await expect(app.text('Keeps numbers, never a picture')).toBeHidden();
});

test('a lost face is shown, and so is its return', async ({ app }) => {
  await app.open({ face: 'dropouts' });
  await app.text('No face found').waitFor();
  await expect(app.text('No face found')).toBeHidden();
});
