import { sort } from 'd3-array';

import { getAthleteKinds } from '../domain/athletes';
import { groupRepsByCategory } from '../domain/categories';
import { getRepKind } from '.';

// Prefers the kinds of the athlete's positions, then any kind that has reps.
function getOverviewGroups(athlete, reps) {
  const athleteKinds = getAthleteKinds(athlete);
  const groups = groupRepsByCategory(reps);
  if (groups.length === 0) return athleteKinds.map((kind) => ({ kind, reps: [] }));

  const positionGroups = groups.filter(({ kind }) => athleteKinds.includes(kind));
  return positionGroups.length > 0 ? positionGroups : groups;
}

// Takes the first figure of every category before the second figure of any.
export function getOverviewFigures({ athlete, reps, maxFigureCount, formatter }) {
  const candidates = getOverviewGroups(athlete, reps).flatMap((group) =>
    getRepKind(group.kind)
      .getOverviewFigures(group.reps, formatter)
      .map((figure, rank) => ({ figure, rank })),
  );
  const selectedCandidates = sort(candidates, ({ rank }) => rank).slice(0, maxFigureCount);
  return candidates
    .filter((candidate) => selectedCandidates.includes(candidate))
    .map(({ figure }) => figure);
}
