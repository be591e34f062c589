// Thunks that change the draft rep in memory. Their callers commit the state.
import { createDraftRep, getInitialDraftDefaults, hasOutcome } from '../domain/draftRep';
import { getNextAthleteId } from '../domain/sessions';
import { selectActiveAthlete, selectAthlete } from './athleteSelectors';
import { selectNextSetPosition } from './chartedSetSelectors';
import {
  draftChanged,
  draftCleared,
  draftDefaultsStored,
  draftStarted,
  selectDraftClip,
  selectDraftRep,
  selectStoredDraftDefaults,
} from './draftSlice';
import { queueFileDeletions } from './fileDeletionThunks';
import { selectIsDraftInSession } from './repSelectors';
import { selectActiveSessionLog, selectUnarchivedSessionAthletes } from './sessionSelectors';

// Replaces the draft with an empty one that has the athlete's own defaults.
const startDraft =
  (athleteId, repId) =>
  (dispatch, getState, { createId }) => {
    if (selectDraftRep(getState())) dispatch(draftDefaultsStored());

    const state = getState();
    const { session } = selectActiveSessionLog(state);
    const draftDefaults = {
      ...getInitialDraftDefaults(session, selectAthlete(state, athleteId)),
      ...selectStoredDraftDefaults(state, athleteId),
      ...selectNextSetPosition(state, athleteId),
    };
    dispatch(
      draftStarted(
        createDraftRep({
          id: repId ?? createId(),
          sessionId: session.id,
          athleteId,
          draftDefaults,
        }),
      ),
    );
  };

export const assignDraft = (athleteId) => (dispatch, getState) => {
  const draftRep = selectDraftRep(getState());
  if (draftRep.athleteId === athleteId) return;
  // The draft keeps its id, so a video that is still being attached finds it.
  dispatch(hasOutcome(draftRep) ? draftChanged({ athleteId }) : startDraft(athleteId, draftRep.id));
};

function selectSwitcherAthleteIds(state, sessionId) {
  return selectUnarchivedSessionAthletes(state, sessionId).map((athlete) => athlete.id);
}

// Replaces a draft whose rep is saved. An athlete chosen during the write overrides the rotation.
export const startNextDraft = () => (dispatch, getState) => {
  const { session, reps } = selectActiveSessionLog(getState());
  const { id: repId, athleteId } = selectDraftRep(getState());
  const savedAthleteId = reps.find((rep) => rep.id === repId)?.athleteId ?? athleteId;
  const isAthleteSwitched = athleteId !== savedAthleteId;
  // The draft's defaults belong to the athlete of the saved rep.
  if (isAthleteSwitched) dispatch(draftChanged({ athleteId: savedAthleteId }));

  const athleteIds = selectSwitcherAthleteIds(getState(), session.id);
  const isRotating = session.rotatesAthletes && !isAthleteSwitched;
  dispatch(startDraft(isRotating ? getNextAthleteId(athleteIds, athleteId) : athleteId));
};

// Moves the draft to the athlete's next field position after their rep count changed.
export const syncChartedSetPosition = () => (dispatch, getState) => {
  const draftRep = selectDraftRep(getState());
  if (!draftRep) return;
  const nextPosition = selectNextSetPosition(getState(), draftRep.athleteId);
  if (nextPosition) dispatch(draftChanged(nextPosition));
};

const discardDraft = () => (dispatch, getState) => {
  const clip = selectDraftClip(getState());
  if (clip) dispatch(queueFileDeletions([clip]));
  dispatch(draftCleared());
};

// False once the draft's session has ended or its athlete has been deleted.
function selectIsDraftValid(state, session) {
  const draftRep = selectDraftRep(state);
  if (!draftRep) return true;
  return draftRep.sessionId === session?.id && session.athleteIds.includes(draftRep.athleteId);
}

// Restores the invariant that a draft exists exactly while a session is active, is not yet saved,
// and belongs to one of that session's athletes.
export const reconcileDraft = () => (dispatch, getState) => {
  const session = selectActiveSessionLog(getState())?.session;
  if (!selectIsDraftValid(getState(), session)) dispatch(discardDraft());
  if (!session) return;

  const switcherAthleteIds = selectSwitcherAthleteIds(getState(), session.id);
  const athleteIds = switcherAthleteIds.length > 0 ? switcherAthleteIds : session.athleteIds;
  const draftRep = selectDraftRep(getState());
  const preferredAthleteId = draftRep?.athleteId ?? selectActiveAthlete(getState())?.id;
  const athleteId = athleteIds.includes(preferredAthleteId) ? preferredAthleteId : athleteIds[0];

  dispatch(draftRep ? assignDraft(athleteId) : startDraft(athleteId));
  if (selectIsDraftInSession(getState())) dispatch(startNextDraft());
};
