import { expect } from '../app';
import { LONG_CODE, test } from './tour';

test('a clinic’s records, whose charts are spoken @a11y', async ({ app, tour, page }) => {
  const chart = (name: RegExp) => app.front.getByRole('img', { name });
  await tour.open({ face: 'steady' });
  await app.panel('Load a sample clinic');
  await app.tab('Subjects');
  await app.press(/^S-003/);
  await tour.stop('subject-both-sides', chart(/^Smile: /));
  await app.press('Back', /^S-001/, 'Edit subject');
  await app.fill('Code', LONG_CODE);
  await app.press('Save');
  await expect(chart(/^Sunnybrook composite\. Right: 16 on .*77 on/)).toBeVisible();
  await tour.stop('subject', 'Full code');
  await tour.overlay('edit-subject', 'Edit subject', () =>
    tour.overlay('delete-subject', 'Delete subject'),
  );
  await tour.overlay('new-event', 'Add event', () => tour.typing('new-event-keyboard', 'Note'));
  await tour.overlay('subject-more', 'More actions');
  await app.press('Results');
  await tour.stop('results', chart(/left 0\.\d+, right 0\.\d+/));
  await app.press('Back', 'Compare');
  await tour.stop('compare', chart(/^Chart of.*\d/));
  await tour.overlay('compare-choose', /^A · /);
  await app.press('Back');
  await app.tab('Recordings');
  await tour.stop('subject-recordings', app.button(/^Snarl/));
  await app.tab('Gradings');
  await tour.stop('subject-gradings', app.button(/Composite 77/));
  await app.press(/Composite 77/);
  await tour.overlay('grading-scales', 'About the scales');
  for (const name of ['Resting', 'Voluntary', 'Synkinesis']) {
    await app.tab(name);
    await tour.stop(
      `grading-${name.toLowerCase()}`,
      page.getByRole('tab', { name, selected: true }),
    );
  }
  await tour.typing('grading-keyboard', 'Note');
  await app.press('Close', 'Back');
  await tour.stop('subjects', app.button(/^S-002/));
  await app.fill('Search subjects', 'nobody');
  await tour.stop('subjects-no-match', 'No subject matches');
  await app.fill('Search subjects', 'S-');
  await tour.typing('subjects-keyboard', 'Search subjects');
  await app.tab('Recordings');
  await tour.stop('recordings', app.button(/^Snarl/));
  await app.tab('Live');
  await tour.overlay('choose-subject', 'Choose a subject');
});
