import { parts } from '../../src/assets/licences.json';
import { audit } from './a11ySteps';
import { expect, test } from './app';

test('the licence sheet opens a notice, and scrolls to its last package', async ({ app, page }) => {
  await app.open({ face: 'denied' });
  await app.press('About', 'Read the licences');
  const rows = page.getByRole('dialog', { name: 'Licences' }).locator('[aria-expanded]');
  await expect(rows.first()).toContainText('Copyright 2020 The Inter Project Authors');
  expect(await rows.count()).toBeLessThan(parts.length / 2);

  await rows.first().click();
  await expect(app.text('PERMISSION & CONDITIONS')).toBeVisible();
  await audit(app.page, 'an open licence');
  await rows.first().click();
  await expect(app.text('PERMISSION & CONDITIONS')).toBeHidden();

  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded();
    expect(await rows.last().innerText()).toContain(parts.at(-1)!.name);
  }).toPass({ intervals: [50] });
  await rows.last().click();
  await expect(app.text('Permission is hereby granted')).toBeVisible();
});
