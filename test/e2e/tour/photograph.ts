import type { Page } from '@playwright/test';

const MOST_PAGES = 12;

/** Saves a screenshot, and with `scrolling` one more for each screenful that scrolls into view. */
export async function photograph(page: Page, pathStart: string, scrolling: boolean) {
  await page.addStyleTag({ content: 'aside#panel { display: none }' });
  const scroller = await page.evaluateHandle(
    paged =>
      [...(document.querySelector('[role=dialog]') ?? document).querySelectorAll('div')].findLast(
        each =>
          paged &&
          getComputedStyle(each).overflowY === 'auto' &&
          each.scrollHeight > each.clientHeight,
      ),
    scrolling,
  );
  const turnPage = (to: number) =>
    scroller.evaluate((part, at) => {
      const before = part?.scrollTop;
      part?.scroll(0, at * Math.max(60, part.clientHeight - 60));
      return at === 0 || part?.scrollTop !== before;
    }, to);
  for (let at = 0; at < MOST_PAGES && (await turnPage(at)); at++) {
    await page.screenshot({
      path: `${pathStart}-${String(at + 1).padStart(2, '0')}.png`,
    });
  }
  await turnPage(0);
}
