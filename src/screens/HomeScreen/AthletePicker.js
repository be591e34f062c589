import { useSelector } from 'react-redux';

import { Chip, ChipGroup } from '../../components';
import { toggleItem } from '../../domain/arrays';
import { selectUnarchivedAthletes } from '../../redux/athleteSelectors';

export function AthletePicker({ athleteIds, onChange }) {
  const athletes = useSelector(selectUnarchivedAthletes);

  return (
    <ChipGroup>
      {athletes.map((athlete) => {
        const isSelected = athleteIds.includes(athlete.id);
        return (
          <Chip
            key={athlete.id}
            role="checkbox"
            athlete={athlete}
            label={athlete.name}
            isSelected={isSelected}
            trailingIcon={isSelected ? 'check' : 'plus'}
            onPress={() => onChange(toggleItem(athleteIds, athlete.id))}
          />
        );
      })}
    </ChipGroup>
  );
}
