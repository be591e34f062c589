// Runs the Expo CLI without a network connection, an Expo account or telemetry.
const { spawnSync } = require('node:child_process');

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Prevents the download of React Native DevTools.
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), ...process.argv.slice(2)],
  {
    env: { ...OFFLINE_ENVIRONMENT, ...process.env },
    stdio: 'inherit',
  },
);

process.exitCode = status ?? 1;
