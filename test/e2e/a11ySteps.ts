import axe from 'axe-core';
import { expect, type Locator } from '@playwright/test';
import type { AppDriver } from './driver';

/** Once these words or this part are shown, axe must find nothing wrong, with no rule turned off. */
export async function audit(app: AppDriver, shown: string | RegExp | Locator) {
  const { page } = app;
  await (typeof shown === 'string' || shown instanceof RegExp ? app.text(shown) : shown).waitFor();
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const found = await page.evaluate(async () => {
    const inPage = Reflect.get(window, 'axe') as typeof axe;
    const { violations } = await inPage.run({ resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
  });
  expect.soft(found, `axe, at ${shown}`).toEqual([]);
}

export const hasFocus = (part: Locator) =>
  part.evaluate(element => element.contains(document.activeElement));

/** Presses Tab until the control has the focus. */
export async function tabTo(control: Locator) {
  for (let presses = 0; !(await hasFocus(control)); presses++) {
    expect(presses, `Tab never reaches ${control}`).toBeLessThan(60);
    await control.page().keyboard.press('Tab');
  }
}

/** Reaches each control with Tab, and presses Enter on it. */
export async function enter(...controls: Locator[]) {
  for (const control of controls) {
    await expect(control).toBeEnabled();
    await tabTo(control);
    await control.page().keyboard.press('Enter');
  }
}

/** Opens a sheet or dialog, which must pass axe and take the focus, and closes it with Escape. */
export async function auditOverlay(
  app: AppDriver,
  opener: string | RegExp,
  title: string | RegExp,
  whileOpen?: () => Promise<unknown>,
) {
  const overlay = app.page.getByRole('dialog', { name: title, exact: true });
  await app.button(opener).first().click();
  await audit(app, overlay);
  expect(await hasFocus(overlay), `${title} takes the focus`).toBe(true);
  await whileOpen?.();
  await app.page.keyboard.press('Escape');
  await expect(overlay).toBeHidden();
}
