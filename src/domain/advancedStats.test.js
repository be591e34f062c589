import {
  computeDirectionSplit,
  computeHangtimeRatio,
  computeLongHangtimeShare,
} from './advancedStats';

test('computes the share at 4.0 s or more over timed kickoffs', () => {
  expect(computeLongHangtimeShare([{ hangtime: 3.99 }, { hangtime: 4 }, { hangtime: null }])).toBe(
    50,
  );
});

describe('computeHangtimeRatio', () => {
  test('divides total hangtime by total distance', () => {
    expect(
      computeHangtimeRatio(
        [
          { distance: 20, hangtime: 4 },
          { distance: 60, hangtime: 4 },
        ],
        'yd',
      ),
    ).toBe(1);
  });

  test('ignores punts without both values or with distance 0', () => {
    const reps = [
      { distance: 0, hangtime: 3 },
      { distance: null, hangtime: 3 },
      { distance: 40, hangtime: null },
    ];

    expect(computeHangtimeRatio(reps, 'yd')).toBeNull();
  });

  test('is per 10 metres in metres', () => {
    expect(computeHangtimeRatio([{ distance: 50, hangtime: 4.572 }], 'm')).toBeCloseTo(1, 10);
  });
});

test('computes the direction difference over punts that have a direction', () => {
  const reps = ['L', 'R', 'R', 'M', null].map((direction) => ({ direction }));

  expect(computeDirectionSplit(reps).leftMinusRight).toBe(-25);
});
