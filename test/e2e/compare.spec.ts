import { hold } from '../standins/faceScript';
import { liveLinkCsv } from '../support/takeFiles';
import { expect, test } from './app';
import type { AppDriver } from './driver';
import { importTake, scriptedCsv } from './importTakes';

const cells = (app: AppDriver, table: string, name: string) =>
  app.front.getByRole('table', { name: table }).getByRole('row', { name }).getByRole('cell');

function smileCsv(right: number, startMs: number) {
  return scriptedCsv(tMs => {
    const smile = hold(tMs, startMs, startMs + 1000);
    return { mouthSmileLeft: 0.8 * smile, mouthSmileRight: right * smile };
  }, 4000);
}

test('two recordings are compared as one only when they share a tracker', async ({ app }) => {
  const charts = app.front.getByRole('img', { name: /^Chart of/ });
  const readOut = app.front.getByRole('slider', { name: 'Chart read-out' });
  const otherTracker = liveLinkCsv('older', ['9:00:00:00', '9:00:01:00', '9:00:02:00'], {
    mouthSmileLeft: 0.6,
    mouthSmileRight: 0.6,
  });
  await app.open({ face: 'unsupported' });
  await app.addSubject('P-002');
  await importTake(app, Buffer.from(otherTracker), 'Reading aloud');
  await app.addSubject('P-001');
  await importTake(app, smileCsv(0.2, 2200), 'Repeated smiles');
  await importTake(app, smileCsv(0.6, 500), 'Repeated smiles');
  await app.tab('Subjects');
  await app.press(/^P-001/, 'More actions', /^Compare/);

  await expect(cells(app, 'Mouth corner, smile', 'Balance')).toHaveText(['0.25', '0.75', '+0.50']);
  await expect(app.front.getByRole('img', { name: '3D mask, facing you' })).toHaveCount(2);
  await expect(charts).toHaveCount(1);
  await expect(readOut).toHaveAttribute('aria-valuetext', /A: Right 0.00.*B: Right 0.60/);
  await app.front.getByRole('switch', { name: 'Line up the first movements' }).click();
  await expect(readOut).toHaveAttribute('aria-valuetext', /A: Right 0.20.*B: Right 0.60/);
  await readOut.press('Home');
  await expect(app.front.getByRole('slider', { name: 'Position' })).toHaveAttribute(
    'aria-valuenow',
    '0',
  );

  await app.press(/^A · /, /^Subject/, /^P-002/, /^Reading aloud/);
  await expect(app.text('Different trackers')).toBeVisible();
  await expect(charts).toHaveCount(2);
  await expect(cells(app, 'Mouth corner, smile', 'Left peak')).toHaveText(['0.60', '0.80']);
});

test('two assessments are compared step by step', async ({ app }) => {
  await app.open({ face: 'unsupported' });
  await app.panel('Load a sample clinic');
  await app.tab('Subjects');
  await app.press(/^S-001/, 'Compare');
  await expect(cells(app, 'Open mouth smile', 'Right excursion')).toHaveText([
    /^0\.\d\d$/,
    /^0\.\d\d$/,
    /^\+0\.\d\d$/,
  ]);
  await app.select('Step', 'Gentle eye closure');
  await expect(app.button(/^[AB] · S-001.*Gentle eye closure/)).toHaveCount(2);
  await expect(app.front.getByRole('img', { name: /^Chart of Eye, closed/ })).toBeVisible();
  await expect(cells(app, 'Gentle eye closure', 'Right speed')).toHaveCount(3);
});
