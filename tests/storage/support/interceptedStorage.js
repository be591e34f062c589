import { createMemoryStorage } from '../../support/memoryStorage';

const passWrite = ({ applyWrite }) => applyWrite();

// A storage whose writes and removals go row by row through an interceptor, a function of
// { key, value, applyWrite }. As on iOS, a call continues after a failed row and then rejects.
export function createInterceptedStorage() {
  const storage = createMemoryStorage();
  let interceptWrite = passWrite;

  async function runWrites(writes) {
    const errors = [];
    for (const write of writes) {
      try {
        await interceptWrite(write);
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) throw errors[0];
  }

  return {
    ...storage,
    setInterceptor(interceptor = passWrite) {
      interceptWrite = interceptor;
    },
    multiSet: (entries) =>
      runWrites(
        entries.map(([key, value]) => ({
          key,
          value,
          applyWrite: () => storage.multiSet([[key, value]]),
        })),
      ),
    multiRemove: (keys) =>
      runWrites(keys.map((key) => ({ key, applyWrite: () => storage.multiRemove([key]) }))),
  };
}

// isFailing receives { key, value }. value is undefined for a removal.
export function failWrites(storage, isFailing = () => true) {
  storage.setInterceptor((write) => {
    if (isFailing(write)) throw new Error(`injected failure for row ${write.key}`);
    return write.applyWrite();
  });
}

// Returns the function that lets the held writes proceed.
export function pauseWrites(storage) {
  let resumeWrites;
  const resumed = new Promise((resolve) => {
    resumeWrites = resolve;
  });
  storage.setInterceptor(({ applyWrite }) => resumed.then(applyWrite));
  return resumeWrites;
}

// Returns an array that receives every later write.
export function recordWrites(storage) {
  const writes = [];
  storage.setInterceptor((write) => {
    writes.push(write);
    return write.applyWrite();
  });
  return writes;
}
