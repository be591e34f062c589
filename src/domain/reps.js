import { ascending, max, merge } from 'd3-array';

import { getKindRules } from './kinds';

// Every rep has all of these fields. Those of other kinds stay null.
export const EMPTY_REP_FIELDS = {
  videoId: null,
  note: '',
  yardLine: null,
  hash: null,
  made: null,
  missDir: null,
  opTime: null,
  distance: null,
  hangtime: null,
  direction: null,
  placementCol: null,
  placementBand: null,
  snapTime: null,
  snapKind: null,
  accuracyCell: null,
  laces: null,
};

export function pickFields(record, fields) {
  return Object.fromEntries(fields.map((field) => [field, record[field]]));
}

export function getKindFields(kind) {
  const { draftDefaults, outcomeFields } = getKindRules(kind);
  return [...Object.keys(draftDefaults), ...outcomeFields];
}

export function hasRequiredValues(rep) {
  return getKindRules(rep.kind).hasRequiredValues(rep);
}

export function getNextSeq(reps) {
  return (max(reps, (rep) => rep.seq) ?? 0) + 1;
}

// A restore can bring back a deleted rep whose seq was used again, so createdAt breaks ties.
export function compareReps(first, second) {
  return first.seq - second.seq || ascending(first.createdAt, second.createdAt);
}

export function filterRepsByAthlete(reps, athleteId) {
  return reps.filter((rep) => rep.athleteId === athleteId);
}

export function getAthleteReps(sessionLogs, athleteId) {
  return merge(sessionLogs.map((log) => filterRepsByAthlete(log.reps, athleteId)));
}

export function getRepKey(rep) {
  return { sessionId: rep.sessionId, repId: rep.id };
}

export function countVideos(reps) {
  return reps.filter((rep) => rep.videoId !== null).length;
}
