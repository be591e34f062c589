// Rules that kickoffs and punts share.
import { parseDecimalInput } from '../numberInput';
import { computeMean, computeShare, getRecordedValues, roundHalfUp } from '../statistics';
import { convertFromYards, convertToYards } from '../units';

export const MAX_DISTANCE_YARDS = 80;
export const PLACEMENT_COLUMN_COUNT = 5;
export const PLACEMENT_BAND_COUNT = 4;
export const PUNT_DIRECTIONS = ['L', 'M', 'R'];

const END_ZONE_BAND = 0;
const INSIDE_20_BANDS = [1, 2];
const DIRECTION_BY_COLUMN = ['L', 'L', 'M', 'R', 'R'];

export function getPuntDirection(placementCol) {
  return DIRECTION_BY_COLUMN[placementCol];
}

// Cells are indexed row-major from the left of the end zone.
export function getPlacementCellIndex({ placementCol, placementBand }) {
  if (placementCol === null || placementBand === null) return null;
  return placementBand * PLACEMENT_COLUMN_COUNT + placementCol;
}

export function getPlacement(cellIndex) {
  if (cellIndex === null) return { placementCol: null, placementBand: null };
  return {
    placementCol: cellIndex % PLACEMENT_COLUMN_COUNT,
    placementBand: Math.floor(cellIndex / PLACEMENT_COLUMN_COUNT),
  };
}

export function getMaxWholeDistance(units) {
  return Math.floor(convertFromYards(MAX_DISTANCE_YARDS, units));
}

// Three decimals of a yard reproduce any displayed value in metres.
export function convertToStoredDistance(distance, units) {
  return roundHalfUp(convertToYards(distance, units), 3);
}

export function parseDistanceInput(text, units) {
  return parseDecimalInput(text, (distance) => {
    const yards = convertToStoredDistance(distance, units);
    return yards >= 0 && yards <= MAX_DISTANCE_YARDS
      ? { value: yards }
      : { error: 'distanceRange' };
  });
}

export function computeDistanceKickStats(reps) {
  const placementBands = getRecordedValues(reps, 'placementBand');
  const inside20Count = placementBands.filter((band) => INSIDE_20_BANDS.includes(band)).length;
  return {
    averageDistance: computeMean(reps, 'distance'),
    averageHangtime: computeMean(reps, 'hangtime'),
    endZonePercentage: computeShare(placementBands, (band) => band === END_ZONE_BAND),
    inside20Count: placementBands.length === 0 ? null : inside20Count,
  };
}

export const kickoffRules = {
  draftDefaults: {},
  outcomeFields: ['distance', 'hangtime', 'placementCol', 'placementBand'],
  timeField: 'hangtime',
  computeTrendValue: (reps) => computeMean(reps, 'hangtime'),
  hasRequiredValues: (rep) => rep.distance !== null || rep.hangtime !== null,
};

export const puntRules = {
  ...kickoffRules,
  outcomeFields: [...kickoffRules.outcomeFields, 'direction'],
};
