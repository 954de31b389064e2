import type { Page } from '@playwright/test';

/** Doubles the text now on the screen, as a phone's setting does, up to each text's own limit. */
export function enlargeText(page: Page) {
  return page.evaluate(() => {
    const texts = [...document.querySelectorAll<HTMLElement>('body :not([data-enlarged])')].map(
      element => {
        // The limit never reaches the DOM, so it is read from the component that drew the element.
        let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1]
          .return;
        while (
          fiber &&
          typeof fiber.type !== 'string' &&
          !fiber.memoizedProps?.maxFontSizeMultiplier
        ) {
          fiber = fiber.return;
        }
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight, scale: fiber?.memoizedProps.maxFontSizeMultiplier };
      },
    );
    for (const { element, fontSize, lineHeight, scale } of texts.filter(text => text.scale)) {
      element.dataset.enlarged = '';
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  });
}
