import { computeMean } from '../domain/statistics';

export function createAverageColumn(field, measure) {
  return {
    id: field,
    measure,
    isCounted: (rep) => rep[field] !== null,
    computeValue: (reps) => computeMean(reps, field),
  };
}
