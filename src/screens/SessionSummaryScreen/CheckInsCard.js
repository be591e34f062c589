import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon, joinTexts, ListCard, ListRow } from '../../components';
import { findCheckIn } from '../../domain/checkIns';

function formatRatings({ energy, soreness, selfRating, note }, t) {
  const ratings = joinTexts([
    t('checkIn.energyValue', { value: energy }),
    t('checkIn.sorenessValue', { value: soreness }),
    selfRating && t('checkIn.selfRatingValue', { value: selfRating }),
  ]);
  return joinTexts([ratings, note], '\n');
}

export function CheckInsCard({ log: { session, checkIns }, athletes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const getCheckIn = (athlete, phase) => findCheckIn(checkIns, { athleteId: athlete.id, phase });

  function openCheckIn(phase, checkInAthletes) {
    navigation.navigate('CheckIn', {
      sessionId: session.id,
      phase,
      athleteIds: checkInAthletes.map(({ id }) => id),
    });
  }

  function renderPrompt(phase) {
    const pendingAthletes = athletes.filter((athlete) => !getCheckIn(athlete, phase));
    if (pendingAthletes.length === 0) return null;
    return (
      <ListRow
        leading={<Icon name={phase === 'post' ? 'heart-pulse' : 'plus'} color="primary" />}
        title={t(`checkIn.${phase}.promptTitle`)}
        description={t(`checkIn.${phase}.prompt`)}
        onPress={() => openCheckIn(phase, pendingAthletes)}
      />
    );
  }

  function renderCheckIns(phase) {
    return athletes
      .filter((athlete) => getCheckIn(athlete, phase))
      .map((athlete) => (
        <ListRow
          key={athlete.id}
          icon="heart-pulse"
          title={joinTexts([t(`checkIn.${phase}.title`), athletes.length > 1 && athlete.name])}
          description={formatRatings(getCheckIn(athlete, phase), t)}
          onPress={() => openCheckIn(phase, [athlete])}
        />
      ));
  }

  return (
    <ListCard>
      {session.status === 'completed' && renderPrompt('post')}
      {renderCheckIns('pre')}
      {renderCheckIns('post')}
      {renderPrompt('pre')}
    </ListCard>
  );
}
