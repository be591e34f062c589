import { least, range } from 'd3-array';

import { REP_KINDS } from './kinds';
import { parseDecimalInput } from './numberInput';

export const POSITIONS = ['K', 'P', 'LS'];
export const MAX_NAME_LENGTH = 40;
export const MAX_JERSEY_NUMBER = 99;
export const ATHLETE_COLOR_COUNT = 8;

const KINDS_BY_POSITION = { K: ['fg', 'kickoff'], P: ['punt'], LS: ['snap'] };

// Positions only select defaults, so an athlete without positions has every kind.
export function getAthleteKinds({ positions }) {
  if (positions.length === 0) return REP_KINDS;
  return REP_KINDS.filter((kind) =>
    positions.some((position) => KINDS_BY_POSITION[position].includes(kind)),
  );
}

export function getLeastUsedColorIndex(athletes) {
  return least(
    range(ATHLETE_COLOR_COUNT),
    (colorIndex) => athletes.filter((athlete) => athlete.colorIndex === colorIndex).length,
  );
}

export function getInitials(name) {
  return name
    .split(/\s+/)
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter.toUpperCase())
    .join('');
}

export function parseNameInput(text) {
  const name = text.trim();
  if (name === '') return { error: 'nameRequired' };
  return name.length > MAX_NAME_LENGTH ? { error: 'nameLength' } : { value: name };
}

export function parseJerseyInput(text) {
  return parseDecimalInput(text, (jersey) =>
    Number.isInteger(jersey) && jersey >= 0 && jersey <= MAX_JERSEY_NUMBER
      ? { value: jersey }
      : { error: 'jerseyRange' },
  );
}
