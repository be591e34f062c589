// Renders the PNG icons that app.json names from assets/icon.svg.
const { chromium } = require('@playwright/test');
const fs = require('node:fs');

const { expo: appConfig } = require('../app.json');
const playwrightConfig = require('../playwright.config');

const ICON_SIZE = 1024;

// Android masks an adaptive icon to a circle of 61% of its size.
const ICONS = [
  { path: 'assets/icon.png', scale: 1, background: appConfig.android.adaptiveIcon.backgroundColor },
  { path: 'assets/adaptiveIcon.png', scale: 0.64, background: 'transparent' },
  { path: 'assets/splashIcon.png', scale: 1, background: 'transparent' },
];

async function renderIcons() {
  const svg = fs.readFileSync('assets/icon.svg', 'utf8');
  const browser = await chromium.launch(playwrightConfig.use.launchOptions);
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });

  for (const { path, scale, background } of ICONS) {
    await page.setContent(
      `<body style="margin: 0; background: ${background}"><div style="scale: ${scale}">${svg}</div>`,
    );
    await page.screenshot({ path, omitBackground: background === 'transparent' });
  }
  await browser.close();
}

renderIcons();
