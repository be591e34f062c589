import { COLLECTIONS } from './collections';
import { createRowTable } from './rowTable';

// Stores the state as many small rows. One value for the whole state would pass Android's 2 MB row
// limit at about 4,000 reps.
export function createRowEngine(storage) {
  const tables = COLLECTIONS.map((collection) => createRowTable(storage, collection));
  let isWritable = false;
  // The state of the last complete write. A state that was only read can differ from its rows.
  let storedState = {};
  let writeQueue = Promise.resolve();

  // Rejects when storage cannot be read, which leaves writes disabled.
  async function readState() {
    const allKeys = await storage.getAllKeys();
    const state = {};
    let unreadableRowCount = 0;
    for (const { collection, readRows } of tables) {
      const rows = await readRows(allKeys);
      if (rows.values.length > 0) state[collection.name] = collection.createSlice(rows.values);
      unreadableRowCount += rows.unreadableRowCount;
    }
    isWritable = true;
    return { state, unreadableRowCount };
  }

  async function writeChangedRows(state) {
    if (!isWritable) throw new Error('writeState requires a successful readState');

    const diffs = tables
      .filter(({ collection }) => state[collection.name] !== storedState[collection.name])
      .map((table) => {
        const { name } = table.collection;
        return { table, ...table.diffSlice(state[name], storedState[name]) };
      });

    // If a write below fails, the next call has to compare every slice with its table.
    storedState = {};
    for (const { table, changedRows } of diffs) await table.writeRows(changedRows);
    for (const { table, removedIds } of diffs.reverse()) await table.removeRows(removedIds);
    storedState = state;
  }

  // Calls run one at a time, in order. Each rejects if one of its own writes fails.
  function writeState(state) {
    const result = writeQueue.then(() => writeChangedRows(state));
    writeQueue = Promise.allSettled([result]);
    return result;
  }

  return { readState, writeState };
}
