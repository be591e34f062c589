// Actions that several slices handle.
import { createAction } from '@reduxjs/toolkit';

// { athletes, sessions, checkIns, repPages }. A session that exists only gains athleteIds.
export const recordsAdded = createAction('records/added');

// { athleteIds, sessionIds }
export const recordsPurged = createAction('records/purged');

// { sessionId, repId, changes }, for a saved rep or the draft rep.
export const repUpdated = createAction('reps/updated');

// { sessionId, repId, clip }, for a saved rep or the draft rep. A null clip removes the video.
export const repClipSet = createAction('reps/clipSet');

export const allClipsRemoved = createAction('reps/allClipsRemoved');
