import { StyleSheet, View } from 'react-native';

import { FigureRow, Text, useFormatter } from '../../components';
import { getOverviewFigures } from '../../repKinds/overviewFigures';
import { SCREEN_PADDING } from '../../theme/metrics';
import { RECENT_DAY_COUNT, useRecentActivity } from '../shared/useRecentActivity';

const FIGURE_COUNT = 3;

export function RecentFigures({ athlete, children }) {
  const formatter = useFormatter();
  const { t, createFigure } = formatter;
  const { reps } = useRecentActivity(athlete.id);
  const figures = [
    ...getOverviewFigures({ athlete, reps, maxFigureCount: FIGURE_COUNT, formatter }),
    createFigure(t('stats.reps'), reps.length, 'count'),
  ];

  return (
    <View style={styles.container}>
      <View>
        <Text variant="label" color="onAppBarSecondary" isCompact>
          {t('dates.lastDays', { count: RECENT_DAY_COUNT })}
        </Text>
        <FigureRow isOnAppBar figures={figures.slice(0, FIGURE_COUNT)} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 14, padding: SCREEN_PADDING, paddingTop: 6 },
});
