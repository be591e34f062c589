// Fails when an exported phone bundle contains a module from dev/ or tests/.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

function readModulePaths(platform) {
  const bundleDirectory = path.join('dist', '_expo', 'static', 'js', platform);
  return fs
    .readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(fs.readFileSync(path.join(bundleDirectory, fileName))).sources,
    );
}

for (const platform of ['ios', 'android']) {
  const modulePaths = readModulePaths(platform);
  const devModulePaths = modulePaths.filter((modulePath) => /^\/(dev|tests)\//.test(modulePath));

  assert.ok(modulePaths.includes('/App.js'), `${platform} source map does not list /App.js`);
  assert.deepEqual(devModulePaths, [], `${platform} bundle contains ${devModulePaths.join(', ')}`);
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/ or tests/`);
}
