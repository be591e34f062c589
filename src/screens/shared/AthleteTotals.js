import { View } from 'react-native';

import { FigureRow, Text, useFormatter } from '../../components';
import { groupRepsByCategory } from '../../domain/categories';
import { getRepKind } from '../../repKinds';
import { AthleteCard } from './AthleteCard';

export function AthleteTotals({ athlete, reps, onPress }) {
  const formatter = useFormatter();
  const { t } = formatter;

  return (
    <AthleteCard
      athlete={athlete}
      description={t('counts.reps', { count: reps.length })}
      onPress={onPress}
    >
      {groupRepsByCategory(reps).map((group) => (
        <View key={group.category}>
          <Text variant="label" color="textSecondary">
            {t(`counts.${group.category}`, { count: group.reps.length })}
          </Text>
          <FigureRow figures={getRepKind(group.kind).getSummaryFigures(group.reps, formatter)} />
        </View>
      ))}
    </AthleteCard>
  );
}
