import { livelyFace } from '../../standins/livelyFace';
import { scriptedCsv } from '../importTakes';
import { holdSql } from '../slowDisk';
import { LONG_CODE, LONG_CODE_START, test } from './tour';

const take = scriptedCsv(livelyFace(), 2000);

test('import, the list of recordings and backup @a11y', async ({ app, tour, page }) => {
  await tour.open({ face: 'unsupported', stage: 'none' });
  await app.addSubject('P-002');
  await app.addSubject(LONG_CODE);
  await app.tab('Recordings');
  await app.pick(
    () => app.press('Import', 'Choose files'),
    { name: 'notes.csv', buffer: Buffer.from('not,a\nface,recording') },
    { name: 'timeless.csv', buffer: Buffer.from(take.toString().replace('tMs', 'other')) },
  );
  await tour.stop('import-error', page.getByRole('group', { name: 'timeless.csv' }));
  await tour.typing('import-keyboard', 'Frames a second');
  await app.press('Remove notes.csv', 'Remove timeless.csv');
  await app.pick(
    () => app.press('Choose files'),
    { name: `${LONG_CODE}_smile.csv`, buffer: take },
    { name: 'copy.csv', buffer: take },
    { name: 'unseen.csv', buffer: scriptedCsv(() => null, 2000) },
  );
  await page.getByRole('switch', { name: 'Import it again' }).click();
  await tour.stop('import', app.button('Import 3 recordings'));
  await app.press('Import 3 recordings');
  await tour.stop('recordings-toast', app.button(/^No task/));

  await tour.overlay('filter-subject', 'Filter by subject');
  await tour.overlay('filter-task', 'Filter by task');
  await tour.overlay('filter-date', 'Filter by date');
  await tour.overlay('export-study', 'Export study');
  await app.press('Filter by subject', /^P-002/);
  await tour.stop('recordings-no-match', 'No recording matches');
  await app.press('Clear the filters', 'Filter by subject', LONG_CODE_START);
  await tour.stop('recordings-filtered', app.button(/^Clear the filter WOMB/));
  await app.press('Select', 'Select all');
  await tour.stop('recordings-selected', '3 selected');
  await tour.overlay('relabel', 'Relabel');
  await tour.overlay('move', 'Move');
  await app.press('Done');

  await app.tab('Subjects');
  const [backup] = await app.shared(() => app.press('Backup', 'Back up now'));
  await app.pick(() => app.press('Restore from a file'), { name: 'take.csv', buffer: take });
  await tour.stop('backup-error', app.front.getByRole('alert'));
  await app.panel('Reset everything');
  await app.tab('Subjects');
  await app.press('Backup');
  const disk = await holdSql(page, /INSERT/);
  await app.pick(() => app.press('Restore from a file'), backup);
  await tour.stop('backup-working', page.getByRole('progressbar'));
  await disk.release();
  await tour.stop('backup', /Added .*3 recordings/);
});
