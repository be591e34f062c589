import { computeSprayMarkers } from './sprayMarkers';

const MIN_SPACING_YARDS = 4;

function computePositions(spots) {
  const reps = spots.map(([yardLine, hash]) => ({ yardLine, hash }));
  return computeSprayMarkers(reps, MIN_SPACING_YARDS).map(({ yardLine, hash }) => [yardLine, hash]);
}

test('gives kicks from one spot one marker at that spot', () => {
  expect(
    computePositions([
      [20, 'L'],
      [20, 'L'],
    ]),
  ).toEqual([[20, 'L']]);
});

test('keeps the hashes of one yard line apart', () => {
  expect(
    computePositions([
      [20, 'L'],
      [20, 'R'],
    ]),
  ).toHaveLength(2);
});

test('merges only the spots whose markers would overlap', () => {
  expect(
    computePositions([
      [20, 'L'],
      [22, 'L'],
      [25, 'L'],
    ]),
  ).toEqual([
    [21, 'L'],
    [25, 'L'],
  ]);
});

test('draws a kick without a hash in the middle', () => {
  expect(computePositions([[20, null]])).toEqual([[20, 'M']]);
});
