import type { AppDriver } from './driver';

const RESTING = ['Eye', 'Cheek (naso-labial fold)', 'Mouth'];
const EXPRESSIONS = [
  'Forehead Wrinkle',
  'Gentle eye closure',
  'Open mouth smile',
  'Snarl',
  'Lip Pucker',
];

export function option(app: AppDriver, item: string, choice: string) {
  return app.page
    .getByRole('radiogroup', { name: item, exact: true })
    .getByRole('radio', { name: new RegExp(`^${choice},`) });
}

export const tally = (app: AppDriver) => app.page.getByRole('status', { name: /^Voluntary/ });

/** Scores the open section's items in order: resting options by name, or a string of digits. */
export async function scoreSection(app: AppDriver, choices: string[] | string) {
  const items = Array.isArray(choices) ? RESTING : EXPRESSIONS;
  for (const [at, choice] of [...choices].entries()) {
    await option(app, items[at], choice).click();
  }
}

/** From a blank form's first tab; ends before saving. */
export async function scoreForm(
  app: AppDriver,
  resting: string[],
  voluntary: string,
  synkinesis: string,
) {
  await scoreSection(app, resting);
  await app.press('Next: Voluntary');
  await scoreSection(app, voluntary);
  await app.press('Next: Synkinesis');
  await scoreSection(app, synkinesis);
}
