const KEY_PREFIX = 'hashmark/';

// MIGRATIONS[n] is a function (collectionName, value) that converts a row value of format version
// n + 1 to version n + 2. Appending one raises FORMAT_VERSION.
const MIGRATIONS = [];
const FORMAT_VERSION = MIGRATIONS.length + 1;

export function getRowKey(collectionName, rowId) {
  return `${KEY_PREFIX}${collectionName}/${rowId}`;
}

export function serializeRow(value) {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

// Throws when text is not JSON or has an unknown format version.
export function deserializeRow(collectionName, text, migrations = MIGRATIONS) {
  const { version, value } = JSON.parse(text);
  const latestVersion = migrations.length + 1;
  if (!Number.isInteger(version) || version < 1 || version > latestVersion) {
    throw new Error(`row version must be in [1, ${latestVersion}], received ${version}`);
  }
  return migrations
    .slice(version - 1)
    .reduce((olderValue, migrateValue) => migrateValue(collectionName, olderValue), value);
}
