import { expect, test } from './app';
import { storedFiles } from './stored';

test.describe('during a recording @faults', () => {
  let seen: number;

  test.beforeEach(async ({ app }) => {
    await app.open({ face: 'faulty', speed: 3 });
    await app.addSubject();
    await app.startRecording('Snarl');
    seen = await app.framesRecorded(200);
  });

  const fault = (page, detail: string) =>
    page.evaluate(kind => dispatchEvent(new CustomEvent('fault', { detail: kind })), detail);

  test('killed: the next launch has it, and says so; later damage costs one second', async ({
    app,
    page,
  }) => {
    // A killed app is not told that it is leaving the screen.
    await page.evaluate(() =>
      Object.defineProperty(document, 'visibilityState', { value: 'visible' }),
    );
    await app.framesRecorded(seen + 30);
    await app.open();
    await expect(app.text('It has been recovered')).toBeVisible();
    await app.tab('Recordings');
    await app.press(/^Snarl Recovered/);
    const { length } = await app.exportedFrames();
    expect(length).toBeGreaterThanOrEqual(seen - 60);

    await app.panel('Damage the latest recording');
    await app.tab('Recordings');
    await app.press(/^Snarl/);
    await expect(app.text('60 frames could not be read')).toBeVisible();
    expect(await app.exportedFrames()).toHaveLength(length - 60);
  });

  for (const [kind, reason] of [
    ['interrupted', 'the camera was interrupted'],
    ['permission', 'camera access was withdrawn'],
    ['silent', 'the camera gave no more frames'],
  ]) {
    test(`${kind}: it is saved, with the reason`, async ({ app, page }) => {
      await fault(page, kind);
      await expect(app.text(`Stopped when ${reason}`)).toBeVisible();
      await expect(app.button('Analysis')).toBeVisible();
    });
  }

  test('backgrounded: it is saved, even while Cancel is asking', async ({ app, page }) => {
    await app.press('Cancel');
    await page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await expect(app.text('Stopped when Mimetry left the screen')).toBeVisible();
    expect((await app.exportedFrames()).length).toBeGreaterThanOrEqual(seen);
  });

  test('closed from the background: the next launch says so, once', async ({ app, page }) => {
    await page.reload();
    await expect(app.text('It has been recovered')).toBeVisible();
    await app.addSubject('P-002');
    await app.open();
    await expect(app.text('It has been recovered')).toBeHidden({ timeout: 1000 });
  });

  test('leaving asks first, and Discard leaves nothing', async ({ app }) => {
    await app.press('Close', 'Keep recording');
    await app.framesRecorded(seen + 60);
    await app.press('Cancel', 'Discard');
    await app.tab('Recordings');
    await expect(app.text('No recordings – record one')).toBeVisible();
  });

  test('a full disk: capture goes on, and Retry saves every frame once', async ({ app, page }) => {
    await app.panel('Fill the storage');
    seen = await app.framesRecorded((await app.framesRecorded(1)) + 200);
    await app.press('Stop', 'Retry');
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog', { name: 'Not enough space' })).toBeVisible();
    await expect(app.button('Discard')).toBeVisible();
    await app.panel('Free the storage');
    await app.press('Retry');
    const times = (await app.exportedFrames()).map(row => Number(row[1]));
    expect(times.length).toBeGreaterThanOrEqual(seen);
    expect(times).toEqual(times.map((_, index) => Math.round((index * 1000) / 60)));
  });

  test('a double tap on Stop saves one recording', async ({ app }) => {
    await app.button('Stop').evaluate((button: HTMLElement) => [button.click(), button.click()]);
    await app.press('Back');
    await app.tab('Recordings');
    await expect(app.button(/^Snarl/)).toHaveCount(1);
  });
});

test('a screen that throws offers a way back @faults', async ({ app }) => {
  app.expectedComplaint = /no camera view/;
  await app.open({ face: 'faulty' });
  await app.press('Record');
  await app.choose('Camera');
  await expect(app.text('This screen ran into a problem')).toBeVisible();
  await app.press('Go back');
  await app.addSubject();
  await expect(app.button(/^P-001/)).toBeVisible();
});

test('a database that will not open is left as it is @faults', async ({ app, page }) => {
  app.expectedComplaint = /not a database/;
  await app.open();
  await app.addSubject();
  await page.route('/blank', route =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  );
  await page.goto('/blank');
  await expect(() =>
    page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      const pool = await (
        await root.getDirectoryHandle('.opfs-sahpool')
      ).getDirectoryHandle('.opaque');
      for await (const file of pool.values()) {
        if ((await file.getFile()).size > 4096) {
          const writer = await file.createWritable({ keepExistingData: true });
          await writer.write({ type: 'write', position: 4096, data: 'Not a database' });
          await writer.close();
        }
      }
    }),
  ).toPass();
  const database = async () => (await storedFiles(page)).find(file => file.includes('P-001'))!;
  const before = await database();

  await page.goto('/?stage=none');
  await app.press('Try again');
  await expect(app.text('Your data could not be opened')).toBeVisible();
  expect(before.equals(await database())).toBe(true);
});

test('a second tab says that the first has the database @faults', async ({
  app,
  page,
  context,
}) => {
  await app.open();
  const second = await context.newPage();
  await second.goto('/?stage=none');
  await expect(second.getByText('Mimetry is open in another tab')).toBeVisible();
  await page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await expect(second.getByRole('tab', { name: 'Live' })).toBeVisible();
});
