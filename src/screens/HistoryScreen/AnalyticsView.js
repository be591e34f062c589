import { sort } from 'd3-array';
import { Fragment } from 'react';
import { Divider } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { Card, FigureRow, useFormatter, useIsPremium } from '../../components';
import { ChartPlaceholder } from '../../components/charts/ChartPlaceholder';
import { REP_KINDS } from '../../domain/kinds';
import { selectAthletes } from '../../redux/athleteSelectors';
import { selectHistory } from '../../redux/historySelectors';
import { getRepKind } from '../../repKinds';
import { AthleteHeader } from '../shared/AthleteCard';
import { useRepPicker } from '../shared/usePickerSheet';
import { LockedCard } from './LockedCard';

// Athletes are never pooled: each has a row, which selects that athlete's charts.
function AthleteRowsCard({ title, athleteGroups, getFigures, onSelectAthlete }) {
  const formatter = useFormatter();

  return (
    <Card title={title}>
      {athleteGroups.map(({ athlete, reps }) => (
        <Fragment key={athlete.id}>
          <Divider bold />
          <AthleteHeader
            athlete={athlete}
            value={formatter.t('analytics.charts')}
            onPress={() => onSelectAthlete(athlete.id)}
          />
          <FigureRow figures={getFigures(reps, formatter)} />
        </Fragment>
      ))}
    </Card>
  );
}

function BasicSection({
  group: { category, kind, reps, athleteGroups },
  hasSeveralAthletes,
  onSelectAthlete,
  onPressReps,
}) {
  const { t } = useFormatter();
  const { Analytics, getAnalyticsFigures } = getRepKind(kind);
  const title = t(`categories.${category}`);

  if (hasSeveralAthletes)
    return (
      <AthleteRowsCard
        title={title}
        athleteGroups={athleteGroups}
        getFigures={getAnalyticsFigures}
        onSelectAthlete={onSelectAthlete}
      />
    );

  return <Analytics title={title} reps={reps} onPressReps={onPressReps} />;
}

// group is undefined when the filter matches no rep of this kind.
function AdvancedSection({ kind, group, hasSeveralAthletes, onSelectAthlete, onPressReps }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const isPremium = useIsPremium();
  const { AdvancedCharts, getAdvancedFigures } = getRepKind(kind);
  const title = t(`analytics.advanced.${kind}.title`);

  if (!isPremium)
    return <LockedCard title={title} message={t(`analytics.advanced.${kind}.description`)} />;

  if (!group) {
    return (
      <Card title={title}>
        <ChartPlaceholder
          icon="chart-box-outline"
          message={t(`analytics.advanced.${kind}.empty`)}
        />
      </Card>
    );
  }

  if (hasSeveralAthletes)
    return (
      <AthleteRowsCard
        title={title}
        athleteGroups={group.athleteGroups}
        getFigures={getAdvancedFigures}
        onSelectAthlete={onSelectAthlete}
      />
    );

  return (
    <>
      <Card title={title}>
        <FigureRow figures={getAdvancedFigures(group.reps, formatter)} />
      </Card>
      <AdvancedCharts reps={group.reps} onPressReps={onPressReps} />
    </>
  );
}

export function AnalyticsView({ filter, emptyState, onSelectAthlete }) {
  const { categoryGroups } = useSelector((state) => selectHistory(state, filter));
  const hasSeveralAthletes = useSelector(
    (state) => filter.athleteId === null && selectAthletes(state).length > 1,
  );
  const [onPressReps, repPickerSheet] = useRepPicker();
  const sectionProps = { hasSeveralAthletes, onSelectAthlete, onPressReps };

  const sections = (filter.kind ? [filter.kind] : REP_KINDS).map((kind) => ({
    kind,
    groups: categoryGroups.filter((group) => group.kind === kind),
  }));

  return (
    <>
      {categoryGroups.length === 0 && emptyState}
      {sort(sections, ({ groups }) => groups.length === 0).map(({ kind, groups }) => (
        <Fragment key={kind}>
          {groups.map((group) => (
            <BasicSection key={group.category} group={group} {...sectionProps} />
          ))}
          {getRepKind(kind).AdvancedCharts && (
            <AdvancedSection kind={kind} group={groups[0]} {...sectionProps} />
          )}
        </Fragment>
      ))}
      {repPickerSheet}
    </>
  );
}
