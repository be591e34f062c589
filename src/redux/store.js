import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { COLLECTIONS } from './persistence/collections';
import { createPersistStorage } from './persistence/persistStorage';
import { rootReducer } from './rootReducer';

// The store is empty until the loadState thunk has run. Thunks receive the services, rehydrateState
// and flushState as their extra argument.
export function createAppStore(services) {
  const persistStorage = createPersistStorage(services.storage);
  let persistor = null;

  async function rehydrateState() {
    await new Promise((resolve) => {
      persistor = persistStore(store, null, resolve);
    });
    return persistStorage.getReadResult();
  }

  // Unlike persistor.flush(), this rejects when a write fails.
  async function flushState() {
    await persistor.flush();
    await persistStorage.confirmWrites();
  }

  const persistConfig = {
    key: 'root',
    storage: persistStorage,
    whitelist: COLLECTIONS.map((collection) => collection.name),
    serialize: false,
    deserialize: false,
    // After the default timeout of 5 s, redux-persist writes the initial state over stored data.
    timeout: 0,
  };

  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, rehydrateState, flushState } },
        // Both checks traverse every rep on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
