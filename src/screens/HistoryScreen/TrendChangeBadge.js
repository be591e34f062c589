import { useSelector } from 'react-redux';

import { Badge, useFormatter } from '../../components';
import { getRepCategory } from '../../domain/categories';
import { addDays, getTrailingDateRange } from '../../domain/dates';
import { filterHistory } from '../../domain/history';
import { getKindRules } from '../../domain/kinds';
import { getAthleteReps } from '../../domain/reps';
import { selectSessionLogs } from '../../redux/sessionSelectors';
import { getRepKind } from '../../repKinds';

// Compares an athlete's series with the dayCount days before the filter's date range.
export function TrendChangeBadge({
  series: { athlete, overallValue },
  categoryGroup: { category, kind },
  filter,
  dayCount,
}) {
  const { t, formatValue } = useFormatter();
  const dateRange = getTrailingDateRange(addDays(filter.dateRange.startDate, -1), dayCount);
  const previousLogs = filterHistory(useSelector(selectSessionLogs), { ...filter, dateRange });
  const previousReps = getAthleteReps(previousLogs, athlete.id).filter(
    (rep) => getRepCategory(rep) === category,
  );
  const previousValue = getKindRules(kind).computeTrendValue(previousReps);
  if (previousValue === null || overallValue === null) return null;

  const { measure, isLowerBetter = false } = getRepKind(kind).trend;
  // A difference of percentages is in points and has no percent sign.
  const formatChange = (change) =>
    formatValue(change, measure === 'percentage' ? 'count' : measure);
  const changeText = formatChange(Math.abs(overallValue - previousValue));
  if (changeText === formatChange(0)) return <Badge label={t('history.noChange', { dayCount })} />;

  const isDecrease = overallValue < previousValue;

  return (
    <Badge
      tone={isDecrease === isLowerBetter ? 'made' : 'primary'}
      label={t('history.change', { change: `${isDecrease ? '−' : '+'}${changeText}`, dayCount })}
    />
  );
}
