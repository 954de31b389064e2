import { readFile } from 'node:fs/promises';
import { expect, type Download, type Page } from '@playwright/test';

/** The steps that many tests share, taken as a user takes them. */
export class AppDriver {
  /** Set by a test that provokes a console error on purpose. */
  expectedComplaint?: RegExp;

  constructor(readonly page: Page) {}

  /** Takes the dev entry's query. The mask is drawn only with `stage: 'drawn'`, as it is costly. */
  async open(query: Record<string, string | number> = {}) {
    await this.page.goto(`/?${new URLSearchParams({ stage: 'none', ...query })}`);
    await this.page.getByRole('tab', { name: 'Live' }).waitFor();
  }

  /** In the open sheet or dialog if there is one, and else on the screen. */
  get front() {
    return this.page.locator('[role=dialog], body:not(:has([role=dialog])) > main');
  }

  button(name: string | RegExp) {
    return this.front.getByRole('button', { name, exact: true });
  }

  text(words: string | RegExp) {
    return this.page.getByText(words).filter({ visible: true }).first();
  }

  async press(...names: (string | RegExp)[]) {
    for (const name of names) {
      await this.button(name).click();
    }
  }

  tab(name: string) {
    return this.front.getByRole('tab', { name }).click();
  }

  /** A chip. */
  choose(name: string) {
    return this.front.getByRole('radio', { name, exact: true }).click();
  }

  select(name: string, label: string) {
    return this.front.getByRole('combobox', { name, exact: true }).selectOption({ label });
  }

  fill(name: string, text: string) {
    return this.front.getByRole('textbox', { name, exact: true }).fill(text);
  }

  /** From a root screen; ends on Subjects. */
  async addSubject(code = 'P-001', side?: 'Left' | 'Right' | 'Both') {
    await this.tab('Subjects');
    await this.press('Add subject');
    await this.fill('Code', code);
    if (side) {
      await this.choose(side);
    }
    await this.press('Save');
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  /** From a root screen; ends during the countdown. */
  async startRecording(task?: string) {
    await this.tab('Live');
    await this.press('Record');
    if (task) {
      await this.select('Task', task);
    }
    await this.press('Start');
  }

  /** Waits until the timer shows at least this many frames. */
  async framesRecorded(atLeast: number) {
    const shown = await this.page.waitForFunction(
      count => {
        const frames = Number(
          document.querySelector('[role=timer]')?.textContent?.match(/(\d+) frame/)?.[1],
        );
        return frames >= count && frames;
      },
      atLeast,
      { timeout: 100_000 },
    );
    return Number(await shown.jsonValue());
  }

  /** Records the active subject for at least this many frames; ends on Replay. */
  async record({ frames = 70, task }: { frames?: number; task?: string } = {}) {
    await this.startRecording(task);
    await this.framesRecorded(frames);
    await this.press('Stop');
    await this.button('Analysis').waitFor();
  }

  /** Presses a button in the dev panel, and waits for its work and for any restart. */
  async panel(label: string) {
    await this.page.locator('#panel button', { hasText: label }).dispatchEvent('click');
    await expect(this.page.locator('#panel small')).toHaveText(/^(Finished)?$/, {
      timeout: 100_000,
    });
  }

  /** The files that an action shares. */
  async shared(action: () => Promise<unknown>, count = 1) {
    const downloads: Download[] = [];
    const note = (download: Download) => downloads.push(download);
    this.page.on('download', note);
    await action();
    await expect.poll(() => downloads.length, { timeout: 60_000 }).toBe(count);
    this.page.off('download', note);
    return Promise.all(
      downloads.map(async file => ({
        name: file.suggestedFilename(),
        buffer: await readFile(await file.path()),
      })),
    );
  }

  /** From Replay: the cells of each frame's row in the exported CSV. */
  async exportedFrames() {
    const files = await this.shared(() => this.press('Analysis', 'Export', 'Export CSV'), 2);
    const text = files
      .map(file => file.buffer.toString())
      .find(csv => csv.startsWith('index,tMs'))!;
    return text
      .trim()
      .split(/\r?\n/)
      .slice(1)
      .map(row => row.split(','));
  }

  /** Answers the file picker that an action opens. */
  async pick(action: () => Promise<unknown>, ...files: { name: string; buffer: Buffer }[]) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), action()]);
    await chooser.setFiles(files.map(file => ({ ...file, mimeType: 'application/octet-stream' })));
  }
}
