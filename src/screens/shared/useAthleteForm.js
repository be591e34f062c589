import { useState } from 'react';

import { parseJerseyInput, parseNameInput, POSITIONS } from '../../domain/athletes';

// The state of AthleteFields. Errors show after the first call of validateForm.
export function useAthleteForm(athlete) {
  const [initialValues] = useState({
    name: athlete?.name ?? '',
    positions: athlete?.positions ?? [],
    jersey: String(athlete?.jersey ?? ''),
  });
  const [values, setValues] = useState(initialValues);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const name = parseNameInput(values.name);
  const jersey = parseJerseyInput(values.jersey);

  // Returns the athlete's fields, or null when one is invalid.
  function validateForm() {
    setAreErrorsVisible(true);
    if (name.error || jersey.error) return null;
    const positions = POSITIONS.filter((position) => values.positions.includes(position));
    return { name: name.value, positions, jersey: jersey.value };
  }

  return {
    values,
    errors: areErrorsVisible ? { name: name.error, jersey: jersey.error } : {},
    hasChanges: JSON.stringify(values) !== JSON.stringify(initialValues),
    changeValues: (changes) => setValues((currentValues) => ({ ...currentValues, ...changes })),
    validateForm,
  };
}
