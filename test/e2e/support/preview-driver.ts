import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';

import { type DeviceId, DEVICES } from '../../../dev/preview/devices';
import type { PreviewSettings } from '../../../dev/preview/preview-settings';

/** Sunday, 6:42 pm in the time zone of playwright.config.ts. */
const START_TIME_MS = Date.parse('2027-01-10T17:42:00Z');
const BUNDLE_TIMEOUT_MS = 240_000;

export type LaunchOptions = Partial<PreviewSettings> & { path?: string };

/** Matches `label` alone or followed by details, as in "Bench Press, 60 kg × 8". */
function createLabelPattern(label: string): RegExp {
  return new RegExp(`^${label.replace(/[+.?]/g, '\\$&')}($|,| ·)`);
}

/** Scrolls to `element` if its centre is not on the screen. Returns whether a touch there reaches it. */
function revealElement(element: Element): boolean {
  const { x, y, width, height } = element.getBoundingClientRect();
  const elementsAtCenter = document.elementsFromPoint(x + width / 2, y + height / 2);
  if (!elementsAtCenter.includes(element)) element.scrollIntoView({ block: 'center' });
  return element.contains(elementsAtCenter[0] ?? null);
}

/** Operates the app on the preview's device, and the controls beside it. */
export class PreviewDriver {
  readonly screen: Locator;
  readonly isWatch: boolean;

  constructor(
    readonly page: Page,
    private readonly deviceId: DeviceId,
  ) {
    this.screen = page.getByLabel('Device screen');
    this.isWatch = DEVICES[deviceId].shape !== 'phone';
  }

  async launchApp({ path = '/', ...overrides }: LaunchOptions = {}) {
    const state: Partial<PreviewSettings> = {
      deviceId: this.deviceId,
      isActualSize: true,
      playbackSpeed: 16,
      clockOffsetMs: START_TIME_MS - Date.now(),
      ...overrides,
    };
    // The script runs again on a reload, which must keep the settings as the preview left them.
    await this.page.addInitScript(
      (json) => (localStorage['preview-settings'] ??= json),
      JSON.stringify({ state }),
    );
    await this.loadPath(path);
  }

  /** Loads the page again, which ends the app's process. */
  async loadPath(path: string) {
    await this.page.goto(path);
    await this.screen.waitFor({ timeout: BUNDLE_TIMEOUT_MS });
  }

  /** Waits until the app's database reads and writes have ended. */
  async waitForStorage() {
    await expect(this.screen).toHaveAttribute('aria-busy', 'false');
  }

  async reloadApp() {
    await this.waitForStorage();
    await this.loadPath(this.page.url());
  }

  /** Screens lower in the stack stay mounted, so this and the next locators match only what is displayed. */
  getText(text: string | RegExp): Locator {
    return this.screen.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  getLabelled(label: string | RegExp): Locator {
    return this.screen.getByLabel(label, { exact: true }).filter({ visible: true }).first();
  }

  getButton(label: string | RegExp): Locator {
    const name = typeof label === 'string' ? createLabelPattern(label) : label;
    return this.screen.getByRole('button', { name }).first();
  }

  /** Scrolls to the button, and waits for the end of the app's double-press guard. */
  async revealButton(label: string | RegExp): Promise<Locator> {
    const button = this.getButton(label);
    await expect
      .poll(() => button.evaluate(revealElement), {
        intervals: [50],
        message: `"${label}" receives touches`,
      })
      .toBe(true);
    return button;
  }

  async pressButtons(...labels: (string | RegExp)[]) {
    for (const label of labels) await (await this.revealButton(label)).click();
  }

  getControl(role: 'button' | 'switch' | 'slider' | 'radio', name: string): Locator {
    return this.page.locator('aside').getByRole(role, { name });
  }

  async pressControls(...names: string[]) {
    for (const name of names) await this.getControl('button', name).click();
  }

  async setSwitch(name: string, isOn: boolean) {
    await this.getControl('switch', name).setChecked(isOn);
  }

  async performSet(repCount: number) {
    await this.getControl('slider', 'Reps to perform').fill(String(repCount));
    await this.pressControls('Perform a set');
    await expect(this.getControl('button', 'Perform a set')).toBeEnabled();
  }

  /** Presses `button`, and answers the file dialog that it opens. */
  async chooseFile(button: Locator, file: Parameters<FileChooser['setFiles']>[0]) {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()]);
    await fileChooser.setFiles(file);
  }

  /** Presses a button of the app, and returns the path of the file that it shares. */
  async downloadFile(label: string): Promise<string> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.pressButtons(label)]);
    return download.path();
  }
}
