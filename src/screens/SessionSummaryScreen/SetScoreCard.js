import { max } from 'd3-array';
import { useSelector } from 'react-redux';

import { Card, FigureRow, SectionLabel, Text, useFormatter } from '../../components';
import { BarList } from '../../components/charts/BarList';
import { computeSetScore, SET_KICK_COUNT } from '../../domain/chartedSets';
import { selectEarlierSetScores } from '../../redux/chartedSetSelectors';
import { SetResultIcons } from '../shared/SetResultIcons';

const LISTED_SCORE_COUNT = 5;

export function SetScoreCard({ session, athlete, reps, showsAthlete }) {
  const { t, formatDate } = useFormatter();
  const earlierScores = useSelector((state) => selectEarlierSetScores(state, session, athlete.id));
  if (reps.length === 0) return null;

  const { madeCount, attemptCount } = computeSetScore(reps);
  const hasEarlierScores = earlierScores.length > 0;
  const figures = [
    {
      label:
        attemptCount === SET_KICK_COUNT ? t('chartedSets.score') : t('chartedSets.unfinishedScore'),
      text: `${madeCount}/${attemptCount}`,
    },
    hasEarlierScores && {
      label: t('chartedSets.earlierBest'),
      text: `${max(earlierScores, (score) => score.madeCount)}/${SET_KICK_COUNT}`,
    },
  ];
  const earlierRows = earlierScores.slice(0, LISTED_SCORE_COUNT).map((score) => ({
    key: score.session.id,
    label: formatDate(score.session.startedAt),
    percentage: score.percentage,
    detail: `${score.madeCount}/${SET_KICK_COUNT}`,
  }));

  return (
    <Card
      title={t(`chartedSets.names.${session.chartedSetId}`)}
      caption={showsAthlete ? athlete.name : t('chartedSets.title')}
    >
      <FigureRow figures={figures.filter(Boolean)} />
      <SetResultIcons reps={reps} size={26} />
      <SectionLabel>{t('chartedSets.earlierScores')}</SectionLabel>
      {hasEarlierScores ? (
        <BarList rows={earlierRows} color="made" />
      ) : (
        <Text color="textSecondary">{t('chartedSets.noEarlierScores')}</Text>
      )}
    </Card>
  );
}
