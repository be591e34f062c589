import { range, shuffler } from 'd3-array';
import { randomLcg } from 'd3-random';

import { createRandom } from '../../../dev/sampleData/random';
import { selectFailedWrite } from '../../../src/redux/storageStatusSlice';
import { retryFailedWrite } from '../../../src/redux/storageThunks';
import { NOW } from '../../support/records';
import { launchStore } from '../../support/store';
import { createClipFiles } from './clips';
import { createInterceptedStorage } from './interceptedStorage';
import { OPERATIONS } from './operations';

const OPERATIONS_PER_FAILURE = 3;

// Every operation twice, in a seeded order. Most need an active session with a rep.
function createOperationNames(seed) {
  const shuffleItems = shuffler(randomLcg(seed));
  const names = range(2).flatMap(() => shuffleItems(Object.keys(OPERATIONS)));
  return ['restoreBackup', ...names].flatMap((name, index) =>
    index % 3 === 0 ? [name, 'startSession', 'saveRep'] : [name, 'startSession'],
  );
}

function createTickingClock() {
  let nowMs = Date.parse(NOW);
  return { getNowMs: () => (nowMs += 1000) };
}

// Runs the workload of seed and returns snapshots of what a kill would leave: one before every row
// write and one after every operation.
//
// With a failure, the row write number failure.writeIndex and the later ones go through
// failure.interceptWrite(write, firstKey). The workload continues for OPERATIONS_PER_FAILURE
// operations, storage recovers, and the run ends with the retry. Snapshots start at the failure.
export async function runWorkload(seed, failure = null) {
  const random = createRandom(seed);
  const storage = createInterceptedStorage();
  const clipFiles = createClipFiles();
  const confirmedRepIds = new Set();
  const clock = createTickingClock();
  const store = await launchStore({ storage, clipFiles, clock, createId: random.createId });

  const snapshots = [];
  // The last state that the app reported as stored, and every state since.
  let possibleStates = [store.getState()];
  let writeCount = 0;
  let firstFailedKey = null;
  let failedOperationCount = 0;
  const isFailing = () => firstFailedKey !== null && failedOperationCount < OPERATIONS_PER_FAILURE;

  function takeSnapshot() {
    if (failure && firstFailedKey === null) return;
    snapshots.push({
      rows: [...storage.rows],
      fileUris: [...clipFiles.fileUris],
      confirmedRepIds: [...confirmedRepIds],
      possibleStates: [...possibleStates],
    });
  }

  function finishOperation() {
    // The operation changed nothing.
    if (possibleStates.length === 1) return;
    if (!selectFailedWrite(store.getState())) possibleStates = [store.getState()];
    takeSnapshot();
  }

  store.subscribe(() => possibleStates.push(store.getState()));
  storage.setInterceptor((write) => {
    if (writeCount === failure?.writeIndex) firstFailedKey = write.key;
    writeCount += 1;
    function applyWrite() {
      takeSnapshot();
      return write.applyWrite();
    }
    if (!isFailing()) return applyWrite();
    return failure.interceptWrite({ ...write, applyWrite }, firstFailedKey);
  });

  for (const name of createOperationNames(seed)) {
    await OPERATIONS[name]({ store, random, clipFiles, confirmedRepIds });
    finishOperation();
    if (isFailing()) failedOperationCount += 1;
    if (failedOperationCount === OPERATIONS_PER_FAILURE) break;
  }

  failedOperationCount = OPERATIONS_PER_FAILURE;
  await store.dispatch(retryFailedWrite());
  finishOperation();
  return { snapshots, writeCount, failedWrite: selectFailedWrite(store.getState()) };
}
