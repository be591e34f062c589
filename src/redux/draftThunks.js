// Thunks that change the draft rep in memory. Their callers commit the state.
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
import { createDraftRep, getInitialDraftDefaults, hasOutcome } from '../domain/draftRep';
import { getNextAthleteId } from '../domain/sessions';

export const changeDraft = (changes) => (dispatch) => {
  dispatch(draftChanged(changes));
};

// Replaces the draft with an empty one that has the athlete's own defaults.
const startDraft =
  (athleteId) =>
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
        createDraftRep({ id: createId(), sessionId: session.id, athleteId, draftDefaults }),
      ),
    );
  };

export const assignDraft = (athleteId) => (dispatch, getState) => {
  const draftRep = selectDraftRep(getState());
  if (draftRep.athleteId === athleteId) return;
  dispatch(hasOutcome(draftRep) ? changeDraft({ athleteId }) : startDraft(athleteId));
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
  if (isAthleteSwitched) dispatch(changeDraft({ athleteId: savedAthleteId }));

  const athleteIds = selectSwitcherAthleteIds(getState(), session.id);
  const isRotating = session.rotatesAthletes && !isAthleteSwitched;
  dispatch(startDraft(isRotating ? getNextAthleteId(athleteIds, athleteId) : athleteId));
};

// Moves an empty draft to the athlete's next field position after their rep count changed.
export const syncChartedSetPosition = () => (dispatch, getState) => {
  const draftRep = selectDraftRep(getState());
  if (!draftRep || hasOutcome(draftRep)) return;
  const nextPosition = selectNextSetPosition(getState(), draftRep.athleteId);
  if (nextPosition) dispatch(changeDraft(nextPosition));
};

const discardDraft = () => (dispatch, getState) => {
  const clip = selectDraftClip(getState());
  if (clip) dispatch(queueFileDeletions([clip]));
  dispatch(draftCleared());
};

// Restores the invariant that a draft exists exactly while a session is active, is not yet saved,
// and belongs to one of that session's athletes.
export const reconcileDraft = () => (dispatch, getState) => {
  const session = selectActiveSessionLog(getState())?.session;
  if (selectDraftRep(getState())?.sessionId !== session?.id) dispatch(discardDraft());
  if (!session) return;

  const switcherAthleteIds = selectSwitcherAthleteIds(getState(), session.id);
  const athleteIds = switcherAthleteIds.length > 0 ? switcherAthleteIds : session.athleteIds;
  const draftRep = selectDraftRep(getState());
  const preferredAthleteId = draftRep?.athleteId ?? selectActiveAthlete(getState())?.id;
  const athleteId = athleteIds.includes(preferredAthleteId) ? preferredAthleteId : athleteIds[0];

  dispatch(draftRep ? assignDraft(athleteId) : startDraft(athleteId));
  if (selectIsDraftInSession(getState())) dispatch(startNextDraft());
};
