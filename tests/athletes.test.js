import { screen } from '@testing-library/react-native';

import { doubleTapButton, getControl, pressButton, renderApp, typeText } from './support/app';
import { openProfile } from './support/navigation';
import { createAthleteRecords, createFieldGoalRep, KICKER, PUNTER } from './support/records';

describe('the athlete form', () => {
  beforeEach(async () => {
    await renderApp({ records: createAthleteRecords() });
    await pressButton('Athletes', 'Add athlete');
    await typeText('Name', '  Sam ');
  });

  test('adds an athlete with jersey 0', async () => {
    await typeText('Jersey number', '0');

    await pressButton('Long snapper', 'Save athlete', /^Sam,/);

    expect(screen.getByText('#0 · Long snapper')).toBeOnTheScreen();
  });

  test('adds one athlete on a double tap', async () => {
    await doubleTapButton('Save athlete');

    expect(screen.getAllByText('Sam')).toHaveLength(1);
  });

  test('rejects jersey 100 at the field', async () => {
    await typeText('Jersey number', '100');

    await pressButton('Save athlete');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 0 to 99.');
  });

  test('asks before typed text is lost', async () => {
    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

test('renames an athlete', async () => {
  await openProfile();
  await pressButton('Edit athlete');
  await typeText('Name', 'Mateo R');

  await pressButton('Save athlete');

  expect(screen.getByRole('heading', { name: 'Mateo R' })).toBeOnTheScreen();
});

test('selects another athlete when the active one is archived', async () => {
  await openProfile({ athletes: [KICKER, PUNTER] });

  await pressButton('More options', 'Archive', 'Home');

  expect(getControl('Jordan')).toBeOnTheScreen();
});

test('unarchives an athlete', async () => {
  await renderApp({ records: createAthleteRecords([KICKER, { ...PUNTER, archived: true }]) });

  await pressButton('Athletes', /^Archived/, 'Unarchive', 'Back');

  expect(getControl(/^Jordan,/)).toBeOnTheScreen();
});

test('counts the reps and videos that deleting an athlete loses', async () => {
  const reps = [
    createFieldGoalRep({ videoId: 'clip' }),
    createFieldGoalRep(),
    createFieldGoalRep({ athleteId: PUNTER.id }),
  ];
  await openProfile({ athletes: [KICKER, PUNTER], reps });

  await pressButton('More options', 'Delete athlete');

  expect(screen.getByText(/their 2 reps and 1 video/)).toBeOnTheScreen();
});

test('asks for an athlete on Home when the last one is deleted', async () => {
  await openProfile();

  await pressButton('More options', 'Delete athlete', 'Delete', 'Home');

  expect(screen.getByText('Who’s training?')).toBeOnTheScreen();
});
