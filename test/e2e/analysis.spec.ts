import { readFileSync } from 'node:fs';
import { palette } from '../../src/config/theme';
import { hasTestData, testDataPath } from '../support/testData';
import { expect, test } from './app';
import type { AppDriver } from './driver';
import { importTake, scriptedCsv } from './importTakes';

const measure = (app: AppDriver, name: string) => app.front.getByRole('group', { name });
const row = (app: AppDriver, name: string) =>
  app.front.getByRole('row', { name }).getByRole('cell');
const chart = (app: AppDriver) => app.front.getByRole('img', { name: /^Chart of/ });
const readOut = (app: AppDriver) => app.front.getByRole('slider', { name: 'Chart read-out' });
const line = (app: AppDriver, side: 'left' | 'right') =>
  chart(app).locator(`path[stroke="${palette[side]}"]`);

/** A side's line as drawn: its unbroken runs, with x as a share of the width and y as a value. */
async function drawn(app: AppDriver, side: 'left' | 'right') {
  const path = (await line(app, side).getAttribute('d'))!;
  const { width } = (await chart(app).boundingBox())!;
  const [zero, , one] = await chart(app)
    .locator('line')
    .evaluateAll(grid => grid.map(each => Number(each.getAttribute('y1'))));
  return path
    .split('M')
    .slice(1)
    .map(run =>
      run.split('L').map(point => {
        const [x, y] = point.split(',').map(parseFloat);
        return { x: x / width, y: (zero - y) / (zero - one) };
      }),
    );
}

async function analyseFile(app: AppDriver, buffer: Buffer, task: string) {
  await app.open({ face: 'unsupported' });
  await app.addSubject();
  await importTake(app, buffer, task);
  await app.press(new RegExp(`^${task}`), 'Analysis');
}

test('check 8: left 0.8 and right 0.4 give a symmetry index of 0.50 @acceptance', async ({
  app,
}) => {
  await app.open({ face: 'steady', speed: 4 });
  await app.addSubject();
  await app.record({ task: 'Lip pucker' });
  await app.press('Analysis');
  await expect(measure(app, 'Symmetry index')).toContainText('Not applicable');

  await app.select('Location', 'Mouth corner, smile');
  await expect(measure(app, 'Symmetry index')).toContainText('0.50');
  await expect(measure(app, 'Movement balance')).toContainText('Too little movement');
  await expect(row(app, 'Mean')).toHaveText(['0.80', '0.40']);

  await app.tab('All locations');
  await app.press(/^Brow, lowered/);
  await expect(chart(app)).toHaveAccessibleName(/Brow, lowered/);
});

test('a lost face is a gap that statistics skip, and the chart is read by touch, key and button', async ({
  app,
  page,
}) => {
  const smile = (tMs: number) => {
    const size = tMs >= 10000 && tMs < 12000 ? 0.6 : 0;
    return tMs >= 20000 && tMs < 25000
      ? null
      : { mouthSmileLeft: 0.2 + size, mouthSmileRight: 0.1 + size / 2 };
  };
  const reads = (words: RegExp) => expect(readOut(app)).toHaveAttribute('aria-valuetext', words);
  await analyseFile(app, scriptedCsv(smile, 40000), 'Repeated smiles');
  await expect(measure(app, 'Movement balance')).toContainText('0.50');
  await expect(app.text('The right side moves less')).toBeVisible();
  await expect(row(app, 'Minimum')).toHaveText(['0.20', '0.10']);
  const runs = await drawn(app, 'left');
  expect(runs.flatMap(run => [run[0].x, run.at(-1)!.x])).toEqual(
    [0, 0.5, 0.625, 1].map(x => expect.closeTo(x, 2)),
  );
  expect(runs.flat().length).toBeLessThanOrEqual(1000);

  await reads(/^10.00 s, Left 0.80, Right 0.40$/);
  const { x, y, width } = (await readOut(app).boundingBox())!;
  await page.mouse.click(x + 0.56 * width, y + 50);
  await reads(/^22\..*Left face not tracked/);
  await page.mouse.down();
  await page.mouse.move(x + 0.29 * width, y + 50, { steps: 6 });
  await page.mouse.up();
  await reads(/^11\..*Left 0.80/);
  await readOut(app).press('Home');
  await readOut(app).press('ArrowRight');
  await app.press('Read later');
  await reads(/^2.80 s, Left 0.20/);

  await app.press('Zoom in', 'Zoom in', 'Zoom in', 'Zoom in');
  await expect(app.button('Zoom in')).toBeDisabled();
  // Every frame of half a second, and one past each edge.
  expect((await drawn(app, 'left')).flat()).toHaveLength(32);

  await app.tab('Neurology');
  await expect(row(app, 'Median size')).toHaveText(['0.60', '0.30']);
});

test('a recording with no tracked frame says so, and gives no figure', async ({ app }) => {
  await analyseFile(
    app,
    scriptedCsv(() => null, 2000),
    'Rest',
  );
  await expect(app.text('No face was tracked')).toBeVisible();
  await expect(measure(app, 'Symmetry index')).toHaveCount(0);
});

test('a real take’s winks are on the correct side of the chart', async ({ app }) => {
  test.skip(!hasTestData, 'needs MIMETRY_TEST_DATA');
  await analyseFile(
    app,
    readFileSync(testDataPath('recordings', 'range-of-motion.csv')),
    'Blinking at rest',
  );
  const shutAt = async (side: 'left' | 'right') => {
    const points = (await drawn(app, side)).flat();
    const highest = (seconds: number) =>
      Math.max(...points.filter(({ x }) => Math.abs(127 * x - seconds) < 0.25).map(({ y }) => y));
    return [86.9, 88.7, 89.8, 91].filter(seconds => highest(seconds) > 0.7);
  };
  expect([await shutAt('right'), await shutAt('left')]).toEqual([
    [86.9, 88.7],
    [89.8, 91],
  ]);
  await expect(line(app, 'right')).toHaveAttribute('stroke-dasharray');
  await expect(line(app, 'left')).not.toHaveAttribute('stroke-dasharray');

  await app.select('Location', 'Brow, raised');
  await expect(measure(app, 'Movement balance')).toContainText('Not given');
  await expect(app.text('This tracker cannot tell the sides apart')).toBeVisible();
});
