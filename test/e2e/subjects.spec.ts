import { expect, test } from './app';
import { storedFiles } from './stored';

test('check 1: a fresh install has no subjects, and one can be added @acceptance', async ({
  app,
}) => {
  await app.open();
  await app.tab('Subjects');
  await expect(app.text('No subjects yet – add one')).toBeVisible();
  await app.addSubject('P-001');
  await expect(app.button(/^P-001 Active/)).toBeVisible();
  await app.open();
  await expect(app.button('Subject: P-001')).toBeVisible();
});

test('codes are trimmed, unique and searchable, and typing is not lost unasked', async ({
  app,
  page,
}) => {
  await app.open();
  await app.addSubject('  Zoë ');
  await app.press('Add subject');
  for (const [code, error] of [
    [' ', 'Enter a code'],
    ['x'.repeat(41), 'at most 40 characters'],
    ['ZOË', 'already a subject with the code Zoë'],
  ]) {
    await app.fill('Code', code);
    await app.press('Save');
    await expect(app.text(error)).toBeVisible();
  }
  await app.fill('Code', '100%');
  await page.keyboard.press('Escape');
  await app.press('Keep editing', 'Save');
  await app.fill('Search subjects', '%');
  await expect(app.button(/recordings$/)).toHaveText([/^100%/]);
  await app.fill('Search subjects', 'OË');
  await expect(app.button(/recordings$/)).toHaveText([/^Zoë/]);
});

test('check 11: a deleted subject takes its recordings, and leaves no trace @acceptance @faults', async ({
  app,
  page,
}) => {
  const traced = async () =>
    (await storedFiles(page)).some(file => file.includes('P-4711') || file.includes('Snarl'));
  await app.open({ speed: 4 });
  await app.addSubject('P-4711');
  for (const task of ['Snarl', 'Lip pucker']) {
    await app.record({ task });
    await app.press('Back');
  }
  await app.tab('Recordings');
  await expect(app.button(/P-4711 ·/)).toHaveText([/^Lip pucker/, /^Snarl/]);
  expect(await traced()).toBe(true);

  await app.tab('Subjects');
  await app.press(/^P-4711/, 'Edit subject', 'Delete subject');
  await expect(app.text('This also deletes 2 recordings and 0 gradings')).toBeVisible();
  await app.press('Delete');
  await expect(app.text('No subjects yet – add one')).toBeVisible();
  await app.tab('Recordings');
  await expect(app.text('No recordings – record one from the live screen')).toBeVisible();
  expect(await traced()).toBe(false);
});
