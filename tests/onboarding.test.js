import { screen } from '@testing-library/react-native';

import { doubleTapButton, getControl, pressButton, renderApp, typeText } from './support/app';

async function completeOnboarding(name) {
  await pressButton('Continue');
  await typeText('Name', name);
  await pressButton('Kicker', 'Get started');
}

test('acceptance 1: leads to an empty Home with the athlete chip', async () => {
  await renderApp();

  await completeOnboarding('Test K');

  expect(screen.getByText('No sessions yet — start your first')).toBeOnTheScreen();
  expect(getControl('Test K')).toBeOnTheScreen();
});

test('is not shown again after a relaunch', async () => {
  const { relaunchApp } = await renderApp();
  await completeOnboarding('Test K');

  await relaunchApp();

  expect(getControl('Start session')).toBeOnTheScreen();
});

test.each([
  ['a blank name', '   ', 'Enter a name.'],
  ['a name of 41 characters', 'x'.repeat(41), 'Keep the name to 40 characters.'],
])('rejects %s at the field', async (_description, name, expectedMessage) => {
  await renderApp();

  await completeOnboarding(name);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('shows the coach text on the second step', async () => {
  await renderApp();

  await pressButton(/I’m a coach/, 'Continue');

  expect(screen.getByText('Your first athlete')).toBeOnTheScreen();
});

test('adds one athlete on a double tap', async () => {
  await renderApp();
  await pressButton('Continue');
  await typeText('Name', 'Test K');

  await doubleTapButton('Get started');
  await pressButton('Athletes');

  expect(screen.getAllByText('Test K')).toHaveLength(1);
});
