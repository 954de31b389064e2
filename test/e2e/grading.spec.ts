import { expect, test } from './app';
import { option, scoreForm, scoreSection, tally } from './gradingSteps';

test('9. a grading of 80, 10 and 5 shows 65, and can be edited and deleted @acceptance', async ({
  app,
  page,
}) => {
  await app.open({ face: 'unsupported' });
  await app.addSubject('P-001', 'Right');
  await app.press(/^P-001/);
  await expect(app.button('New grading')).toBeVisible();
  await expect(app.button('Start assessment')).toBeHidden();
  await app.tab('Gradings');
  await expect(app.text('No gradings yet')).toBeVisible();

  await app.press('New grading');
  await expect(app.text('not affiliated with')).toBeVisible();
  await expect(tally(app)).toHaveAccessibleName(
    'Voluntary 0 − resting 0 − synkinesis 0. 13 to score',
  );
  await scoreForm(app, ['wide', 'less pronounced', 'normal'], '44444', '1111');
  await expect(tally(app)).toHaveAccessibleName(
    'Voluntary 80 − resting 10 − synkinesis 4. 1 to score',
  );
  await app.press('Save grading');
  await expect(page.getByText('Not scored yet')).toHaveCount(1);
  await option(app, 'Lip Pucker', '1').click();
  await expect(tally(app)).toContainText('Voluntary 80 − resting 10 − synkinesis 5');
  await expect(tally(app).getByText('65', { exact: true })).toBeVisible();
  await app.press('Save grading');

  await app.press(/right side Composite 65/);
  await expect(option(app, 'Eye', 'wide')).toBeChecked();
  await option(app, 'Eye', 'normal').click();
  await app.press('Save grading');
  await expect(app.button(/Composite/)).toHaveCount(1);

  await app.press(/Composite 70/, 'Delete grading', 'Delete');
  await expect(app.text('No gradings yet')).toBeVisible();
});

test('scores outlast a replay, Close, a missing side and full storage @faults', async ({ app }) => {
  await app.open({ face: 'steady', speed: 10 });
  await app.addSubject('P-001');
  await app.record();
  await app.press('Grade');
  await scoreSection(app, ['narrow']);
  await app.press('Replay the recording');
  await expect(app.button('Analysis')).toBeVisible();
  await app.press('Back', 'Close', 'Keep grading');
  await expect(option(app, 'Eye', 'narrow')).toBeChecked();

  await app.fill('Date', '2024-02-29');
  await scoreForm(app, ['wide', 'absent', 'corner drooped'], '11111', '33333');
  await app.fill('Rater', 'R-1');
  await app.fill('Note', 'é'.repeat(4000));
  await app.press('Save grading');
  await expect(app.text('Choose the side that you are grading')).toBeVisible();
  await app.choose('Left');

  await app.panel('Fill the storage');
  await app.press('Save grading');
  await expect(app.text('Not enough space')).toBeVisible();
  await app.panel('Free the storage');
  await app.press('Save grading', 'Back');

  await app.tab('Subjects');
  await app.press(/^P-001/);
  await app.tab('Gradings');
  await expect(app.button(/^29 Feb 2024 · left side Composite −15/)).toContainText('R-1 · é');
  await app.press(/Composite −15/);
  await scoreSection(app, ['normal']);
  await app.press('Close', 'Discard', /Composite −15/, 'Close');
  await expect(app.button('New grading')).toBeVisible();
});
