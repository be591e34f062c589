import { createTimestamp } from '../domain/dates';
import { getLastActivityTime } from '../domain/sessions';
import { commitAction } from './commitThunks';
import { selectDraftRep } from './draftSlice';
import { reconcileDraft } from './draftThunks';
import { selectRepLimit } from './entitlementSlice';
import { commitAndDeleteFiles } from './fileDeletionThunks';
import { purgeDeletedRecords } from './purgeThunks';
import { selectActiveSessionLog, selectActiveSessionLogs } from './sessionSelectors';
import {
  checkInRemoved,
  checkInSaved,
  sessionAdded,
  sessionDeleted,
  sessionUpdated,
} from './sessionsSlice';
import { updateSettings } from './settingsSlice';

// Resolves to the id of the active session. If one is already active, no session is added.
export const startSession =
  ({ type, athleteIds, location, chartedSetId = null }) =>
  async (dispatch, getState, { clock, createId }) => {
    const activeLog = selectActiveSessionLog(getState());
    if (activeLog) return activeLog.session.id;

    const nowMs = clock.getNowMs();
    const session = {
      id: createId(),
      type,
      athleteIds,
      location,
      status: 'active',
      startedAt: createTimestamp(nowMs),
      endedAt: null,
      repLimit: selectRepLimit(getState(), { extensionsUsed: 0, nowMs }),
      extensionsUsed: 0,
      notes: '',
      chartedSetId,
      rotatesAthletes: false,
    };
    dispatch(sessionAdded(session));
    dispatch(reconcileDraft());
    await dispatch(updateSettings({ activeAthleteId: selectDraftRep(getState()).athleteId }));
    return session.id;
  };

export const updateSession = (sessionId, changes) =>
  commitAction(sessionUpdated({ sessionId, changes }));

// Discards the draft rep and its clip. endedAt defaults to the current time.
export const endSession =
  (sessionId, endedAt) =>
  (dispatch, _getState, { clock }) => {
    const changes = { status: 'completed', endedAt: endedAt ?? createTimestamp(clock.getNowMs()) };
    dispatch(sessionUpdated({ sessionId, changes }));
    dispatch(reconcileDraft());
    return dispatch(commitAndDeleteFiles());
  };

// An older session is still active if the write of its end failed, or if it was hidden under an
// unreadable row when the next one started. Changes memory only: the caller commits.
export const reconcileActiveSession = () => (dispatch, getState) => {
  for (const { session, reps } of selectActiveSessionLogs(getState()).slice(1)) {
    const changes = { status: 'completed', endedAt: getLastActivityTime(session, reps) };
    dispatch(sessionUpdated({ sessionId: session.id, changes }));
  }
  dispatch(reconcileDraft());
};

export const deleteSession = (sessionId) => (dispatch) => {
  dispatch(sessionDeleted(sessionId));
  return dispatch(purgeDeletedRecords());
};

// Replaces the check-in of the same session, athlete and phase, if there is one.
export const saveCheckIn =
  (fields) =>
  (dispatch, _getState, { createId }) =>
    dispatch(commitAction(checkInSaved({ id: createId(), ...fields })));

export const deleteCheckIn = ({ id, sessionId }) =>
  commitAction(checkInRemoved({ sessionId, checkInId: id }));
