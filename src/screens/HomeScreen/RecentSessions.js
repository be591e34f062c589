import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, SectionTitle } from '../../components';
import { filterRepsByAthlete } from '../../domain/reps';
import { SessionRow } from '../shared/SessionRow';

const RECENT_SESSION_COUNT = 5;

export function RecentSessions({ athlete, sessionLogs }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionTitle
        title={t('home.recentSessions')}
        actionLabel={t('home.seeAll')}
        onAction={() => navigation.navigate('History')}
      />
      <ListCard>
        {sessionLogs.slice(0, RECENT_SESSION_COUNT).map(({ session, reps }) => (
          <SessionRow
            key={session.id}
            session={session}
            reps={filterRepsByAthlete(reps, athlete.id)}
          />
        ))}
      </ListCard>
    </>
  );
}
