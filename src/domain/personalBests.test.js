import {
  createFieldGoalRep,
  createKickoffRep,
  createPuntRep,
  createSnapRep,
} from '../../tests/support/records';
import { accumulateBests, EMPTY_BESTS_STATE, listNewBests } from './personalBests';

const computeState = (...repLists) => repLists.reduce(accumulateBests, EMPTY_BESTS_STATE);
const createKicks = (...results) => results.map((made) => createFieldGoalRep({ made }));

test('ends a streak at a miss', () => {
  expect(computeState(createKicks(true, true, false, true)).bestsById.longestStreak.value).toBe(2);
});

test('continues a streak across sessions and other kinds', () => {
  const state = computeState(createKicks(false, true), [createPuntRep()], createKicks(true, true));

  expect(state.bestsById.longestStreak.value).toBe(3);
});

test('takes the fastest snap from those on target', () => {
  const reps = [
    [0.7, 0],
    [0.8, 4],
    [0.75, 4],
  ].map(([snapTime, accuracyCell]) => createSnapRep({ snapTime, accuracyCell }));

  expect(computeState(reps).bestsById.puntSnap.value).toBe(0.75);
});

test('does not count a kickoff as a punt', () => {
  const state = computeState([createKickoffRep({ distance: 65 }), createPuntRep({ distance: 44 })]);

  expect(state.bestsById.puntDistance.value).toBe(44);
});

test('sets no new best on a tie', () => {
  const previousState = computeState([createPuntRep()]);

  expect(listNewBests(previousState, accumulateBests(previousState, [createPuntRep()]))).toEqual(
    [],
  );
});
