import { groupItems } from './grouping';

// A category is the largest set of one athlete's reps that an average may pool: the rep kind, with
// snaps split by snapKind.
export const CATEGORIES = ['fg', 'kickoff', 'punt', 'puntSnap', 'fgSnap'];

export function getRepCategory(rep) {
  if (rep.kind !== 'snap') return rep.kind;
  return rep.snapKind === 'fg' ? 'fgSnap' : 'puntSnap';
}

// Returns { category, kind, reps } for each category that has reps, in the order of CATEGORIES.
export function groupRepsByCategory(reps) {
  const repsByCategory = groupItems(reps, getRepCategory);
  return CATEGORIES.filter((category) => repsByCategory.has(category)).map((category) => {
    const categoryReps = repsByCategory.get(category);
    return { category, kind: categoryReps[0].kind, reps: categoryReps };
  });
}
