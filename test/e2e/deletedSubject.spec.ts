import { expect, test } from './app';
import type { AppDriver } from './driver';
import { option } from './gradingSteps';
import { holdSql } from './slowDisk';

/** From the Subject screen. */
const WAYS_ON: Record<string, (app: AppDriver) => Promise<unknown>> = {
  async 'a half-filled grading'(app) {
    await app.tab('Gradings');
    await app.press('New grading');
    await option(app, 'Eye', 'wide').click();
  },
  async 'a running assessment'(app) {
    await app.press('Start assessment', 'Skip');
    await app.text(/^Forehead wrinkle · \d of 3/).waitFor();
  },
  async Compare(app) {
    await app.press('More actions', 'Compare');
    await app.text('Choose two to compare').waitFor();
  },
  async 'Replay and Analysis'(app) {
    await app.tab('Recordings');
    await app.press(/^No task/, 'Analysis');
    await app.button('Export').waitFor();
  },
};

for (const [name, goOn] of Object.entries(WAYS_ON)) {
  test(`a subject deleted under ${name} says so, and leads back @faults`, async ({ app, page }) => {
    await app.open({ face: 'weak-left', speed: 3 });
    await app.addSubject();
    await app.record();
    await app.press('Back');
    await app.tab('Subjects');
    const disk = await holdSql(page, /DELETE FROM subjects/);
    await app.press(/^P-001/, 'Edit subject', 'Delete subject', 'Delete', 'Close');
    await goOn(app);
    await disk.release();

    const empty = app.text('No subjects yet – add one');
    const gone = app.text(/^This (subject|recording) has been deleted$/);
    await expect(gone).toBeVisible();
    while (await gone.isVisible()) {
      await app.press('Go back');
      await gone.or(empty).waitFor();
    }
    await expect(empty).toBeVisible();
    await expect(app.text(/constraint|could not/i)).toBeHidden();
    await app.tab('Recordings');
    await expect(app.text('No recordings')).toBeVisible();
  });
}
