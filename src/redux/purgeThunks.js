import { recordsPurged } from './actions';
import { commitState } from './commitThunks';
import { reconcileDraft } from './draftThunks';
import { commitAndDeleteFiles, queueFileDeletions } from './fileDeletionThunks';

function selectPurgeTargets(state) {
  const athleteIds = Object.values(state.athletes)
    .filter((row) => row.isDeleted)
    .map((row) => row.athlete.id);
  const sessionIds = Object.values(state.sessions)
    .filter((row) => row.isDeleted || row.session.athleteIds.every((id) => athleteIds.includes(id)))
    .map((row) => row.session.id);
  return { athleteIds, sessionIds };
}

function selectPurgedClips(state, { athleteIds, sessionIds }) {
  const purgedSessionIds = new Set(sessionIds);
  return state.repPages.flatMap(({ sessionId, reps, clips }) => {
    if (purgedSessionIds.has(sessionId)) return clips;
    return clips.filter((clip) =>
      reps.some((rep) => rep.id === clip.repId && athleteIds.includes(rep.athleteId)),
    );
  });
}

// Removing an athlete or a session changes many rows. Its tombstone is stored first, so that a purge
// interrupted by a kill runs again at launch. Resolves to true when everything is stored.
export const purgeDeletedRecords = () => async (dispatch, getState) => {
  const targets = selectPurgeTargets(getState());
  dispatch(reconcileDraft());
  const areTombstonesStored = await dispatch(commitState());
  if (!areTombstonesStored) return false;

  if (targets.athleteIds.length > 0 || targets.sessionIds.length > 0) {
    dispatch(queueFileDeletions(selectPurgedClips(getState(), targets)));
    dispatch(recordsPurged(targets));
  }
  return dispatch(commitAndDeleteFiles());
};
