import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const previewPort = process.env.PREVIEW_PORT ?? '8083';

function findChromium(): string {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return process.env.CHROMIUM_PATH ?? execSync(command, { encoding: 'utf8' }).trim();
}

export default defineConfig({
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${previewPort}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'ru-RU',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking'] },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'tour', testDir: 'e2e/tour' },
  ],
  webServer: {
    command: `npx expo start dev/preview --no-dev --localhost --port ${previewPort}`,
    url: `http://localhost:${previewPort}`,
    env: { EXPO_OFFLINE: '1' },
    reuseExistingServer: true,
    timeout: 120_000,
  },
});
