import type { Locator } from '@playwright/test';
import { expect, test } from './app';

const ROOM_FOR_A_FACE = 180;

test.use({ viewport: { width: 320, height: 568 } });

async function gapBetween(above: Locator, below: Locator) {
  const [upper, lower] = await Promise.all([above.boundingBox(), below.boundingBox()]);
  return lower!.y - upper!.y - upper!.height;
}

test('200% text leaves the face and the main action in view on a small phone @a11y', async ({
  app,
  page,
}) => {
  await app.open({ face: 'steady', speed: 4, text: 2 });
  await app.addSubject('W'.repeat(40));
  await app.record({ task: 'Gentle eye closure' });

  await expect(app.button('Analysis')).toBeInViewport({ ratio: 0.9 });
  const position = page.getByRole('slider', { name: 'Position' });
  expect(await gapBetween(app.button('Back'), position)).toBeGreaterThan(ROOM_FOR_A_FACE);

  await app.press('Back');
  const preview = page.getByRole('combobox', { name: 'Preview location' });
  await preview.waitFor();

  await expect(app.button('Record')).toBeInViewport({ ratio: 0.9 });
  const view = page.getByRole('radiogroup', { name: 'View' });
  expect(await gapBetween(view, preview)).toBeGreaterThan(ROOM_FOR_A_FACE);
});
