import { screen } from '@testing-library/react-native';

import { getControl, pressButton, renderApp } from './support/app';
import { openSummary } from './support/navigation';
import { createActiveSessionRecords, createFieldGoalRep, createSession } from './support/records';

const earlierSessions = [createSession({ id: 'old', startedAt: '2027-01-02T18:00:00.000Z' })];
const earlierMake = createFieldGoalRep({ sessionId: 'old', yardLine: 19 });

test('appear in the last-rep row', async () => {
  await renderApp({
    records: createActiveSessionRecords({ earlierSessions, reps: [earlierMake] }),
  });

  await pressButton('Made', 'Save rep');

  expect(screen.getByText('New longest make: 37 yd')).toBeOnTheScreen();
});

test('appear in the summary with the previous best', async () => {
  await openSummary({ earlierSessions, reps: [createFieldGoalRep(), earlierMake] });

  expect(getControl('New longest make: 37 yd, Previous best was 36 yd')).toBeOnTheScreen();
});

test('are not set by a first session', async () => {
  await openSummary({ reps: [createFieldGoalRep(), createFieldGoalRep({ yardLine: 30 })] });

  expect(screen.queryByText(/^New /)).toBeNull();
});

test('disappear when the rep is edited into a miss', async () => {
  await openSummary({ earlierSessions, reps: [createFieldGoalRep(), earlierMake] });

  await pressButton(/^New longest make/, 'Edit rep', 'Miss', 'Save changes', 'Back');

  expect(screen.queryByText(/^New /)).toBeNull();
});
