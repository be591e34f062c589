import { parseTimeInput, roundTime } from './timing';

test.each([
  ['4.25', 4.25],
  ['4,25', 4.25],
  ['  4.25 ', 4.25],
  ['.75', 0.75],
  ['4.', 4],
  ['1.005', 1.01],
  ['', null],
])('parses "%s" as %p', (text, expectedValue) => {
  expect(parseTimeInput(text)).toEqual({ value: expectedValue });
});

test.each([
  ['0', 'timeRange'],
  ['0.004', 'timeRange'],
  ['-1', 'timeRange'],
  ['425', 'timeRange'],
  ['4.2.5', 'notANumber'],
  ['4 25', 'notANumber'],
  ['1e1', 'notANumber'],
  ['4s', 'notANumber'],
])('rejects "%s" with %s', (text, expectedError) => {
  expect(parseTimeInput(text)).toEqual({ error: expectedError });
});

test('rounds a captured 3.995 s to 4', () => {
  expect(roundTime(3.995)).toBe(4);
});
