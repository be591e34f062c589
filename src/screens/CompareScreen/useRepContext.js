import { useSelector } from 'react-redux';

import { joinTexts, useFormatter } from '../../components';
import { selectAthlete } from '../../redux/athleteSelectors';

// Compared reps can be of different athletes and sessions. Returns a text such as "Jordan · Today".
export function useRepContext(rep) {
  const { formatDay } = useFormatter();
  const athlete = useSelector((state) => selectAthlete(state, rep.athleteId));
  return joinTexts([athlete.name, formatDay(rep.createdAt)]);
}
