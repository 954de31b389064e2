import { expect } from '../app';
import { LONG_CODE, test } from './tour';

test('recording, replay and analysis @a11y', async ({ app, tour, page }) => {
  await tour.open();
  await app.addSubject(LONG_CODE, 'Right');
  await app.tab('Live');
  await tour.stop('live', page.getByRole('meter'));
  await app.press('Mask settings');
  await app.choose('Left → both');
  await tour.stop('mask-settings', page.getByRole('status', { name: /^Mirror mode/ }));
  await app.choose('Off');
  await app.press('Close', 'Record');
  await app.select('Task', 'Another task…');
  await tour.typing('record-keyboard', 'Task name');
  await app.select('Task', 'Open mouth smile');
  await tour.stop('record', app.button('Start'));
  await app.press('Start');
  await tour.stop('record-countdown', app.button('Stop'));
  await app.framesRecorded(150);
  await tour.stop('record-running', page.getByRole('timer'));
  await tour.overlay('record-discard', 'Cancel');
  await app.press('Stop');

  await tour.stop('replay', app.button('Analysis'));
  await page.getByRole('switch', { name: 'Heat map' }).click();
  await page.getByRole('switch', { name: 'Turn and zoom buttons' }).click();
  await tour.stop('replay-tools', app.button('Tilt up'));
  await tour.overlay('edit-recording', 'Edit recording', async () => {
    await tour.typing('edit-recording-keyboard', 'Notes');
    await tour.overlay('delete-recording', 'Delete recording');
  });
  await app.press('Analysis');
  await tour.stop('analysis', page.getByRole('img', { name: /^Chart of.*Left.*\d.*Right.*\d/ }));
  await app.select('Location', 'Jaw, open');
  await tour.stop('analysis-unpaired', 'Not applicable');
  await app.select('Location', 'Mouth corner, smile');
  await app.tab('All locations');
  await tour.stop('analysis-all', app.button(/^Brow, lowered/));
  await app.tab('Neurology');
  for (const name of ['Blinks', 'Gaze', 'Repetitions']) {
    await app.choose(name);
    await tour.stop(
      `analysis-${name.toLowerCase()}`,
      page.getByRole('radio', { name, checked: true }),
    );
  }
  await tour.overlay('export-recording', 'Export');
});

test('a recording that goes wrong @a11y', async ({ app, tour, page }) => {
  await tour.open({ face: 'dropouts', speed: 0.5 });
  await app.addSubject(LONG_CODE);
  await app.tab('Live');
  await app.choose('Blurred');
  await tour.stop('live-no-face', 'No face found');
  await app.choose('Mask');
  await app.addSubject('P-002');

  await tour.open({ face: 'faulty', speed: 3 });
  await app.startRecording('Gentle eye closure');
  await app.framesRecorded(130);
  await app.panel('Fill the storage');
  await app.framesRecorded((await app.framesRecorded(1)) + 200);
  await page.evaluate(() => dispatchEvent(new CustomEvent('fault', { detail: 'interrupted' })));
  await tour.stop('record-no-space', page.getByRole('dialog', { name: 'Not enough space' }));
  await app.panel('Free the storage');
  await app.press('Retry');
  await tour.stop('replay-interrupted', app.button('Analysis'));
  await app.panel('Damage the latest recording');
  await app.tab('Recordings');
  await app.press(/^Gentle eye closure/);
  await tour.stop('replay-damaged', '60 frames could not be read');
  await app.press('Back');
  await app.tab('Live');
  await app.press('Record');
  await expect(app.button('Start')).toBeEnabled();
  await page.evaluate(() => dispatchEvent(new CustomEvent('fault', { detail: 'interrupted' })));
  await tour.stop('record-camera-paused', 'The camera has paused');
});
