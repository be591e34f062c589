import { useTranslation } from 'react-i18next';

import { Card, ListCard, ListRow, Text } from '../../components';
import { SplitBars } from '../../components/charts/BarList';
import { computeMissTendency } from '../../domain/fieldGoalTendencies';

function formatPattern({ hash, missDir, count, missCount }, t) {
  return t(`tendencies.sentences.${hash ?? 'all'}`, {
    matchCount: count,
    missCount,
    outcome: t(`tendencies.outcomes.${missDir}`),
  });
}

export function MissTendencyCard({ reps }) {
  const { t } = useTranslation();
  const { missSplit, pattern, remainingMissCount } = computeMissTendency(reps);
  const noPatternText =
    remainingMissCount > 0
      ? t('tendencies.needsMisses', { count: remainingMissCount })
      : t('tendencies.noPattern');

  return (
    <Card title={t('tendencies.title')}>
      {missSplit.some((share) => share.count > 0) && (
        <SplitBars split={missSplit} labelPrefix="missDirections" color="error" />
      )}
      {pattern ? (
        <ListCard background="accentContainer">
          <ListRow icon="lightbulb-on-outline" title={formatPattern(pattern, t)} />
        </ListCard>
      ) : (
        <Text color="textSecondary">{noPatternText}</Text>
      )}
    </Card>
  );
}
