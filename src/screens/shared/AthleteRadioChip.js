import { Chip } from '../../components';

// One athlete of a single choice in the app bar.
export function AthleteRadioChip({ athlete, isSelected, onPress }) {
  return (
    <Chip
      variant="appBar"
      role="radio"
      athlete={athlete}
      label={athlete.name}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
