import axe from 'axe-core';
import { expect, type Locator, type Page } from '@playwright/test';

/** axe must find nothing wrong on the screen, with no rule turned off. */
export async function audit(page: Page, where: string) {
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
  expect.soft(found, `axe, at ${where}`).toEqual([]);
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
