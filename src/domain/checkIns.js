export const RATINGS = [1, 2, 3, 4, 5];

export const RATING_FIELDS_BY_PHASE = {
  pre: ['energy', 'soreness'],
  post: ['energy', 'soreness', 'selfRating'],
};

export const EMPTY_CHECK_IN_VALUES = { energy: null, soreness: null, selfRating: null, note: '' };

export function hasRequiredRatings({ energy, soreness }) {
  return energy !== null && soreness !== null;
}

export function findCheckIn(checkIns, { athleteId, phase }) {
  return checkIns.find((checkIn) => checkIn.athleteId === athleteId && checkIn.phase === phase);
}
