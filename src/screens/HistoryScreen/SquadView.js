import { useSelector } from 'react-redux';

import { SquadTable } from './SquadTable';
import { selectHistory } from '../../redux/historySelectors';

export function SquadView({ filter, emptyState }) {
  const { categoryGroups } = useSelector((state) => selectHistory(state, filter));
  if (categoryGroups.length === 0) return emptyState;

  return categoryGroups.map((group) => <SquadTable key={group.category} categoryGroup={group} />);
}
