import { FACE_SPEED } from '../faceClock';
import { LONG_CODE, LONG_CODE_START, test } from './tour';

test('practice and the diary @a11y', async ({ app, tour }) => {
  // Slowly enough for a cue to outlast its stop.
  await tour.open({ face: 'weak-left', speed: 2 });
  await app.addSubject(LONG_CODE);
  await app.tab('Live');
  await app.press('Practise');
  await tour.stop('practice-first-time', app.button(/^My left/));
  await app.press(/^My left/);
  await tour.stop('practice-advice', app.button('Start'));
  await app.press('Start');
  await tour.stop('practice-running', 'Slowly, then hold it gently');
  await app.press('Pause');
  await tour.stop('practice-paused', app.button('Continue'));
  await app.press('Finish');

  await tour.open({ face: 'weak-left', speed: FACE_SPEED });
  await app.press('Practise');
  await tour.stop('practice-waiting', 'Ready when you are');
  await app.press('Routine', 'Remove Soft eye closing', 'Remove Eyebrow lift');
  await tour.stop('routine', app.button('Save routine'));
  await app.press('Remove Lip pucker', 'Save routine', 'Start');
  await tour.stop('practice-finished', app.button('Keep as a recording'));
  await app.press('Diary');
  await tour.stop('diary', app.front.getByRole('img', { name: /^Today: practised/ }));
  await tour.overlay('diary-week', 'See each practice');

  await tour.open({ face: 'steady' });
  await app.press('Practise', 'Start', 'Skip');
  await tour.stop('practice-empty', 'Nothing was counted');
});

test('an assessment and its results @a11y', async ({ app, tour }) => {
  await tour.open({ face: 'looks-away', speed: FACE_SPEED });
  await app.addSubject(LONG_CODE, 'Left');
  await app.press(LONG_CODE_START, 'Start assessment');
  await tour.stop('assessment-error', 'The face was lost');
  await app.press('Close');
  await tour.stop('subject-unfinished', app.button('Resume assessment'));
  await app.press('Results');
  await tour.stop('results-unfinished', app.button('Resume'));
  await app.press('Resume');
  await tour.stop('results-side-question', app.button('Change to right'));

  await tour.open({ face: 'weak-left', speed: 1.5 });
  await app.tab('Subjects');
  await app.press(LONG_CODE_START, 'Start assessment', 'Skip');
  await tour.stop('assessment-running', 'Hold it gently');
  await tour.overlay('assessment-leave', 'Close');
  await tour.stop('assessment-paused', app.button('Continue'));
});

test('the side check @a11y', async ({ app, tour }) => {
  await tour.open({ face: 'sides-reversed', speed: 2 });
  await app.press('Practise', /^My left/);
  await tour.stop('practice-side-check-offer', app.button('Check sides first'));
  await app.press('Close', 'Record');
  await tour.stop('record-side-check-offer', app.button('Check sides'));
  await app.press('Check sides');
  await tour.stop('side-check', app.button('Start the check'));
  await app.press('Start the check');
  await tour.stop('side-check-running', 'Hold it');

  await tour.open({ face: 'sides-reversed', speed: 16 });
  await app.press('About', /^Side check/, 'Start the check');
  await tour.stop('side-check-reversed', app.button('Correct the sides'));
  await tour.overlay('side-check-confirm', 'Correct the sides');
});
