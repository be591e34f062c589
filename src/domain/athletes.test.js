import { getInitials, getLeastUsedColorIndex, parseJerseyInput, parseNameInput } from './athletes';

test('trims a name before counting its 40 characters', () => {
  expect(parseNameInput(` ${'x'.repeat(40)} `)).toEqual({ value: 'x'.repeat(40) });
});

test.each([
  ['', null],
  ['0', 0],
  ['99', 99],
])('parses jersey "%s" as %p', (text, expectedValue) => {
  expect(parseJerseyInput(text)).toEqual({ value: expectedValue });
});

test('takes the initials of the first two words', () => {
  expect(getInitials('ángel  de la Cruz')).toBe('ÁD');
});

test('reuses the lowest free colour index', () => {
  expect(getLeastUsedColorIndex([{ colorIndex: 0 }, { colorIndex: 2 }])).toBe(1);
});
