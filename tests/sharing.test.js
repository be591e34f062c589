import { screen } from '@testing-library/react-native';
import { parse } from 'papaparse';

import { pressButton } from './support/app';
import { getSharedText } from './support/backup';
import { openHistory, openProfile, openSettings, openSummary } from './support/navigation';
import {
  createFieldGoalRep,
  createPuntRep,
  createSession,
  KICKER,
  PUNTER,
} from './support/records';

const SEASON = {
  athletes: [KICKER, PUNTER],
  earlierSessions: [createSession({ id: 'old', startedAt: '2026-12-01T18:00:00.000Z' })],
  reps: [
    createFieldGoalRep({ sessionId: 'old' }),
    createFieldGoalRep(),
    createPuntRep({ athleteId: PUNTER.id }),
  ],
};

function getExportedRepNumbers(services) {
  return parse(getSharedText(services), { header: true }).data.map((row) => row.Rep);
}

describe('a spreadsheet', () => {
  test('has every rep when exported from Settings', async () => {
    const { services } = await openSettings(SEASON);

    await pressButton('Export a spreadsheet');

    expect(getExportedRepNumbers(services)).toEqual(['1', '2', '3']);
  });

  test('follows the History filter', async () => {
    const { services } = await openHistory(SEASON);

    await pressButton('Export a spreadsheet');

    expect(getExportedRepNumbers(services)).toEqual(['1', '2']);
  });

  test('has one session when exported from its summary', async () => {
    const { services } = await openSummary(SEASON);

    await pressButton('Share', 'Export a spreadsheet');

    expect(getExportedRepNumbers(services)).toEqual(['2', '3']);
  });

  test('is replaced by a message when there are no reps', async () => {
    await openSettings();

    await pressButton('Export a spreadsheet');

    expect(screen.getByText('There are no reps to export.')).toBeOnTheScreen();
  });
});

describe('a card', () => {
  test('is shared as the captured image', async () => {
    const { services } = await openSummary(SEASON);

    await pressButton('Share', 'Share a card', 'Share image');

    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      uri: 'file:///cache/card.png',
      mimeType: 'image/png',
    });
  });

  test('of a drill-down shows only that athlete', async () => {
    await openSummary(SEASON);

    await pressButton('Mateo, 1 rep', 'Share', 'Share a card');

    expect(screen.getByLabelText('Spray chart')).toBeOnTheScreen();
    expect(screen.queryByText('Jordan')).toBeNull();
  });

  test('of an athlete shows their personal bests', async () => {
    await openProfile(SEASON);

    await pressButton('Share a card');

    expect(screen.getByRole('group', { name: 'Longest streak: 2' })).toBeOnTheScreen();
  });
});
