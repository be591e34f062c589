import { computeMean, computeShare, getRecordedValues } from '../statistics';

export const SNAP_KINDS = ['fg', 'punt'];
export const LACES = ['good', 'quarter', 'bad'];
export const TARGET_COLUMN_COUNT = 3;
export const TARGET_CELL_COUNT = 9;
export const ON_TARGET_CELL = 4;

export function computeSnapStats(reps) {
  return {
    averageSnapTime: computeMean(reps, 'snapTime'),
    onTargetPercentage: computeShare(
      getRecordedValues(reps, 'accuracyCell'),
      (cell) => cell === ON_TARGET_CELL,
    ),
    goodLacesPercentage: computeShare(
      getRecordedValues(reps, 'laces'),
      (laces) => laces === 'good',
    ),
  };
}

export const snapRules = {
  draftDefaults: { snapKind: 'punt' },
  outcomeFields: ['snapTime', 'accuracyCell', 'laces'],
  timeField: 'snapTime',
  computeTrendValue: (reps) => computeMean(reps, 'snapTime'),
  hasRequiredValues: (rep) => rep.snapTime !== null || rep.accuracyCell !== null,
};
