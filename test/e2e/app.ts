import { test as base, expect } from '@playwright/test';
import { AppDriver } from './driver';

/** Chromium's own remarks on drawing without a GPU. */
const BROWSER_NOISE = /GL Driver Message|GPU stall/;

/** Every test drives the real screens, and fails on any warning or error in the console. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page }, run) => {
    const app = new AppDriver(page);
    const complaints: string[] = [];
    page.on('pageerror', error => complaints.push(error.stack ?? error.message));
    page.on('console', message => {
      if (['warning', 'error'].includes(message.type()) && !BROWSER_NOISE.test(message.text())) {
        complaints.push(message.text());
      }
    });
    await run(app);
    expect(complaints.filter(text => !app.expectedComplaint?.test(text))).toEqual([]);
  },
});

export { expect };
