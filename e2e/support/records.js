import { range } from 'd3-array';

import { createAthlete, KICKER, PUNTER } from '../../tests/support/records';

const SNAPPER = createAthlete({
  id: 'sam',
  name: 'Sam',
  positions: ['LS'],
  jersey: 52,
  createdAt: '2026-08-03T18:00:00.000Z',
  colorIndex: 2,
});

export const SQUAD = [KICKER, PUNTER, SNAPPER];

const LONG_NAME = 'Maximiliano Alejandro de la Cruz Sánchez';

export const LARGE_SQUAD = [
  createAthlete({ name: LONG_NAME, jersey: null, positions: ['K', 'P', 'LS'] }),
  ...range(1, 12).map((index) =>
    createAthlete({
      id: `athlete-${index}`,
      name: `Specialist ${index}`,
      jersey: index,
      colorIndex: index % 8,
    }),
  ),
];
