import { test as baseTest, expect } from '@playwright/test';

import { createI18n } from '../../src/i18n';
import { NOW } from '../../tests/support/records';

const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'switch', 'tab', 'menuitem'];
const TRANSITION_DURATION_MS = 600;

function createAppDriver(page, { locale, projectName }) {
  // Of several matches the last is returned, which is the one in the topmost sheet or screen.
  function getControl(name) {
    const locators = CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true }));
    return locators.reduce((first, second) => first.or(second)).last();
  }

  return {
    t: createI18n(locale).t,
    getControl,

    // records is the argument of writeRecords, sampleSeason the options of createSampleSeason, and
    // devSettings are values of dev/devSettings.js.
    async launch(options = {}) {
      await page.clock.install({ time: NOW });
      await page.goto('/');
      await page.waitForFunction(() => globalThis.devControls);
      await page.evaluate(({ records, sampleSeason, devSettings }) => {
        const controls = globalThis.devControls;
        controls.devSettings.setValues(devSettings);
        return controls.relaunchApp(() =>
          sampleSeason
            ? controls.loadSampleSeason(sampleSeason)
            : controls.loadRecords(records ?? {}),
        );
      }, options);
      // Drawings and their gestures are set up again once their first layout is known.
      await page.getByRole('heading').first().waitFor();
      await page.waitForTimeout(TRANSITION_DURATION_MS);
    },

    setDevSettings: (values) =>
      page.evaluate((changes) => globalThis.devControls.devSettings.setValues(changes), values),

    // Presses the control with each label in turn.
    async pressButton(...names) {
      for (const name of names) await getControl(name).click();
    },

    // Presses the control whose label contains text.
    pressRow: (text) => getControl(new RegExp(text.replace(/[.*+?()]/g, '\\$&'))).click(),

    typeText: (label, text) => page.getByRole('textbox', { name: label, exact: true }).fill(text),

    // Enters an outcome with one press, saves it and waits until it is confirmed as rep seq.
    async saveRep(seq, outcomeButtonName) {
      await getControl(outcomeButtonName).click();
      await getControl(/^Save rep/).click();
      await page.getByText(`Rep ${seq} ·`).waitFor();
    },

    async chooseFile(buttonName, filePath) {
      const fileChooser = page.waitForEvent('filechooser');
      await getControl(buttonName).click();
      await (await fileChooser).setFiles(filePath);
    },

    async downloadFile(buttonName) {
      const download = page.waitForEvent('download');
      await getControl(buttonName).click();
      return download;
    },

    async scrollBy(distance) {
      await page.mouse.move(8, page.viewportSize().height / 2);
      await page.mouse.wheel(0, distance);
    },

    async captureScreen(name) {
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({ path: `screenshots/${projectName}/${name}.png` });
    },
  };
}

// Every test also fails on a console error and on a request to another origin.
export const test = baseTest.extend({
  app: async ({ page, locale, baseURL }, runTest, testInfo) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        errors.push(`request to ${route.request().url()}`);
        return route.abort();
      },
    );

    await runTest(createAppDriver(page, { locale, projectName: testInfo.project.name }));

    expect(errors).toEqual([]);
  },
});

export { expect };
