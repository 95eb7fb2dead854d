import {
  test as base,
  expect,
  type FileChooser,
  type Locator,
  type Page,
} from '@playwright/test';
import {
  DOUBLE_TAP_DELAY_MS,
  DOUBLE_TAP_RADIUS,
} from '../../components/isDoubleTap';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Drives the app as a user does, and counts the taps. Focusing a field is a tap; typing is not. */
export class AppDriver {
  tapCount = 0;
  private previousPoint = { x: 0, y: 0 };
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  async openApp(url = '/') {
    await this.page.goto(url);
    await expect(this.page.getByText('Latest batches')).toBeVisible({
      timeout: 90_000,
    });
  }

  /** The last match is the one in the topmost sheet. */
  getControl(role: Role, name: Name, scope: Page | Locator = this.page) {
    return scope.getByRole(role, { name, exact: true }).last();
  }

  getText(text: Name) {
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .first();
  }

  getRow(label: string) {
    return this.page
      .getByTestId(`row:${label}`)
      .filter({ visible: true })
      .first();
  }

  async tapControl(role: Role, name: Name, scope?: Locator) {
    this.tapCount += 1;
    const control = this.getControl(role, name, scope);
    await control.click({ trial: true });
    const {
      x = 0,
      y = 0,
      width = 0,
      height = 0,
    } = (await control.boundingBox()) ?? {};
    const point = { x: x + width / 2, y: y + height / 2 };
    // A script is faster than any user, so two taps at one point would count as a double tap.
    if (
      Math.hypot(
        point.x - this.previousPoint.x,
        point.y - this.previousPoint.y,
      ) <
      2 * DOUBLE_TAP_RADIUS
    ) {
      await this.page.waitForTimeout(DOUBLE_TAP_DELAY_MS);
    }
    await control.click();
    if (role !== 'textbox') {
      this.previousPoint = point;
    }
  }

  async tapButtons(...names: Name[]) {
    for (const name of names) {
      await this.tapControl('button', name);
    }
  }

  /** Taps Save and waits for the form to close. */
  async tapSave() {
    await this.tapButtons('Save');
    await expect(this.getControl('button', 'Save')).toBeHidden();
  }

  async fillFields(values: Record<string, string>, scope?: Locator) {
    for (const [name, text] of Object.entries(values)) {
      await this.tapControl('textbox', name, scope);
      await this.getControl('textbox', name, scope).fill(text);
    }
  }

  async selectOption(label: string, option: Name, scope?: Locator) {
    await this.tapControl('combobox', label, scope);
    await this.tapButtons(option);
  }

  /** Goes from the Dashboard to the sheet that confirms a restore of `file`. */
  async pickBackup(file: Parameters<FileChooser['setFiles']>[0]) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapButtons('Settings', 'Restore');
    await (await fileChooser).setFiles(file);
    await expect(this.getText('Restore this backup?')).toBeVisible();
  }

  async addRecipeLine(option: Name, quantity: string) {
    await this.tapButtons('Add line', option);
    await this.fillFields({ Quantity: quantity });
  }
}

/** Fails any test in which the page logs an error or requests another origin. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on(
      'console',
      message => message.type() === 'error' && problems.push(message.text()),
    );
    page.on('request', request => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== baseURL && protocol !== 'data:') {
        problems.push(`Request to ${request.url()}`);
      }
    });
    await runTest(new AppDriver(page));
    expect(problems).toEqual([]);
  },
});

export { expect };
