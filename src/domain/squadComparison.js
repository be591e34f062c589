import { sort } from 'd3-array';

// Returns { athlete, cells } per athlete, where cells maps a column id to { value, repCount }.
// repCount is the number of reps that the value is computed from.
export function computeSquadRows(athleteGroups, columns, units) {
  return athleteGroups.map(({ athlete, reps }) => {
    const cellEntries = columns.map(({ id, isCounted, computeValue }) => {
      const countedReps = reps.filter(isCounted);
      return [id, { value: computeValue(countedReps, units), repCount: countedReps.length }];
    });
    return { athlete, cells: Object.fromEntries(cellEntries) };
  });
}

// Athletes without a value come last in both directions.
export function sortSquadRows(rows, { columnId, isAscending }) {
  return sort(rows, ({ cells }) => {
    const value = cells[columnId]?.value ?? null;
    if (value === null) return Infinity;
    return isAscending ? value : -value;
  });
}
