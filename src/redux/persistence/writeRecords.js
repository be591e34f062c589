import { recordsAdded } from '../actions';
import { entitlementChecked } from '../entitlementSlice';
import { rootReducer } from '../rootReducer';
import { settingsChanged } from '../settingsSlice';
import { createRepPages } from './repPages';
import { createRowEngine } from './rowEngine';

// Replaces the readable content of storage with the given records. No store may be running on it.
export async function writeRecords(storage, records) {
  const { athletes = [], sessions = [], checkIns = [], reps = [], clips = [] } = records;
  const repPages = createRepPages({ reps, clips, createPageId: ([firstRep]) => firstRep.id });
  const actions = [
    recordsAdded({ athletes, sessions, checkIns, repPages }),
    settingsChanged(records.settings),
    ...(records.entitlement ? [entitlementChecked(records.entitlement)] : []),
  ];

  const engine = createRowEngine(storage);
  await engine.readState();
  await engine.writeState(actions.reduce(rootReducer, undefined));
}
