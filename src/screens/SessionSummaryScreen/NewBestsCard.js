import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { Icon, joinTexts, ListCard, ListRow, useFormatter } from '../../components';
import { getRepKey } from '../../domain/reps';
import { selectNewBests } from '../../redux/personalBestSelectors';
import { formatNewBest } from '../shared/personalBestText';

export function NewBestsCard({ sessionId, athletes }) {
  const formatter = useFormatter();
  const { t, formatValue } = formatter;
  const navigation = useNavigation();
  const findAthlete = (best) => athletes.find(({ id }) => id === best.rep.athleteId);
  const bests = useSelector((state) => selectNewBests(state, sessionId)).filter(findAthlete);
  if (bests.length === 0) return null;

  return (
    <ListCard background="accentContainer">
      {bests.map((best) => (
        <ListRow
          key={`${best.rep.athleteId}/${best.id}`}
          leading={<Icon name="trophy-outline" color="text" />}
          title={formatNewBest(best, formatter)}
          description={joinTexts([
            athletes.length > 1 && findAthlete(best).name,
            t('bests.previous', { value: formatValue(best.previousValue, best.measure) }),
          ])}
          onPress={() => navigation.navigate('RepDetail', getRepKey(best.rep))}
        />
      ))}
    </ListCard>
  );
}
