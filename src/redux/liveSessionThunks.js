import { createTimestamp } from '../domain/dates';
import { createRepFromDraft, hasOutcome } from '../domain/draftRep';
import { isRepLimitReached } from '../domain/repLimit';
import { getNextSeq, getRepKey, hasRequiredValues } from '../domain/reps';
import { selectAthlete } from './athleteSelectors';
import { commitAction } from './commitThunks';
import { draftChanged, selectDraftClip, selectDraftRep } from './draftSlice';
import { assignDraft, startNextDraft } from './draftThunks';
import { selectRepLimit } from './entitlementSlice';
import { repAdded, repRemoved } from './repPagesSlice';
import { selectIsDraftInSession } from './repSelectors';
import { deleteRep } from './repThunks';
import { selectActiveSessionLog } from './sessionSelectors';
import { sessionAthleteAdded } from './sessionsSlice';
import { updateSettings } from './settingsSlice';
import { writeFailed } from './storageStatusSlice';

export const updateDraftRep = (changes) => commitAction(draftChanged(changes));

// A running stopwatch counts as an outcome, so the draft keeps its kind.
export const switchAthlete =
  (athleteId, { isStopwatchRunning = false } = {}) =>
  (dispatch) => {
    dispatch(isStopwatchRunning ? draftChanged({ athleteId }) : assignDraft(athleteId));
    return dispatch(updateSettings({ activeAthleteId: athleteId }));
  };

// Live Session follows when the athlete takes part in the active session.
export const activateAthlete = (athleteId) => (dispatch, getState) => {
  const isParticipant = selectActiveSessionLog(getState())?.session.athleteIds.includes(athleteId);
  return dispatch(
    isParticipant ? switchAthlete(athleteId) : updateSettings({ activeAthleteId: athleteId }),
  );
};

export const addAthleteToActiveSession = (athleteId) => (dispatch, getState) => {
  const { session } = selectActiveSessionLog(getState());
  return dispatch(commitAction(sessionAthleteAdded({ sessionId: session.id, athleteId })));
};

// Resolves to 'saved', 'inProgress', 'missingValues', 'limitReached' or 'writeFailed'.
export const saveDraftRep =
  () =>
  async (dispatch, getState, { clock, createId }) => {
    const state = getState();
    const draftRep = selectDraftRep(state);
    if (selectIsDraftInSession(state)) return 'inProgress';
    if (!draftRep || !hasRequiredValues(draftRep)) return 'missingValues';

    const { session, reps } = selectActiveSessionLog(state);
    const nowMs = clock.getNowMs();
    const repLimit = selectRepLimit(state, { extensionsUsed: session.extensionsUsed, nowMs });
    if (isRepLimitReached(reps.length, repLimit)) return 'limitReached';

    const rep = createRepFromDraft(draftRep, {
      seq: getNextSeq(reps),
      createdAt: createTimestamp(nowMs),
    });
    const isCommitted = await dispatch(
      commitAction(repAdded({ rep, clip: selectDraftClip(state), newPageId: createId() })),
    );
    // The session can end during the write, which discards the draft.
    const isDraftCurrent = selectDraftRep(getState())?.id === rep.id;
    if (!isDraftCurrent) return isCommitted ? 'saved' : 'writeFailed';

    if (!isCommitted) {
      // The draft still holds the rep and its id, so a retry cannot create a duplicate.
      dispatch(repRemoved(getRepKey(rep)));
      dispatch(writeFailed('rep'));
      return 'writeFailed';
    }

    await dispatch(commitAction(startNextDraft()));
    return 'saved';
  };

// With rotatesAthletes, an empty draft is assigned to rep.athleteId.
export const undoRep = (rep) => (dispatch, getState) => {
  const { session } = selectActiveSessionLog(getState());
  const { archived } = selectAthlete(getState(), rep.athleteId);
  if (session.rotatesAthletes && !archived && !hasOutcome(selectDraftRep(getState()))) {
    dispatch(assignDraft(rep.athleteId));
  }
  return dispatch(deleteRep(getRepKey(rep)));
};
