// Date tests need a time zone in which the local date differs from the UTC date.
process.env.TZ = 'America/Los_Angeles';

const ES_MODULE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'uuid',
  'd3-',
  'internmap',
  'immer',
  'react-redux',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev,tests}/**/*.test.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PREFIXES.join('|')})`],
    setupFilesAfterEnv: [
      '<rootDir>/tests/setup/nativeMocks.js',
      '<rootDir>/tests/setup/hermesGlobals.js',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
