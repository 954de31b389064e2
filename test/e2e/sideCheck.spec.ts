import Papa from 'papaparse';
import { expect, test } from './app';
import type { AppDriver } from './driver';

// The check is 48 s of a face's time, and the scripted person hears each cue within its frame.
const SPEED = 16;

const finding = (app: AppDriver, name: string) => app.page.getByRole('group', { name });

async function checkFromAbout(app: AppDriver) {
  await app.tab('Live');
  await app.press('About', /^Side check/, 'Start the check');
}

/** From Replay: the first frame of the recording's CSV. */
async function exportedSmile(app: AppDriver) {
  await app.press('Analysis', 'Export');
  const [{ buffer }] = await app.shared(() => app.press('Export CSV'), 2);
  const [row] = Papa.parse<any>(buffer.toString(), { header: true, dynamicTyping: true }).data;
  return { left: row.mouthSmileLeft, right: row.mouthSmileRight, headYaw: row.headYaw };
}

test('a confirmed reversal corrects earlier and later recordings', async ({ app }) => {
  await app.open({ face: 'sides-reversed', speed: 2 });
  await app.addSubject();
  await app.record();
  expect(await exportedSmile(app)).toEqual({ left: 0.1, right: 0.5, headYaw: -12 });
  await expect(app.text(/sides unchecked/i)).toBeVisible();

  await app.open({ face: 'sides-reversed', speed: SPEED });
  await checkFromAbout(app);
  await app.press('Correct the sides', 'Not sure');
  await expect(finding(app, 'Left eye closed')).toContainText('Reversed');
  await expect(finding(app, 'Mouth pulled left')).toContainText('Correct');
  await expect(finding(app, 'Head turned left')).toContainText('Reversed');
  await app.press('Correct the sides', 'Yes, my left');
  await expect(app.text('Sides corrected')).toBeVisible();

  await app.open({ face: 'sides-reversed' });
  await app.tab('Recordings');
  await app.press(/^No task/);
  expect(await exportedSmile(app)).toEqual({ left: 0.5, right: 0.1, headYaw: 12 });
  await expect(app.text(/% tracked/)).toBeVisible();
  await expect(app.text(/sides unchecked/i)).toBeHidden();

  await app.press('Back', 'Back');
  await app.record();
  expect(await exportedSmile(app)).toEqual({ left: 0.5, right: 0.1, headYaw: 12 });
});

test('an unclear wink settles nothing, and the offer can be turned down', async ({ app }) => {
  await app.open({ face: 'sides-unclear', speed: SPEED });
  await checkFromAbout(app);
  await app.press('Try again', 'Start the check');
  await app.button('Try again').waitFor();
  await expect(finding(app, 'Left eye closed')).toContainText('Not clear');
  await expect(finding(app, 'Head turned left')).toContainText('Correct');
  await app.press('Close');
  await expect(app.text(/sides unchecked/i)).toBeVisible();
  await app.press('Back', 'Record', 'Not now');
  await expect(app.button('Check sides')).toBeHidden();
});

test('the check is offered before the first recording, until it has passed', async ({ app }) => {
  await app.open({ face: 'sides-correct', speed: SPEED });
  await app.addSubject();
  await app.tab('Live');
  await app.press('Record', 'Check sides', 'Start the check');
  await app.text('Left and right are correct').waitFor();
  await app.press('Done');
  await expect(app.button('Start')).toBeVisible();
  await expect(app.button('Check sides')).toBeHidden();
});

test('the check is offered before the first practice, which does not wait for it', async ({
  app,
}) => {
  await app.open({ face: 'sides-reversed', speed: SPEED });
  await app.press('Practise', /^My left/);
  await expect(app.button('Start')).toBeEnabled();
  await app.press('Check sides first', 'Start the check');
  await app.press('Correct the sides', 'Yes, my left');
  await expect(app.text('Left side affected')).toBeVisible();
  await expect(app.button('Check sides first')).toBeHidden();
  await app.press('Start');
  await expect(app.button('Pause')).toBeVisible();
});
