import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from './support/app';
import { createActiveSessionRecords } from './support/records';

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const subscribe = jest
    .fn(() => () => {})
    .mockImplementationOnce(() => {
      throw new Error('subscribe failed');
    });
  await renderApp({
    records: createActiveSessionRecords({ repCount: 2 }),
    services: { connectivity: { subscribe } },
  });
});

test('shows an error screen when a component throws', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('resumes the session on a retry', async () => {
  await pressButton('Try again');

  expect(screen.getByText('2 of 20 free reps')).toBeOnTheScreen();
});
