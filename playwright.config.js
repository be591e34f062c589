const { defineConfig } = require('@playwright/test');
const { execFileSync } = require('node:child_process');

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

module.exports = defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    launchOptions: { executablePath: chromiumPath, args: ['--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    ...[
      { name: 'light', use: { colorScheme: 'light' } },
      { name: 'dark', use: { colorScheme: 'dark' } },
      { name: 'small-es', use: { viewport: { width: 360, height: 640 }, locale: 'es-MX' } },
    ].map((project) => ({ ...project, testDir: 'e2e/screenshots', testMatch: '*.screens.js' })),
  ],
  webServer: {
    command: `npx sirv dev/dist --dev --quiet --host 127.0.0.1 --port ${port}`,
    port,
  },
});
