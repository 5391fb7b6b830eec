import { test as base, expect, type Page } from '@playwright/test';

import { DevApiClient } from '../dev/apiClient';
import { startApiProcess } from '../dev/apiProcess';

export { expect };

const SAFE_AREA = { top: 47, bottom: 24 };

/** The app in the browser preview. */
export class PreviewApp {
  constructor(
    readonly page: Page,
    readonly api: DevApiClient,
  ) {}

  /** Loads the app at `path`, as a guest or signed in as `email`. */
  async open(path: string, email?: string) {
    if (email) {
      const { token, user } = await this.api.createSession(email);
      const persistedSession = JSON.stringify({
        token: JSON.stringify(token),
        user: JSON.stringify({ ...user, language: 'ru' }),
      });
      await this.page.addInitScript(
        (value) => localStorage.setItem('qalada.session', value),
        persistedSession,
      );
    }
    await this.page.goto(path, { timeout: 170_000 });
  }

  /** Presses the visible control with this name; screens behind the top one stay in the DOM. */
  async press(name: string | RegExp, role = 'button') {
    await this.page.getByRole(role, { name }).filter({ visible: true }).first().click();
  }

  async enterText(label: string, text: string) {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).first().fill(text);
  }

  async waitForText(text: string | RegExp) {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  /** Answers API requests whose path matches `pattern` with `body`, or never if it is omitted. */
  async overrideResponse(pattern: RegExp, body?: object, status = 200) {
    await this.page.route(
      (url) => url.origin === this.api.url && pattern.test(url.pathname),
      (route) => body && route.fulfill({ status, json: body }),
    );
  }
}

/** Tests against the real API, on a temporary database with or without the sample content. */
function createTest(serverOptions: string[]) {
  return base.extend<{ app: PreviewApp }, { api: DevApiClient }>({
    api: [
      async ({ browser: _browser }, provide) => {
        const apiProcess = await startApiProcess(['--temporary', '--port', '0', ...serverOptions]);
        await provide(new DevApiClient(apiProcess.url));
        await apiProcess.stop();
      },
      { scope: 'worker', timeout: 180_000 },
    ],
    app: async ({ page, api }, provide) => {
      const pageErrors = [];
      page.on('pageerror', (error) => pageErrors.push(error.message));
      await page.addInitScript((url) => (window.previewApiUrl = url), api.url);
      const devTools = await page.context().newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA });
      await provide(new PreviewApp(page, api));
      expect(pageErrors).toEqual([]);
    },
  });
}

export const testWithSamples = createTest([]);
export const testWithEmptyDatabase = createTest(['--empty']);
