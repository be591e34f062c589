import { screen } from '@testing-library/react-native';

import { getControl, pressButton } from './support/app';
import { openProfile } from './support/navigation';
import { createCheckIn, createFieldGoalRep, createSession, repeatRep } from './support/records';

test('has an empty state without reps', async () => {
  await openProfile();

  expect(screen.getByText('No personal bests yet')).toBeOnTheScreen();
});

test('opens the rep of a personal best', async () => {
  await openProfile({ reps: [createFieldGoalRep(), createFieldGoalRep({ yardLine: 37 })] });

  await pressButton('Longest make: 54 yd');

  expect(screen.getByText('Field goal · Rep 2')).toBeOnTheScreen();
});

test('opens the session of a calendar week', async () => {
  await openProfile({ reps: repeatRep(3, createFieldGoalRep()) });

  await pressButton('Week of Jan 4: 3 reps');

  expect(screen.getByText('Today · 38 min')).toBeOnTheScreen();
});

test('shows average energy and soreness beside the weekly rep count', async () => {
  const checkIns = [
    createCheckIn({ energy: 4, soreness: 2 }),
    createCheckIn({ id: 'post', phase: 'post', energy: 3, soreness: 2 }),
  ];

  await openProfile({ reps: [createFieldGoalRep()], checkIns });

  expect(getControl('Week of Jan 4: 1 rep, Energy 3.5, Soreness 2.0')).toBeOnTheScreen();
});

test('pages back to earlier weeks', async () => {
  await openProfile({
    earlierSessions: [createSession({ id: 'old', startedAt: '2026-09-02T18:00:00.000Z' })],
    reps: [createFieldGoalRep({ sessionId: 'old' })],
  });

  await pressButton('Earlier weeks');

  expect(getControl('Week of Aug 31, 2026: 1 rep')).toBeOnTheScreen();
});
