import { createFieldGeometry } from './fieldGeometry';

// One point is one inch of the 160-foot field.
const createGeometry = (fieldMarkings) =>
  createFieldGeometry({ width: 1920, height: 258, maxYardLine: 60, fieldMarkings });

test.each([
  ['highSchool', 640, 280],
  ['college', 480, 222],
  ['pro', 222, 222],
])(
  'draws %s hashes %i and posts %i inches apart',
  (fieldMarkings, expectedHashSpacing, expectedPostWidth) => {
    const { getHashX, halfPostWidth } = createGeometry(fieldMarkings);

    expect(getHashX('R') - getHashX('L')).toBeCloseTo(expectedHashSpacing);
    expect(2 * halfPostWidth).toBeCloseTo(expectedPostWidth);
  },
);

test.each([
  [61, 10],
  [400, 60],
])('limits a touch at y = %i to yard line %i', (y, expectedYardLine) => {
  expect(createGeometry('pro').getPositionAt({ x: 0, y }).yardLine).toBe(expectedYardLine);
});
