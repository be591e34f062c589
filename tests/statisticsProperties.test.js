import { sum } from 'd3-array';
import * as fc from 'fast-check';

import { computeRatesByBand } from '../src/domain/fieldGoalTendencies';
import { computeTrend } from '../src/domain/history';
import { getRepKey } from '../src/domain/reps';
import { deleteAthlete } from '../src/redux/athleteThunks';
import { selectHistory } from '../src/redux/historySelectors';
import { selectPersonalBests } from '../src/redux/personalBestSelectors';
import { deleteRep, updateRep } from '../src/redux/repThunks';
import { selectSessionLogs } from '../src/redux/sessionSelectors';
import { ATHLETE_IDS, PROPERTY_OPTIONS, recordsArbitrary } from './support/arbitraries';
import { createTestStore } from './support/store';

const [CHANGED_ATHLETE_ID, OTHER_ATHLETE_ID] = ATHLETE_IDS;

function checkProperty(assertProperty) {
  const property = fc.asyncProperty(recordsArbitrary, async (records) => {
    const { store } = await createTestStore({ records });
    await assertProperty(store, records);
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

function selectFigures(state, athleteId) {
  const { logs, categoryGroups } = selectHistory(state, { athleteId });
  const trendValues = categoryGroups.map((group) =>
    computeTrend(logs, group).series[0].points.map((point) => point.value),
  );
  return { categoryGroups, trendValues, bests: selectPersonalBests(state, athleteId) };
}

test('per-athlete rep counts add up to the session’s', () =>
  checkProperty((store, { sessions, reps }) => {
    const athleteLogs = ATHLETE_IDS.flatMap(
      (athleteId) => selectHistory(store.getState(), { athleteId }).logs,
    );

    const repCounts = sessions.map(({ id }) =>
      sum(
        athleteLogs.filter((log) => log.session.id === id),
        (log) => log.reps.length,
      ),
    );

    expect(repCounts).toEqual(
      sessions.map(({ id }) => reps.filter((rep) => rep.sessionId === id).length),
    );
  }));

test('band counts add up to the total', () =>
  checkProperty((_store, { reps }) => {
    const kicks = reps.filter((rep) => rep.kind === 'fg');

    const bands = computeRatesByBand(kicks);

    expect(sum(bands, (band) => band.attemptCount)).toBe(kicks.length);
    expect(sum(bands, (band) => band.madeCount)).toBe(kicks.filter((rep) => rep.made).length);
  }));

test.each([
  [
    'editing reps',
    (reps) =>
      reps.map((rep) => updateRep(getRepKey(rep), { yardLine: 60, hangtime: 6.5, snapTime: 0.31 })),
  ],
  ['deleting reps', (reps) => reps.map((rep) => deleteRep(getRepKey(rep)))],
  ['deleting the profile', () => [deleteAthlete(CHANGED_ATHLETE_ID)]],
])('%s of one athlete never changes another’s figures', (_description, createThunks) =>
  checkProperty(async (store, { reps }) => {
    const expectedFigures = selectFigures(store.getState(), OTHER_ATHLETE_ID);
    const changedReps = reps.filter((rep) => rep.athleteId === CHANGED_ATHLETE_ID).slice(0, 5);

    await Promise.all(createThunks(changedReps).map((thunk) => store.dispatch(thunk)));

    expect(selectFigures(store.getState(), OTHER_ATHLETE_ID)).toEqual(expectedFigures);
  }),
);

test('deleting an athlete removes exactly the sessions that had no other athlete', () =>
  checkProperty(async (store, { sessions }) => {
    const expectedIds = sessions
      .filter(({ athleteIds }) => athleteIds.some((id) => id !== CHANGED_ATHLETE_ID))
      .map(({ id }) => id);

    await store.dispatch(deleteAthlete(CHANGED_ATHLETE_ID));

    expect(selectSessionLogs(store.getState()).map((log) => log.session.id)).toEqual(expectedIds);
  }));
