import { group } from 'd3-array';
import { array, assert, integer, property } from 'fast-check';

import { concatArrays, groupItems } from './grouping';

test('groupItems returns the groups of d3-array in the same order', () => {
  const getKey = (number) => number % 4 || null;

  assert(
    property(array(integer()), (numbers) => {
      expect([...groupItems(numbers, getKey)]).toEqual([...group(numbers, getKey)]);
    }),
  );
});

test('concatArrays keeps the order and flattens one level', () => {
  expect(concatArrays([[1, 2], [], [[3]], [4]])).toEqual([1, 2, [3], 4]);
});
