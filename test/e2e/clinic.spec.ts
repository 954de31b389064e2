import { PDFDocument } from '@cantoo/pdf-lib';
import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import { expect, test } from './app';
import type { AppDriver } from './driver';
import { scoreForm } from './gradingSteps';

const daysAgo = (days: number) => format(subDays(Date.now(), days), 'yyyy-MM-dd');

async function assess(app: AppDriver) {
  await app.tab('Subjects');
  await app.press(/^Zoë-1/, 'Start assessment');
  await app.button('Grade').click({ timeout: 90_000 });
}

test('a new subject is assessed, graded, seen again, compared and reported @clinic', async ({
  app,
  page,
}) => {
  test.slow();
  const picture = (name: RegExp) => page.getByRole('img', { name });
  await app.open({ face: 'weak-left', speed: 25 });
  await app.addSubject('Zoë-1', 'Left');
  await assess(app);
  await app.fill('Date', daysAgo(28));
  await scoreForm(app, ['narrow', 'more pronounced', 'corner pulled up/out'], '24333', '12213');
  await expect(app.button('Replay Snarl')).toBeVisible();
  await app.press('Save grading', 'Back');
  await expect(picture(/^Smile\..*affected left side moved (29|30|31)%/)).toBeVisible();

  await app.open({ face: 'synkinesis', speed: 25 });
  await assess(app);
  await scoreForm(app, ['wide', 'less pronounced', 'normal'], '44444', '11111');
  await app.press('Save grading', 'Back');
  await expect(app.text(/^\+29 since/)).toBeVisible();
  await expect(picture(/^Sunnybrook composite\..*36.*65/)).toBeVisible();
  await expect(picture(/^Smile: Left as % of right\..*(29|30|31)%.*(69|70|71)%/)).toBeVisible();
  await expect(app.button(/Composite \d+/)).toHaveText([/65 \(left\)/, /36 \(left\)/]);
  await app.select('Sunnybrook total', 'Voluntary total (higher is better)');
  await expect(app.text(/^\+20 since/)).toBeVisible();

  await app.press('Compare');
  await expect(app.text(/^\+(39|40|41)\b/)).toBeVisible();
  await app.press('Back');

  const [report] = await app.shared(() => app.press('Report'));
  const pdf = await PDFDocument.load(report.buffer);
  expect(report.name).toMatch(/_report_.*\.pdf$/);
  expect([pdf.getPageCount(), pdf.getTitle()]).toEqual([1, 'Facial movement report: Zoë-1']);
});

test('events are added, edited and deleted, and so is their subject @clinic', async ({ app }) => {
  await app.open({ face: 'unsupported' });
  await app.addSubject();
  await app.press(/^P-001/, 'Add event');
  await app.fill('Date', '2024-02-29');
  await app.press('Save', 'Onset 29 Feb 2024');
  await app.choose('Other');
  await app.press('Save');
  await expect(app.text('Say what happened')).toBeVisible();
  await app.choose('Injection');
  await app.fill('Note', 'Chin');
  await app.press('Save', 'Injection: Chin 29 Feb 2024', 'Delete event', 'Delete');
  await expect(app.text('Mark the onset')).toBeVisible();

  await app.press('Edit subject');
  await app.choose('Both');
  await app.press('Save');
  await expect(app.text('Both sides affected')).toBeVisible();
  await app.press('Edit subject', 'Delete subject', 'Delete');
  await expect(app.text('No subjects yet – add one')).toBeVisible();
});

test('two trackers stay apart, and a coupled pair gives no ratio @clinic', async ({ app }) => {
  await app.open();
  await app.panel('Load a subject seen with two trackers');
  await app.tab('Subjects');
  await app.press(/^S-005/);
  await app.select('Expression', 'Snarl');
  await expect(app.text('Points from different trackers are not joined')).toBeVisible();
  await expect(app.text('do not read it as recovery')).toBeVisible();
  await app.press('Results');
  await expect(app.text(/^S-005_F…0000042 · \d+ \w+ \d{4}/)).toBeVisible();
  await expect(app.text(/^No ratio: .* may hide a weak side/)).toBeVisible();
  await app.press('Replay Snarl', 'Analysis');
  await expect(app.text('the index and the chart may hide a weak side')).toBeVisible();
  await app.tab('All locations');
  await app.press('Nose, wrinkled');
  await expect(app.text('does not see this location')).toBeVisible();
});
