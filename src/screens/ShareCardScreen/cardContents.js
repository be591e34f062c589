import { useSelector } from 'react-redux';

import { Card, FigureRow, joinTexts, useFormatter } from '../../components';
import { filterRepsByAthlete } from '../../domain/reps';
import { selectAthlete } from '../../redux/athleteSelectors';
import { selectPersonalBests } from '../../redux/personalBestSelectors';
import { selectSessionAthletes, selectSessionLog } from '../../redux/sessionSelectors';
import { formatPositions } from '../shared/athleteOptions';
import { AthleteTotals } from '../shared/AthleteTotals';
import { CategoryCards } from '../shared/CategoryCards';
import { RECENT_DAY_COUNT, useRecentActivity } from '../shared/useRecentActivity';
import { CardFrame } from './CardFrame';

// Shows one athlete's charts, or with a null athleteId the totals of all the session's athletes.
export function SessionCard({ sessionId, athleteId }) {
  const { t, formatFullDate } = useFormatter();
  const { session, reps } = useSelector((state) => selectSessionLog(state, sessionId));
  const athletes = useSelector((state) => selectSessionAthletes(state, sessionId)).filter(
    ({ id }) => athleteId === null || id === athleteId,
  );
  const subtitle = joinTexts([formatFullDate(session.startedAt), session.location]);

  if (athletes.length === 1) {
    return (
      <CardFrame title={athletes[0].name} subtitle={subtitle}>
        <CategoryCards reps={filterRepsByAthlete(reps, athletes[0].id)} showsTitles />
      </CardFrame>
    );
  }

  return (
    <CardFrame title={t(`sessionNames.${session.type}`)} subtitle={subtitle}>
      {athletes.map((athlete) => (
        <AthleteTotals
          key={athlete.id}
          athlete={athlete}
          reps={filterRepsByAthlete(reps, athlete.id)}
        />
      ))}
    </CardFrame>
  );
}

export function ProfileCard({ athleteId }) {
  const { t, createFigure } = useFormatter();
  const athlete = useSelector((state) => selectAthlete(state, athleteId));
  const bests = useSelector((state) => selectPersonalBests(state, athleteId));
  const { reps } = useRecentActivity(athleteId);

  return (
    <CardFrame title={athlete.name} subtitle={formatPositions(athlete, t)}>
      <Card title={t('bests.title')}>
        <FigureRow
          figures={bests.map(({ id, value, measure }) =>
            createFigure(t(`bests.names.${id}`), value, measure),
          )}
        />
      </Card>
      <CategoryCards
        reps={reps}
        showsTitles
        caption={t('dates.lastDays', { count: RECENT_DAY_COUNT })}
      />
    </CardFrame>
  );
}
