import { screen } from '@testing-library/react-native';

import { getControl, pressButton, renderApp } from './support/app';
import { enterNumber, enterYardLine, measureTime, touchField } from './support/charting';
import { createActiveSessionRecords } from './support/records';

beforeEach(() => renderApp({ records: createActiveSessionRecords() }));

test('starts at the 20, middle, with no result', () => {
  expect(getControl('Yard line: 20')).toBeOnTheScreen();
  expect(screen.getAllByRole('radio', { checked: true })).toEqual([
    getControl('Mateo'),
    getControl('Middle'),
  ]);
});

test('shows the kick distance of a typed yard line', async () => {
  await enterYardLine(' 35 ');

  expect(getControl('Kick: 52 yd')).toBeOnTheScreen();
});

test('shows the yard line of a typed kick distance', async () => {
  await enterNumber({ buttonName: /^Kick:/, fieldLabel: 'Yards', text: '40' });

  expect(getControl('Yard line: 23')).toBeOnTheScreen();
});

test('rejects yard line 61 at the field', async () => {
  await enterYardLine('61');

  expect(screen.getByRole('alert')).toHaveTextContent(/from 10 to 60/);
});

test('steps the yard line by one', async () => {
  await pressButton('Increase Yard line');

  expect(getControl('Yard line: 21')).toBeOnTheScreen();
});

test('charts an extra point as a 20-yard kick from the middle', async () => {
  await pressButton('Left hash', 'Extra point');

  expect(getControl('Kick: 20 yd')).toBeOnTheScreen();
  expect(getControl('Middle')).toBeChecked();
});

test('saves a repeat kick in 2 taps', async () => {
  await pressButton('Made', 'Save rep');

  expect(screen.getByText('Rep 1 · 37 yd, made')).toBeOnTheScreen();
});

test('saves a miss with its direction in 2 taps', async () => {
  await pressButton('Wide left', 'Save rep');

  expect(screen.getByText('Rep 1 · 37 yd, wide left')).toBeOnTheScreen();
});

test('saves a kick from a new field position in 3 taps', async () => {
  await touchField({ x: 100, y: 165 });
  await pressButton('Made', 'Save rep');

  expect(screen.getByText('Rep 1 · 52 yd, made')).toBeOnTheScreen();
});

test('leaves the ball where a drag ends', async () => {
  await touchField({ x: 100, y: 165 }, { x: 160, y: 150 }, { x: 220, y: 135 });

  expect(getControl('Yard line: 25')).toBeOnTheScreen();
  expect(getControl('Right hash')).toBeChecked();
});

test('saves a miss without a direction', async () => {
  await pressButton('Miss', 'Save rep');

  expect(screen.getByText('Rep 1 · 37 yd, miss')).toBeOnTheScreen();
});

test('clears the miss direction when the result changes to made', async () => {
  await pressButton('Short', 'Made');

  expect(getControl('Short')).not.toBeChecked();
});

test('keeps the field position after a save', async () => {
  await pressButton('Increase Yard line', 'Left hash', 'Made', 'Save rep');

  expect(getControl('Yard line: 21')).toBeOnTheScreen();
  expect(getControl('Left hash')).toBeChecked();
});

test('clears the result after a save', async () => {
  await pressButton('Made', 'Save rep');

  expect(getControl('Made')).not.toBeChecked();
});

test('shows the kicks of the session on the field', async () => {
  await pressButton('Made', 'Save rep', 'Miss', 'Save rep');

  expect(screen.getByLabelText('Field, 1 of 2 made this session')).toBeOnTheScreen();
});

test('saves the operation time from the stopwatch', async () => {
  await pressButton('Op time');
  await measureTime(1310);

  await pressButton('Made', 'Save rep', /^Rep 1/);

  expect(screen.getByLabelText('Op time: 1.31 s')).toBeOnTheScreen();
});
