import type { Page } from '@playwright/test';

/** Every file in the origin's private file system. */
export async function storedFiles(page: Page) {
  const urls = await page.evaluate(async () => {
    const found: string[] = [];
    const folders = [await navigator.storage.getDirectory()];
    for (const folder of folders) {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') {
          folders.push(entry);
        } else {
          const reader = new FileReader();
          reader.readAsDataURL(await entry.getFile());
          await new Promise(resolve => (reader.onloadend = resolve));
          found.push(reader.result as string);
        }
      }
    }
    return found;
  });
  return urls.map(url => Buffer.from(url.split(',')[1] ?? '', 'base64'));
}
