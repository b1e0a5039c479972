const { defineConfig } = require('@playwright/test');
const which = require('which');

const {
  API_PORT,
  API_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
  SERVER_ENV,
} = require('./test/e2e/support/environment');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);

const createScreenshotProject = (colorScheme) => ({
  name: `screenshots-${colorScheme}`,
  testDir: 'test/screenshots',
  use: { colorScheme, deviceScaleFactor: 2 },
  timeout: 180000,
});

module.exports = defineConfig({
  testMatch: '*.spec.js',
  reporter: 'list',
  workers: 2,
  timeout: 90000,
  expect: { timeout: 15000 },
  forbidOnly: true,
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: Number(process.env.SCREEN_WIDTH ?? 390), height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath, args: ['--disable-features=LocalNetworkAccessChecks'] },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    createScreenshotProject('light'),
    createScreenshotProject('dark'),
    { name: 'benchmark', testDir: 'benchmarks', timeout: 600000 },
  ],
  webServer: [
    {
      command: '.venv/bin/python -m dev.reset_database && .venv/bin/python -m dev',
      cwd: 'server',
      env: { ...SERVER_ENV, PORT: String(API_PORT) },
      url: `${API_URL}/health`,
      timeout: 120000,
    },
    {
      command: `npx sirv dev/dist --single --quiet --etag --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
    },
  ],
});
