import { join } from 'node:path';
import type { Locator } from '@playwright/test';
import { audit, hasFocus } from '../a11ySteps';
import { expect, test as base } from '../app';
import type { AppDriver } from '../driver';
import { holdSql } from '../slowDisk';
import type { TourOptions } from './devices';
import { layoutFaults } from './layoutFaults';
import { photograph } from './photograph';

export const LONG_CODE = 'WOMBWELL_FACIALNERVE_COHORT_B_0000000042';
export const LONG_CODE_START = /^WOMBWELL/;

const SETTLE_MS = 5000;

type Shown = string | RegExp | Locator;

class Tour {
  constructor(
    private readonly app: AppDriver,
    private readonly options: TourOptions,
  ) {}

  /** The address's query for this device. */
  get query() {
    return { stage: this.options.stage, text: String(this.options.textScale) };
  }

  open(query: Record<string, string | number> = {}) {
    return this.app.open({ ...this.query, ...query });
  }

  /** Once these words or this part are shown, nothing on the screen may be amiss. */
  async stop(name: string, shown: Shown, { typing = false } = {}) {
    const { app, options } = this;
    const safe = { top: options.device.top, bottom: typing ? 0 : options.device.bottom };
    const { page } = app;
    const part = typeof shown === 'string' || shown instanceof RegExp ? app.text(shown) : shown;
    await part.first().waitFor();
    // Polled, as some parts measure themselves before they settle.
    await expect
      .configure({ soft: true })
      .poll(() => page.evaluate(layoutFaults, safe), { message: name, timeout: SETTLE_MS })
      .toEqual([]);

    if (options.album) {
      await expect(page.locator('[aria-busy=true]:visible')).toHaveCount(0);
      await photograph(page, join(options.album, name, test.info().project.name), !typing);
    }
    await audit(page, name);
  }

  /** Opens a sheet or dialog, which must take the focus, and closes it with Escape. */
  async overlay(name: string, opener: string | RegExp, whileOpen?: () => Promise<unknown>) {
    const { page } = this.app;
    const dialog = page.getByRole('dialog');
    const titles = () => dialog.evaluateAll(found => found.map(each => each.ariaLabel));
    const before = await titles();
    await this.app.button(opener).first().click();
    await expect.poll(titles).not.toEqual(before);
    await expect.poll(() => hasFocus(dialog), `${name} takes the focus`).toBe(true);
    await expect(dialog.getByLabel('Loading')).toBeHidden();
    await this.stop(name, dialog);
    await whileOpen?.();
    await page.keyboard.press('Escape');
    await expect.poll(titles).toEqual(before);
  }

  /** The field must stay usable in what the keyboard leaves of the screen. */
  async typing(name: string, label: string) {
    const { page } = this.app;
    const { width, height, keyboard } = this.options.device;
    const field = this.app.front.getByRole('textbox', { name: label, exact: true });
    await field.focus();
    await page.setViewportSize({ width, height: height - keyboard });
    await expect(async () => {
      await field.evaluate(input => input.scrollIntoView({ block: 'nearest' }));
      await expect(field, name).toBeInViewport({ ratio: 0.9, timeout: 500 });
    }).toPass({ timeout: SETTLE_MS });
    await this.stop(name, field, { typing: true });
    await page.setViewportSize({ width, height });
  }

  /** What `enter` leads to, while it is being read and when that fails. Trying again must work. */
  async reading(name: string, enter: () => Promise<unknown>) {
    const { app } = this;
    const disk = await holdSql(app.page, /"SELECT/);
    await enter();
    await this.stop(`${name}-loading`, app.front.getByRole('progressbar', { name: 'Loading' }));
    await disk.fail();
    const failure = app.front.getByText('could not be read').filter({ visible: true });
    await this.stop(`${name}-failed`, failure);
    await disk.release();
    await app.button('Try again').first().click();
    await expect(failure).toHaveCount(0);
  }
}

/** The tour visits each state of each screen, on the device that its project names. */
export const test = base.extend<{ tourOptions: TourOptions; tour: Tour }>({
  tourOptions: [undefined, { option: true }],
  tour: async ({ app, context, page, tourOptions }, run) => {
    const { top, bottom } = tourOptions.device;
    const chromium = await context.newCDPSession(page);
    await chromium.send('Emulation.setSafeAreaInsetsOverride', { insets: { top, bottom } });
    await run(new Tour(app, tourOptions));
  },
});
