import { PROTOCOL } from '../../src/domain/assessment/protocol';
import { expect, test } from './app';
import type { AppDriver } from './driver';
import { FACE_SPEED, faceClock } from './faceClock';

async function openSubject(app: AppDriver, face: string, side: 'Left' | 'Right') {
  await app.open({ face, speed: FACE_SPEED });
  await app.addSubject('P-001', side);
  await app.press(/^P-001/);
}

test('an assessment can be redone, paused, skipped, left and resumed', async ({ app, page }) => {
  const clock = await faceClock(page);
  await openSubject(app, 'looks-away', 'Right');
  await app.button('Start assessment').waitFor();
  await clock.stop();
  await app.press('Start assessment');

  await clock.until(app.text('The face was lost for part of “Forehead wrinkle”'));
  await app.press('Redo');
  await clock.until(app.text('Close your eyes'));
  await app.press('Skip');
  await clock.until(app.text('Open mouth smile · 2 of 3'));
  await app.press('Redo');
  await clock.until(app.text('Open mouth smile · 1 of 3'));
  await app.press('Pause');
  await page.clock.runFor(800);
  await app.press('Continue');
  await clock.until(app.text('Snarl · 1 of 3'));
  await app.press('Close');
  await clock.until(app.button('Leave'));
  await app.press('Leave');

  await clock.release();
  await app.press('Resume assessment');
  await expect(app.text('Not recorded: gentle eye closure.')).toBeVisible();
  for (const name of ['Forehead wrinkle', 'Open mouth smile', 'Snarl']) {
    const card = page.getByRole('group', { name });
    await expect(card).toContainText(/right side moved (49|50|51)% as far/);
    await expect(card).not.toContainText('repetitions');
  }
  await app.press('Record what is missing');
  await expect(page.getByRole('group', { name: 'Gentle eye closure' })).toContainText(
    'Level reached',
  );
  await app.press('Back');
  await app.tab('Recordings');
  await expect(app.button(/^Forehead wrinkle \(earlier attempt\)/)).toHaveCount(1);
  await expect(app.button(/^(Open mouth smile|Snarl)/)).toHaveCount(2);
});

test('results question a wrong side, open a replay, and can be deleted', async ({ app, page }) => {
  await openSubject(app, 'weak-left', 'Right');
  await app.press('Start assessment');
  const smile = page.getByRole('group', { name: 'Open mouth smile' });
  await expect(smile).toContainText('No ratio: check the affected side');
  await app.press('Change to left');
  await expect(smile).toContainText(/affected left side moved (29|30|31)% as far/);
  await expect(smile).toContainText(/left side started [789]\d ms after/);

  await app.press('Replay Open mouth smile');
  const atMs = Number(
    await page.getByRole('slider', { name: 'Position' }).getAttribute('aria-valuenow'),
  );
  expect(PROTOCOL[3].cues.some(cue => atMs > cue.startMs + 500 && atMs < cue.endMs + 600)).toBe(
    true,
  );
  await app.press('Back', 'Delete assessment', 'Delete');
  await app.tab('Recordings');
  await expect(app.text('No recordings')).toBeVisible();
});

test('an assessment waits while the side check is on offer', async ({ app, page }) => {
  const clock = await faceClock(page);
  await openSubject(app, 'sides-correct', 'Right');
  await app.press('Start assessment');
  await app.button('Check sides').waitFor();
  await clock.stop();
  await expect(app.button('Pause')).toBeHidden();
  await app.press('Not now');
  await clock.until(app.text('Keep still'));
});
