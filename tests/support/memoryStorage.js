const MAX_READABLE_ROW_BYTES = 2 * 1024 * 1024;
const MAX_TOTAL_BYTES = 512 * 1024 * 1024;

const textEncoder = new TextEncoder();
const countBytes = (text = '') => textEncoder.encode(text).length;

// An in-memory storage with the limits of AsyncStorage on Android, as plugins/withStorageSize.js
// configures it. rows is the Map behind it.
export function createMemoryStorage(initialEntries = []) {
  const rows = new Map();
  const byteCountsByKey = new Map();
  let totalByteCount = 0;

  function setByteCount(key, byteCount) {
    const newTotalByteCount = totalByteCount + byteCount - (byteCountsByKey.get(key) ?? 0);
    if (newTotalByteCount > MAX_TOTAL_BYTES) throw new Error('database or disk is full');
    totalByteCount = newTotalByteCount;
    byteCountsByKey.set(key, byteCount);
  }

  function writeRow([key, value]) {
    setByteCount(key, countBytes(value));
    rows.set(key, value);
  }

  function readRow(key) {
    if (byteCountsByKey.get(key) > MAX_READABLE_ROW_BYTES)
      throw new Error(`row ${key} is too big to fit into CursorWindow`);
    return [key, rows.get(key) ?? null];
  }

  function removeRow(key) {
    setByteCount(key, 0);
    rows.delete(key);
  }

  [...initialEntries].forEach(writeRow);

  return {
    rows,
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map(readRow),
    multiSet: async (entries) => entries.forEach(writeRow),
    multiRemove: async (keys) => keys.forEach(removeRow),
  };
}
