import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, APP_URL } from './support/addresses';

const SERVER_START_TIMEOUT_MS = 240_000;
const BACK_OFFICE_TESTS = /backOffice\.spec\.ts/;

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser || command -v google-chrome')
    .toString()
    .trim();

export default defineConfig({
  outputDir: '../test-results',
  globalSetup: './support/buildBundle.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'fr-FR',
    timezoneId: 'Europe/Paris',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    { name: 'app', testIgnore: BACK_OFFICE_TESTS },
    // Publishing changes the amounts that every other test reads, so it runs last.
    {
      name: 'back office',
      testMatch: BACK_OFFICE_TESTS,
      dependencies: ['app'],
      fullyParallel: false,
    },
  ],
  webServer: [
    {
      command: '.venv/bin/python -m dev.run_e2e_server',
      cwd: '../backend',
      url: `${API_URL}/health`,
      env: { PECULE_E2E_API_PORT: API_PORT },
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      reuseExistingServer: !process.env.CI,
      timeout: SERVER_START_TIMEOUT_MS,
    },
    {
      command: `npx expo start --localhost --port ${APP_PORT}`,
      cwd: '../frontend/dev',
      url: `${APP_URL}/status`,
      env: {
        EXPO_PUBLIC_API_PORT: API_PORT,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      reuseExistingServer: !process.env.CI,
      timeout: SERVER_START_TIMEOUT_MS,
    },
  ],
});
