import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { SquadTable } from './SquadTable';
import { selectHistory } from '../../redux/historySelectors';

export function SquadView({ filter, emptyState }) {
  const squadFilter = useMemo(() => ({ ...filter, athleteId: null }), [filter]);
  const { categoryGroups } = useSelector((state) => selectHistory(state, squadFilter));
  if (categoryGroups.length === 0) return emptyState;

  return categoryGroups.map((group) => <SquadTable key={group.category} categoryGroup={group} />);
}
