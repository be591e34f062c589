import { createTestEnvironment } from './services';
import { loadState } from '../../src/redux/storageThunks';
import { createAppStore } from '../../src/redux/store';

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
