import { max } from 'd3-array';

import { groupItems } from './grouping';

// getCellIndex returns null for a rep without a cell. Such reps are left out.
export function computeHeatMap(reps, getCellIndex) {
  const repsByCell = groupItems(reps, getCellIndex);
  repsByCell.delete(null);
  return { repsByCell, maxCount: max(repsByCell.values(), (cellReps) => cellReps.length) ?? 0 };
}
