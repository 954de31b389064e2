import { expect, type Locator, type Page } from '@playwright/test';

/** With this `?speed=`, each turn of the clock is 0.4 s for the face. */
export const FACE_SPEED = 25;
const TURN_MS = 16;

/** Lets the face move only while a test waits, so that a tap lands in the cue that it is meant for. */
export async function faceClock(page: Page) {
  await page.clock.install();
  return {
    stop: async () => page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000),
    release: () => page.clock.resume(),
    async until(shown: Locator) {
      async function turn() {
        await page.clock.runFor(TURN_MS);
        return shown.isVisible();
      }
      await expect.poll(turn, { intervals: [1], timeout: 60_000, message: `${shown}` }).toBe(true);
    },
  };
}
