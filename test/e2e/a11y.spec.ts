import { audit, auditOverlay } from './a11ySteps';
import { expect, test } from './app';
import { AppDriver } from './driver';
import { FACE_SPEED } from './faceClock';

const chart = (app: AppDriver, name: RegExp) => app.front.getByRole('img', { name }).first();

test('a fresh install passes axe, with the camera refused @a11y', async ({ app, context }) => {
  await app.open({ face: 'first-launch' });
  await audit(app, app.button('Turn on the camera'));
  await app.open({ face: 'denied' });
  await audit(app, 'Camera access is off');
  await auditOverlay(app, 'Choose a subject', 'Choose a subject');
  await app.press('About');
  await audit(app, 'Credits and licences');
  await auditOverlay(app, 'Read the licences', 'Licences', () =>
    expect(app.text('Copyright 2020 The Inter Project Authors')).toBeVisible(),
  );
  await app.press('Back');
  await app.tab('Recordings');
  await audit(app, 'No recordings');
  await app.tab('Subjects');
  await audit(app, 'No subjects yet');
  await app.addSubject();
  await app.press(/^P-001/);
  await audit(app, app.button('Add event'));
  await app.press('Back', 'Backup');
  await audit(app, 'Last backup');

  const second = new AppDriver(await context.newPage());
  await second.page.goto('/?stage=none');
  await audit(second, 'Your data could not be opened');
});

test('recording, replay, analysis and import pass axe @a11y', async ({ app, page }) => {
  await app.open({ face: 'steady' });
  await app.addSubject();
  await app.tab('Live');
  await audit(app, page.getByRole('combobox', { name: 'Preview location' }));
  await app.press('Mask settings');
  await audit(app, page.getByRole('radio', { name: 'Off' }));
  await app.press('Close', 'Record');
  await audit(app, app.button('Start'));
  await app.press('Start');
  await audit(app, app.button('Stop'));
  await app.framesRecorded(70);
  await audit(app, page.getByRole('timer'));
  await auditOverlay(app, 'Cancel', 'Discard this recording?');
  await app.press('Stop');

  await page.getByRole('switch', { name: 'Heat map' }).click();
  await page.getByRole('switch', { name: 'Turn and zoom buttons' }).click();
  await audit(app, app.button('Tilt up'));
  await auditOverlay(app, 'Edit recording', 'Edit recording', () =>
    auditOverlay(app, 'Delete recording', 'Delete this recording?'),
  );
  await app.press('Analysis');
  await audit(app, chart(app, /^Chart of.*Left.*\d.*Right.*\d/));
  await app.tab('All locations');
  await audit(app, app.button(/^Brow, lowered/));
  await app.tab('Neurology');
  await audit(app, 'Blink');
  await auditOverlay(app, 'Export', 'Export recording');
  const [exported] = await app.shared(() => app.press('Export', 'Export JSON'));

  await app.press('Back', 'Back');
  await app.tab('Recordings');
  await audit(app, app.button(/^No task/));
  await auditOverlay(app, 'Filter by subject', /subject/);
  await auditOverlay(app, 'Filter by task', 'Filter by task');
  await auditOverlay(app, 'Filter by date', 'Filter by date');
  await auditOverlay(app, 'Export study', 'Export study');
  await app.press('Select', 'Select all');
  await audit(app, '1 selected');
  await auditOverlay(app, 'Relabel', /^Relabel/);
  await auditOverlay(app, 'Move', /^Move/);
  await app.press('Done', 'Import');
  await audit(app, app.button('Choose files'));
  await app.pick(() => app.press('Choose files'), exported, {
    name: 'notes.csv',
    buffer: Buffer.from('not,a\nface,recording'),
  });
  await page.getByRole('switch', { name: 'Import it again' }).click();
  await audit(app, page.getByRole('group', { name: 'notes.csv' }));
});

test('a clinic’s records pass axe, and their charts are spoken @a11y', async ({ app, page }) => {
  await app.open({ face: 'unsupported' });
  await app.panel('Load a sample clinic');
  await app.tab('Subjects');
  await audit(app, app.button(/^S-001/));
  await app.press(/^S-001/);
  await audit(app, chart(app, /^Sunnybrook composite\. Right: 16 on .*77 on/));
  await auditOverlay(app, 'Edit subject', 'Edit subject');
  await auditOverlay(app, 'Add event', 'New event');
  await auditOverlay(app, 'More actions', 'S-001');
  await app.press('Results');
  await audit(app, app.button('Replay Snarl'));
  await expect(chart(app, /left 0\.\d+, right 0\.\d+/)).toBeVisible();
  await app.press('Back', 'Compare');
  await audit(app, chart(app, /^Chart of.*\d/));
  await auditOverlay(app, /^A · /, 'Choose A');
  await app.press('Back');
  await app.tab('Recordings');
  await audit(app, app.button(/^Snarl/).first());
  await app.tab('Gradings');
  await audit(app, app.button('New grading'));
  await app.press(/Composite 77/);
  await auditOverlay(app, 'About the scales', 'About the scales');
  for (const name of ['Resting', 'Voluntary', 'Synkinesis']) {
    await app.tab(name);
    await audit(app, page.getByRole('tab', { name, selected: true }));
  }
});

test('practice, the diary and an assessment pass axe @a11y', async ({ app }) => {
  // Slowly enough for a cue to outlast its audit.
  await app.open({ face: 'weak-left', speed: 3 });
  await app.press('Practise');
  await audit(app, app.button(/^My left/));
  await app.press(/^My left/);
  await audit(app, app.button('Start'));
  await app.press('Start');
  await audit(app, 'Slowly, then hold it gently');

  await app.open({ face: 'weak-left', speed: FACE_SPEED });
  await app.press('Practise', 'Routine');
  await audit(app, app.button('Save routine'));
  await app.press('Remove Soft eye closing', 'Remove Eyebrow lift', 'Remove Lip pucker');
  await app.press('Save routine', 'Start');
  await audit(app, app.button('Keep as a recording'));
  await app.press('Diary');
  await audit(app, chart(app, /^Today: practised/));
  await auditOverlay(app, 'See each practice', 'This week');

  await app.open({ face: 'weak-left' });
  await app.tab('Subjects');
  await app.press(/Left side affected/, 'Start assessment');
  await audit(app, app.button('Pause'));
  await app.press('Pause');
  await audit(app, app.button('Continue'));
});

test('the side check passes axe @a11y', async ({ app }) => {
  await app.open({ face: 'sides-reversed', speed: 10 });
  await app.press('Record');
  await audit(app, app.button('Check sides'));
  await app.press('Check sides');
  await audit(app, app.button('Start the check'));
  await app.press('Start the check');
  await audit(app, app.page.getByRole('heading', { name: 'Side check' }));
  await audit(app, app.button('Correct the sides'));
  await auditOverlay(app, 'Correct the sides', /\?$/);
});
