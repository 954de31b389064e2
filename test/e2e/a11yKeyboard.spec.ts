import { enter, hasFocus, tabTo } from './a11ySteps';
import { expect, test } from './app';

test('a subject is added, recorded, replayed, analysed and exported by keyboard @a11y', async ({
  app,
  page: { keyboard },
}) => {
  const control = (role: 'tab' | 'radio' | 'slider' | 'switch' | 'combobox', name: string) =>
    app.front.getByRole(role, { name, exact: true });
  await app.open({ face: 'steady', speed: 2 });

  await enter(control('tab', 'Subjects'), app.button('Add subject'));
  await expect(app.front.getByRole('textbox', { name: 'Code' })).toBeFocused();
  await keyboard.type('P-001');
  await tabTo(control('radio', 'Left'));
  await keyboard.press('Space');
  await enter(app.button('Save'));
  await expect(app.button(/^P-001/)).toContainText('Left side affected');

  await enter(control('tab', 'Live'), app.button('Record'));
  await tabTo(control('combobox', 'Task'));
  await keyboard.type('Open');
  await enter(app.button('Start'), app.button('Stop'));

  const position = control('slider', 'Position');
  await enter(app.button('Play'));
  await expect(position).not.toHaveAttribute('aria-valuenow', '0');
  await tabTo(position);
  await keyboard.press('Home');
  await expect(position).toHaveAttribute('aria-valuetext', /^0:00\.0 of/);
  await tabTo(control('slider', 'Speed'));
  await keyboard.press('ArrowLeft');
  await expect(control('slider', 'Speed')).toHaveAttribute('aria-valuetext', '0.75 times');
  await enter(control('switch', 'Heat map'));
  await expect(control('switch', 'Heat map')).toBeChecked();

  await enter(app.button('Analysis'));
  await expect(app.front.getByRole('img', { name: /^Chart of/ })).toHaveAccessibleName(
    /Mouth corner, smile.*Left.*0\.80.*Right.*0\.40/,
  );
  await tabTo(control('slider', 'Chart read-out'));
  await keyboard.press('ArrowRight');
  await expect(control('slider', 'Chart read-out')).toHaveAttribute(
    'aria-valuetext',
    /0\.80.*0\.40/,
  );

  const files = await app.shared(() => enter(app.button('Export'), app.button('Export CSV')), 2);
  expect(files.some(({ buffer }) => buffer.toString().startsWith('index,tMs'))).toBe(true);
});

test('a sheet, and a dialog over it, take the focus, hold it and give it back @a11y', async ({
  app,
  page,
}) => {
  async function expectFocusHeld(name: string | RegExp) {
    const overlay = page.getByRole('dialog', { name });
    await expect.poll(() => hasFocus(overlay)).toBe(true);
    for (const key of ['Tab', 'Shift+Tab']) {
      for (let presses = 0; presses < 12; presses++) {
        await page.keyboard.press(key);
        expect(await hasFocus(overlay), `${key} stays in ${name}`).toBe(true);
      }
    }
  }
  await app.open({ face: 'unsupported' });
  await app.addSubject();

  await enter(app.button(/^P-001/), app.button('Edit subject'));
  await expectFocusHeld('Edit subject');
  await enter(app.button('Delete subject'));
  await expectFocusHeld('Delete P-001?');
  await page.keyboard.press('Escape');
  await expect(app.button('Delete subject')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(app.button('Edit subject')).toBeFocused();

  await enter(app.button('Back'), page.getByRole('tab', { name: 'Live' }));
  await enter(app.button('Subject: P-001'), app.button('Add subject'));
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeFocused();
  await page.keyboard.type('P-001\n');
  await expect(page.getByRole('alert')).toBeVisible();
  await page.keyboard.press('Escape');

  await enter(app.button('Discard'));
  await expect(app.button('Add subject')).toBeFocused();
  await enter(app.button('Close'));
  await expect(app.button('Subject: P-001')).toBeFocused();
});
