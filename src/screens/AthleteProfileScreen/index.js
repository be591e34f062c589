import { useSelector } from 'react-redux';

import { Screen, ScreenContent } from '../../components';
import { selectAthlete } from '../../redux/athleteSelectors';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { PersonalBests } from './PersonalBests';
import { ProfileAppBar } from './ProfileAppBar';
import { TrainingCards } from './TrainingCards';

export function AthleteProfileScreen({ route }) {
  const athlete = useSelector((state) => selectAthlete(state, route.params.athleteId));
  if (!athlete) return <MissingRecordScreen />;

  return (
    <Screen>
      <ProfileAppBar athlete={athlete} />
      <ScreenContent>
        <PersonalBests athleteId={athlete.id} />
        <TrainingCards athleteId={athlete.id} />
      </ScreenContent>
    </Screen>
  );
}
