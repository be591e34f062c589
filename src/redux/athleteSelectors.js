import { createSelector } from '@reduxjs/toolkit';
import { index, sort } from 'd3-array';

// In order of creation, archived athletes included.
export const selectAthletes = createSelector([(state) => state.athletes], (rows) =>
  sort(
    Object.values(rows)
      .filter((row) => !row.isDeleted)
      .map((row) => row.athlete),
    (athlete) => athlete.createdAt,
    (athlete) => athlete.name,
  ),
);

// Returns a Map.
export const selectAthletesById = createSelector([selectAthletes], (athletes) =>
  index(athletes, (athlete) => athlete.id),
);

export const selectAthlete = (state, athleteId) => selectAthletesById(state).get(athleteId) ?? null;

export const selectUnarchivedAthletes = createSelector([selectAthletes], (athletes) =>
  athletes.filter((athlete) => !athlete.archived),
);

export const selectArchivedAthletes = createSelector([selectAthletes], (athletes) =>
  athletes.filter((athlete) => athlete.archived),
);

// Falls back to the first athlete when activeAthleteId is archived or deleted.
export function selectActiveAthlete(state) {
  const athletes = selectUnarchivedAthletes(state);
  return athletes.find(({ id }) => id === state.settings.activeAthleteId) ?? athletes[0] ?? null;
}

export const selectIsCoachMode = (state) => selectUnarchivedAthletes(state).length >= 2;

export const selectIsOnboarded = (state) =>
  state.settings.role !== null || selectAthletes(state).length > 0;
