import { splitIntoChunks } from '../../domain/arrays';
import { deserializeRow, getRowKey, serializeRow } from './rowFormat';

const ROWS_PER_CALL = 50;

// Stands for a row whose write or removal is unconfirmed: storage may hold either version.
const UNCONFIRMED = Symbol('unconfirmed');

// Reads and writes the rows of one collection, and tracks which value storage holds for each.
export function createRowTable(storage, collection) {
  const storedValuesById = new Map();
  const unreadableIds = new Set();
  const keyPrefix = getRowKey(collection.name, '');
  const getKey = (rowId) => getRowKey(collection.name, rowId);

  function parseRow(text) {
    try {
      const value = deserializeRow(collection.name, text);
      // Immer does not traverse a frozen object, so the first save does not visit every rep.
      return collection.isValid(value) ? Object.freeze(value) : null;
    } catch {
      return null;
    }
  }

  async function readRows(allKeys) {
    const keys = allKeys.filter((key) => key.startsWith(keyPrefix)).sort();
    for (const keyChunk of splitIntoChunks(keys, ROWS_PER_CALL)) {
      for (const [key, text] of await storage.multiGet(keyChunk)) {
        // iOS deletes a row's file before its key, so a kill can leave a key without a value.
        if (text === null) continue;
        const rowId = key.slice(keyPrefix.length);
        const value = parseRow(text);
        if (value === null) unreadableIds.add(rowId);
        else storedValuesById.set(rowId, value);
      }
    }
    return { values: [...storedValuesById.values()], unreadableRowCount: unreadableIds.size };
  }

  const getRowId = (value) => getWritableId(collection.getRowId(value));

  function findRemovedIds(values) {
    const rowIds = new Set(values.map(getRowId));
    return [...storedValuesById.keys()].filter((rowId) => !rowIds.has(rowId));
  }

  // storedSlice is the slice that storage is known to hold, or undefined.
  function diffSlice(slice, storedSlice) {
    const values = collection.getRows(slice);
    const storedValues = storedSlice ? collection.getRows(storedSlice) : [];
    // Most rows keep their index, and that comparison is much cheaper than the lookup by id.
    const changedRows = values
      .filter((value, index) => value !== storedValues[index])
      .filter((value) => storedValuesById.get(getRowId(value)) !== value)
      .map((value) => ({ rowId: getRowId(value), value }));
    const addedRowCount = changedRows.filter(({ rowId }) => !storedValuesById.has(rowId)).length;
    const hasRemovedRows = values.length < storedValuesById.size + addedRowCount;
    return { changedRows, removedIds: hasRemovedRows ? findRemovedIds(values) : [] };
  }

  // An unreadable row is never overwritten. Its replacement, such as new settings or a record
  // restored from a backup, is stored under the same id with a suffix.
  function getWritableId(rowId) {
    return unreadableIds.has(rowId) ? getWritableId(`${rowId}+`) : rowId;
  }

  async function writeRows(rows) {
    for (const rowChunk of splitIntoChunks(rows, ROWS_PER_CALL)) {
      rowChunk.forEach(({ rowId }) => storedValuesById.set(rowId, UNCONFIRMED));
      await storage.multiSet(
        rowChunk.map(({ rowId, value }) => [getKey(rowId), serializeRow(value)]),
      );
      rowChunk.forEach(({ rowId, value }) => storedValuesById.set(rowId, value));
    }
  }

  async function removeRows(rowIds) {
    for (const idChunk of splitIntoChunks(rowIds, ROWS_PER_CALL)) {
      idChunk.forEach((rowId) => storedValuesById.set(rowId, UNCONFIRMED));
      await storage.multiRemove(idChunk.map(getKey));
      idChunk.forEach((rowId) => storedValuesById.delete(rowId));
    }
  }

  return { collection, readRows, diffSlice, writeRows, removeRows };
}
