import { expect } from '../app';
import { holdSql } from '../slowDisk';
import { test } from './tour';

test('every screen while it is read, and when that fails @a11y', async ({ app, tour, page }) => {
  await tour.open({ face: 'steady', stage: 'none' });
  await app.panel('Load a subject seen with two trackers');
  await app.tab('Subjects');
  await tour.reading('subject', () => app.press(/^S-005/));
  await tour.reading('results', () => app.press(/Composite/));
  await tour.reading('replay', () => app.press('Replay Snarl'));
  await tour.reading('analysis', () => app.press('Analysis'));
  await app.press('Back');
  await tour.reading('grading', () => app.press('Grade'));

  await tour.open({ face: 'steady', stage: 'none' });
  await app.tab('Subjects');
  await app.press(/^S-005/);
  await app.button('Compare').waitFor();
  await tour.reading('compare', () => app.press('Compare'));
  await app.press('Back', 'More actions');
  await tour.reading('export-study', () => app.press('Export study'));
  await app.press('Close');
  const disk = await holdSql(page, /SELECT|INSERT/);
  await app.press('Start assessment');
  await tour.stop('assessment-loading', page.getByRole('progressbar', { name: 'Loading' }));
  await disk.release();

  await tour.open({ face: 'steady', stage: 'none' });
  await app.press('Choose a subject', /^S-005/);
  await app.button(/^Subject: S-005/).waitFor();
  await tour.reading('practice', () => app.press('Practise'));
  await app.press(/^My left/, 'Start', 'Pause', 'Finish');
  await tour.reading('diary', () => app.press('Diary'));
});

test('the two lists while they are read, and when that fails @a11y', async ({
  app,
  tour,
  page,
}) => {
  const disk = await holdSql(page, /AS (recordingCount|subjectCode)/, 'launch');
  await tour.open({ face: 'unsupported', stage: 'none' });
  for (const name of ['Subjects', 'Recordings']) {
    await app.tab(name);
    await tour.stop(`${name.toLowerCase()}-loading`, page.getByRole('progressbar'));
  }
  await disk.fail();
  for (const name of ['Recordings', 'Subjects']) {
    await app.tab(name);
    await tour.stop(`${name.toLowerCase()}-failed`, 'could not be read');
  }
  await disk.release();
  await app.press('Try again');
  await expect(app.text('No subjects yet')).toBeVisible();
});
