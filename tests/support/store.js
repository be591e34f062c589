import { loadState } from '../../src/redux/storageThunks';
import { createAppStore } from '../../src/redux/store';
import { createTestEnvironment } from './services';

export async function launchStore(services) {
  const store = createAppStore(services);
  await store.dispatch(loadState());
  return store;
}

// Runs the store without the UI. options are those of createTestEnvironment.
export async function createTestStore(options) {
  const environment = await createTestEnvironment(options);
  const store = await launchStore(environment.services);
  return { ...environment, store, relaunchStore: () => launchStore(environment.services) };
}
