import { range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import { v4 as createUuid } from 'uuid';

import { roundHalfUp } from '../../src/domain/statistics';

// The same seed gives the same sequence of values.
export function createRandom(seed) {
  const getFraction = randomLcg(seed);
  const getStandardNormal = randomNormal.source(getFraction)(0, 1);
  const getInteger = (count) => Math.floor(getFraction() * count);

  return {
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem: (items) => items[getInteger(items.length)],
    createId: () => createUuid({ random: Uint8Array.from(range(16), () => getInteger(256)) }),
    getNormal({ mean, deviation, min = 0, max = Infinity, decimalCount = 0 }) {
      const value = mean + deviation * getStandardNormal();
      return roundHalfUp(Math.min(max, Math.max(min, value)), decimalCount);
    },
  };
}
