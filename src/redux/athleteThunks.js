import { getLeastUsedColorIndex } from '../domain/athletes';
import { createTimestamp } from '../domain/dates';
import { selectIsOnboarded, selectUnarchivedAthletes } from './athleteSelectors';
import { athleteAdded, athleteDeleted, athleteUpdated } from './athletesSlice';
import { commitAction, commitState } from './commitThunks';
import { reconcileDraft } from './draftThunks';
import { purgeDeletedRecords } from './purgeThunks';
import { updateSettings } from './settingsSlice';

const createAthlete =
  ({ name, positions, jersey = null }) =>
  (dispatch, getState, { clock, createId }) => {
    const athlete = {
      id: createId(),
      name,
      positions,
      jersey,
      archived: false,
      createdAt: createTimestamp(clock.getNowMs()),
      colorIndex: getLeastUsedColorIndex(selectUnarchivedAthletes(getState())),
    };
    dispatch(athleteAdded(athlete));
    return athlete.id;
  };

// Resolves to the id of the new athlete.
export const addAthlete = (fields) => async (dispatch) => {
  const athleteId = dispatch(createAthlete(fields));
  await dispatch(commitState());
  return athleteId;
};

export const completeOnboarding =
  ({ role, name, positions }) =>
  async (dispatch, getState) => {
    // The second press of a double tap must not add a second athlete.
    if (selectIsOnboarded(getState())) return;
    const activeAthleteId = dispatch(createAthlete({ name, positions }));
    await dispatch(updateSettings({ role, activeAthleteId }));
  };

export const updateAthlete = (athleteId, changes) => (dispatch) => {
  dispatch(athleteUpdated({ athleteId, changes }));
  return dispatch(commitAction(reconcileDraft()));
};

export const deleteAthlete = (athleteId) => (dispatch) => {
  dispatch(athleteDeleted(athleteId));
  return dispatch(purgeDeletedRecords());
};
