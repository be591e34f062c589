// Fails when the generated native configuration differs from what the privacy statement promises.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');

const packageConfig = require('../package.json');

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

// Gradle later adds the install-time permissions of libraries. docs/release.md lists them.
const EXPECTED_ANDROID_PERMISSIONS = ['CAMERA', 'INTERNET', 'RECORD_AUDIO', 'VIBRATE'];

function readNativeConfig() {
  const output = execFileSync(process.execPath, [
    require.resolve('./runExpo'),
    'config',
    '--type',
    'introspect',
    '--json',
  ]);
  return JSON.parse(output)._internal.modResults;
}

function checkIosConfig({ infoPlist }) {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  for (const key of usageKeys)
    assert.match(infoPlist[key], /^Hashmark /, `${key} has a default text`);
  assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, true);
  assert.deepEqual(infoPlist.UIBackgroundModes ?? [], []);
}

function checkAndroidConfig({ manifest: { manifest }, gradleProperties }) {
  const permissions = manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
  const getGradleProperty = (key) =>
    gradleProperties.find((property) => property.key === key)?.value;

  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  assert.equal(getGradleProperty('AsyncStorage_db_size_in_MB'), '512');

  // Google ML Kit stays out of expo-camera only when both of these are set.
  assert.equal(getGradleProperty('expo.camera.barcode-scanner-enabled'), 'false');
  assert.deepEqual(packageConfig.expo.autolinking.android.buildFromSource, ['expo-camera']);
}

const { ios, android } = readNativeConfig();
checkIosConfig(ios);
checkAndroidConfig(android);
console.log('native configuration: expected permissions, cloud backup off, storage size set');
