import { livelyFace } from '../standins/livelyFace';
import { expect, test } from './app';
import { FACE_SPEED } from './faceClock';
import { scoreForm } from './gradingSteps';
import { importTake, scriptedCsv } from './importTakes';

test('a double tap acts once @faults', async ({ app, page }) => {
  await app.open({ face: 'unsupported' });
  await app.addSubject();
  await app.button('Add subject').dblclick({ delay: 40 });
  await expect(page.getByRole('dialog', { name: 'New subject' })).toBeVisible();
  await app.press('Close', /^P-001/, 'New grading');
  await app.button('Next: Voluntary').dblclick();
  await expect(page.getByRole('tab', { name: 'Voluntary', selected: true })).toBeVisible();
});

test('a doubted side is not preselected, and a grading of the other side is pointed out @clinic', async ({
  app,
  page,
}) => {
  await app.open({ face: 'weak-left', speed: FACE_SPEED });
  await app.addSubject('P-001', 'Right');
  await app.press(/^P-001/, 'Start assessment', 'Replay Snarl', 'Grade');
  await expect(page.getByRole('radio', { name: 'Right', exact: true })).not.toBeChecked();
  await app.choose('Right');
  await scoreForm(app, ['normal', 'normal', 'normal'], '44444', '00000');
  await app.press('Save grading', 'Back');
  await expect(app.button('Open grading')).toBeVisible();
  await app.press('Change to left', 'Back');
  await expect(app.text('The latest grading is of the right side')).toBeVisible();
});

test('a filter sets what is exported, and a relabelling needs a choice @study', async ({ app }) => {
  await app.open({ face: 'unsupported' });
  await app.addSubject();
  await importTake(app, scriptedCsv(livelyFace(), 1500), 'Snarl');
  await importTake(app, scriptedCsv(livelyFace(), 2500), 'Rest');
  await app.press('Filter by task', 'Snarl', 'Export study');
  await expect(app.text('1 recording of 1 subject')).toBeVisible();
  await app.press('Close', 'Select', 'Select all', 'Relabel');
  await expect(app.button('Remove their task')).toBeVisible();
  await expect(app.button('Save')).toBeHidden();
});
