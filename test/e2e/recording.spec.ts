import { expect, test } from './app';
import { storedFiles } from './stored';

test('checks 2 and 3: five seconds keep 270–300 frames of 52 values, and no picture @acceptance', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.open();
  await app.addSubject();
  await app.tab('Live');
  await app.choose('Camera');
  await app.press('Record');
  await expect(app.button('Start')).toBeEnabled();

  // The test holds the clock, so that the five seconds are five on a busy machine too.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await app.press('Start');
  await app.button('Cancel').waitFor();
  await page.clock.runFor(3000 + 4990);
  await app.press('Stop');
  await page.clock.resume();

  const rows = await app.exportedFrames();
  expect(rows.length).toBeGreaterThanOrEqual(270);
  expect(rows.length).toBeLessThanOrEqual(300);
  const valueCounts = rows.map(row => row.filter(cell => /^[01]\.\d{4}$/.test(cell)).length);
  expect(new Set(valueCounts)).toEqual(new Set([52]));

  // Each file of SQLite's pool starts with 4096 bytes of its own.
  const contents = (await storedFiles(page)).map(file => file.toString('latin1', 4096, 4096 + 15));
  expect(contents.filter(Boolean)).toEqual(['SQLite format 3']);
  const elsewhere = await page.evaluate(async () => [
    ...(await indexedDB.databases()),
    ...(await caches.keys()),
    ...Object.keys({ ...localStorage, ...sessionStorage }),
  ]);
  expect(elsewhere).toEqual([]);
});

test('a recording needs a subject, who can be added on the way; its labels can be changed', async ({
  app,
  page,
}) => {
  await app.open({ speed: 4 });
  await app.press('Record');
  await expect(app.button('Start')).toBeDisabled();
  await app.press('Choose a subject', 'Add subject');
  await app.fill('Code', 'P-002');
  await app.press('Save');
  await app.select('Task', 'Another task…');
  await app.fill('Task name', 'raise eyebrows');
  await app.press('Start', 'Stop', 'Back');

  await app.tab('Recordings');
  await expect(app.button(/^raise eyebrows P-002/)).toBeVisible();
  await app.press('Edit recording');
  await app.select('Task', 'Forehead wrinkle');
  await app.fill('Notes', 'Tired');
  await app.press('Save');
  const row = (await app.button(/^Forehead wrinkle P-002/).boundingBox())!;
  await app.press('Edit recording');
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Tired');
  await app.press('Close');

  await page.mouse.move(row.x + 250, row.y + 20);
  await page.mouse.down();
  await page.mouse.move(row.x + 100, row.y + 20, { steps: 8 });
  await page.mouse.up();
  await app.press('Delete');
  await expect(app.text('Delete this recording?')).toBeVisible();
  await app.press('Delete');
  await expect(app.text('No recordings – record one from the live screen')).toBeVisible();
});

test('a recording stops by itself at ten minutes, with every frame', async ({ app }) => {
  await app.open({ face: 'steady', speed: 150 });
  await app.addSubject();
  await app.startRecording();
  await app.button('Analysis').waitFor({ timeout: 90_000 });
  await app.open();
  await app.tab('Recordings');
  await app.press(/10:00$/, 'Analysis');
  await expect(app.text('60 Hz · 36000 frames')).toBeVisible();
  await expect(app.text('Stopped at the 10-minute limit')).toBeVisible();
  await expect(app.text('damaged')).toBeHidden();
});

test('a long list scrolls to its oldest recording', async ({ app, page }) => {
  await app.open({ face: 'unsupported', subjects: 4 });
  await app.panel('Load a large clinic');
  await app.tab('Recordings');
  await page.mouse.move(200, 400);
  const seen = new Set<string>();
  await expect(async () => {
    (await app.button(/L-00\d ·/).allTextContents()).forEach(row => seen.add(row));
    await page.mouse.wheel(0, 600);
    expect(seen.size).toBe(80);
  }).toPass({ intervals: [200], timeout: 60_000 });
});
