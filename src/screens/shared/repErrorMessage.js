import { hasRequiredValues } from '../../domain/reps';

// Returns why the rep cannot be saved, or null when it can.
export function getRepErrorMessage({ rep, isStopwatchRunning, t }) {
  if (isStopwatchRunning) return t('repErrors.stopwatchRunning');
  return hasRequiredValues(rep) ? null : t(`repErrors.${rep.kind}`);
}
