// Each function launches the app with createSessionRecords(recordOptions) and opens one screen.
import { pressButton, renderApp } from './app';
import { createSessionRecords } from './records';

async function openScreen(recordOptions, buttonNames) {
  const environment = await renderApp({ records: createSessionRecords(recordOptions) });
  await pressButton(...buttonNames);
  return environment;
}

export const openSummary = (recordOptions) => openScreen(recordOptions, [/, Today/]);
export const openHistory = (recordOptions) => openScreen(recordOptions, ['History']);
export const openAnalytics = (recordOptions) => openScreen(recordOptions, ['History', 'Analytics']);
export const openProfile = (recordOptions) => openScreen(recordOptions, ['Athletes', /^Mateo,/]);
export const openSettings = (recordOptions) => openScreen(recordOptions, ['Settings']);
