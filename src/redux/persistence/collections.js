// A collection maps one top-level state key to storage rows:
//   getRows(slice) returns the row values, getRowId(value) the id of one,
//   createSlice(values) is the inverse of getRows, and isValid(value) checks a row's structure.
// When a row becomes readable again beside its replacement, createSlice keeps the row.
import { rollup } from 'd3-array';

import { omitDuplicateReps } from './repPages';

function isRecord(value) {
  return typeof value?.id === 'string';
}

function isRecordList(values) {
  return Array.isArray(values) && values.every(isRecord);
}

function defineKeyedCollection(name, getRowId, isValid) {
  return {
    name,
    getRowId,
    isValid,
    getRows: Object.values,
    createSlice: (values) => Object.fromEntries(rollup(values, ([value]) => value, getRowId)),
  };
}

function defineSingleRowCollection(name, isValid) {
  return {
    name,
    isValid,
    getRows: (slice) => [slice],
    createSlice: ([value]) => value,
    getRowId: () => 'current',
  };
}

const repPagesCollection = {
  name: 'repPages',
  getRowId: (page) => page.id,
  isValid: (page) => isRecord(page) && isRecordList(page.reps) && isRecordList(page.clips),
  getRows: (pages) => pages,
  createSlice: omitDuplicateReps,
};

// Rows are written in this order and removed in the reverse order, so that a kill between two
// writes leaves no child without its parent and no removed clip without its file deletion.
export const COLLECTIONS = [
  defineKeyedCollection(
    'pendingFileDeletions',
    (batch) => batch.id,
    (batch) => isRecord(batch) && Array.isArray(batch.fileUris),
  ),
  defineKeyedCollection(
    'athletes',
    (row) => row.athlete.id,
    (row) => isRecord(row.athlete) && Array.isArray(row.athlete.positions),
  ),
  defineKeyedCollection(
    'sessions',
    (row) => row.session.id,
    (row) =>
      isRecord(row.session) && Array.isArray(row.session.athleteIds) && isRecordList(row.checkIns),
  ),
  repPagesCollection,
  defineSingleRowCollection('draft', (draft) => draft.rep === null || isRecord(draft.rep)),
  defineSingleRowCollection('settings', (settings) => typeof settings.units === 'string'),
  defineSingleRowCollection(
    'entitlement',
    (entitlement) => typeof entitlement.premium === 'boolean',
  ),
];
