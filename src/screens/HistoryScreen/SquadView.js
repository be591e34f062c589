import { useSelector } from 'react-redux';

import { selectHistory } from '../../redux/historySelectors';
import { SquadTable } from './SquadTable';

export function SquadView({ filter, emptyState }) {
  const { categoryGroups } = useSelector((state) => selectHistory(state, filter));
  if (categoryGroups.length === 0) return emptyState;

  return categoryGroups.map((group) => <SquadTable key={group.category} categoryGroup={group} />);
}
