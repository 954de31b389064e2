import { expect } from '../app';
import { AppDriver } from '../driver';
import { LONG_CODE, LONG_CODE_START, test } from './tour';

test('Live before it has a camera, and About @a11y', async ({ app, tour }) => {
  await tour.open({ face: 'first-launch' });
  await tour.stop('live-first-launch', app.button('Turn on the camera'));
  await app.press('Turn on the camera');
  await tour.stop('live-empty', app.front.getByRole('meter'));
  await tour.overlay('choose-subject-empty', 'Choose a subject');
  await app.press('Record');
  await tour.stop('record-empty', app.button('Start'));
  await tour.open({ face: 'unsupported' });
  await tour.stop('live-unsupported', 'This device cannot track facial movement');
  await tour.open({ face: 'denied' });
  await tour.stop('live-denied', 'Camera access is off');
  await app.press('About');
  await tour.stop('about', 'Credits and licences');
  await tour.overlay('about-licences', 'Read the licences', () =>
    expect(app.text('Copyright 2020 The Inter Project Authors')).toBeVisible(),
  );
});

test('every screen with nothing to show yet @a11y', async ({ app, tour }) => {
  await tour.open({ face: 'steady' });
  await tour.stop('live-welcome', app.front.getByRole('meter'));
  await app.tab('Recordings');
  await tour.stop('recordings-empty', 'No recordings');
  await app.press('Import');
  await tour.stop('import-empty', app.button('Choose files'));
  await app.press('Close');
  await app.tab('Subjects');
  await tour.stop('subjects-empty', 'No subjects yet');
  await app.press('Backup');
  await tour.stop('backup-empty', 'Last backup');
  await app.press('Back', 'Add subject', 'Save');
  await tour.stop('new-subject-error', app.front.getByRole('alert'));
  await app.fill('Code', LONG_CODE);
  await tour.typing('new-subject-keyboard', 'Code');
  await tour.overlay('new-subject-discard', 'Close');
  await app.press('Save', LONG_CODE_START);
  await tour.stop('subject-empty', 'No visits yet');
  await app.tab('Recordings');
  await tour.stop('subject-recordings-empty', 'No recordings');
  await app.press('More actions', 'Compare');
  await tour.stop('compare-empty', 'Choose two to compare');
  await tour.overlay('compare-choose-empty', 'Choose A');
  await app.press('Back', 'More actions', 'Practice diary');
  await tour.stop('diary-empty', 'Your diary starts');
  await app.press('Back');
  await app.tab('Gradings');
  await tour.stop('subject-gradings-empty', 'No gradings yet');
  await app.press('New grading');
  await tour.stop('grading-empty', '13 to score');
});

test('a mask, a screen and a database that fail @a11y', async ({ app, tour, page, context }) => {
  app.expectedComplaint = /no camera view|another tab/;
  await page.route('**/stage/index.html', route =>
    route.fulfill({
      contentType: 'text/html',
      body: `<script>parent.postMessage('{"type":"failed"}', '/')</script>`,
    }),
  );
  await tour.open({ face: 'faulty', stage: 'drawn' });
  await app.press('Dismiss the welcome');
  await tour.stop('live-mask-failed', 'The mask cannot be drawn');
  await app.press('Mask settings');
  await tour.stop('mask-settings-failed', 'The mask cannot be drawn');
  await app.press('Close');
  await app.choose('Camera');
  await tour.stop('screen-failed', 'This screen ran into a problem');

  await page.goto('about:blank');
  await new AppDriver(await context.newPage()).open();
  await page.goto(`/?${new URLSearchParams(tour.query)}`);
  await tour.stop('launch-failed', 'Your data could not be opened');
});
