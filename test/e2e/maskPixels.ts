import { expect } from '@playwright/test';
import { PNG } from 'pngjs';
import type { AppDriver } from './driver';

const ONLY_THE_STAGE =
  '* { visibility: hidden !important } iframe { visibility: visible !important }';

export const maskDrawn = (app: AppDriver) =>
  expect(app.page.getByRole('img', { name: /^3D mask/ })).toHaveAttribute('aria-busy', 'false');

/** From Live or Replay, and back there. */
export async function chooseMask(app: AppDriver, ...choices: string[]) {
  await app.press('Mask settings');
  for (const choice of choices) {
    await app.choose(choice);
  }
  await app.press('Close');
}

/** Opens Live, undrawn, with settings under which skin and irises can be told by their colours. */
export async function openWithReadableMask(app: AppDriver) {
  await app.open({ face: 'steady' });
  await chooseMask(app, 'Solid', 'Green', 'Plain');
  await app.addSubject();
}

/** What is drawn. Its left and right are the screen's; `x` is from the middle of the screen. */
export async function readMask(app: AppDriver) {
  await maskDrawn(app);
  const style = await app.page.addStyleTag({ content: ONLY_THE_STAGE });
  const { data, width } = PNG.sync.read(await app.page.screenshot());
  await style.evaluate(tag => tag.remove());
  const skin = { left: 0, right: 0 };
  const iris = { left: 0, right: 0 };
  const sum = { x: 0, y: 0 };
  let heat = 0;
  for (let at = 0; at < data.length; at += 4) {
    const [red, green, blue] = [data[at], data[at + 1], data[at + 2]];
    const x = ((at / 4) % width) - width / 2 + 0.5;
    const half = x < 0 ? 'left' : 'right';
    if (green > red + 15 && green > blue + 15) {
      iris[half]++;
      sum.x += x;
      sum.y += at / 4 / width;
    } else if (red > green + 20 && blue > green + 20) {
      heat += Math.sign(x);
    } else if (red > blue + 25 && Math.abs(x) > 3) {
      skin[half]++;
    }
  }
  const halvesWith = (counts: typeof skin) =>
    (['left', 'right'] as const).filter(half => counts[half] > 5).join(' and ');
  const irisCount = iris.left + iris.right;
  return {
    skinOn: halvesWith(skin),
    eyesOpenOn: halvesWith(iris),
    /** A real wink narrows both eyes, and may not quite shut either. */
    widerEyeOn: halvesWith({ left: iris.left - 2 * iris.right, right: iris.right - 2 * iris.left }),
    irisCount,
    irisX: sum.x / irisCount,
    irisY: sum.y / irisCount,
    /** Pixels of the heat map on the right, less those on the left. */
    heat,
  };
}

type Reading = Awaited<ReturnType<typeof readMask>>;

export const expectMask = (app: AppDriver, key: keyof Reading) =>
  expect.poll(async () => (await readMask(app))[key]);
