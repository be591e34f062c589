export const UNITS = ['yd', 'm'];

const METRES_PER_YARD = 0.9144;

export function convertFromYards(yards, units) {
  return units === 'm' ? yards * METRES_PER_YARD : yards;
}

export function convertToYards(distance, units) {
  return units === 'm' ? distance / METRES_PER_YARD : distance;
}
