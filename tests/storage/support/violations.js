import { weakMapMemoize } from '@reduxjs/toolkit';

import { selectAthletes } from '../../../src/redux/athleteSelectors';
import { selectSessionLogs } from '../../../src/redux/sessionSelectors';
import { createId } from '../../../src/services/createId';
import { createMemoryStorage } from '../../support/memoryStorage';
import { launchStore } from '../../support/store';
import { createClipFiles } from './clips';

// Maps the id of each visible athlete, rep and check-in to its JSON text.
const getRecordTexts = weakMapMemoize((state) => {
  const children = selectSessionLogs(state).flatMap((log) => [...log.reps, ...log.checkIns]);
  const records = [...selectAthletes(state), ...children];
  return new Map(records.map((record) => [record.id, JSON.stringify(record)]));
});

// A record, or its absence, must be as in one of possibleStates.
function hasOnlyPossibleRecords(state, possibleStates) {
  const texts = getRecordTexts(state);
  return [...texts.keys(), ...getRecordTexts(possibleStates[0]).keys()].every((id) =>
    possibleStates.some((other) => getRecordTexts(other).get(id) === texts.get(id)),
  );
}

// These read the slices, because the selectors hide a record whose parent is missing.
function checkInvariants(state, snapshot, fileUris) {
  const { athletes, draft, pendingFileDeletions, repPages: pages, storageStatus } = state;
  const sessionRows = Object.values(state.sessions);
  const sessions = sessionRows.map((row) => row.session);
  const activeSessions = sessions.filter((session) => session.status === 'active');
  const savedReps = pages.flatMap((page) => page.reps);
  const reps = savedReps.concat(draft.rep ?? []);
  const clips = pages.flatMap((page) => page.clips).concat(draft.clip ?? []);
  const hasParents = ({ sessionId, athleteId }) =>
    state.sessions[sessionId]?.session.athleteIds.includes(athleteId);
  const isLinked = (rep, clip) => rep.videoId === clip.id && clip.repId === rep.id;

  return {
    'every row is readable':
      storageStatus.loadStatus === 'ready' && storageStatus.unreadableRowCount === 0,
    'every confirmed rep exists': snapshot.confirmedRepIds.every((id) =>
      savedReps.some((rep) => rep.id === id),
    ),
    'every confirmed change is kept': hasOnlyPossibleRecords(state, snapshot.possibleStates),
    'rep ids are unique': new Set(reps.map((rep) => rep.id)).size === reps.length,
    'every rep has its session and athlete': reps.every(hasParents),
    'every check-in has its athlete': sessionRows.flatMap((row) => row.checkIns).every(hasParents),
    'every session has its athletes': sessions.every(
      ({ athleteIds }) => athleteIds.length > 0 && athleteIds.every((id) => id in athletes),
    ),
    'every videoId has its clip': reps.every(
      (rep) => rep.videoId === null || clips.some((clip) => isLinked(rep, clip)),
    ),
    'every clip has its rep': clips.every((clip) => reps.some((rep) => isLinked(rep, clip))),
    'every clip has its file': clips.every((clip) => fileUris.has(clip.fileUri)),
    'at most one session is active': activeSessions.length <= 1,
    'the draft belongs to the active session': draft.rep?.sessionId === activeSessions[0]?.id,
    'no tombstone remains': [...Object.values(athletes), ...sessionRows].every(
      (row) => !row.isDeleted,
    ),
    'no file deletion remains': Object.keys(pendingFileDeletions).length === 0,
  };
}

// Launches the store on a snapshot of runWorkload and returns the names of the broken invariants.
export async function findViolations(snapshot) {
  const clipFiles = createClipFiles(snapshot.fileUris);
  const storage = createMemoryStorage(snapshot.rows);
  const store = await launchStore({ storage, clipFiles, createId });
  const results = checkInvariants(store.getState(), snapshot, clipFiles.fileUris);
  return Object.keys(results).filter((name) => !results[name]);
}
