import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import type { Locator, Page } from '@playwright/test';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/ui/input/double-tap';
import { Touchscreen } from './touch';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

type Role = Parameters<Page['getByRole']>[0];

/** Page object with the user actions that tests and benchmarks share. */
export class AppDriver {
  private lastTapTime = 0;

  private constructor(
    readonly page: Page,
    readonly touch: Touchscreen,
    private readonly hasTouch: boolean,
  ) {}

  static async attach(page: Page, hasTouch = true): Promise<AppDriver> {
    return new AppDriver(page, new Touchscreen(await page.context().newCDPSession(page)), hasTouch);
  }

  get grid(): Locator {
    return this.getControl('application', /^Pattern grid/);
  }

  get framedPicture(): Locator {
    return this.getControl('img', /, in its frame$/);
  }

  get previewSummary(): Locator {
    // The summary stays visible, but is hidden from screen readers, while the Options sheet is open.
    return this.page.getByRole('status', { name: 'Preview', exact: true, includeHidden: true });
  }

  get chartRows(): Locator {
    return this.getControl('list', 'Colour chart').getByRole('listitem');
  }

  /** `name` matches the whole accessible name, or the title of a control that also has a subtitle. */
  getControl(role: Role, name: string | RegExp): Locator {
    const withTitle = this.page.getByRole(role).filter({ has: this.page.getByText(name, { exact: true }) });
    return this.page.getByRole(role, { name, exact: true }).or(withTitle).last();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  async tapControl(role: Role, name: string | RegExp): Promise<void> {
    const control = this.getControl(role, name);
    await setTimeout(Math.max(0, this.lastTapTime + DOUBLE_TAP_TIMEOUT_MS - Date.now()));
    await (this.hasTouch ? control.tap() : control.click());
    this.lastTapTime = Date.now();
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.tapControl('button', name);
  }

  /** Waits for the dialog, so that a button of the same name on the screen behind it cannot match. */
  async tapDialogButton(dialogName: string | RegExp, name: string | RegExp): Promise<void> {
    await this.getControl('dialog', dialogName).waitFor();
    await this.tapButton(name);
  }

  async setSwitch(name: string, isOn: boolean): Promise<void> {
    if ((await this.getControl('switch', name).isChecked()) !== isOn) await this.tapControl('switch', name);
  }

  async goBack(screenCount = 1): Promise<void> {
    for (let count = 0; count < screenCount; count++) {
      const previousPath = new URL(this.page.url()).pathname;
      await this.tapButton('Back');
      await this.page.waitForURL(({ pathname }) => pathname !== previousPath);
    }
  }

  /** The app cancels `beforeunload` while a save is pending. */
  async waitForAutosave(): Promise<void> {
    await this.page.waitForFunction(() =>
      window.dispatchEvent(new Event('beforeunload', { cancelable: true })),
    );
  }

  async restart(): Promise<void> {
    await this.waitForAutosave();
    await this.page.reload();
  }

  async enterValue(label: string, value: string | number): Promise<void> {
    const input = this.getControl('textbox', label);
    await input.fill(String(value));
    await input.press('Enter');
  }

  async pickFile(buttonName: string | RegExp, file: string | TestFile): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tapButton(buttonName)]);
    await chooser.setFiles(file);
  }

  async downloadFile(buttonName: string | RegExp): Promise<TestFile> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tapButton(buttonName)]);
    return {
      name: download.suggestedFilename(),
      mimeType: 'application/octet-stream',
      buffer: await readFile(await download.path()),
    };
  }

  async waitForPreview(): Promise<void> {
    await this.previewSummary.and(this.page.locator('[aria-busy=false]')).waitFor();
  }

  async pickPicture(file: string | TestFile): Promise<void> {
    await this.pickFile(/^(Tap to choose a picture|Change picture)$/, file);
  }

  async openPicture(file: string | TestFile): Promise<void> {
    await this.pickPicture(file);
    const baseName = (typeof file === 'string' ? file : file.name).replace(/^.*\/|\.[^.]*$/g, '');
    await this.getControl('img', `${baseName}, in its frame`).waitFor();
    await this.waitForPreview();
  }

  async openSample(): Promise<void> {
    await this.tapButton('Try a sample');
    await this.waitForPreview();
  }

  async openOptions(tab: 'Basics' | 'Colours' | 'Picture' | 'Size' = 'Basics'): Promise<void> {
    await this.tapButton('Options');
    await this.tapControl('tab', tab);
  }

  async closeOptions(): Promise<void> {
    await this.tapButton('Done');
    await this.waitForPreview();
  }

  /** Expects the palette row to be on screen. */
  async selectPalette(name: string): Promise<void> {
    await this.tapButton(/^Palette: /);
    await this.tapControl('radio', name);
  }

  async createTemplate(): Promise<void> {
    await this.tapButton('Create');
    await this.waitForGrid();
  }

  async waitForGrid(): Promise<void> {
    await this.grid.locator('canvas').waitFor();
  }

  async saveTemplate(name: string): Promise<void> {
    await this.tapButton('Save');
    await this.enterValue('Name', name);
    await this.getText(`Saved “${name}”`).waitFor();
  }

  async openSavedTemplate(name: string): Promise<void> {
    await this.tapButton('Saved');
    await this.tapButton(new RegExp(`^${name} \\d+ × `));
    await this.waitForGrid();
  }

  async exportTemplate(actionName: string | RegExp): Promise<TestFile> {
    await this.tapButton('Share');
    return this.downloadFile(actionName);
  }
}
